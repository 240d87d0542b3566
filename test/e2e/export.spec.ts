import { expect, openApp, test } from '../browser';
import { downloadFile, parseCsv } from '../browser/downloads';
import { buildCaseRecord } from '../fixtures/cases';
import { BLOOD_CASE, MARROW_CASE, SPECIAL_TEXTS } from '../fixtures/reports';

test('acceptance check 8: the CSV has a row per cell, plus the total and NRBC', async ({
  page,
}) => {
  const record = buildCaseRecord({
    counts: { segmented_neutrophil: 60, lymphocyte: 30, monocyte: 7, eosinophil: 3, nrbc: 4 },
  });
  await openApp(page, { device: { cases: [record] }, url: `/cases/${record.content.id}` });

  await page.getByTestId('open-export').click();
  await page.getByTestId('format-csv').click();
  const rows = parseCsv((await downloadFile(page)).text);

  expect(rows.map((row) => [row.code, row.count, row.percentage, row.value, row.unit])).toEqual([
    ['segmented_neutrophil', '60', '60.0', '', ''],
    ['band', '0', '0.0', '', ''],
    ['lymphocyte', '30', '30.0', '', ''],
    ['monocyte', '7', '7.0', '', ''],
    ['eosinophil', '3', '3.0', '', ''],
    ['basophil', '0', '0.0', '', ''],
    ['total', '100', '', '', ''],
    ['nrbc', '4', '', '4', 'per 100 WBC'],
  ]);
});

test('the Case List exports the filtered cases with their text intact', async ({ page }) => {
  const notes = SPECIAL_TEXTS.join('\n');
  const cases = [{ ...BLOOD_CASE, identifier: '007', notes }, MARROW_CASE].map((fields) =>
    buildCaseRecord(fields),
  );
  await openApp(page, { device: { cases }, url: '/cases' });

  await page.getByTestId('case-search').fill('007');
  await page.getByTestId('export-cases').click();
  const rows = parseCsv((await downloadFile(page, 'share-cases')).text);

  expect(
    rows.filter((row) => row.code === 'notes').map((row) => [row.case_label, row.text]),
  ).toEqual([['007', notes]]);
});

test.describe('in India', () => {
  test.use({ locale: 'en-IN', timezoneId: 'Asia/Kolkata' });

  test('the report is on A4, with the local time and its UTC offset', async ({ page }) => {
    const cases = [buildCaseRecord(BLOOD_CASE)];
    await openApp(page, { device: { cases }, url: `/cases/${BLOOD_CASE.id}/export` });

    const { text } = await downloadFile(page);

    expect(text).toContain('size: A4');
    expect(text).toContain('8 Jan 2027, 15:00 UTC+05:30');
  });
});
