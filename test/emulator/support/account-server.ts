import { requestSignIn } from '../../../functions/src/accounts/request-sign-in';
import { verifyCode } from '../../../functions/src/accounts/verify-code';
import type { MailMessage } from '../../../functions/src/dependencies';
import { createTestProject } from './admin';

export const EMAIL = 'resident@lab.example';

function getTokenUserId(token: string): string {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;
}

/** The account handlers on an empty project, with a manual clock and a recorded outbox. */
export function createAccountServer() {
  const { firestore, auth } = createTestProject('accounts');
  const sentMail: MailMessage[] = [];
  let now = Date.UTC(2027, 0, 8, 9, 30);
  const dependencies = {
    firestore,
    auth,
    getNow: () => now,
    getHmacKey: () => 'test-hmac-key',
    getSignInPageUrl: () => 'https://cytally.example/sign-in/',
    sendMail: jest.fn(async (message: MailMessage) => sentMail.push(message)),
  };

  /** Returns the code that was sent. */
  async function requestCode(email = EMAIL, clientIp: string | null = null): Promise<string> {
    await requestSignIn(dependencies, { email }, clientIp);
    return sentMail[sentMail.length - 1].subject.slice(0, 6);
  }

  /** Returns the ID of the user that the custom token signs in. */
  async function submitCode(code: string, email = EMAIL): Promise<string> {
    return getTokenUserId((await verifyCode(dependencies, { email, code })).token);
  }

  return {
    ...dependencies,
    sentMail,
    requestCode,
    submitCode,
    signIn: async (email = EMAIL) => submitCode(await requestCode(email), email),
    advanceMinutes: (minutes: number) => void (now += minutes * 60_000),
  };
}
