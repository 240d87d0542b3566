import { CELL_TYPES } from '../catalog/cell-types';
import { MARROW_GROUP_LABELS, type MarrowGroup } from '../catalog/panels';
import type { DifferentialGroup, DifferentialRow, Proportion } from '../statistics/differential';
import { formatInterval } from '../statistics/interval';
import { formatPercentValue, formatTwoDecimals } from '../statistics/rounding';
import type { Report } from './report';

/** One line of the differential table, with its numbers formatted as on the Result screen. */
export interface ReportRow {
  /** A marrow `group` row is the subtotal of the `cell` rows that follow it. */
  type: 'cell' | 'group';
  /** Null in blood. */
  group: MarrowGroup | null;
  code: string;
  label: string;
  proportion: Proportion;
  percentText: string;
  intervalText: string;
  /** Empty without absolute counts. */
  concentrationText: string;
}

function createCellRow(row: DifferentialRow, group: MarrowGroup | null): ReportRow {
  return {
    type: 'cell',
    group,
    code: row.cellCode,
    label: CELL_TYPES[row.cellCode].label,
    proportion: row,
    percentText: formatPercentValue(row.percent),
    intervalText: formatInterval(row.interval),
    concentrationText: row.concentration === null ? '' : formatTwoDecimals(row.concentration),
  };
}

function createGroupRow(subtotal: DifferentialGroup): ReportRow {
  const { group } = subtotal;
  return {
    type: 'group',
    group,
    code: group,
    label: `${MARROW_GROUP_LABELS[group]} ${group === 'other' ? 'cells' : 'series'}`,
    proportion: subtotal,
    percentText: formatPercentValue(subtotal.percent),
    intervalText: formatInterval(subtotal.interval),
    concentrationText: '',
  };
}

export function listReportRows({ differential }: Report): ReportRow[] {
  if (!differential.marrow) return differential.rows.map((row) => createCellRow(row, null));
  return differential.marrow.groups.flatMap((subtotal) => [
    createGroupRow(subtotal),
    ...subtotal.rows.map((row) => createCellRow(row, subtotal.group)),
  ]);
}
