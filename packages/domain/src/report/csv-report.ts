/// <reference path="./papaparse.d.ts" />
import dayjs from 'dayjs';
import { unparse } from 'papaparse';
import { listCsvRecords, type CsvRecord } from './csv-records';
import type { Report } from './report';

/** A published interface: add columns at the end only, and update docs/csv-format.md. */
export const CSV_COLUMNS = [
  'case_label',
  'row_type',
  'code',
  'name',
  'count',
  'percentage',
  'ci_lower',
  'ci_upper',
  'absolute_count',
  'value',
  'unit',
  'text',
  'mode',
  'panel',
  'target',
  'specimen_source',
  'completed_at',
  'amended_at',
  'case_id',
  'conflict_of',
] as const;

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

export const CSV_HEADER = `${BYTE_ORDER_MARK}${CSV_COLUMNS.join(',')}${LINE_END}`;

/**
 * Text that a spreadsheet could evaluate, also in full-width characters or after white space.
 * Text with its own leading apostrophe gets one too, so that removing one is always correct.
 */
const FORMULA_PATTERN = /^(['\t\r\n]|\s*[=+\-@＝＋－＠])/;

function serializeFields(fields: (string | number | null)[]): string {
  return unparse([fields], { escapeFormulae: FORMULA_PATTERN });
}

/** ISO 8601 with the device's UTC offset. */
function formatTimestamp(timestamp: number | null): string | null {
  return timestamp === null ? null : dayjs(timestamp).format();
}

/** Only `text` needs escaping: every other field is a number or a constant of this package. */
function serializeRecord(record: CsvRecord): string {
  return [
    record.rowType,
    record.code,
    record.name,
    record.count,
    record.percentage,
    record.ciLower,
    record.ciUpper,
    record.absoluteCount,
    record.value,
    record.unit,
    record.text && serializeFields([record.text]),
  ].join(',');
}

/** The rows of one case, to follow `CSV_HEADER` or the rows of another case. */
export function renderCsvRows(report: Report): string {
  const labelField = serializeFields([report.label]);
  const caseFields = serializeFields([
    report.differential.mode,
    report.differential.panel,
    report.target,
    report.specimenSource,
    formatTimestamp(report.completedAt),
    formatTimestamp(report.amendedAt),
    report.id,
    report.conflictOf,
  ]);
  return listCsvRecords(report)
    .map((record) => `${labelField},${serializeRecord(record)},${caseFields}${LINE_END}`)
    .join('');
}

export function renderReportCsv(report: Report): string {
  return CSV_HEADER + renderCsvRows(report);
}
