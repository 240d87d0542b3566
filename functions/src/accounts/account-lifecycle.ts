import { randomUUID } from 'node:crypto';
import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as z from 'zod';
import { getUserReference, isActiveUser, requireUserId, type Caller } from '../active-user';
import { retainGrantMarker } from '../credits/grant-marker';
import { grantMonthlyCredits } from '../credits/monthly-grant';
import type { Dependencies } from '../dependencies';
import { computeHmac } from '../hmac';
import { getSignInRecordReference } from './sign-in-records';

export type AccountDependencies = Pick<
  Dependencies,
  'firestore' | 'auth' | 'getNow' | 'getHmacKey'
>;

const accountSchema = z.object({ email: z.string() });

async function deleteAuthUser(auth: Auth, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}

/** Each step can be repeated. The account document goes last, so that it marks unfinished work. */
export async function completeDeletion(
  dependencies: AccountDependencies,
  account: DocumentSnapshot,
): Promise<void> {
  const { firestore, auth } = dependencies;
  const { email } = accountSchema.parse(account.data());
  await retainGrantMarker(dependencies, account);
  for (const collection of await account.ref.listCollections()) {
    await firestore.recursiveDelete(collection);
  }
  await getSignInRecordReference(dependencies, 'email', email).delete();
  await deleteAuthUser(auth, account.id);
  await account.ref.delete();
}

/** Succeeds for an account that is already deleted, so a retry after a lost response is safe. */
export async function requestDeletion(
  dependencies: AccountDependencies,
  caller: Caller,
): Promise<null> {
  const account = await getUserReference(dependencies.firestore, requireUserId(caller)).get();
  if (!account.exists) return null;
  // From here on, the rules and the callables refuse the user's other devices.
  await account.ref.update({ status: 'deleting' });
  await completeDeletion(dependencies, account);
  return null;
}

/**
 * Returns the user ID. The address is kept in the account document and not in Firebase Auth,
 * where a signed-in user could change it to someone else's and receive that person's cases.
 */
export async function findOrCreateAccount(
  dependencies: AccountDependencies,
  email: string,
): Promise<string> {
  const { firestore, getNow, getHmacKey } = dependencies;
  const [account] = (await firestore.collection('users').where('email', '==', email).get()).docs;
  if (account && isActiveUser(account)) return account.id;
  if (account) await completeDeletion(dependencies, account);

  // Only one request can redeem an address's code, so no other creates this account meanwhile.
  const userId = randomUUID();
  await getUserReference(firestore, userId).create({
    status: 'active',
    email,
    emailHmac: computeHmac(getHmacKey(), 'grant-marker', email),
    createdAt: getNow(),
  });
  await grantMonthlyCredits(dependencies, userId);
  return userId;
}
