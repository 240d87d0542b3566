import { completeDeletion, type AccountDependencies } from './account-lifecycle';
import { SIGN_IN_COLLECTION } from './sign-in-records';

async function purgeSignInRecords({ firestore, getNow }: AccountDependencies): Promise<void> {
  const query = firestore.collection(SIGN_IN_COLLECTION).where('expiresAt', '<=', getNow());
  const writer = firestore.bulkWriter();
  // The precondition fails for a record that a new request has renewed, which must stay.
  const deletions = Promise.allSettled(
    (await query.select().get()).docs.map(({ ref, updateTime }) =>
      writer.delete(ref, { lastUpdateTime: updateTime }),
    ),
  );
  await writer.close();
  await deletions;
}

/** Completes interrupted deletions, and removes expired codes and rate limit records. */
export async function cleanUpAccounts(dependencies: AccountDependencies): Promise<void> {
  const query = dependencies.firestore.collection('users').where('status', '==', 'deleting');
  const results = await Promise.allSettled([
    purgeSignInRecords(dependencies),
    ...(await query.get()).docs.map((account) => completeDeletion(dependencies, account)),
  ]);
  const errors = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${results.length} cleanup tasks failed`);
  }
}
