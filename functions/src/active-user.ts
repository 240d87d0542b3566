import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { createRefusal } from './callable';

/** The part of a callable's request that identifies the caller. */
export interface Caller {
  auth?: { uid: string };
}

export function getUserReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('users').doc(userId);
}

export function isActiveUser(userSnapshot: DocumentSnapshot): boolean {
  return userSnapshot.get('status') === 'active';
}

/** An ID token stays valid for an hour after its user is deleted, so the document decides. */
export function assertActiveUser(userSnapshot: DocumentSnapshot): void {
  if (isActiveUser(userSnapshot)) return;
  throw createRefusal(
    'permission-denied',
    'account_inactive',
    `${userSnapshot.ref.path} is missing or its status is not "active"`,
  );
}

export function requireUserId({ auth }: Caller): string {
  if (auth) return auth.uid;
  throw createRefusal('unauthenticated', 'signed_out', 'The request has no valid ID token');
}

/** Returns the caller's user ID. */
export async function requireActiveUser(firestore: Firestore, caller: Caller): Promise<string> {
  const userId = requireUserId(caller);
  assertActiveUser(await getUserReference(firestore, userId).get());
  return userId;
}
