import { CELL_TYPES, type CellCode, type CellCounts } from '../catalog/cell-types';
import {
  getPanelMode,
  MARROW_GROUP_CELLS,
  MARROW_GROUPS,
  PANEL_CELLS,
  type MarrowGroup,
  type Mode,
  type Panel,
} from '../catalog/panels';
import {
  getCellsPerMicroliter,
  getConcentration,
  needsNrbcAnswer,
  needsNrbcCorrection,
  type WbcMeasurement,
} from './concentrations';
import { getInterval, type Interval } from './interval';
import { getPercent } from './rounding';
import { getThresholdNotices, type ThresholdNotice } from './thresholds';
import {
  getGroupCount,
  getIcshMeRatio,
  getMeRatio,
  getTotal,
  NEUTROPHIL_CELLS,
  sumCounts,
} from './totals';

export interface Proportion {
  count: number;
  percent: number | null;
  interval: Interval | null;
}

export interface DifferentialRow extends Proportion {
  cellCode: CellCode;
  /** In ×10⁹/L. Null unless `Differential.concentrations` is set. */
  concentration: number | null;
}

export interface DifferentialGroup extends Proportion {
  group: MarrowGroup;
  /** `groupPercent` is the row's share of this group. */
  rows: (DifferentialRow & { groupPercent: number | null })[];
}

export interface MarrowValues {
  groups: DifferentialGroup[];
  meRatio: number | null;
  icshMeRatio: number | null;
  megakaryocyteCount: number;
}

interface Concentrations {
  /** In ×10⁹/L. */
  anc: number | null;
  ancPerMicroliter: number | null;
  /** In ×10⁹/L. Null unless the analyzer's WBC included counted NRBC. */
  correctedWbc: number | null;
}

/** Every value that screens, exports and the insight request derive from a count. */
export interface Differential {
  mode: Mode;
  panel: Panel;
  total: number;
  /** The panel's cells that are in the total, in report order. */
  rows: DifferentialRow[];
  /** Segmented and band neutrophils together. */
  neutrophilPercent: number | null;
  /** Blood: the NRBC tile, per 100 WBC. Marrow: the erythroid series, per 100 cells. */
  nrbc: { count: number; rate: number | null; unit: string };
  /** Null in blood mode. */
  marrow: MarrowValues | null;
  /** The analyzer's WBC as entered. Always null in marrow mode. */
  wbc: WbcMeasurement | null;
  /** Null without a WBC, and while it is unknown whether the WBC includes the counted NRBC. */
  concentrations: Concentrations | null;
  thresholdNotices: ThresholdNotice[];
}

interface DifferentialInput {
  panel: Panel;
  counts: CellCounts;
  wbc?: WbcMeasurement | null;
}

export const NRBC_UNITS: Record<Mode, string> = { blood: 'per 100 WBC', marrow: 'per 100 cells' };

function getProportion(count: number, total: number): Proportion {
  return { count, percent: getPercent(count, total), interval: getInterval(count, total) };
}

function getMarrowValues(counts: CellCounts, rows: DifferentialRow[]): MarrowValues {
  const groups = MARROW_GROUPS.map((group) => {
    const groupCount = getGroupCount(counts, group);
    const groupRows = rows
      .filter((row) => MARROW_GROUP_CELLS[group].includes(row.cellCode))
      .map((row) => ({ ...row, groupPercent: getPercent(row.count, groupCount) }));
    return { group, rows: groupRows, ...getProportion(groupCount, getTotal(counts)) };
  });
  return {
    groups,
    meRatio: getMeRatio(counts),
    icshMeRatio: getIcshMeRatio(counts),
    megakaryocyteCount: counts.megakaryocyte ?? 0,
  };
}

export function getDifferential({ panel, counts, wbc }: DifferentialInput): Differential {
  const mode = getPanelMode(panel);
  const total = getTotal(counts);
  const cellCodes = PANEL_CELLS[panel].filter((cellCode) => CELL_TYPES[cellCode].countsInTotal);
  const bloodWbc = mode === 'blood' && wbc ? wbc : null;
  const usableWbc = bloodWbc && !needsNrbcAnswer(counts, bloodWbc) ? bloodWbc : null;
  const nrbcCount = mode === 'blood' ? (counts.nrbc ?? 0) : getGroupCount(counts, 'erythroid');
  const rows = cellCodes.map((cellCode) => ({
    cellCode,
    ...getProportion(counts[cellCode] ?? 0, total),
    concentration: usableWbc && getConcentration(counts, [cellCode], usableWbc),
  }));

  return {
    mode,
    panel,
    total,
    rows,
    neutrophilPercent: getPercent(sumCounts(counts, NEUTROPHIL_CELLS), total),
    nrbc: { count: nrbcCount, rate: getPercent(nrbcCount, total), unit: NRBC_UNITS[mode] },
    marrow: mode === 'marrow' ? getMarrowValues(counts, rows) : null,
    wbc: bloodWbc,
    concentrations: usableWbc && {
      anc: getConcentration(counts, NEUTROPHIL_CELLS, usableWbc),
      ancPerMicroliter: getCellsPerMicroliter(counts, NEUTROPHIL_CELLS, usableWbc),
      correctedWbc: needsNrbcCorrection(counts, usableWbc)
        ? getConcentration(counts, cellCodes, usableWbc)
        : null,
    },
    thresholdNotices: getThresholdNotices(mode, counts),
  };
}
