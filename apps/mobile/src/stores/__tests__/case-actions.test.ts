import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '@test/fakes/memory-storage';
import { buildCaseRecord, buildDraft, buildEventLog } from '@test/fixtures/cases';
import { buildStorageEntries } from '@test/fixtures/device-state';
import { loadStores } from '../load-stores';

const NOW = new Date(2027, 0, 9, 12).getTime();
const environment = { getNow: () => NOW, createId: randomUUID };

async function launchDevice(deviceState) {
  const device = createMemoryStorage(buildStorageEntries(deviceState));
  return { device, ...(await loadStores(device, environment)) };
}

function getLatestCase(stores) {
  return stores.cases.getState().entries[0].savedCase;
}

async function saveWorkingCopy(stores, changes) {
  const [entry] = stores.cases.getState().entries;
  stores.caseActions.openWorkingCopy(entry, 'result');
  await stores.caseActions.saveDraft({ ...stores.drafts.getDraft(entry.savedCase.id), ...changes });
}

test('the background load publishes its batches in groups', async () => {
  const { cases } = await launchDevice({
    cases: Array.from({ length: 1260 }, () => buildCaseRecord()),
  });
  const entryCounts = new Set();
  cases.subscribe(({ entries }) => entryCounts.add(entries.length));

  await cases.loadAllCases();

  expect([...entryCounts]).toEqual([1010, 1260]);
});

test('launch reads only the newest cases', async () => {
  const { cases } = await launchDevice({
    cases: Array.from({ length: 300 }, () => buildCaseRecord()),
  });

  expect([cases.getState().entries.length, cases.getState().isFullyLoaded]).toEqual([10, false]);
});

test('the background load brings in every case', async () => {
  const { cases } = await launchDevice({
    cases: Array.from({ length: 300 }, () => buildCaseRecord()),
  });

  await cases.loadAllCases();

  expect([cases.getState().entries.length, cases.getState().isFullyLoaded]).toEqual([300, true]);
});

test("launch finds the user's cases behind newer ones of another owner", async () => {
  const ownCase = buildCaseRecord({ identifier: 'OWN' });
  const hiddenCases = Array.from({ length: 30 }, () => buildCaseRecord({}, { ownerId: 'other' }));

  const { cases } = await launchDevice({ cases: [ownCase, ...hiddenCases] });

  expect(cases.getState().entries.map((entry) => entry.savedCase.identifier)).toEqual(['OWN']);
});

test('a stored draft outlives a case write that has not finished', async () => {
  const draft = buildDraft({ counts: { band: 3 } });
  const { device, caseActions } = await launchDevice({ drafts: [draft] });
  jest.spyOn(device, 'setItem').mockReturnValue(new Promise(() => {}));

  void caseActions.saveDraft(draft);
  const restarted = await loadStores(createMemoryStorage(device.values), environment);

  expect(restarted.drafts.getState().drafts).toEqual([draft]);
});

test('a draft whose case was stored before an app kill does not come back', async () => {
  const record = buildCaseRecord();
  const { id, createdAt, eventLog } = record.content;

  const { drafts } = await launchDevice({
    cases: [record],
    drafts: [buildDraft({ id, createdAt, eventLog })],
  });

  expect(drafts.getState().drafts).toEqual([]);
});

test("a deleted case's auto label is not given out again", async () => {
  const stores = await launchDevice({});
  await stores.caseActions.saveDraft(buildDraft({ counts: { band: 1 } }));
  await stores.caseActions.deleteCase(stores.cases.getState().entries[0].record);

  const restarted = await loadStores(stores.device, environment);
  await restarted.caseActions.saveDraft(buildDraft({ counts: { band: 1 } }));

  expect(getLatestCase(restarted).autoLabel).toBe('Case 2027-01-09-2');
});

test('a later save keeps the auto label', async () => {
  const stores = await launchDevice({
    cases: [buildCaseRecord({ autoLabel: 'Case 2027-01-08-7' })],
  });

  await saveWorkingCopy(stores, { notes: 'Rouleaux' });

  expect(getLatestCase(stores)).toMatchObject({
    notes: 'Rouleaux',
    autoLabel: 'Case 2027-01-08-7',
  });
});

test('changed counts mark a saved case as amended', async () => {
  const stores = await launchDevice({ cases: [buildCaseRecord({ counts: { band: 3 } })] });

  await saveWorkingCopy(stores, { eventLog: buildEventLog({ band: 4 }) });

  expect(getLatestCase(stores).amendedAt).toBe(NOW);
});

test('changed notes do not mark a case as amended', async () => {
  const stores = await launchDevice({ cases: [buildCaseRecord()] });

  await saveWorkingCopy(stores, { notes: 'Rouleaux' });

  expect(getLatestCase(stores).amendedAt).toBeNull();
});

test('deleting an owned case leaves none of its text on the device', async () => {
  const record = buildCaseRecord(
    { identifier: 'H27-20931', notes: 'Rouleaux' },
    { ownerId: 'user' },
  );
  const stores = await launchDevice({
    cases: [record],
    user: { id: 'user', email: 'a@example.org' },
  });
  stores.caseActions.openWorkingCopy(stores.cases.getState().entries[0], 'result');

  await stores.caseActions.deleteCase(record);

  expect([...stores.device.values.values()].join()).not.toMatch(/H27-20931|Rouleaux/);
});
