import { generateKeyPairSync } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { startLoopbackServer } from '@test/fakes/loopback-server';
import { createGooglePlayVerifier } from '../google-play-verifier';

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const SETTINGS = {
  packageName: 'org.example.cytally',
  clientEmail: 'verifier@project.example',
  privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  sandboxUserIds: [],
};
const PURCHASE_TOKEN = 'abcdefghijklmnop.AO-J1Ox_test';
const ACCOUNT_TOKEN = '7e3fb20b-4cdb-47cc-936d-99d65f608138';
const TOKEN_REPLY = {
  status: 200,
  body: { access_token: 'test-access-token', token_type: 'Bearer', expires_in: 3599 },
};

let server;
afterEach(() => server.stopServer());

function buildPurchaseReply(overrides = {}) {
  return {
    status: 200,
    body: {
      kind: 'androidpublisher#productPurchase',
      purchaseTimeMillis: '1799400000000',
      purchaseState: 0,
      consumptionState: 0,
      acknowledgementState: 0,
      orderId: 'GPA.1234-5678-9012-34567',
      obfuscatedExternalAccountId: ACCOUNT_TOKEN,
      regionCode: 'US',
      ...overrides,
    },
  };
}

function buildErrorReply(status, reason) {
  const message = 'The request failed.';
  return { status, body: { error: { code: status, message, errors: [{ message, reason }] } } };
}

async function getPurchase(reply, { tokenReply = TOKEN_REPLY, receipt = PURCHASE_TOKEN } = {}) {
  server = await startLoopbackServer(({ path }) => (path === '/token' ? tokenReply : reply));
  const urls = { token: `${server.url}/token`, api: server.url };
  return createGooglePlayVerifier(SETTINGS, urls).getPurchase({ productId: 'credits_10', receipt });
}

it('identifies a purchase by its token', async () => {
  expect(await getPurchase(buildPurchaseReply())).toEqual({
    transactionId: PURCHASE_TOKEN,
    productId: 'credits_10',
    quantity: 1,
    accountToken: ACCOUNT_TOKEN,
    state: 'purchased',
    isSandbox: false,
  });
});

it('obtains an access token with the JWT bearer grant', async () => {
  await getPurchase(buildPurchaseReply());

  const { method, headers, body } = server.requests[0];
  const form = new URLSearchParams(body);
  const publicKeyText = publicKey.export({ type: 'spki', format: 'pem' });
  expect({
    method,
    contentType: headers['content-type'],
    grantType: form.get('grant_type'),
    claims: jwt.verify(form.get('assertion'), publicKeyText, { algorithms: ['RS256'] }),
  }).toEqual({
    method: 'POST',
    contentType: expect.stringContaining('application/x-www-form-urlencoded'),
    grantType: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
    claims: {
      iss: 'verifier@project.example',
      scope: 'https://www.googleapis.com/auth/androidpublisher',
      aud: `${server.url}/token`,
      iat: expect.any(Number),
      exp: expect.any(Number),
    },
  });
});

it('asks for the purchase under the configured package', async () => {
  await getPurchase(buildPurchaseReply());

  expect(server.requests[1]).toMatchObject({
    method: 'GET',
    path: `/androidpublisher/v3/applications/org.example.cytally/purchases/products/credits_10/tokens/${PURCHASE_TOKEN}`,
    headers: { authorization: 'Bearer test-access-token' },
  });
});

it.each([
  [{ purchaseState: 1 }, { state: 'refunded' }],
  [{ purchaseState: 2 }, { state: 'pending' }],
  [{ purchaseType: 0 }, { isSandbox: true }],
  [{ purchaseType: 1 }, { isSandbox: false }],
  [{ productId: 'credits_30' }, { productId: 'credits_30' }],
  [{ quantity: 2 }, { quantity: 2 }],
  [{ obfuscatedExternalAccountId: undefined }, { accountToken: null }],
])('maps %j to %j', async (fields, expected) => {
  expect(await getPurchase(buildPurchaseReply(fields))).toMatchObject(expected);
});

it.each([
  [400, 'invalid'],
  [400, 'purchaseTokenDoesNotMatchProductId'],
  [404, 'purchaseTokenNotFound'],
  [410, 'purchaseTokenNoLongerValid'],
])('returns null for HTTP %i with reason %s', async (status, reason) => {
  expect(await getPurchase(buildErrorReply(status, reason))).toBeNull();
});

it.each(['..', 'a/b', 'a?b', 'a#b'])('sends no request for the receipt %s', async (receipt) => {
  const purchase = await getPurchase(buildPurchaseReply(), { receipt });

  expect([purchase, server.requests]).toEqual([null, []]);
});

it.each([
  [401, 'permissionDenied'],
  [403, 'quotaExceeded'],
  [404, 'applicationNotFound'],
  [503, 'backendError'],
])('rejects for HTTP %i with reason %s', async (status, reason) => {
  await expect(getPurchase(buildErrorReply(status, reason))).rejects.toThrow(
    `The Google Play Developer API answered HTTP ${status}`,
  );
});

it('rejects when the service account key is refused', async () => {
  const tokenReply = { status: 400, body: { error: 'invalid_grant' } };

  await expect(getPurchase(buildPurchaseReply(), { tokenReply })).rejects.toThrow(
    'The Google OAuth token endpoint answered HTTP 400',
  );
});

it('rejects an answer without a purchase state', async () => {
  await expect(getPurchase(buildPurchaseReply({ purchaseState: undefined }))).rejects.toThrow(
    'purchaseState',
  );
});

it('keeps the receipt out of the error of a dropped connection', async () => {
  await expect(getPurchase('disconnect')).rejects.toMatchObject({
    message: 'The connection to the Google Play Developer API failed or timed out after 15000 ms',
  });
});
