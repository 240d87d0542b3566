import { generateKeyPairSync } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { getInsightModel, getReceiptVerifier } from '../paid-services';

jest.mock('firebase-functions/logger');

const MODEL_SETTINGS = { baseUrl: 'https://127.0.0.1/v1', model: 'test-model', apiKey: 'test-key' };
const APP_STORE_SETTINGS = {
  bundleId: 'org.example.cytally',
  issuerId: 'test-issuer',
  keyId: 'TESTKEY123',
  privateKey: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  }),
  sandboxUserIds: ['reviewer'],
};

beforeEach(() => {
  jest.clearAllMocks();
  process.env.INSIGHT_MODEL_SETTINGS = 'none\n';
  process.env.APP_STORE_SETTINGS = 'none';
  process.env.GOOGLE_PLAY_SETTINGS = 'none';
});

it('turns off each service whose secret is "none", without an error', () => {
  expect([
    getInsightModel(),
    getReceiptVerifier('app-store'),
    getReceiptVerifier('google-play'),
  ]).toEqual([null, null, null]);
  expect(logger.error).not.toHaveBeenCalled();
});

it('builds the configured model', () => {
  process.env.INSIGHT_MODEL_SETTINGS = JSON.stringify(MODEL_SETTINGS);

  expect(getInsightModel()).toMatchObject({ name: 'test-model', timeoutMs: 45_000 });
});

it('configures one store without the other', () => {
  process.env.APP_STORE_SETTINGS = JSON.stringify(APP_STORE_SETTINGS);

  expect([getReceiptVerifier('app-store'), getReceiptVerifier('google-play')]).toMatchObject([
    { sandboxUserIds: ['reviewer'] },
    null,
  ]);
});

it('turns off a store whose private key is truncated, before anyone can pay', () => {
  const privateKey = APP_STORE_SETTINGS.privateKey.slice(0, 80);
  process.env.APP_STORE_SETTINGS = JSON.stringify({ ...APP_STORE_SETTINGS, privateKey });

  expect(getReceiptVerifier('app-store')).toBeNull();
});

it.each([
  ['baseUrl', undefined],
  ['baseUrl', 'http://127.0.0.1/v1'],
  ['model', undefined],
  ['apiKey', ''],
])('turns off the model and logs the field when %s is %j', (field, value) => {
  process.env.INSIGHT_MODEL_SETTINGS = JSON.stringify({ ...MODEL_SETTINGS, [field]: value });

  expect(getInsightModel()).toBeNull();
  expect(logger.error).toHaveBeenCalledWith(expect.stringContaining('INSIGHT_MODEL_SETTINGS'), {
    cause: expect.stringContaining(field),
  });
});

it('does not quote a secret that is not JSON', () => {
  process.env.INSIGHT_MODEL_SETTINGS = 'secret-key';

  getInsightModel();

  expect(logger.error.mock.calls).toEqual([
    ['INSIGHT_MODEL_SETTINGS must be "none" or valid settings', { cause: 'Malformed JSON' }],
  ]);
});
