import { createHash } from 'node:crypto';
import { getLedgerRowId, type CreditChange, type RedemptionResponse } from '@cytally/domain';
import { runAccountTransaction, type AccountTransaction } from './account-transaction';
import { getCurrentBalance, type CreditDependencies } from './balance';
import { createCreditRefusal } from './refusals';

const ALREADY_USED_REASONS = {
  rewarded: 'reward_already_used',
  purchase: 'purchase_already_used',
} as const;

interface Redemption {
  userId: string;
  kind: 'rewarded' | 'purchase';
  /** The ad network's or the store's unique ID. */
  externalId: string;
  /** Called only if nobody has redeemed `externalId`. It may throw a refusal. */
  getCreditChange(transaction: AccountTransaction, hash: string): CreditChange;
}

/**
 * Credits a reward or a purchase once across all accounts. Its document in `redemptions` names no
 * account, so it can outlive a deletion.
 */
export function redeemOnce(
  dependencies: CreditDependencies,
  { userId, kind, externalId, getCreditChange }: Redemption,
): Promise<RedemptionResponse> {
  const hash = createHash('sha256').update(`${kind}:${externalId}`).digest('hex');
  const redemptionReference = dependencies.firestore.collection('redemptions').doc(hash);

  return runAccountTransaction(dependencies, userId, async (transaction) => {
    if ((await redemptionReference.get()).exists) {
      const ownRow = await transaction.getLedgerRow(getLedgerRowId(kind, hash));
      if (!ownRow) throw createCreditRefusal(ALREADY_USED_REASONS[kind]);
      const balance = getCurrentBalance(dependencies, transaction);
      return { outcome: 'already-credited', creditCount: ownRow.delta, balance };
    }

    const change = getCreditChange(transaction, hash);
    transaction.applyCreditChange(change);
    transaction.createDocument(redemptionReference, { kind });
    const creditCount = change.rows
      .filter((row) => row.kind === kind)
      .reduce((sum, row) => sum + row.delta, 0);
    const balance = getCurrentBalance(dependencies, transaction);
    return { outcome: 'credited', creditCount, balance };
  });
}
