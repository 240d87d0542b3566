import type { SavedCase } from '@cytally/domain';
import type { Page } from '../../browser';
import { buildCaseRecord, buildSavedCase, FIXTURE_TIME } from '../../fixtures/cases';
import { buildInsight, buildInsightEntries } from '../../fixtures/credits';
import { BLOOD_CASE, LONGEST_NOTES, MARROW_CASE } from '../../fixtures/reports';
import type { Scenario } from '../scenario';

const USER = { id: 'export-user', email: 'user@example.com' };

const LONGEST_CASE = buildSavedCase({
  ...BLOOD_CASE,
  identifier: 'H27-20931 repeat smear, ward 4 north, 2b',
  specimenSource: 'EDTA venous blood from a central line, second smear, stain 2',
  notes: LONGEST_NOTES,
  amendedAt: FIXTURE_TIME + 86_400_000,
});

const CASE_LIST = {
  device: { cases: Array.from({ length: 240 }, () => buildCaseRecord({ counts: { band: 1 } })) },
  url: '/cases',
};

function openExport(caseFields: Partial<SavedCase>) {
  const record = buildCaseRecord(caseFields);
  return { device: { cases: [record] }, url: `/cases/${record.content.id}/export` };
}

/** The preview's file service encodes each write with `Response.blob`. */
async function interruptWrites(page: Page, outcome: 'pending' | 'rejected', successCount = 0) {
  await page.evaluate(
    (options) => {
      let writeCount = 0;
      Response.prototype.blob = async () => {
        if (writeCount++ < options.successCount) return new Blob();
        if (options.outcome === 'rejected') throw new Error('No space left on device');
        return new Promise(() => {});
      };
    },
    { outcome, successCount },
  );
}

async function openCaseListSheet(page: Page) {
  await page.getByTestId('export-cases').click();
  await page.getByRole('button', { name: 'Export 240 cases as CSV' }).click({ trial: true });
}

export const scenarios: Scenario[] = [
  { name: 'pdf-blood', ...openExport(BLOOD_CASE) },
  { name: 'pdf-marrow', ...openExport(MARROW_CASE) },
  {
    name: 'csv',
    ...openExport(MARROW_CASE),
    prepare: (page) => page.getByTestId('format-csv').click(),
  },
  {
    name: 'longest-with-insight',
    device: {
      user: USER,
      cases: [buildCaseRecord(LONGEST_CASE, { ownerId: USER.id, syncState: 'synced' })],
    },
    entries: buildInsightEntries(USER.id, [buildInsight(LONGEST_CASE, { countsHash: 'earlier' })]),
    url: `/cases/${LONGEST_CASE.id}/export`,
    prepare: (page) => page.getByRole('switch', { name: /Include AI insight/ }).click(),
  },
  {
    name: 'preparing',
    ...openExport({}),
    async prepare(page) {
      await interruptWrites(page, 'pending');
      await page.getByTestId('share-export').click();
      await page.getByText('Preparing…').waitFor();
    },
  },
  {
    name: 'failed',
    ...openExport(BLOOD_CASE),
    async prepare(page) {
      await interruptWrites(page, 'rejected');
      await page.getByTestId('share-export').click();
      await page.getByText('could not be created').waitFor();
    },
  },
  {
    name: 'no-viewer',
    ...openExport(BLOOD_CASE),
    async prepare(page) {
      await page.getByTestId('format-csv').click();
      await page.getByTestId('view-export').click();
      await page.getByText('No app on this device').waitFor();
    },
  },
  { name: 'case-list', ...CASE_LIST, prepare: openCaseListSheet },
  {
    name: 'case-list-progress',
    ...CASE_LIST,
    async prepare(page) {
      await openCaseListSheet(page);
      await interruptWrites(page, 'pending', 2);
      await page.getByTestId('share-cases').click();
      await page.getByText('100 of 240 written').waitFor();
    },
  },
  {
    name: 'case-list-failed',
    ...CASE_LIST,
    async prepare(page) {
      await openCaseListSheet(page);
      await interruptWrites(page, 'rejected');
      await page.getByTestId('share-cases').click();
      await page.getByText('could not be created').waitFor();
    },
  },
];
