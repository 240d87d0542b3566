import { timingSafeEqual } from 'node:crypto';
import {
  emailSchema,
  MAX_CODE_ATTEMPTS,
  signInCodeSchema,
  type SignInRefusal,
} from '@cytally/domain';
import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod';
import { parseRequest } from '../callable';
import { findOrCreateAccount, type AccountDependencies } from './account-lifecycle';
import {
  computeCodeHmac,
  createSignInRefusal,
  getSignInRecordReference,
  parseSignInRecord,
} from './sign-in-records';

const requestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

/** Returns the refusal, since throwing it would roll back the attempt count. Null on success. */
function redeemCode(
  dependencies: AccountDependencies,
  { email, code }: z.infer<typeof requestSchema>,
): Promise<SignInRefusal | null> {
  const reference = getSignInRecordReference(dependencies, 'email', email);
  const codeHmac = computeCodeHmac(dependencies.getHmacKey(), email, code);

  return dependencies.firestore.runTransaction<SignInRefusal | null>(async (transaction) => {
    const storedCode = parseSignInRecord(await transaction.get(reference)).code;
    if (!storedCode || storedCode.expiresAt <= dependencies.getNow()) {
      return { reason: 'code_expired' };
    }
    if (storedCode.attemptCount >= MAX_CODE_ATTEMPTS) return { reason: 'too_many_attempts' };

    if (timingSafeEqual(Buffer.from(codeHmac), Buffer.from(storedCode.hmac))) {
      transaction.update(reference, { code: FieldValue.delete() });
      return null;
    }
    const attemptCount = storedCode.attemptCount + 1;
    transaction.update(reference, { 'code.attemptCount': attemptCount });
    const attemptsLeft = MAX_CODE_ATTEMPTS - attemptCount;
    return attemptsLeft > 0
      ? { reason: 'wrong_code', attemptsLeft }
      : { reason: 'too_many_attempts' };
  });
}

/** Exchanges a code for a custom token. The first sign-in of an address creates its account. */
export async function verifyCode(
  dependencies: AccountDependencies,
  data: unknown,
): Promise<{ token: string }> {
  const request = parseRequest(requestSchema, data);
  const refusal = await redeemCode(dependencies, request);
  if (refusal) throw createSignInRefusal(refusal);
  const userId = await findOrCreateAccount(dependencies, request.email);
  return { token: await dependencies.auth.createCustomToken(userId) };
}
