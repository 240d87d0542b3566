import {
  buildReport,
  renderReportHtml,
  type PaperSize,
  type ReportInsight,
  type SavedCase,
} from '@cytally/domain';
import { extractText, getDocumentProxy } from 'unpdf';
import { expect, openApp, test, type Page } from '../browser';
import { downloadFile } from '../browser/downloads';
import { buildCaseRecord, buildSavedCase } from '../fixtures/cases';
import {
  BLOOD_CASE,
  FORMULA_TEXTS,
  LONGEST_NOTES,
  MARROW_CASE,
  REPORT_INSIGHT,
  SPECIAL_TEXTS,
} from '../fixtures/reports';

const TYPICAL_CASES = Object.entries({ blood: BLOOD_CASE, marrow: MARROW_CASE });

function renderHtml(caseFields: Partial<SavedCase>, paperSize: PaperSize, insight?: ReportInsight) {
  const report = buildReport(buildSavedCase(caseFields), { includesNotes: true, insight });
  return renderReportHtml(report, { paperSize, engine: 'chromium' });
}

/** Line breaks and ligatures depend on the machine's fonts. */
function normalizeText(text: string) {
  return text.normalize('NFKC').replace(/\s+/g, ' ').trim();
}

async function printToPdf(page: Page, html: string) {
  await page.setContent(html);
  return getDocumentProxy(new Uint8Array(await page.pdf({ preferCSSPageSize: true })));
}

async function printPageTexts(page: Page, html: string) {
  const { text } = await extractText(await printToPdf(page, html));
  return text.map(normalizeText);
}

/** The count, the percentage and the interval of each table row on Case Detail. */
async function readScreenRows(page: Page) {
  const rows = page.getByTestId(/^result-(row|group)-(?!nrbc|megakaryocyte)/);
  const rowTexts = await rows.allInnerTexts();
  return rowTexts.map((text) => normalizeText(text).split(' ').slice(-3).join(' '));
}

for (const { name, caseFields, rowCount, valueLabels } of [
  {
    name: 'blood',
    caseFields: BLOOD_CASE,
    rowCount: 12,
    valueLabels: { 'nrbc-rate': 'NRBC', 'corrected-wbc': 'Corrected WBC', 'anc-value': 'ANC' },
  },
  {
    name: 'marrow',
    caseFields: MARROW_CASE,
    rowCount: 18,
    valueLabels: {
      'me-ratio': 'M:E ratio',
      'me-ratio-icsh': 'M:E (ICSH 2008)',
      'nrbc-rate': 'NRBC',
    },
  },
]) {
  test(`the printed ${name} report holds the numbers of the screen`, async ({ page, context }) => {
    const cases = [buildCaseRecord(caseFields)];
    await openApp(page, { device: { cases }, url: `/cases/${caseFields.id}` });
    await page.getByTestId('nrbc-rate').waitFor();
    const screenRows = await readScreenRows(page);
    const screenValues = await Promise.all(
      Object.entries(valueLabels).map(async ([testId, label]) => {
        const [value] = (await page.getByTestId(testId).innerText()).split(' ');
        return `${label} ${value} `;
      }),
    );

    await page.getByTestId('open-export').click();
    const { text: html } = await downloadFile(page);
    const [pageText] = await printPageTexts(await context.newPage(), html);

    expect(screenRows).toHaveLength(rowCount);
    for (const expected of [...screenRows, ...screenValues]) expect(pageText).toContain(expected);
  });
}

for (const [paperSize, expectedSize] of [
  ['A4', [210, 297]],
  ['Letter', [216, 279]],
] as const) {
  for (const [name, caseFields] of TYPICAL_CASES) {
    test(`a typical ${name} case is one ${paperSize} page`, async ({ page }) => {
      const pdf = await printToPdf(page, renderHtml(caseFields, paperSize));

      const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 25.4 / 72 });
      expect(pdf.numPages).toBe(1);
      expect([width, height].map(Math.round)).toEqual(expectedSize);
    });
  }
}

test('4,000 characters of notes flow on to a second page that names its case', async ({ page }) => {
  const html = renderHtml({ ...MARROW_CASE, notes: LONGEST_NOTES }, 'A4');

  const pageTexts = await printPageTexts(page, html);

  expect(pageTexts.join(' ').match(/Granulopoiesis/g)).toHaveLength(29);
  expect(pageTexts[1]).toContain('End of notes.');
  expect(pageTexts[1]).toContain('Case ID b72e40d5 · BM-27-0114');
});

// Read from the document, because a PDF has no text for a script whose font the machine lacks.
test('user text and model output stay text in the document', async ({ page }) => {
  await page.setContent(renderHtml({ specimenSource: 'x', notes: 'x' }, 'A4', REPORT_INSIGHT));
  const expectedElementCount = await page.locator('*').count();

  for (const text of [...SPECIAL_TEXTS, ...FORMULA_TEXTS]) {
    const insight = { ...REPORT_INSIGHT, summary: text, model: text };
    await page.setContent(
      renderHtml({ identifier: text, specimenSource: text, notes: text }, 'A4', insight),
    );

    const texts = await page.locator('.verbatim').allTextContents();
    expect(
      texts.filter((other) => other === text),
      text,
    ).toHaveLength(4);
    expect(await page.locator('*').count(), text).toBe(expectedElementCount);
  }
});

test('markup in an identifier prints as text, in the heading and the running footer', async ({
  page,
}) => {
  const identifier = '</style><script> "} \\41 &amp;';

  const [pageText] = await printPageTexts(page, renderHtml({ identifier }, 'A4'));

  expect(pageText?.split(identifier)).toHaveLength(3);
});
