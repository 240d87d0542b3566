import { randomUUID } from 'node:crypto';
import { createSyncEngine } from '@/features/sync/engine/sync-engine';
import { loadStores } from '@/stores/load-stores';
import { createFakeAuth, FAKE_SIGN_IN_CODE } from '@test/fakes/fake-auth';
import { createMemoryStorage } from '@test/fakes/memory-storage';
import { buildCaseRecord, buildDraft, FIXTURE_TIME } from '@test/fixtures/cases';
import { buildStorageEntries, type DeviceState } from '@test/fixtures/device-state';
import { createAccountSession } from '../account-session';

const USER = { id: 'first', email: 'first@lab.example' };
const OWNED = { ownerId: USER.id, syncState: 'synced', baseRevision: 1 } as const;

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

async function launchDevice(state: DeviceState = {}) {
  const storage = createMemoryStorage(buildStorageEntries(state));
  const stores = await loadStores(storage, { getNow: () => FIXTURE_TIME, createId: randomUUID });
  const { adoptCases, releaseCases } = createSyncEngine({
    stores,
    remote: null,
    isOnline: () => true,
  });
  const dependencies = {
    auth: createFakeAuth(),
    account: stores.account,
    storage: stores.storage,
    adoptCases,
    releaseCases: jest.fn(releaseCases),
    clearInsights: jest.fn(async () => {}),
    removeExportedFiles: jest.fn(async () => {}),
  };
  const session = createAccountSession(dependencies);
  session.watchSession();
  return {
    ...dependencies,
    stores,
    deviceStorage: storage,
    session,
    getAlert: () => session.status.getState().alert,
    listVisibleCases: () =>
      stores.cases
        .getState()
        .entries.map(({ savedCase, record }) => [savedCase.identifier, record.ownerId]),
    async restoreSession(userId: string | null) {
      dependencies.auth.emitSession(userId);
      await flushPromises();
    },
    async signIn(email: string, caseIds: string[] = []) {
      await session.signIn({ email, code: FAKE_SIGN_IN_CODE, caseIds });
      await flushPromises();
    },
  };
}

function launchSignedInDevice() {
  return launchDevice({ user: USER, cases: [buildCaseRecord({ identifier: 'H1' }, OWNED)] });
}

describe('sign-in and sign-out', () => {
  test('sign-in gives the user only the chosen cases', async () => {
    const cases = [buildCaseRecord({ identifier: 'H1' }), buildCaseRecord({ identifier: 'H2' })];
    const device = await launchDevice({ cases });

    await device.signIn(USER.email, [cases[0].content.id]);

    expect(device.listVisibleCases()).toEqual([
      ['H2', null],
      ['H1', 'first'],
    ]);
  });

  test('sign-in does not finish before the user is stored', async () => {
    const device = await launchDevice();
    jest.spyOn(device.deviceStorage, 'setItem').mockReturnValue(new Promise(() => {}));
    const onSignedIn = jest.fn();

    void device.session
      .signIn({ email: USER.email, code: FAKE_SIGN_IN_CODE, caseIds: [] })
      .then(onSignedIn);
    await flushPromises();

    expect(onSignedIn).not.toHaveBeenCalled();
  });

  test('the next user sees none of the previous user’s cases', async () => {
    const device = await launchSignedInDevice();
    await device.session.signOut();

    await device.signIn('second@lab.example');

    expect(device.listVisibleCases()).toEqual([]);
  });

  test('a user who signs in again gets the hidden cases back', async () => {
    const device = await launchSignedInDevice();
    await device.session.signOut();

    await device.signIn(USER.email);

    expect(device.listVisibleCases()).toEqual([['H1', 'first']]);
  });

  test('sign-out removes the exported files', async () => {
    const device = await launchSignedInDevice();

    await device.session.signOut();

    expect(device.removeExportedFiles).toHaveBeenCalledTimes(1);
  });
});

describe('launch', () => {
  test('a session that matches the stored user needs no request', async () => {
    const device = await launchSignedInDevice();

    await device.restoreSession(USER.id);

    expect(device.auth.isAccountDeleted).not.toHaveBeenCalled();
  });

  test('a session that an interrupted sign-out left behind is ended', async () => {
    const device = await launchDevice();

    await device.restoreSession(USER.id);

    expect(device.auth.signOut).toHaveBeenCalledTimes(1);
  });

  test('an expired session keeps the user and the cases, and asks for a sign-in', async () => {
    const device = await launchSignedInDevice();

    await device.restoreSession(null);

    expect(device.listVisibleCases()).toEqual([['H1', 'first']]);
    expect(device.getAlert()).toBe('sessionExpired');
  });

  test('signing in again clears the alert', async () => {
    const device = await launchSignedInDevice();
    await device.restoreSession(null);

    await device.signIn(USER.email);

    expect(device.getAlert()).toBeNull();
  });

  test('a missing session changes nothing until the server can be asked', async () => {
    const device = await launchSignedInDevice();
    device.auth.isAccountDeleted
      .mockRejectedValueOnce(new Error('offline'))
      .mockResolvedValue(true);

    await device.restoreSession(null);
    expect(device.account.getUserId()).toBe('first');

    await device.session.reconcileSession();
    expect(device.account.getUserId()).toBeNull();
  });
});

describe('deletion', () => {
  test('signs out and keeps the cases, visible and without an owner', async () => {
    const device = await launchSignedInDevice();

    await device.session.deleteAccount(USER.id);

    expect(device.account.getUserId()).toBeNull();
    expect(device.listVisibleCases()).toEqual([['H1', null]]);
  });

  test('removes the insights from the device', async () => {
    const device = await launchSignedInDevice();

    await device.session.deleteAccount(USER.id);

    expect(device.clearInsights).toHaveBeenCalledWith('first');
  });

  test('removes the address from the device', async () => {
    const device = await launchDevice();
    await device.signIn(USER.email);

    await device.session.deleteAccount(USER.id);

    expect(await device.storage.listKeys()).toEqual(['settings']);
  });

  test('keeps a count that was started while the cases were being released', async () => {
    const device = await launchSignedInDevice();
    device.releaseCases.mockImplementationOnce(async () =>
      device.stores.drafts.putDraft(buildDraft({ ownerId: USER.id })),
    );

    await device.session.deleteAccount(USER.id);

    expect(device.stores.drafts.getState().drafts).toMatchObject([{ ownerId: null }]);
  });

  test('that the server does not confirm changes nothing', async () => {
    const device = await launchSignedInDevice();
    device.auth.requestDeletion.mockRejectedValue(new Error('timeout'));

    await expect(device.session.deleteAccount(USER.id)).rejects.toThrow('timeout');

    expect(device.listVisibleCases()).toEqual([['H1', 'first']]);
  });

  test('whose response is lost is completed once the server reports it', async () => {
    const device = await launchSignedInDevice();
    device.auth.requestDeletion.mockRejectedValue(new Error('timeout'));
    device.auth.isAccountDeleted.mockResolvedValue(true);

    await device.session.deleteAccount(USER.id);

    expect(device.listVisibleCases()).toEqual([['H1', null]]);
  });

  test('on another device releases the cases here, and says so', async () => {
    const device = await launchSignedInDevice();
    device.auth.isAccountDeleted.mockResolvedValue(true);

    await device.session.verifyAccount(USER.id);

    expect(device.listVisibleCases()).toEqual([['H1', null]]);
    expect(device.getAlert()).toBe('accountDeleted');
  });

  test('is not inferred from a refused pull alone', async () => {
    const device = await launchSignedInDevice();
    await device.restoreSession(USER.id);

    await device.session.verifyAccount(USER.id);

    expect(device.listVisibleCases()).toEqual([['H1', 'first']]);
    expect(device.getAlert()).toBeNull();
  });

  test('reported late for an earlier user does not affect the current one', async () => {
    const device = await launchSignedInDevice();
    await device.signIn('second@lab.example');
    device.auth.isAccountDeleted.mockResolvedValue(true);

    await device.session.verifyAccount(USER.id);

    expect(device.account.getUserId()).toBe('second');
    expect(device.listVisibleCases()).toEqual([]);
  });
});

describe('a deletion elsewhere, after sign-out here', () => {
  async function launchSignedOutDevice() {
    const cases = [buildCaseRecord({ identifier: 'H1' })];
    const device = await launchDevice({ cases });
    await device.signIn(USER.email, [cases[0].content.id]);
    await device.session.signOut();
    return device;
  }

  test('releases the cases when the same address signs in to a new account', async () => {
    const device = await launchSignedOutDevice();
    device.auth.signInWithCode.mockResolvedValue({ id: 'new-account', email: USER.email });

    await device.signIn(USER.email);

    expect(device.listVisibleCases()).toEqual([['H1', null]]);
    expect(device.getAlert()).toBe('earlierAccountDeleted');
  });

  test('completes an interrupted release at the next launch', async () => {
    const device = await launchSignedOutDevice();
    await device.account.setUser({ id: 'new-account', email: USER.email });

    device.session.watchSession();
    await flushPromises();

    expect(device.listVisibleCases()).toEqual([['H1', null]]);
  });

  test('keeps the cases hidden when another address signs in', async () => {
    const device = await launchSignedOutDevice();
    device.auth.isAccountDeleted.mockResolvedValue(true);

    await device.signIn('second@lab.example');

    expect(device.listVisibleCases()).toEqual([]);
  });

  test('is not inferred when the address still has its account', async () => {
    const device = await launchSignedOutDevice();

    await device.signIn(USER.email);

    expect(device.listVisibleCases()).toEqual([['H1', 'first']]);
  });
});
