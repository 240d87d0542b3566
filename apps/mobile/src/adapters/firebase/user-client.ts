import { collection, getDocs, query, type QueryConstraint } from 'firebase/firestore/lite';
import type * as z from 'zod';
import type { FirebaseClient } from './firebase-client';

/**
 * Calls and queries on behalf of `userId`. A callable acts for whoever is signed in, so work that
 * was queued by an earlier user must be stopped here.
 */
export async function getUserClient(client: FirebaseClient, userId: string) {
  await client.auth.authStateReady();
  if (client.auth.currentUser?.uid !== userId)
    throw new Error(`userId "${userId}" is not the signed-in Firebase user`);

  async function listDocuments<Value>(
    collectionName: string,
    schema: z.ZodType<Value>,
    constraints: QueryConstraint[],
  ): Promise<Value[]> {
    const reference = collection(client.firestore, 'users', userId, collectionName);
    const snapshot = await getDocs(query(reference, ...constraints));
    return snapshot.docs.map((document) => schema.parse(document.data()));
  }

  return { callFunction: client.callFunction, listDocuments };
}
