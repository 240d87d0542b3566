import type { Insight } from '@cytally/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getUserReference } from '../active-user';
import {
  runAccountTransaction,
  type LedgerDependencies,
  type AccountTransaction,
} from '../credits/account-transaction';
import { ignoreInactiveAccount, processQueryPages } from '../credits/background-jobs';
import { enforceLease, readCaseCounts, readInsight, removeInsight } from './insight-documents';

/** Reads the insight again inside a transaction, since it may have changed after the query. */
async function updateInsight(
  dependencies: LedgerDependencies,
  { ref }: QueryDocumentSnapshot,
  update: (transaction: AccountTransaction, insight: Insight) => Promise<unknown>,
): Promise<void> {
  const userReference = ref.parent.parent;
  if (!userReference) return;
  await runAccountTransaction(dependencies, userReference.id, async (transaction) => {
    const insight = await readInsight(transaction, ref.id);
    if (insight) await update(transaction, insight);
  }).catch(ignoreInactiveAccount);
}

/** Fails and refunds the insights whose function ended between the spend and the outcome. */
export function failExpiredInsights(dependencies: LedgerDependencies): Promise<void> {
  const expiredInsights = dependencies.firestore
    .collectionGroup('insights')
    .where('leaseExpiresAt', '<=', dependencies.getNow());
  return processQueryPages(expiredInsights, (document) =>
    updateInsight(dependencies, document, enforceLease),
  );
}

export async function removeCaseInsights(
  dependencies: LedgerDependencies,
  { userId, caseId }: { userId: string; caseId: string },
): Promise<void> {
  const insights = await getUserReference(dependencies.firestore, userId)
    .collection('insights')
    .where('caseId', '==', caseId)
    .get();
  // One at a time, because the transactions of one account conflict with each other.
  for (const document of insights.docs) {
    await updateInsight(dependencies, document, async (transaction, insight) => {
      // An event can arrive late, after a newer edit has restored the case.
      if (!(await readCaseCounts(transaction, caseId))) await removeInsight(transaction, insight);
    });
  }
}
