import * as z from 'zod';
import { getUserReference, isActiveUser } from '../active-user';
import { parseRequest } from '../callable';
import type { Dependencies } from '../dependencies';

const requestSchema = z.object({ userId: z.uuid() });

/**
 * Lets a device tell a deleted account from an expired session. It needs no sign-in, because the
 * caller's token is gone by then; a user ID is random, and the answer holds nothing else.
 */
export async function getAccountStatus(
  { firestore }: Pick<Dependencies, 'firestore'>,
  data: unknown,
): Promise<{ isDeleted: boolean }> {
  const { userId } = parseRequest(requestSchema, data);
  return { isDeleted: !isActiveUser(await getUserReference(firestore, userId).get()) };
}
