import {
  insightSchema,
  refundCredit,
  savedCaseSchema,
  type Insight,
  type RunningInsight,
} from '@cytally/domain';
import type { AccountTransaction } from '../credits/account-transaction';
import type { InsightOutcome } from './insight-model';

const CASE_FIELDS = { status: true, deleted: true, panel: true, counts: true } as const;
const caseCountsSchema = savedCaseSchema.pick(CASE_FIELDS);

const LEASE_EXPIRED: InsightOutcome = { status: 'failed', failureReason: 'lease_expired' };

export function getInsightReference({ userReference }: AccountTransaction, insightId: string) {
  return userReference.collection('insights').doc(insightId);
}

/** Null unless the case is completed and not deleted. The field mask keeps its text out of this process. */
export async function readCaseCounts({ userReference }: AccountTransaction, caseId: string) {
  const [snapshot] = await userReference.firestore.getAll(
    userReference.collection('cases').doc(caseId),
    { fieldMask: Object.keys(CASE_FIELDS) },
  );
  return caseCountsSchema.safeParse(snapshot?.data()).data ?? null;
}

export async function readInsight(
  transaction: AccountTransaction,
  insightId: string,
): Promise<Insight | null> {
  const snapshot = await getInsightReference(transaction, insightId).get();
  return snapshot.exists ? insightSchema.parse(snapshot.data()) : null;
}

async function refundInsight(transaction: AccountTransaction, insight: RunningInsight) {
  const spendRow = await transaction.getLedgerRow(insight.creditLedgerId);
  // Only an account deletion removes a row, and then the commit is refused anyway.
  if (!spendRow) return;
  transaction.applyCreditChange(refundCredit(transaction.credits, spendRow, transaction.now));
}

/** A running insight is refunded. A finished one is not: it was delivered, or refunded already. */
export async function removeInsight(transaction: AccountTransaction, insight: Insight) {
  if (insight.status === 'running') await refundInsight(transaction, insight);
  transaction.deleteDocument(getInsightReference(transaction, insight.id));
}

/**
 * Stores the outcome of a running insight and refunds a failure. Returns null if the case has been
 * deleted: the deletion trigger misses an insight whose spend commits just after it has run.
 */
export async function settleInsight(
  transaction: AccountTransaction,
  insight: RunningInsight,
  outcome: InsightOutcome,
): Promise<Insight | null> {
  if (!(await readCaseCounts(transaction, insight.caseId))) {
    await removeInsight(transaction, insight);
    return null;
  }
  if (outcome.status === 'failed') await refundInsight(transaction, insight);
  const revision = transaction.allocateInsightRevision();
  // Parsing drops `leaseExpiresAt`, which takes the insight out of the cleanup's query.
  const settled = insightSchema.parse({ ...insight, ...outcome, revision });
  transaction.setDocument(getInsightReference(transaction, insight.id), settled);
  return settled;
}

/** Returns the insight as it stands once an expired lease is failed and refunded. */
export async function enforceLease(
  transaction: AccountTransaction,
  insight: Insight,
): Promise<Insight | null> {
  const isExpired = insight.status === 'running' && insight.leaseExpiresAt <= transaction.now;
  return isExpired ? settleInsight(transaction, insight, LEASE_EXPIRED) : insight;
}
