import * as logger from 'firebase-functions/logger';
import { getInsightModel, getReceiptVerifier } from '../paid-services';

jest.mock('firebase-functions/logger');

const MODEL_SETTINGS = { baseUrl: 'https://127.0.0.1/v1', model: 'test-model', apiKey: 'test-key' };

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
  process.env.GOOGLE_PLAY_SETTINGS = JSON.stringify({
    packageName: 'org.example.cytally',
    clientEmail: 'verifier@project.example',
    privateKey: 'test PRIVATE KEY',
    sandboxUserIds: ['reviewer'],
  });

  expect([getReceiptVerifier('app-store'), getReceiptVerifier('google-play')]).toMatchObject([
    null,
    { sandboxUserIds: ['reviewer'] },
  ]);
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
