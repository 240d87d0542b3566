import { getShortCaseId } from '../../cases/case-label';
import type { PageSetup } from '../page-setup';
import { CONCENTRATION_UNIT, type Report, type ReportInsight } from '../report';
import { listReportRows } from '../report-table';
import {
  getFigureCaption,
  getReportTitle,
  INSIGHT_HEADING,
  listInsightCaveats,
  listInsightSections,
  listMethodNotes,
  listReportDetails,
  listReportFigures,
  listReportMarks,
  listReportNotices,
  NOTES_HEADING,
} from '../report-wording';
import { createBarChart, renderMarrowCharts } from './charts';
import { markup, type Markup } from './markup';
import { renderStyleSheet } from './styles';

function renderHeader(report: Report): Markup {
  const marks = listReportMarks(report).map((mark) => markup`<p class="mark">${mark}</p>`);
  const details = listReportDetails(report).map(
    ({ label, value }) => markup`<div><dt>${label}</dt><dd class="verbatim">${value}</dd></div>`,
  );
  return markup`
    <header><h1>${getReportTitle(report)}</h1><p class="brand">Cytally</p></header>
    <div class="identity"><p class="label verbatim">${report.label}</p>${marks}</div>
    <dl class="details">${details}</dl>`;
}

function renderFigures(report: Report): Markup {
  const figures = listReportFigures(report).map(
    (figure) => markup`<div>
      <dt>${figure.label}</dt>
      <dd class="value">${figure.value}</dd>
      <dd class="caption">${getFigureCaption(figure)}</dd>
    </div>`,
  );
  return markup`<dl class="figures">${figures}</dl>`;
}

function renderTable(report: Report): Markup {
  const { mode, rows, total, concentrations } = report.differential;
  const chart = mode === 'blood' && createBarChart(rows);
  const bodyRows = listReportRows(report).map(
    (row) => markup`<tr class="${row.type}">
      <th scope="row">${row.label}</th>
      <td class="count">${row.proportion.count}</td>
      <td class="percent">${row.percentText}</td>
      <td class="interval">${row.intervalText}</td>
      ${concentrations && markup`<td>${row.concentrationText}</td>`}
      ${chart && markup`<td class="plot">${chart.renderBar(row.proportion)}</td>`}
    </tr>`,
  );
  const emptyColumnCount = 2 + (concentrations ? 1 : 0) + (chart ? 1 : 0);
  return markup`<table class="${mode}">
    <thead><tr>
      <th>Cell</th><th>Count</th><th>%</th><th>95% CI</th>
      ${concentrations && markup`<th>Absolute, ${CONCENTRATION_UNIT}</th>`}
      ${chart && markup`<th class="plot">${chart.axis}</th>`}
    </tr></thead>
    <tbody>${bodyRows}</tbody>
    <tfoot><tr>
      <th scope="row">Total</th><td>${total}</td><td colspan="${emptyColumnCount}"></td>
    </tr></tfoot>
  </table>`;
}

function renderResults(report: Report): Markup {
  const { marrow } = report.differential;
  return markup`
    <section class="results">${renderTable(report)}${marrow && renderMarrowCharts(marrow.groups)}</section>
    ${listReportNotices(report).map((notice) => markup`<p class="notice">${notice}</p>`)}`;
}

function renderNotes(notes: string): Markup {
  return markup`<section><h2>${NOTES_HEADING}</h2><p class="notes verbatim">${notes}</p></section>`;
}

function renderInsight(insight: ReportInsight): Markup {
  const sections = listInsightSections(insight).map(({ heading, items }) => {
    const listItems = items.map((item) => markup`<li class="verbatim">${item}</li>`);
    return markup`<h3>${heading}</h3><ul>${listItems}</ul>`;
  });
  return markup`<section class="insight">
    <h2>${INSIGHT_HEADING}</h2>
    <p class="caveats">${listInsightCaveats(insight).join(' ')}</p>
    ${sections}
  </section>`;
}

/** `closingText` ties a last page to its case where the engine prints no running footer. */
function renderFooter(report: Report, closingText: string | null): Markup {
  return markup`<footer>
    <h2>Method: manual count</h2>
    <ol class="method">${listMethodNotes(report).map((note) => markup`<li>${note}</li>`)}</ol>
    <div class="signatures"><div>Counted by</div><div>Reviewed by (signature)</div><div>Date</div></div>
    ${closingText !== null && markup`<p class="closing verbatim">${closingText} · End of report</p>`}
  </footer>`;
}

/** A self-contained document: the phones' print engines cannot load local fonts or images. */
export function renderReportHtml(report: Report, pageSetup: PageSetup): string {
  const shortCaseId = getShortCaseId(report.id);
  const caseReference = `Case ID ${shortCaseId} · ${report.label}`;
  return markup`<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
  <title>${getReportTitle(report)} ${shortCaseId}</title>
  <style>${renderStyleSheet(pageSetup, caseReference)}</style>
</head>
<body>
  ${renderHeader(report)}
  ${renderFigures(report)}
  ${renderResults(report)}
  ${report.notes !== '' && renderNotes(report.notes)}
  ${report.insight && renderInsight(report.insight)}
  ${renderFooter(report, pageSetup.engine === 'webkit' ? caseReference : null)}
</body>
</html>`.source;
}
