import type { SignInRefusal } from '@cytally/domain';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import type { FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import * as z from 'zod';
import { createRefusal } from '../callable';
import type { Dependencies } from '../dependencies';
import { computeHmac } from '../hmac';

export type RecordDependencies = Pick<Dependencies, 'firestore' | 'getHmacKey'>;

/** One document for each address and each IP address, named by its HMAC. */
export const SIGN_IN_COLLECTION = 'signInRequests';

const signInRecordSchema = z.object({
  requestTimes: z.array(z.number()).default([]),
  /** An address's latest code, until it is used. */
  code: z.object({ hmac: z.string(), expiresAt: z.number(), attemptCount: z.number() }).optional(),
});
export type SignInRecord = z.infer<typeof signInRecordSchema>;

const REFUSALS: Record<SignInRefusal['reason'], [code: FunctionsErrorCode, message: string]> = {
  rate_limited: ['resource-exhausted', 'Too many sign-in requests; retry after retryAfterMs'],
  mail_failed: ['unavailable', 'The SMTP server did not accept the message'],
  wrong_code: ['permission-denied', 'code does not match the latest code sent to email'],
  code_expired: ['permission-denied', 'email has no unused, unexpired code'],
  too_many_attempts: ['permission-denied', 'The latest code sent to email has no attempts left'],
};

export function createSignInRefusal({ reason, ...details }: SignInRefusal): HttpsError {
  const [code, message] = REFUSALS[reason];
  return createRefusal(code, reason, message, details);
}

export function parseSignInRecord(snapshot: DocumentSnapshot): SignInRecord {
  return signInRecordSchema.parse(snapshot.data() ?? {});
}

export function getSignInRecordReference(
  { firestore, getHmacKey }: RecordDependencies,
  kind: 'email' | 'ip',
  value: string,
): DocumentReference {
  const documentId = computeHmac(getHmacKey(), `sign-in-${kind}`, value);
  return firestore.collection(SIGN_IN_COLLECTION).doc(documentId);
}

export function computeCodeHmac(hmacKey: string, email: string, code: string): string {
  return computeHmac(hmacKey, 'sign-in-code', `${email}:${code}`);
}
