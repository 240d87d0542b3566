import { randomInt } from 'node:crypto';
import {
  ADDRESS_RATE_LIMITS,
  emailSchema,
  getRetryDelayMs,
  IP_RATE_LIMITS,
  recordRequest,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from '@cytally/domain';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import { parseRequest } from '../callable';
import type { Dependencies } from '../dependencies';
import { buildSignInMail } from './sign-in-mail';
import {
  computeCodeHmac,
  createSignInRefusal,
  getSignInRecordReference,
  parseSignInRecord,
  type RecordDependencies,
} from './sign-in-records';

type StoreDependencies = RecordDependencies & Pick<Dependencies, 'getNow'>;

const requestSchema = z.object({ email: emailSchema });

/** The fields of a nodemailer error that cannot hold the recipient's address. */
const mailErrorSchema = z.object({ code: z.string(), responseCode: z.number() }).partial();

/**
 * Google's front end appends the caller's address to X-Forwarded-For, and the caller can forge
 * the entries before it. Null when no proxy has set the header.
 */
export function getClientIp(forwardedFor: string | undefined): string | null {
  return forwardedFor?.split(',').at(-1)?.trim() ?? null;
}

/** Replaces the address's code, unless a rate limit refuses the request. */
function storeCode(
  dependencies: StoreDependencies,
  { email, code, clientIp }: { email: string; code: string; clientIp: string | null },
): Promise<void> {
  const addressReference = getSignInRecordReference(dependencies, 'email', email);
  const ipReference = clientIp && getSignInRecordReference(dependencies, 'ip', clientIp);

  return dependencies.firestore.runTransaction(async (transaction) => {
    const readRequestTimes = async (reference: typeof addressReference) =>
      parseSignInRecord(await transaction.get(reference)).requestTimes;
    const addressTimes = await readRequestTimes(addressReference);
    const ipTimes = ipReference ? await readRequestTimes(ipReference) : [];

    const now = dependencies.getNow();
    const retryAfterMs = Math.max(
      getRetryDelayMs(addressTimes, ADDRESS_RATE_LIMITS, now),
      getRetryDelayMs(ipTimes, IP_RATE_LIMITS, now),
    );
    if (retryAfterMs > 0) throw createSignInRefusal({ reason: 'rate_limited', retryAfterMs });

    if (ipReference) transaction.set(ipReference, recordRequest(ipTimes, IP_RATE_LIMITS, now));
    transaction.set(addressReference, {
      ...recordRequest(addressTimes, ADDRESS_RATE_LIMITS, now),
      code: {
        hmac: computeCodeHmac(dependencies.getHmacKey(), email, code),
        expiresAt: now + SIGN_IN_CODE_LIFETIME_MS,
        attemptCount: 0,
      },
    });
  });
}

/** Never reads the accounts, so known and unknown addresses get the same answer. */
export async function requestSignIn(
  dependencies: StoreDependencies & Pick<Dependencies, 'sendMail' | 'getSignInPageUrl'>,
  data: unknown,
  clientIp: string | null,
): Promise<null> {
  const { email } = parseRequest(requestSchema, data);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const mail = buildSignInMail({ email, code, pageUrl: dependencies.getSignInPageUrl() });
  await storeCode(dependencies, { email, code, clientIp });
  try {
    await dependencies.sendMail(mail);
  } catch (error) {
    logger.error('sendMail failed', mailErrorSchema.safeParse(error).data);
    throw createSignInRefusal({ reason: 'mail_failed' });
  }
  return null;
}
