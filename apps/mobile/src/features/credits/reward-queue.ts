import { SCHEMA_VERSION, storedRecordSchema, type RewardRefusalReason } from '@cytally/domain';
import * as z from 'zod';
import { createStore } from 'zustand';
import { createAccountTask, type TaskOutcome } from '@/stores/account-task';
import type { RecordStorage } from '@/stores/record-storage';
import { formatCreditCount } from './format-credits';
import type { RedemptionDependencies } from './redemption';
import { getRequestRefusal } from './request-refusal';

const NOT_CONFIGURED: RewardRefusalReason = 'rewards_not_configured';
const DAILY_LIMIT: RewardRefusalReason = 'daily_ad_limit';

const rewardRecordSchema = storedRecordSchema.extend({ rewardTokens: z.array(z.string()) });

interface RewardQueueDependencies extends RedemptionDependencies {
  storage: RecordStorage;
}

interface RewardState {
  /** The earned rewards that the server has not yet answered, by user ID. */
  tokensByUser: Readonly<Record<string, readonly string[]>>;
}

export type RewardQueue = ReturnType<typeof createRewardQueue>;

function getRewardKey(userId: string): string {
  return `rewards:${userId}`;
}

/** Stores each earned reward, and claims it until the server has answered. */
export function createRewardQueue({
  account,
  storage,
  service,
  balanceCache,
  showMessage,
}: RewardQueueDependencies) {
  const store = createStore<RewardState>(() => ({ tokensByUser: {} }));

  function getTokens(userId: string): readonly string[] | undefined {
    return store.getState().tokensByUser[userId];
  }

  function publishTokens(userId: string, tokens: readonly string[]): void {
    store.setState(({ tokensByUser }) => ({ tokensByUser: { ...tokensByUser, [userId]: tokens } }));
  }

  async function loadTokens(userId: string): Promise<void> {
    if (getTokens(userId)) return;
    const record = await storage.readRecord(getRewardKey(userId), rewardRecordSchema);
    publishTokens(userId, getTokens(userId) ?? record?.rewardTokens ?? []);
  }

  async function updateTokens(
    userId: string,
    update: (tokens: readonly string[]) => readonly string[],
  ): Promise<void> {
    await loadTokens(userId);
    const rewardTokens = update(getTokens(userId) ?? []);
    publishTokens(userId, rewardTokens);
    const record = { schemaVersion: SCHEMA_VERSION, ownerId: userId, rewardTokens };
    await (rewardTokens.length > 0
      ? storage.writeRecord(getRewardKey(userId), record)
      : storage.removeRecord(getRewardKey(userId)));
  }

  /** Rejects when the claim has to be repeated. A repeat is never credited twice. */
  async function claimReward(userId: string, rewardToken: string): Promise<void> {
    try {
      const { balance, creditCount } = await service.claimRewardedAd(userId, { rewardToken });
      if (account.getUserId() !== userId) return;
      balanceCache.setBalance(userId, balance);
      showMessage(`${formatCreditCount(creditCount)} added`, 'success');
    } catch (error) {
      const refusal = getRequestRefusal(error);
      if (refusal === null || refusal === NOT_CONFIGURED) throw error;
      if (account.getUserId() !== userId) return;
      balanceCache.invalidateBalance(userId);
      const cause =
        refusal === DAILY_LIMIT ? 'Today’s ad limit was reached' : 'The ad was not confirmed';
      showMessage(`${cause}, so no credit was added`, 'warning');
    }
  }

  async function claimRewards(userId: string): Promise<TaskOutcome> {
    await loadTokens(userId);
    for (const rewardToken of getTokens(userId) ?? []) {
      await claimReward(userId, rewardToken);
      await updateTokens(userId, (tokens) => tokens.filter((token) => token !== rewardToken));
    }
    return 'done';
  }

  const task = createAccountTask(account, claimRewards);

  /** Resolves after the first attempt to claim the reward, whatever its outcome. */
  async function addReward(userId: string, rewardToken: string): Promise<void> {
    await updateTokens(userId, (tokens) => [...tokens, rewardToken]);
    await task.requestRun();
  }

  return { ...task, store, addReward };
}
