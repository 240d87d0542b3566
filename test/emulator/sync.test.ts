import { TEXT_LIMITS } from '@cytally/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { createFirebaseCases } from '@/adapters/firebase/firebase-cases';
import { PAGE_SIZE } from '@/features/sync/engine/pull-cases';
import { getUploadFailure } from '@/features/sync/engine/sync-status';
import { buildSavedCase } from '../fixtures/cases';
import { buildOwnedRecord } from '../fixtures/sync-cases';
import { createSyncDevice } from '../fixtures/sync-device';
import { createUniqueEmail, getBackendAdmin } from './support/admin';
import { createSignedInClient } from './support/client';

const { firestore: admin } = getBackendAdmin();

/** A device with the app's own Firebase client, signed in as the user with `email`. */
async function connectDevice(email: string) {
  const { client, user } = await createSignedInClient(email);
  const remote = createFirebaseCases(client);
  const network = { isOnline: true };
  const device = await createSyncDevice({ remote, user, isOnline: () => network.isOnline });
  return { ...device, remote, user, network };
}

async function connectTwoDevices() {
  const email = createUniqueEmail();
  return [await connectDevice(email), await connectDevice(email)] as const;
}

afterEach(() => jest.restoreAllMocks());

test('acceptance check 6: a case saved offline is pending, then synced, then on a second device', async () => {
  const [phone, tablet] = await connectTwoDevices();
  phone.network.isOnline = false;
  const caseId = await phone.createCase('Toxic granulation');
  await phone.engine.requestSync();
  expect(phone.getEntry(caseId).record.syncState).toBe('pending');

  phone.network.isOnline = true;
  await phone.engine.requestSync();
  await tablet.engine.requestSync();

  expect(phone.getEntry(caseId).record.syncState).toBe('synced');
  expect(tablet.getEntry(caseId).record).toEqual(phone.getEntry(caseId).record);
});

test('concurrent edits leave the winner and one conflict copy on both devices', async () => {
  const [phone, tablet] = await connectTwoDevices();
  const caseId = await phone.createCase('Original');
  await phone.engine.requestSync();
  await tablet.engine.requestSync();
  await phone.editCase(caseId, 'Phone');
  await tablet.editCase(caseId, 'Tablet');

  for (const device of [phone, tablet, phone]) await device.engine.requestSync();

  expect(phone.listNotes()).toEqual(['Phone', 'Tablet']);
  expect(tablet.listNotes()).toEqual(['Phone', 'Tablet']);
});

test('a deletion leaves only a tombstone, and reaches the second device', async () => {
  const [phone, tablet] = await connectTwoDevices();
  const caseId = await phone.createCase('Original');
  await phone.engine.requestSync();
  await tablet.engine.requestSync();

  await phone.deleteCase(caseId);
  await phone.engine.requestSync();
  await tablet.engine.requestSync();

  const snapshot = await admin.doc(`users/${phone.user.id}/cases/${caseId}`).get();
  expect(Object.keys(snapshot.data() ?? {}).sort()).toEqual([
    'createdAt',
    'deleted',
    'editIds',
    'id',
    'revision',
    'syncedAt',
    'updatedAt',
  ]);
  expect(tablet.listNotes()).toEqual([]);
});

test('a dropped commit response, after which the SDK repeats the transaction, writes once', async () => {
  const phone = await connectDevice(createUniqueEmail());
  const caseId = await phone.createCase('Original');
  const sendRequest = globalThis.fetch;
  let commitCount = 0;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await sendRequest(url, options);
    if (String(url).includes(':commit') && ++commitCount === 1)
      throw new TypeError('Network request failed');
    return response;
  });

  await phone.engine.requestSync();

  expect(commitCount).toBe(2);
  expect(phone.getEntry(caseId).record).toMatchObject({ syncState: 'synced', baseRevision: 1 });
});

test('a pull pages through cases with one timestamp, and the next pull lists none', async () => {
  const phone = await connectDevice(createUniqueEmail());
  const batch = admin.batch();
  for (let index = 0; index <= PAGE_SIZE; index++) {
    const savedCase = buildSavedCase();
    const syncFields = { revision: 2, editIds: ['edit'], syncedAt: FieldValue.serverTimestamp() };
    batch.set(admin.doc(`users/${phone.user.id}/cases/${savedCase.id}`), {
      ...savedCase,
      ...syncFields,
    });
  }
  await batch.commit();

  await phone.engine.requestSync();
  const listCases = jest.spyOn(phone.remote, 'listCases');
  await phone.engine.requestSync();

  expect(phone.listNotes()).toHaveLength(51);
  expect(listCases).not.toHaveBeenCalled();
  expect(phone.engine.status.getState().pullFailure).toBeNull();
});

test('a full batch of new cases is created without a transaction', async () => {
  const phone = await connectDevice(createUniqueEmail());
  for (let index = 0; index < 10; index++) await phone.createCase('New');
  const runTransaction = jest.spyOn(phone.remote, 'runTransaction');

  await phone.engine.requestSync();

  expect((await admin.collection(`users/${phone.user.id}/cases`).get()).size).toBe(10);
  expect(runTransaction).not.toHaveBeenCalled();
});

test('a case that the rules deny is rejected alone', async () => {
  const phone = await connectDevice(createUniqueEmail());
  const invalidRecord = buildOwnedRecord(phone.user.id, 'pending', { mode: 'marrow' });
  await phone.stores.cases.putRecords([invalidRecord]);
  const validCaseId = await phone.createCase('Valid');

  await phone.engine.requestSync();

  expect(getUploadFailure(phone.engine.status.getState(), invalidRecord)?.reason).toBe('rejected');
  expect(phone.getEntry(validCaseId).record.syncState).toBe('synced');
});

test("a failed upload writes nothing to the device's log", async () => {
  const phone = await connectDevice(createUniqueEmail());
  const warn = jest.spyOn(console, 'warn');
  const invalidRecord = buildOwnedRecord(phone.user.id, 'pending', { mode: 'marrow' });
  await phone.stores.cases.putRecords([invalidRecord]);

  expect(await phone.engine.uploadCase(invalidRecord.content.id)).toBe('refused');
  expect(warn).not.toHaveBeenCalled();
});

test('notes that the length limit cut inside an emoji still sync', async () => {
  const [phone, tablet] = await connectTwoDevices();
  const caseId = await phone.createCase(`a${'🩸'.repeat(2000)}`.slice(0, TEXT_LIMITS.notes));

  await phone.engine.requestSync();
  await tablet.engine.requestSync();

  expect(tablet.getEntry(caseId).savedCase.notes).toBe(`a${'🩸'.repeat(1999)}`);
});

test('a device of a deleted account uploads nothing and learns of the refusal', async () => {
  const phone = await connectDevice(createUniqueEmail());
  const onRefused = jest.fn();
  phone.engine.onAccountRefused(onRefused);
  await admin.doc(`users/${phone.user.id}`).delete();
  await phone.createCase('After deletion');

  await phone.engine.requestSync();

  expect(onRefused.mock.calls).toEqual([[phone.user.id]]);
  expect((await admin.collection(`users/${phone.user.id}/cases`).get()).size).toBe(0);
});

test("a request for another user than the session's is not sent", async () => {
  const { remote } = await connectDevice(createUniqueEmail());
  await expect(remote.getLatestCase('earlier-user')).rejects.toMatchObject({ reason: 'signedOut' });
});
