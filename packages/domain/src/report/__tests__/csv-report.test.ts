import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { buildSavedCase } from '@test/fixtures/cases';
import {
  BLOOD_CASE,
  FORMULA_TEXTS,
  MARROW_CASE,
  REPORT_INSIGHT,
  SPECIAL_TEXTS,
} from '@test/fixtures/reports';
import { buildReport, CSV_HEADER, renderReportCsv, type ReportOptions } from '..';
import type { SavedCase } from '../../cases/case';

function renderCsv(caseFields: Partial<SavedCase>, options: Partial<ReportOptions> = {}) {
  return renderReportCsv(
    buildReport(buildSavedCase(caseFields), { includesNotes: true, ...options }),
  );
}

/** csv-parse throws on a row whose field count differs from the header's. */
function readRows(caseFields: Partial<SavedCase>, options: Partial<ReportOptions> = {}) {
  return parse<Record<string, string>>(renderCsv(caseFields, options), {
    bom: true,
    columns: true,
  });
}

function readRow(caseFields: Partial<SavedCase>, code: string) {
  return readRows(caseFields).find((row) => row.code === code);
}

function readUserTexts(text: string) {
  const row = readRow({ identifier: text, specimenSource: text, notes: text }, 'notes');
  return [row?.case_label, row?.specimen_source, row?.text];
}

test('the header is the documented one, after a byte order mark', () => {
  expect(CSV_HEADER).toBe(
    '\uFEFFcase_label,row_type,code,name,count,percentage,ci_lower,ci_upper,absolute_count,value,unit,text,mode,panel,target,specimen_source,completed_at,amended_at,case_id,conflict_of\r\n',
  );
});

test('every row ends in CRLF', () => {
  expect(renderCsv({})).toMatch(/^([^\r\n]+\r\n){9}$/);
});

test('a blood case has a row for each panel cell, zeros too, then the total and NRBC', () => {
  const rows = readRows({ counts: { segmented_neutrophil: 57, lymphocyte: 23, nrbc: 2 } });

  expect(rows.map((row) => [row.row_type, row.code, row.count, row.percentage, row.value])).toEqual(
    [
      ['cell', 'segmented_neutrophil', '57', '71.3', ''],
      ['cell', 'band', '0', '0.0', ''],
      ['cell', 'lymphocyte', '23', '28.8', ''],
      ['cell', 'monocyte', '0', '0.0', ''],
      ['cell', 'eosinophil', '0', '0.0', ''],
      ['cell', 'basophil', '0', '0.0', ''],
      ['total', 'total', '80', '', ''],
      ['outside_total', 'nrbc', '2', '', '2.5'],
    ],
  );
});

test('a cell row has its interval', () => {
  expect(readRow(MARROW_CASE, 'blast')).toMatchObject({ ci_lower: '2.9', ci_upper: '6.8' });
});

test('a marrow case has its subtotals and derived values', () => {
  const rows = readRows(MARROW_CASE, { includesNotes: false }).filter(
    (row) => row.row_type !== 'cell',
  );

  expect(rows.map((row) => [row.row_type, row.code, row.count, row.percentage, row.value])).toEqual(
    [
      ['group', 'myeloid', '300', '60.0', ''],
      ['group', 'erythroid', '114', '22.8', ''],
      ['group', 'other', '86', '17.2', ''],
      ['total', 'total', '500', '', ''],
      ['value', 'me_ratio', '', '', '2.63'],
      ['value', 'me_ratio_icsh', '', '', '2.89'],
      ['value', 'nrbc', '114', '', '22.8'],
      ['outside_total', 'megakaryocyte', '4', '', '4'],
    ],
  );
});

test('an undefined M:E ratio is an empty field', () => {
  expect(readRow({ panel: 'marrow', counts: { blast: 5 } }, 'me_ratio')?.value).toBe('');
});

test('a WBC adds absolute counts', () => {
  expect(readRow(BLOOD_CASE, 'segmented_neutrophil')?.absolute_count).toBe('10.39');
});

test('every row identifies its case', () => {
  const rows = readRows(BLOOD_CASE);

  expect(
    new Set(
      rows.map((row) => [row.case_label, row.case_id, row.mode, row.panel, row.target].join()),
    ),
  ).toEqual(new Set(['H27-20931,3f9a1c07-0000-4000-8000-000000000000,blood,ext12,200']));
});

test('a case without an identifier has its auto label', () => {
  expect(readRow({ autoLabel: 'Case 2027-01-08-2' }, 'total')?.case_label).toBe(
    'Case 2027-01-08-2',
  );
});

test('an amended case has the time of the amendment, with a UTC offset', () => {
  const amendedAt = readRow({ amendedAt: Date.UTC(2027, 0, 9, 12) }, 'total')?.amended_at ?? '';

  expect(amendedAt).toMatch(/T\d\d:\d\d:\d\d[+-]\d\d:\d\d$/);
  expect(new Date(amendedAt).toISOString()).toBe('2027-01-09T12:00:00.000Z');
});

test('notes that are left out are nowhere in the file', () => {
  expect(renderCsv(BLOOD_CASE, { includesNotes: false })).not.toContain('Toxic granulation');
});

test('an insight has its disclaimer first, then a row for each item', () => {
  const rows = readRows({}, { insight: REPORT_INSIGHT }).filter(
    (row) => row.row_type === 'insight',
  );

  expect(rows.map((row) => [row.code, row.text])).toEqual([
    ['disclaimer', expect.stringMatching(/^Decision support only\. Generated .* by test-model\.$/)],
    ['summary', 'Neutrophilia with a left shift.'],
    ['interpretation', 'A reactive process.'],
    ['interpretation', 'An early myeloid neoplasm.'],
    ['follow_up', 'Repeat the count after recovery.'],
  ]);
});

test('model output that looks like a formula gets an apostrophe', () => {
  const rows = readRows({}, { insight: { ...REPORT_INSIGHT, summary: '=1+1' } });

  expect(rows.find((row) => row.code === 'summary')?.text).toBe("'=1+1");
});

test.each(SPECIAL_TEXTS)('%j is read back unchanged', (text) => {
  expect(readUserTexts(text)).toEqual([text, text, text]);
});

test.each(FORMULA_TEXTS)('%j is read back after an apostrophe', (text) => {
  expect(readUserTexts(text)).toEqual([`'${text}`, `'${text}`, `'${text}`]);
});

test('removing one leading apostrophe restores any text', () => {
  const character = fc.oneof(
    fc.constantFrom(...`=+-@'", \t\r\n`),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit: character, minLength: 1 }), (text) => {
      expect(readUserTexts(text).map((field) => field?.replace(/^'/, ''))).toEqual([
        text,
        text,
        text,
      ]);
    }),
  );
});
