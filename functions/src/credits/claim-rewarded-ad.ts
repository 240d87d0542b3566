import {
  addRewardedCredit,
  claimRewardedAdRequestSchema,
  type RedemptionResponse,
} from '@cytally/domain';
import { requireActiveUser, type Caller } from '../active-user';
import { parseRequest } from '../callable';
import type { CreditDependencies } from './balance';
import { redeemOnce } from './redemption';
import { createCreditRefusal } from './refusals';

export async function claimRewardedAd(
  dependencies: CreditDependencies,
  request: Caller & { data: unknown },
): Promise<RedemptionResponse> {
  const userId = await requireActiveUser(dependencies.firestore, request);
  const { rewardToken } = parseRequest(claimRewardedAdRequestSchema, request.data);
  const verifier = dependencies.getRewardVerifier();
  if (!verifier) throw createCreditRefusal('rewards_not_configured');
  const rewardId = await verifier.verifyReward({ rewardToken, userId });
  if (rewardId === null) throw createCreditRefusal('reward_invalid');

  return redeemOnce(dependencies, {
    userId,
    kind: 'rewarded',
    externalId: rewardId,
    getCreditChange({ credits, now }, rewardHash) {
      const change = addRewardedCredit(credits, rewardHash, now);
      if (!change) throw createCreditRefusal('daily_ad_limit');
      return change;
    },
  });
}
