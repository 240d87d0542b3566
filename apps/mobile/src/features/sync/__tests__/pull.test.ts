import { focusManager, onlineManager } from '@tanstack/react-query';
import { CaseRemoteError } from '@/services/case-remote';
import { buildSavedCase } from '@test/fixtures/cases';
import { startSyncTriggers } from '../engine/sync-triggers';
import { connectDevice, connectTwoDevices, syncInOrder, USER } from './sync-setup';

beforeEach(() => jest.useFakeTimers());

function putServerCase(server, notes: string, syncedAt = Date.now()): string {
  const content = buildSavedCase({ notes, counts: { lymphocyte: 1 } });
  server.putDocument(USER.id, { content, revision: 1, editIds: [content.id] }, syncedAt);
  return content.id;
}

async function countPullReads(device): Promise<number> {
  device.controls.readCount = 0;
  await device.engine.requestSync();
  return device.controls.readCount;
}

describe('pulls', () => {
  test('cases with one timestamp arrive across pages', async () => {
    const phone = await connectDevice();
    for (let index = 0; index < 120; index++) putServerCase(phone.server, 'Bulk');
    await syncInOrder(phone);
    expect(phone.listNotes()).toHaveLength(120);
  });

  test('an idle pull is one read, also right after a bulk upload', async () => {
    const phone = await connectDevice();
    for (let index = 0; index < 120; index++) await phone.createCase('Bulk');
    await syncInOrder(phone);
    expect(await countPullReads(phone)).toBe(1);
  });

  test('a pull does not read the cases before the overlap again', async () => {
    const phone = await connectDevice();
    for (let index = 0; index < 120; index++)
      putServerCase(phone.server, 'Old', Date.now() - 60_001);
    putServerCase(phone.server, 'Recent');
    await syncInOrder(phone);
    putServerCase(phone.server, 'New');
    expect(await countPullReads(phone)).toBe(4);
  });

  test('a write that commits after a later one still arrives', async () => {
    const { phone, server } = await connectTwoDevices();
    putServerCase(server, 'Late', Date.now() - 59_000);
    await syncInOrder(phone);
    expect(phone.listNotes()).toEqual(['Late', 'Original']);
  });

  test('an interrupted download resumes after its last stored page', async () => {
    const phone = await connectDevice();
    for (let index = 0; index < 120; index++) putServerCase(phone.server, 'Old', index * 100_000);
    phone.controls.beforeStep = async () => {
      if (phone.listNotes().length === 100) throw new CaseRemoteError('unreachable');
    };
    await syncInOrder(phone);

    const restartedPhone = await connectDevice(phone.server, { storage: phone.storage });
    expect(await countPullReads(restartedPhone)).toBe(22);
    expect(restartedPhone.listNotes()).toHaveLength(120);
  });

  test('the cursor is not stored before its cases', async () => {
    const phone = await connectDevice();
    putServerCase(phone.server, 'New');
    const { setItem } = phone.storage;
    phone.storage.setItem = (key, value) =>
      key.startsWith('case:') ? Promise.reject(new Error('Disk full')) : setItem(key, value);
    void phone.engine.requestSync();
    await jest.advanceTimersByTimeAsync(5000);
    expect([...phone.storage.values.keys()]).toEqual(['settings', 'account']);
  });

  test('a document that fails validation is counted and blocks no other', async () => {
    const phone = await connectDevice();
    phone.server.putFields(USER.id, 'invalid', { revision: 'one' }, Date.now() - 1);
    putServerCase(phone.server, 'Valid');
    await syncInOrder(phone);
    expect(phone.listNotes()).toEqual(['Valid']);
    expect(phone.engine.status.getState()).toMatchObject({ unreadableCount: 1, pullFailure: null });
  });

  test('an unreadable document behind the cursor is read again at the next launch', async () => {
    const phone = await connectDevice();
    const content = buildSavedCase({ notes: 'Readable now' });
    phone.server.putFields(USER.id, content.id, { revision: 1 }, 0);
    putServerCase(phone.server, 'Valid');
    await syncInOrder(phone);

    phone.server.putDocument(USER.id, { content, revision: 1, editIds: ['edit'] }, 0);
    const restartedPhone = await connectDevice(phone.server, { storage: phone.storage });
    await syncInOrder(restartedPhone);
    expect(restartedPhone.listNotes()).toEqual(['Readable now', 'Valid']);
  });
});

describe('triggers', () => {
  let phone;
  let stopTriggers: () => void;
  const onPull = jest.fn();

  async function countPulls(action: () => unknown): Promise<number> {
    onPull.mockClear();
    await action();
    await jest.advanceTimersByTimeAsync(0);
    return onPull.mock.calls.length;
  }

  beforeEach(async () => {
    focusManager.setFocused(true);
    onlineManager.setOnline(true);
    phone = await connectDevice(undefined, { isOnline: () => onlineManager.isOnline() });
    phone.engine.onPull(onPull);
    await countPulls(() => (stopTriggers = startSyncTriggers(phone.engine, phone.stores)));
  });

  afterEach(() => stopTriggers());

  test('sync pulls on start', () => {
    expect(onPull.mock.calls).toEqual([['user-a']]);
  });

  test('sync pulls every 30 s in the foreground', async () => {
    expect(await countPulls(() => jest.advanceTimersByTimeAsync(90_000))).toBe(3);
  });

  test('sync does not poll in the background', async () => {
    focusManager.setFocused(false);
    expect(await countPulls(() => jest.advanceTimersByTimeAsync(90_000))).toBe(0);
  });

  test('sync pulls on return to the foreground', async () => {
    focusManager.setFocused(false);
    expect(await countPulls(() => focusManager.setFocused(true))).toBe(1);
  });

  test('a save is pushed, and followed by a pull', async () => {
    expect(await countPulls(() => phone.createCase('New'))).toBe(1);
    expect(phone.server.listDocuments(USER.id)).toHaveLength(1);
  });

  test('a save made offline is pushed on reconnect', async () => {
    onlineManager.setOnline(false);
    expect(await countPulls(() => phone.createCase('New'))).toBe(0);
    expect(await countPulls(() => onlineManager.setOnline(true))).toBe(1);
    expect(phone.server.listDocuments(USER.id)).toHaveLength(1);
  });

  test('a counted cell starts no sync', async () => {
    const { caseActions, drafts } = phone.stores;
    const draftId = caseActions.startCount({ panel: 'std6', target: 100 });
    expect(await countPulls(() => drafts.updateDraft(draftId, { eventLog: 'F+t1' }))).toBe(0);
  });
});
