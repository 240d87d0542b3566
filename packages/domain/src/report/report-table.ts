import { CELL_TYPES } from '../catalog/cell-types';
import { MARROW_GROUP_LABELS } from '../catalog/panels';
import type { DifferentialRow, Proportion } from '../statistics/differential';
import { formatInterval } from '../statistics/interval';
import { formatPercentValue, formatTwoDecimals } from '../statistics/rounding';
import type { Report } from './report';

/** One line of the differential table, with its numbers formatted as on the Result screen. */
export interface ReportRow {
  /** A marrow `group` row is the subtotal of the `cell` rows that follow it. */
  type: 'cell' | 'group';
  code: string;
  label: string;
  proportion: Proportion;
  percentText: string;
  intervalText: string;
  /** Empty without absolute counts. */
  concentrationText: string;
}

function createRow(
  type: ReportRow['type'],
  code: string,
  label: string,
  proportion: Proportion,
  concentration: number | null,
): ReportRow {
  return {
    type,
    code,
    label,
    proportion,
    percentText: formatPercentValue(proportion.percent),
    intervalText: formatInterval(proportion.interval),
    concentrationText: concentration === null ? '' : formatTwoDecimals(concentration),
  };
}

function createCellRow(row: DifferentialRow): ReportRow {
  return createRow('cell', row.cellCode, CELL_TYPES[row.cellCode].label, row, row.concentration);
}

export function listReportRows({ differential }: Report): ReportRow[] {
  if (!differential.marrow) return differential.rows.map(createCellRow);
  return differential.marrow.groups.flatMap((group) => {
    const noun = group.group === 'other' ? 'cells' : 'series';
    const label = `${MARROW_GROUP_LABELS[group.group]} ${noun}`;
    return [createRow('group', group.group, label, group, null), ...group.rows.map(createCellRow)];
  });
}
