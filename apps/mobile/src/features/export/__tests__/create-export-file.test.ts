import { EMPTY_CASE_FILTER, type CaseRecord } from '@cytally/domain';
import { parse } from 'csv-parse/sync';
import { loadStores } from '@/stores/load-stores';
import { createFakeFiles } from '@test/fakes/fake-files';
import { createMemoryStorage } from '@test/fakes/memory-storage';
import { buildCaseRecord, FIXTURE_TIME } from '@test/fixtures/cases';
import { buildStorageEntries } from '@test/fixtures/device-state';
import { createCaseListFile } from '../create-export-file';

const ENVIRONMENT = { getNow: () => FIXTURE_TIME, createId: () => 'unused' };

function buildRecords(caseCount: number) {
  return Array.from({ length: caseCount }, (_, index) =>
    buildCaseRecord({ identifier: `H-${index}`, counts: { band: 1 } }),
  );
}

/** Exports straight after launch, when only the most recent cases are in memory. */
async function exportCases(cases: CaseRecord[], options = {}) {
  const files = createFakeFiles();
  const stores = await loadStores(createMemoryStorage(buildStorageEntries({ cases })), ENVIRONMENT);
  const file = await createCaseListFile(files, stores, {
    filter: EMPTY_CASE_FILTER,
    includesNotes: true,
    signal: new AbortController().signal,
    onProgress: () => {},
    ...options,
  });
  return parse<Record<string, string>>(files.contents.get(file.name) ?? '', {
    bom: true,
    columns: true,
  });
}

function listLabels(rows: Record<string, string>[]) {
  return rows.filter((row) => row.code === 'total').map((row) => row.case_label);
}

test('every stored case is exported once, latest first, also before all are loaded', async () => {
  const rows = await exportCases(buildRecords(250));

  expect(listLabels(rows)).toEqual(Array.from({ length: 250 }, (_, index) => `H-${249 - index}`));
});

test('only the cases that match the filter are exported', async () => {
  const rows = await exportCases(buildRecords(30), {
    filter: { ...EMPTY_CASE_FILTER, query: 'H-17' },
  });

  expect(listLabels(rows)).toEqual(['H-17']);
});

test('the cases of another account are not exported', async () => {
  const rows = await exportCases([
    buildCaseRecord({ identifier: 'Visible' }),
    buildCaseRecord({ identifier: 'Hidden' }, { ownerId: 'other-user', syncState: 'synced' }),
  ]);

  expect(listLabels(rows)).toEqual(['Visible']);
});

test('notes can be left out', async () => {
  const rows = await exportCases([buildCaseRecord({ notes: 'Rouleaux' })], {
    includesNotes: false,
  });

  expect(rows.map((row) => row.row_type)).not.toContain('notes');
});

test('progress is reported before each batch', async () => {
  const onProgress = jest.fn();

  await exportCases(buildRecords(250), { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { writtenCount: 0, caseCount: 250 },
    { writtenCount: 100, caseCount: 250 },
    { writtenCount: 200, caseCount: 250 },
  ]);
});

test('an aborted export rejects rather than return a partial file', async () => {
  const controller = new AbortController();
  const onProgress = ({ writtenCount }) => writtenCount > 0 && controller.abort();

  await expect(
    exportCases(buildRecords(250), { signal: controller.signal, onProgress }),
  ).rejects.toThrow('Export aborted at 100 of 250 cases');
});
