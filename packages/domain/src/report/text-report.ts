import { CONCENTRATION_UNIT, type Report, type ReportInsight } from './report';
import { listReportRows, type ReportRow } from './report-table';
import {
  getReportTitle,
  INSIGHT_HEADING,
  listInsightCaveats,
  listInsightSections,
  listReportDetails,
  listReportFigures,
  listReportMarks,
  listReportNotices,
  listValueDefinitions,
  NOTES_HEADING,
} from './report-wording';

const ASCII_REPLACEMENTS: Record<string, string> = {
  '–': '-',
  '—': 'n/a',
  '×': 'x',
  '÷': '/',
  '⁹': '^9',
};

/** Many laboratory systems accept only ASCII. The user's own text is never converted. */
function convertToAscii(line: string): string {
  return line.replace(/[^ -~]/g, (character) => ASCII_REPLACEMENTS[character] ?? character);
}

function renderRow(row: ReportRow): string {
  const label = row.type === 'group' ? row.label.toUpperCase() : row.label;
  const concentration = row.concentrationText && `, ${row.concentrationText} ${CONCENTRATION_UNIT}`;
  return `${label}: ${row.percentText}% (count ${row.proportion.count}, 95% CI ${row.intervalText})${concentration}`;
}

function renderInsight(insight: ReportInsight): string[] {
  const sectionLines = listInsightSections(insight).flatMap(({ heading, items }) => [
    `${heading}:`,
    ...items.map((item) => `- ${item}`),
  ]);
  return [`${INSIGHT_HEADING}:`, ...listInsightCaveats(insight), ...sectionLines];
}

/** One value a line and no aligned columns, since the target field may use any font. */
export function renderReportText(report: Report): string {
  const detailLines = listReportDetails(report).map(({ label, value }) => `${label}: ${value}`);
  const figureLines = listReportFigures(report).map(({ label, value, unit, remark }) =>
    [`${label}:`, value, unit, remark && `(${remark})`].filter(Boolean).join(' '),
  );
  const paragraphs = [
    [getReportTitle(report), `Case: ${report.label}`, ...detailLines, ...listReportMarks(report)],
    figureLines.map(convertToAscii),
    listReportRows(report).map(renderRow).map(convertToAscii),
    listReportNotices(report).map(convertToAscii),
    report.notes === '' ? [] : [`${NOTES_HEADING}:`, report.notes],
    report.insight ? renderInsight(report.insight) : [],
    listValueDefinitions(report).map(convertToAscii),
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
