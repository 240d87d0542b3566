import * as logger from 'firebase-functions/logger';
import { getClientIp, requestSignIn } from '../../functions/src/accounts/request-sign-in';
import { getSignInRecordReference } from '../../functions/src/accounts/sign-in-records';
import { createAccountServer, EMAIL } from './support/account-server';

jest.mock('firebase-functions/logger');

let server: ReturnType<typeof createAccountServer>;

beforeEach(() => {
  server = createAccountServer();
});

const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

/** Resolves to the details of the refusal, or to 'accepted'. */
function getOutcome(request: Promise<unknown>) {
  return request.then(
    () => 'accepted',
    (error) => error.details,
  );
}

async function requestCodes(requestCount: number, intervalMinutes: number) {
  for (let index = 0; index < requestCount; index++) {
    await server.requestCode();
    server.advanceMinutes(intervalMinutes);
  }
}

describe('the e-mail', () => {
  test('has the code, and a link that carries only the code in its fragment', async () => {
    const code = await server.requestCode();

    const [{ to, text, html }] = server.sentMail;
    expect(to).toBe(EMAIL);
    expect(text).toContain(`code is ${code}`);
    expect(text.match(/https:\S+/g)).toEqual([`https://cytally.example/sign-in/#${code}`]);
    expect(html.match(/https?:[^"]+/g)).toEqual([`https://cytally.example/sign-in/#${code}`]);
  });

  test('is the same for a known and an unknown address', async () => {
    await server.signIn();
    server.advanceMinutes(1);

    const knownCode = await server.requestCode();
    const unknownCode = await server.requestCode('new@lab.example');

    const [, knownMail, unknownMail] = server.sentMail;
    expect(knownMail.html.replaceAll(knownCode, unknownCode)).toBe(unknownMail.html);
  });

  test('is not sent to a list of addresses', async () => {
    const outcome = await getOutcome(server.requestCode('a@lab.example, b@lab.example'));

    expect(outcome).toEqual({ reason: 'invalid_request' });
    expect(server.sentMail).toEqual([]);
  });

  test('that the SMTP server rejects is reported to the client', async () => {
    server.sendMail.mockRejectedValue(new Error('550 mailbox unavailable'));

    expect(await getOutcome(requestSignIn(server, { email: EMAIL }, null))).toEqual({
      reason: 'mail_failed',
    });
  });

  test('that the SMTP server rejects is logged without the address', async () => {
    const fields = { code: 'EENVELOPE', responseCode: 550, rejected: [EMAIL] };
    server.sendMail.mockRejectedValue(Object.assign(new Error(`550 ${EMAIL} unknown`), fields));

    await getOutcome(requestSignIn(server, { email: EMAIL }, null));

    expect(logger.error).toHaveBeenLastCalledWith('sendMail failed', {
      code: 'EENVELOPE',
      responseCode: 550,
    });
  });
});

describe('the account', () => {
  test('is created by the first verified code, and not by the request', async () => {
    const code = await server.requestCode();
    expect((await server.firestore.collection('users').get()).size).toBe(0);

    const userId = await server.submitCode(code);

    const account = await server.firestore.doc(`users/${userId}`).get();
    expect(account.data()).toMatchObject({ status: 'active', email: EMAIL });
  });

  test('is the same whatever the case and the spaces around the address', async () => {
    const userId = await server.signIn();
    server.advanceMinutes(1);

    expect(await server.signIn('  Resident@LAB.example ')).toBe(userId);
  });

  test('is not that of a user who put the address on their own Auth record', async () => {
    const otherUserId = await server.signIn('other@lab.example');
    await server.auth.createUser({ uid: otherUserId, email: EMAIL });

    expect(await server.signIn()).not.toBe(otherUserId);
  });
});

describe('a code', () => {
  test('is stored without the code, the address or the IP address in clear', async () => {
    const code = await server.requestCode(EMAIL, '192.0.2.7');

    const { docs } = await server.firestore.collection('signInRequests').get();
    const storedText = JSON.stringify(docs.map((document) => [document.id, document.data()]));
    expect(docs).toHaveLength(2);
    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|resident|192\\.0`));
  });

  test('works once', async () => {
    const code = await server.requestCode();
    await server.submitCode(code);

    expect(await getOutcome(server.submitCode(code))).toEqual({ reason: 'code_expired' });
  });

  test('works for only one of two simultaneous requests', async () => {
    const code = await server.requestCode();

    const outcomes = await Promise.all([1, 2].map(() => getOutcome(server.submitCode(code))));

    expect(outcomes.filter((outcome) => outcome === 'accepted')).toHaveLength(1);
  });

  test('works for no other address', async () => {
    const code = await server.requestCode();

    expect(await getOutcome(server.submitCode(code, 'other@lab.example'))).toEqual({
      reason: 'code_expired',
    });
  });

  test.each([
    [9.99, 'accepted'],
    [10, { reason: 'code_expired' }],
  ])('submitted after %d minutes is %j', async (minutes, expected) => {
    const code = await server.requestCode();
    server.advanceMinutes(minutes);

    expect(await getOutcome(server.submitCode(code))).toEqual(expected);
  });

  test('is replaced by a newer one', async () => {
    const olderCode = await server.requestCode();
    server.advanceMinutes(1);
    const newerCode = await server.requestCode();

    expect(await getOutcome(server.submitCode(olderCode))).toMatchObject({ reason: 'wrong_code' });
    expect(await getOutcome(server.submitCode(newerCode))).toBe('accepted');
  });

  test('works on the fifth attempt', async () => {
    const code = await server.requestCode();
    for (let index = 0; index < 4; index++) await getOutcome(server.submitCode(getWrongCode(code)));

    expect(await getOutcome(server.submitCode(code))).toBe('accepted');
  });

  test('is locked by five wrong attempts, even against the right code', async () => {
    const code = await server.requestCode();

    const outcomes = [];
    for (const attempt of [...Array(5).fill(getWrongCode(code)), code]) {
      outcomes.push(await getOutcome(server.submitCode(attempt)));
    }

    expect(outcomes).toEqual([
      { reason: 'wrong_code', attemptsLeft: 4 },
      { reason: 'wrong_code', attemptsLeft: 3 },
      { reason: 'wrong_code', attemptsLeft: 2 },
      { reason: 'wrong_code', attemptsLeft: 1 },
      { reason: 'too_many_attempts' },
      { reason: 'too_many_attempts' },
    ]);
  });
});

describe('rate limits', () => {
  test.each([
    { limit: 'one a minute', requestCount: 1, intervalMinutes: 0.25, retryAfterMs: 45_000 },
    { limit: 'five an hour', requestCount: 5, intervalMinutes: 1, retryAfterMs: 3_300_000 },
    { limit: 'ten a day', requestCount: 10, intervalMinutes: 60, retryAfterMs: 50_400_000 },
  ])('an address gets $limit', async ({ requestCount, intervalMinutes, retryAfterMs }) => {
    await requestCodes(requestCount, intervalMinutes);

    expect(await getOutcome(server.requestCode())).toEqual({
      reason: 'rate_limited',
      retryAfterMs,
    });
    expect(server.sentMail).toHaveLength(requestCount);
  });

  test('a refused request leaves the earlier code valid', async () => {
    const code = await server.requestCode();
    await getOutcome(server.requestCode());

    expect(await getOutcome(server.submitCode(code))).toBe('accepted');
  });

  test('an IP address gets 100 codes an hour, and does not limit another', async () => {
    await getSignInRecordReference(server, 'ip', '192.0.2.7').set({
      requestTimes: Array(99).fill(server.getNow()),
    });

    const outcomes = [
      await getOutcome(server.requestCode('a@lab.example', '192.0.2.7')),
      await getOutcome(server.requestCode('b@lab.example', '192.0.2.7')),
      await getOutcome(server.requestCode('b@lab.example', '192.0.2.8')),
    ];

    expect(outcomes).toEqual([
      'accepted',
      { reason: 'rate_limited', retryAfterMs: 3_600_000 },
      'accepted',
    ]);
  });

  test('the IP address is the entry that the proxy appended', () => {
    expect(getClientIp('198.51.100.1, 192.0.2.7')).toBe('192.0.2.7');
  });
});
