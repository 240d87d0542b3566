import { formatIntervalLimit } from '../statistics/interval';
import { NO_VALUE } from '../statistics/rounding';
import type { Report, ReportInsight, ReportValue } from './report';
import { listReportRows, type ReportRow } from './report-table';
import {
  INSIGHT_HEADING,
  listInsightCaveats,
  listInsightSections,
  NOTES_HEADING,
} from './report-wording';

/** The fields of a CSV row that vary within a case. docs/csv-format.md defines each one. */
export interface CsvRecord {
  rowType: 'cell' | 'group' | 'total' | 'outside_total' | 'value' | 'notes' | 'insight';
  code: string;
  name: string;
  count?: number;
  percentage?: string;
  ciLower?: string;
  ciUpper?: string;
  absoluteCount?: string;
  value?: string;
  unit?: string;
  text?: string;
}

/** A field of a numeric column holds a number or nothing. */
function omitNoValue(text: string): string {
  return text === NO_VALUE ? '' : text;
}

function createTableRecord(row: ReportRow): CsvRecord {
  const { count, interval } = row.proportion;
  return {
    rowType: row.type,
    code: row.code,
    name: row.label,
    count,
    percentage: omitNoValue(row.percentText),
    ciLower: interval ? formatIntervalLimit(interval.lower) : '',
    ciUpper: interval ? formatIntervalLimit(interval.upper) : '',
    absoluteCount: row.concentrationText,
  };
}

function createValueRecord(value: ReportValue, isMarrow: boolean): CsvRecord {
  // Marrow NRBC are the erythroid series, which is inside the total.
  const isOutsideTotal = value.code === (isMarrow ? 'megakaryocyte' : 'nrbc');
  return {
    rowType: isOutsideTotal ? 'outside_total' : 'value',
    code: value.code,
    name: value.label,
    count: value.count ?? undefined,
    value: omitNoValue(value.value),
    unit: value.unit,
  };
}

function listInsightRecords(insight: ReportInsight): CsvRecord[] {
  const caveats = listInsightCaveats(insight).join(' ');
  const sections = [
    { code: 'disclaimer', heading: INSIGHT_HEADING, items: [caveats] },
    ...listInsightSections(insight),
  ];
  return sections.flatMap(({ code, heading, items }) =>
    items.map((text): CsvRecord => ({ rowType: 'insight', code, name: heading, text })),
  );
}

export function listCsvRecords(report: Report): CsvRecord[] {
  const { differential, values, notes, insight } = report;
  const records = listReportRows(report).map(createTableRecord);
  records.push(
    { rowType: 'total', code: 'total', name: 'Total', count: differential.total },
    ...values.map((value) => createValueRecord(value, differential.marrow !== null)),
  );
  if (notes !== '') {
    records.push({ rowType: 'notes', code: 'notes', name: NOTES_HEADING, text: notes });
  }
  if (insight) records.push(...listInsightRecords(insight));
  return records;
}
