import * as z from 'zod';
import { CELL_CODES, type CellCounts } from '../catalog/cell-types';
import { MARROW_GROUPS, MODES, PANEL_CELLS, type Panel } from '../catalog/panels';
import { getDifferential, type Proportion } from '../statistics/differential';
import { formatIntervalLimit } from '../statistics/interval';

export const MIN_INSIGHT_TOTAL = 100;

const proportionSchema = z.object({
  count: z.int().nonnegative(),
  percent: z.number().nullable(),
  /** The exact binomial 95% interval in percent, to one decimal. */
  interval: z.object({ lower: z.number(), upper: z.number() }).nullable(),
});

/** Everything about a case that reaches the model. It has no field for free text or the WBC. */
export const insightInputSchema = z.object({
  mode: z.enum(MODES),
  total: z.int().nonnegative(),
  /** The panel's cells that are in the total. Any other cell was not assessed. */
  cells: z.array(proportionSchema.extend({ cellCode: z.enum(CELL_CODES) })),
  /** Blood: per 100 WBC. Marrow: the erythroid series, per 100 cells. */
  nrbc: z.object({ count: z.int().nonnegative(), rate: z.number().nullable() }),
  marrow: z
    .object({
      groups: z.array(proportionSchema.extend({ group: z.enum(MARROW_GROUPS) })),
      meRatio: z.number().nullable(),
      icshMeRatio: z.number().nullable(),
      megakaryocyteCount: z.int().nonnegative(),
    })
    .nullable(),
});
export type InsightInput = z.infer<typeof insightInputSchema>;

interface PanelCounts {
  panel: Panel;
  counts: CellCounts;
}

function roundProportion({ count, percent, interval }: Proportion): Proportion {
  return {
    count,
    percent,
    interval: interval && {
      lower: Number(formatIntervalLimit(interval.lower)),
      upper: Number(formatIntervalLimit(interval.upper)),
    },
  };
}

/** The app shows this value and the server sends it, so the two cannot differ. */
export function buildInsightInput({ panel, counts }: PanelCounts): InsightInput {
  const countsOnPanel = Object.fromEntries(
    PANEL_CELLS[panel].map((cellCode) => [cellCode, counts[cellCode] ?? 0]),
  );
  const { mode, total, rows, nrbc, marrow } = getDifferential({ panel, counts: countsOnPanel });
  return {
    mode,
    total,
    cells: rows.map((row) => ({ cellCode: row.cellCode, ...roundProportion(row) })),
    nrbc: { count: nrbc.count, rate: nrbc.rate },
    marrow: marrow && {
      groups: marrow.groups.map((group) => ({ group: group.group, ...roundProportion(group) })),
      meRatio: marrow.meRatio,
      icshMeRatio: marrow.icshMeRatio,
      megakaryocyteCount: marrow.megakaryocyteCount,
    },
  };
}

/**
 * Equal exactly when the panel and its counts are equal, such as "std6:60,0,30,6,3,1,0".
 * The counts are shorter than a digest would be, and unlike one they cannot collide.
 */
export function getCountsHash({ panel, counts }: PanelCounts): string {
  return `${panel}:${PANEL_CELLS[panel].map((cellCode) => counts[cellCode] ?? 0).join(',')}`;
}
