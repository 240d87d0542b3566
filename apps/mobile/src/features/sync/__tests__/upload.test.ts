import { getUploadFailure } from '../engine/sync-status';
import { applyConflictCopy, keepConflictCopy, restoreVersion } from '../version-actions';
import {
  connectDevice,
  connectTwoDevices,
  dropNextResponse,
  interceptStep,
  syncInOrder,
  USER,
} from './sync-setup';

const DAY_MS = 86_400_000;

beforeEach(() => jest.useFakeTimers());

/** The phone edits first, and the tablet `gapMs` later. Neither has synced. */
async function editConcurrently(gapMs: number) {
  const devices = await connectTwoDevices();
  await devices.phone.editCase(devices.caseId, 'Phone');
  jest.advanceTimersByTime(gapMs);
  await devices.tablet.editCase(devices.caseId, 'Tablet');
  return devices;
}

function findConflictCopy(device) {
  return device.stores.cases.getState().entries.find(({ savedCase }) => savedCase.conflictOf);
}

describe('uploads', () => {
  test('a case that is edited during its upload stays pending', async () => {
    const phone = await connectDevice();
    const caseId = await phone.createCase('First');
    interceptStep(phone, 'response', () => phone.editCase(caseId, 'Second'));
    await syncInOrder(phone);
    expect(phone.getEntry(caseId).record).toMatchObject({
      syncState: 'pending',
      content: { notes: 'Second' },
    });
  });

  test('a lost response followed by another edit makes no conflict', async () => {
    const phone = await connectDevice();
    const caseId = await phone.createCase('First');
    dropNextResponse(phone);
    await syncInOrder(phone);
    await phone.editCase(caseId, 'Second');
    await syncInOrder(phone);
    expect([phone.listNotes(), phone.listOverwrittenNotes()]).toEqual([['Second'], []]);
  });

  test('new cases whose shared response was lost are not written twice after a restart', async () => {
    const phone = await connectDevice();
    await phone.createCase('First');
    await phone.createCase('Second');
    dropNextResponse(phone);
    await syncInOrder(phone);
    const restartedPhone = await connectDevice(phone.server, { storage: phone.storage });
    await syncInOrder(restartedPhone);
    expect([...restartedPhone.stores.cases.getState().records.values()]).toMatchObject([
      { syncState: 'synced', baseRevision: 1 },
      { syncState: 'synced', baseRevision: 1 },
    ]);
  });

  test('a working copy opened before the first upload makes no conflict', async () => {
    const phone = await connectDevice();
    const caseId = await phone.createCase('First');
    phone.startEdit(caseId, 'Second');
    await syncInOrder(phone);
    await phone.saveDraft(caseId);
    await syncInOrder(phone);
    expect(phone.listNotes()).toEqual(['Second']);
  });

  test('a request without an answer fails after 30 s', async () => {
    const phone = await connectDevice();
    const caseId = await phone.createCase('First');
    interceptStep(phone, 'read', () => new Promise(() => {}));
    const outcome = phone.engine.uploadCase(caseId);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await outcome).toBe('unreachable');
  });

  test('a rejected case shows its reason and does not hold back another', async () => {
    const phone = await connectDevice();
    const rejectedId = await phone.createCase('Rejected');
    const acceptedId = await phone.createCase('Accepted');
    phone.controls.rejectedCaseIds.add(rejectedId);
    await syncInOrder(phone);
    const failure = getUploadFailure(
      phone.engine.status.getState(),
      phone.getEntry(rejectedId).record,
    );
    expect(failure?.reason).toBe('rejected');
    expect(phone.getEntry(acceptedId).record.syncState).toBe('synced');
  });

  test('a rejected case is retried only after its backoff', async () => {
    const phone = await connectDevice();
    const caseId = await phone.createCase('Rejected');
    phone.controls.rejectedCaseIds.add(caseId);
    await syncInOrder(phone);
    phone.controls.rejectedCaseIds.clear();

    jest.advanceTimersByTime(14_999);
    await phone.engine.requestSync();
    expect(phone.getEntry(caseId).record.syncState).toBe('pending');
    jest.advanceTimersByTime(1);
    await phone.engine.requestSync();
    expect(phone.getEntry(caseId).record.syncState).toBe('synced');
  });

  test('an unreachable server ends the uploads after one batch', async () => {
    const phone = await connectDevice();
    for (let index = 0; index < 25; index++) await phone.createCase(`Case ${index}`);
    phone.controls.failure = 'unreachable';
    await syncInOrder(phone);
    expect(phone.engine.status.getState().uploadFailures.size).toBe(10);
  });

  test('a document that fails validation is not overwritten', async () => {
    const { phone, server, caseId } = await connectTwoDevices();
    server.putFields(USER.id, caseId, { revision: 2, format: 'newer' });
    await phone.editCase(caseId, 'Edited');
    expect(await phone.engine.uploadCase(caseId)).toBe('refused');
    expect(server.getCases(USER.id).get(caseId)?.fields).toEqual({ revision: 2, format: 'newer' });
  });

  test('uploadCase resolves once the latest edit is on the server', async () => {
    const phone = await connectDevice();
    const caseId = await phone.createCase('First');
    interceptStep(phone, 'response', () => phone.editCase(caseId, 'Second'));
    expect(await phone.engine.uploadCase(caseId)).toBe('synced');
    expect(phone.server.listDocuments(USER.id)).toMatchObject([{ content: { notes: 'Second' } }]);
  });
});

describe('conflict copies', () => {
  test.each(['phone', 'tablet'])('a lost response on the %s creates one copy', async (name) => {
    const { phone, tablet } = await editConcurrently(1000);
    const [resolver, other] = name === 'phone' ? [phone, tablet] : [tablet, phone];
    await syncInOrder(other);
    dropNextResponse(resolver);
    await syncInOrder(resolver, resolver, other);
    expect([phone.listNotes(), tablet.listNotes()]).toEqual([
      ['Phone', 'Tablet'],
      ['Phone', 'Tablet'],
    ]);
  });

  test('a pull leaves a working copy alone, and its save is a concurrent edit', async () => {
    const { phone, tablet, caseId } = await connectTwoDevices();
    phone.startEdit(caseId, 'Phone');
    await tablet.editCase(caseId, 'Tablet');
    await syncInOrder(tablet, phone);
    await phone.saveDraft(caseId);
    await syncInOrder(phone);
    expect(phone.listNotes()).toEqual(['Phone', 'Tablet']);
  });

  test('keeping the copy clears its mark on every device', async () => {
    const { phone, tablet } = await editConcurrently(1000);
    await syncInOrder(tablet, phone, tablet);
    await keepConflictCopy(phone.stores, findConflictCopy(phone));
    await syncInOrder(phone, tablet);
    expect([findConflictCopy(tablet), tablet.listNotes()]).toEqual([
      undefined,
      ['Phone', 'Tablet'],
    ]);
  });

  test('using the copy leaves one case, and its earlier version restorable', async () => {
    const { phone, tablet, caseId } = await editConcurrently(1000);
    await syncInOrder(tablet, phone);
    await applyConflictCopy(phone.stores, findConflictCopy(phone), phone.getEntry(caseId));
    await syncInOrder(phone, tablet);
    expect([tablet.listNotes(), findConflictCopy(tablet)]).toEqual([['Phone'], undefined]);
    expect(phone.listOverwrittenNotes()).toEqual(['Tablet']);
  });
});

describe('overwritten versions', () => {
  test("the server's older version survives a lost response", async () => {
    const { phone, tablet } = await editConcurrently(60_000);
    await syncInOrder(phone);
    dropNextResponse(tablet);
    await syncInOrder(tablet, tablet);
    expect([tablet.listNotes(), tablet.listOverwrittenNotes()]).toEqual([['Tablet'], ['Phone']]);
  });

  test('restoring swaps the two versions, and syncs', async () => {
    const { phone, tablet } = await editConcurrently(60_000);
    await syncInOrder(tablet, phone);
    await restoreVersion(phone.stores, phone.stores.overwrittenVersions.getState().versions[0]);
    await syncInOrder(phone, tablet);
    expect([tablet.listNotes(), phone.listOverwrittenNotes()]).toEqual([['Phone'], ['Tablet']]);
  });

  test('an edit that lost to a deletion can be restored', async () => {
    const { phone, tablet, caseId } = await editConcurrently(60_000);
    await tablet.deleteCase(caseId);
    await syncInOrder(tablet, phone);
    await restoreVersion(phone.stores, phone.stores.overwrittenVersions.getState().versions[0]);
    await syncInOrder(phone, tablet);
    expect(tablet.getEntry(caseId).savedCase.notes).toBe('Phone');
  });

  test('a version is kept for 30 days, across restarts', async () => {
    const { phone, tablet, server } = await editConcurrently(60_000);
    await syncInOrder(tablet, phone);
    const restartedPhone = await connectDevice(server, { storage: phone.storage });

    jest.advanceTimersByTime(30 * DAY_MS - 1);
    await syncInOrder(restartedPhone);
    expect(restartedPhone.listOverwrittenNotes()).toEqual(['Phone']);
    jest.advanceTimersByTime(1);
    await syncInOrder(restartedPhone);
    expect(restartedPhone.listOverwrittenNotes()).toEqual([]);
  });

  test("deleting a case leaves none of its text in the device's storage", async () => {
    const { phone, tablet, caseId } = await editConcurrently(60_000);
    await syncInOrder(tablet, phone);
    await phone.deleteCase(caseId);
    expect([...phone.storage.values.values()].join()).not.toMatch(/Original|Phone|Tablet/);
  });
});
