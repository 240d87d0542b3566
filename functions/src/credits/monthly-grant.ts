import { applyMonthlyGrant, getUtcMonth } from '@cytally/domain';
import { runAccountTransaction, type LedgerDependencies } from './account-transaction';
import { ignoreInactiveAccount, processQueryPages } from './background-jobs';

export function grantMonthlyCredits(
  dependencies: LedgerDependencies,
  userId: string,
): Promise<void> {
  return runAccountTransaction(dependencies, userId, (transaction) => {
    transaction.applyCreditChange(applyMonthlyGrant(transaction.credits, transaction.now));
  });
}

/** Reads only the accounts that are due, so a retry continues where an interrupted run ended. */
export function grantMonthlyCreditsToAll(dependencies: LedgerDependencies): Promise<void> {
  const dueUsers = dependencies.firestore
    .collection('users')
    .where('credits.grantMonth', '<', getUtcMonth(dependencies.getNow()));
  return processQueryPages(dueUsers, (user) =>
    grantMonthlyCredits(dependencies, user.id).catch(ignoreInactiveAccount),
  );
}
