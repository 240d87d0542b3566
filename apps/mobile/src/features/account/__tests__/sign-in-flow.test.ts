import { randomUUID } from 'node:crypto';
import { RefusalError } from '@/services/backend';
import { loadStores } from '@/stores/load-stores';
import { createMemoryStorage } from '@test/fakes/memory-storage';
import { buildCaseRecord, FIXTURE_TIME } from '@test/fixtures/cases';
import { buildStorageEntries } from '@test/fixtures/device-state';
import { formatDelay } from '../sign-in/countdown';
import { createSignInFlow } from '../sign-in/sign-in-flow';

const EMAIL = 'resident@lab.example';

async function createDevice() {
  let now = FIXTURE_TIME;
  const cases = [buildCaseRecord({ id: 'own' }), buildCaseRecord({ id: 'colleague' })];
  const stores = await loadStores(createMemoryStorage(buildStorageEntries({ cases })), {
    getNow: () => now,
    createId: randomUUID,
  });
  const server = { requestSignIn: jest.fn(async () => {}), signIn: jest.fn(async () => {}) };

  async function openScreen(linkCode?: string) {
    const flow = createSignInFlow({ stores, ...server });
    await flow.loadInitialState(linkCode);
    return flow;
  }

  async function requestCode(email = EMAIL) {
    const flow = await openScreen();
    flow.enterEmail(email);
    await flow.sendCode();
    return flow;
  }

  const advanceMinutes = (minutes: number) => void (now += minutes * 60_000);
  return { ...server, stores, openScreen, requestCode, advanceMinutes };
}

test('the address is sent trimmed and in lower case', async () => {
  const device = await createDevice();

  await device.requestCode(' Resident@Lab.Example ');

  expect(device.requestSignIn).toHaveBeenCalledWith(EMAIL);
});

test('two quick presses request one code', async () => {
  const device = await createDevice();
  const flow = await device.openScreen();
  flow.enterEmail(EMAIL);

  await Promise.all([flow.sendCode(), flow.sendCode()]);

  expect(device.requestSignIn).toHaveBeenCalledTimes(1);
});

test.each([
  [0.5, 1],
  [1, 2],
])('a retry %d minutes after a mail failure makes %d requests in total', async (minutes, count) => {
  const device = await createDevice();
  device.requestSignIn.mockRejectedValue(new RefusalError('mail_failed'));
  const flow = await device.requestCode();
  device.advanceMinutes(minutes);

  await flow.sendCode();

  expect(device.requestSignIn).toHaveBeenCalledTimes(count);
});

test('a pasted code with a space is submitted', async () => {
  const device = await createDevice();
  const flow = await device.requestCode();

  await flow.enterCode('123 456');

  expect(device.signIn).toHaveBeenCalledWith({
    email: EMAIL,
    code: '123456',
    caseIds: ['colleague', 'own'],
  });
});

test('a seventh digit after a wrong code costs no attempt', async () => {
  const device = await createDevice();
  device.signIn.mockRejectedValue(new RefusalError('wrong_code', { attemptsLeft: 4 }));
  const flow = await device.requestCode();

  await flow.enterCode('123456');
  await flow.enterCode('1234567');

  expect(device.signIn).toHaveBeenCalledTimes(1);
});

test('the link signs in with the address and the cases of the pending request', async () => {
  const device = await createDevice();
  (await device.requestCode()).selectCases(['own']);

  await device.openScreen('123456');

  expect(device.signIn).toHaveBeenCalledWith({ email: EMAIL, code: '123456', caseIds: ['own'] });
});

test("a deleted account's case is not selected for upload", async () => {
  const device = await createDevice();
  await device.stores.cases.putRecords([buildCaseRecord({ id: 'released' }, { isReleased: true })]);

  const flow = await device.openScreen();

  expect(flow.store.getState().caseIds).toEqual(['colleague', 'own']);
});

test('the link uploads no case that was saved after the request', async () => {
  const device = await createDevice();
  await device.requestCode();
  await device.stores.cases.putRecords([buildCaseRecord({ id: 'later' })]);

  await device.openScreen('123456');

  expect(device.signIn).toHaveBeenCalledWith(
    expect.objectContaining({ caseIds: ['colleague', 'own'] }),
  );
});

test('a link without a pending request signs nobody in', async () => {
  const device = await createDevice();

  const flow = await device.openScreen('123456');

  expect(flow.store.getState()).toMatchObject({ step: 'link', email: '' });
  expect(device.signIn).not.toHaveBeenCalled();
});

test('a link with a malformed code opens the ordinary form', async () => {
  const device = await createDevice();

  const flow = await device.openScreen('12345&email=stranger@lab.example');

  expect(flow.store.getState()).toMatchObject({ step: 'email', email: '', code: '' });
});

test.each([
  [9, { step: 'code', email: EMAIL }],
  [10, { step: 'email', email: '' }],
])('%d minutes after a request the screen opens as %j', async (minutes, expected) => {
  const device = await createDevice();
  await device.requestCode();
  device.advanceMinutes(minutes);

  expect((await device.openScreen()).store.getState()).toMatchObject(expected);
});

test('a completed sign-in leaves no address for the next user', async () => {
  const device = await createDevice();
  await (await device.requestCode()).enterCode('123456');

  expect((await device.openScreen()).store.getState()).toMatchObject({ step: 'email', email: '' });
});

test.each([
  [60, '60 s'],
  [61, '2 min'],
  [3601, '2 h'],
])('a delay of %d seconds reads %j', (seconds, expected) => {
  expect(formatDelay(seconds)).toBe(expected);
});
