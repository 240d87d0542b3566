import { buildSavedCase } from '@test/fixtures/cases';
import {
  BLOOD_CASE,
  FORMULA_TEXTS,
  MARROW_CASE,
  REPORT_INSIGHT,
  SPECIAL_TEXTS,
} from '@test/fixtures/reports';
import {
  buildReport,
  getPaperSize,
  getReportFileName,
  listMethodNotes,
  listReportMarks,
  listReportNotices,
  renderReportHtml,
  renderReportText,
  type ReportInsight,
} from '..';
import type { SavedCase } from '../../cases/case';
import { METHOD_NOTES } from '../../statistics/method-notes';

const LOCAL_NOON = new Date(2027, 0, 8, 12).getTime();

function createReport(caseFields: Partial<SavedCase>, insight?: ReportInsight) {
  return buildReport(buildSavedCase(caseFields), { includesNotes: true, insight });
}

function listValues(caseFields: Partial<SavedCase>) {
  return Object.fromEntries(
    createReport(caseFields).values.map(({ code, value }) => [code, value]),
  );
}

describe('the report model', () => {
  const unansweredCase = { ...BLOOD_CASE, wbc: { perMicroliter: 18_400, excludesNrbc: null } };

  test('has the corrected WBC and the ANC when the WBC included NRBC', () => {
    expect(listValues(BLOOD_CASE)).toEqual({
      nrbc: '4.5',
      wbc: '18.4',
      corrected_wbc: '17.61',
      anc: '12.33',
    });
  });

  test('has no corrected WBC when the analyzer excluded NRBC', () => {
    const wbc = { perMicroliter: 18_400, excludesNrbc: true };

    expect(listValues({ ...BLOOD_CASE, wbc })).toEqual({ nrbc: '4.5', wbc: '18.4', anc: '12.88' });
  });

  test('has no ANC while it is unknown whether the WBC includes NRBC', () => {
    expect(listValues(unansweredCase)).toEqual({ nrbc: '4.5', wbc: '18.4' });
  });

  test('says why absolute counts are missing', () => {
    expect(listReportNotices(createReport(unansweredCase))).toContain(
      'No absolute counts: it is not recorded whether the WBC includes NRBC.',
    );
  });

  test('states both M:E definitions for marrow', () => {
    expect(listMethodNotes(createReport(MARROW_CASE))).toEqual(
      expect.arrayContaining([METHOD_NOTES.meRatio, METHOD_NOTES.icshMeRatio]),
    );
  });

  test('marks an amended case with the date and its UTC offset', () => {
    expect(listReportMarks(createReport({ amendedAt: LOCAL_NOON }))).toEqual([
      expect.stringMatching(/^Amended 8 Jan 2027, 12:00 UTC[+-]\d\d:\d\d$/),
    ]);
  });

  test('marks a conflict copy', () => {
    expect(listReportMarks(createReport({ conflictOf: MARROW_CASE.id }))).toEqual([
      'Conflict copy of case b72e40d5',
    ]);
  });
});

describe('the file name', () => {
  test('has the date and the short case ID, and no identifier', () => {
    const report = createReport({ ...BLOOD_CASE, completedAt: LOCAL_NOON });

    expect(getReportFileName(report, 'pdf')).toBe('cytally-2027-01-08-3f9a1c07.pdf');
  });

  test('has no path separator, whatever the case ID', () => {
    const report = createReport({ id: '../a/b', completedAt: LOCAL_NOON });

    expect(getReportFileName(report, 'csv')).toBe('cytally-2027-01-08-___a_b.csv');
  });
});

test.each([
  ['US', 'Letter'],
  ['CA', 'Letter'],
  ['MX', 'Letter'],
  ['GB', 'A4'],
  ['BR', 'A4'],
  [null, 'A4'],
])('the paper size of region %s is %s', (regionCode, expected) => {
  expect(getPaperSize(regionCode)).toBe(expected);
});

describe('the text', () => {
  test('has one value a line', () => {
    const report = createReport({
      id: '3f9a1c07-0000',
      identifier: 'H27-20931',
      notes: 'Rouleaux.',
      counts: { segmented_neutrophil: 50, lymphocyte: 50, nrbc: 4 },
      completedAt: LOCAL_NOON,
    });

    expect(renderReportText(report).split('\n')).toEqual([
      'Peripheral blood differential',
      'Case: H27-20931',
      'Case ID: 3f9a1c07',
      'Specimen: Peripheral blood',
      'Panel: 6-cell',
      expect.stringMatching(/^Completed: 8 Jan 2027, 12:00 UTC[+-]\d\d:\d\d$/),
      '',
      'Cells counted: 100 (target 100)',
      'NRBC: 4 per 100 WBC (4 counted)',
      '',
      'Segmented neutrophil: 50.0% (count 50, 95% CI 39.8-60.2)',
      'Band: 0.0% (count 0, 95% CI 0.0-3.6)',
      'Lymphocyte: 50.0% (count 50, 95% CI 39.8-60.2)',
      'Monocyte: 0.0% (count 0, 95% CI 0.0-3.6)',
      'Eosinophil: 0.0% (count 0, 95% CI 0.0-3.6)',
      'Basophil: 0.0% (count 0, 95% CI 0.0-3.6)',
      '',
      'Morphology notes:',
      'Rouleaux.',
    ]);
  });

  test.each([
    ['blood', BLOOD_CASE],
    ['marrow', MARROW_CASE],
    ['marrow without erythroid cells', { ...MARROW_CASE, counts: { blast: 5 } }],
  ])('is ASCII for %s', (_name, caseFields) => {
    expect(renderReportText(createReport({ ...caseFields, notes: '' }))).toMatch(/^[ -~\n]+$/);
  });

  test('keeps the characters of the notes', () => {
    const notes = [...SPECIAL_TEXTS, ...FORMULA_TEXTS, '2–3 × normal'].join('\n');

    expect(renderReportText(createReport({ notes }))).toContain(notes);
  });

  test('says when an insight is based on an earlier count, after its disclaimer', () => {
    const report = createReport({}, { ...REPORT_INSIGHT, isBasedOnEarlierCount: true });

    expect(renderReportText(report)).toContain(
      'AI insight:\nDecision support only.\nBased on an earlier count of this case.\n',
    );
  });
});

describe('the HTML', () => {
  test('has page margins for Chromium', () => {
    const html = renderReportHtml(createReport({}), { paperSize: 'A4', engine: 'chromium' });

    expect(html).toMatch(/@page {\s+size: A4;\s+margin: 40pt 42pt 44pt 54pt;/);
  });

  test('has no page margins for WebKit, where they could add to those of the print call', () => {
    const html = renderReportHtml(createReport({}), { paperSize: 'A4', engine: 'webkit' });

    expect(html).not.toContain('@page');
  });

  test('ends with the case reference for WebKit, which prints no running footer', () => {
    const html = renderReportHtml(createReport(BLOOD_CASE), { paperSize: 'A4', engine: 'webkit' });

    expect(html).toContain('Case ID 3f9a1c07 · H27-20931 · End of report');
  });
});
