import type { SavedCase } from '../cases/case';
import { getCaseLabel } from '../cases/case-label';
import type { InsightSections } from '../insights';
import { getDifferential, type Differential } from '../statistics/differential';
import { formatRate, formatTwoDecimals } from '../statistics/rounding';
import { formatWbc } from '../statistics/wbc-input';

export const CONCENTRATION_UNIT = '×10⁹/L';

export interface ReportInsight extends InsightSections {
  model: string;
  createdAt: number;
  isBasedOnEarlierCount: boolean;
  disclaimer: string;
}

/** A result besides the percentages, such as the M:E ratio. */
export interface ReportValue {
  code: 'nrbc' | 'megakaryocyte' | 'me_ratio' | 'me_ratio_icsh' | 'wbc' | 'corrected_wbc' | 'anc';
  label: string;
  /** Formatted as on the Result screen. */
  value: string;
  /** Empty for ratios and plain counts. */
  unit: string;
  /** The number of cells behind the value, where it has its own. */
  count: number | null;
}

/** What the PDF, the CSV, the text and the preview are rendered from. */
export interface Report extends Pick<
  SavedCase,
  'id' | 'target' | 'specimenSource' | 'completedAt' | 'amendedAt' | 'conflictOf'
> {
  label: string;
  differential: Differential;
  values: ReportValue[];
  /** Empty when the case has no notes or they are left out. */
  notes: string;
  insight: ReportInsight | null;
}

export interface ReportOptions {
  includesNotes: boolean;
  insight?: ReportInsight | null;
}

function createValue(
  code: ReportValue['code'],
  label: string,
  value: string,
  { unit = '', count = null }: Partial<Pick<ReportValue, 'unit' | 'count'>> = {},
): ReportValue {
  return { code, label, value, unit, count };
}

function listValues({ nrbc, marrow, wbc, concentrations }: Differential): ReportValue[] {
  const nrbcValue = createValue('nrbc', 'NRBC', formatRate(nrbc.rate), nrbc);
  if (marrow) {
    const count = marrow.megakaryocyteCount;
    return [
      createValue('me_ratio', 'M:E ratio', formatTwoDecimals(marrow.meRatio)),
      createValue('me_ratio_icsh', 'M:E (ICSH 2008)', formatTwoDecimals(marrow.icshMeRatio)),
      nrbcValue,
      createValue('megakaryocyte', 'Megakaryocytes', String(count), { count }),
    ];
  }

  const values = [nrbcValue];
  const unit = CONCENTRATION_UNIT;
  if (wbc) values.push(createValue('wbc', 'WBC', formatWbc(wbc.perMicroliter), { unit }));
  if (!concentrations) return values;
  if (concentrations.correctedWbc !== null) {
    const correctedWbc = formatTwoDecimals(concentrations.correctedWbc);
    values.push(createValue('corrected_wbc', 'Corrected WBC', correctedWbc, { unit }));
  }
  values.push(createValue('anc', 'ANC', formatTwoDecimals(concentrations.anc), { unit }));
  return values;
}

export function buildReport(
  savedCase: SavedCase,
  { includesNotes, insight = null }: ReportOptions,
): Report {
  const { id, target, specimenSource, completedAt, amendedAt, conflictOf } = savedCase;
  const differential = getDifferential(savedCase);
  return {
    id,
    label: getCaseLabel(savedCase),
    target,
    specimenSource,
    completedAt,
    amendedAt,
    conflictOf,
    differential,
    values: listValues(differential),
    notes: includesNotes ? savedCase.notes : '',
    insight,
  };
}
