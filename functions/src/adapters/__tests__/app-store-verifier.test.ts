import { generateKeyPairSync } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { startLoopbackServer } from '@test/fakes/loopback-server';
import { createAppStoreVerifier } from '../app-store-verifier';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const SETTINGS = {
  bundleId: 'org.example.cytally',
  issuerId: 'test-issuer',
  keyId: 'TESTKEY123',
  privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  sandboxUserIds: [],
};
const TRANSACTION_ID = '2000000123456789';
const ACCOUNT_TOKEN = '7e3fb20b-4cdb-47cc-936d-99d65f608138';
const NOT_FOUND = {
  status: 404,
  body: { errorCode: 4040010, errorMessage: 'Transaction id not found.' },
};
const UNAUTHENTICATED = { status: 401, body: 'Unauthenticated' };

let server;
afterEach(() => server.stopServer());

function buildTransactionReply(overrides = {}) {
  const transaction = {
    transactionId: TRANSACTION_ID,
    originalTransactionId: TRANSACTION_ID,
    bundleId: 'org.example.cytally',
    productId: 'credits_30',
    purchaseDate: 1_799_400_000_000,
    quantity: 1,
    type: 'Consumable',
    appAccountToken: ACCOUNT_TOKEN,
    inAppOwnershipType: 'PURCHASED',
    environment: 'Production',
    ...overrides,
  };
  const signedTransactionInfo = jwt.sign(transaction, SETTINGS.privateKey, { algorithm: 'ES256' });
  return { status: 200, body: { signedTransactionInfo } };
}

async function getPurchase({ production, sandbox = NOT_FOUND, receipt = TRANSACTION_ID }) {
  server = await startLoopbackServer(({ path }) =>
    path.startsWith('/production/') ? production : sandbox,
  );
  const urls = { production: `${server.url}/production`, sandbox: `${server.url}/sandbox` };
  return createAppStoreVerifier(SETTINGS, urls).getPurchase({ productId: 'credits_100', receipt });
}

it("describes a purchase by Apple's answer, not by the product that the client names", async () => {
  expect(await getPurchase({ production: buildTransactionReply() })).toEqual({
    transactionId: 'Production:2000000123456789',
    productId: 'credits_30',
    quantity: 1,
    accountToken: ACCOUNT_TOKEN,
    state: 'purchased',
    isSandbox: false,
  });
});

it('asks only production when production knows the transaction', async () => {
  await getPurchase({ production: buildTransactionReply() });

  expect(server.requests).toMatchObject([
    { method: 'GET', path: '/production/inApps/v1/transactions/2000000123456789' },
  ]);
});

it('authorizes with an ES256 token that has the documented claims', async () => {
  await getPurchase({ production: buildTransactionReply() });

  const [scheme, token] = server.requests[0].headers.authorization.split(' ');
  const publicKeyText = publicKey.export({ type: 'spki', format: 'pem' });
  const { header, payload } = jwt.verify(token, publicKeyText, { complete: true });
  expect({ scheme, header, payload }).toEqual({
    scheme: 'Bearer',
    header: { alg: 'ES256', kid: 'TESTKEY123', typ: 'JWT' },
    payload: {
      iss: 'test-issuer',
      aud: 'appstoreconnect-v1',
      bid: 'org.example.cytally',
      iat: expect.any(Number),
      exp: payload.iat + 300,
    },
  });
});

it.each([
  [{ revocationDate: 1_799_500_000_000, revocationReason: 0 }, { state: 'refunded' }],
  [{ appAccountToken: undefined }, { accountToken: null }],
  [{ quantity: 3 }, { quantity: 3 }],
])('maps %j to %j', async (fields, expected) => {
  expect(await getPurchase({ production: buildTransactionReply(fields) })).toMatchObject(expected);
});

it.each([
  ['does not know the transaction', NOT_FOUND],
  ['rejects an app that is not released yet', UNAUTHENTICATED],
])('finds a sandbox purchase when production %s', async (_, production) => {
  const sandbox = buildTransactionReply({ environment: 'Sandbox' });

  expect(await getPurchase({ production, sandbox })).toMatchObject({
    transactionId: 'Sandbox:2000000123456789',
    isSandbox: true,
  });
});

it.each([
  ['a transaction that neither environment knows', NOT_FOUND],
  ['an invalid transaction ID', { status: 400, body: { errorCode: 4000006 } }],
  ['a purchase in another app', buildTransactionReply({ bundleId: 'org.example.other' })],
])('returns null for %s', async (_, production) => {
  expect(await getPurchase({ production })).toBeNull();
});

it('sends no request for a receipt that is not a transaction ID', async () => {
  const purchase = await getPurchase({ production: buildTransactionReply(), receipt: '../1' });

  expect([purchase, server.requests]).toEqual([null, []]);
});

it.each([
  ['answered HTTP 401', UNAUTHENTICATED],
  ['answered HTTP 429', { status: 429, body: { errorCode: 4290000 } }],
  ['answered HTTP 500', { status: 500, body: { errorCode: 5000001 } }],
  ['failed or timed out', 'disconnect'],
])('rejects, and does not call the purchase invalid, when the API %s', async (text, production) => {
  await expect(getPurchase({ production })).rejects.toThrow(`App Store Server API ${text}`);
});
