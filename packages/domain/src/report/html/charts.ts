import { CELL_TYPES, type CellCode } from '../../catalog/cell-types';
import type { MarrowGroup } from '../../catalog/panels';
import type { DifferentialGroup, Proportion } from '../../statistics/differential';
import { formatPercentValue } from '../../statistics/rounding';
import { markup, type Markup } from './markup';

const CHART_TITLES: Record<MarrowGroup, string> = {
  myeloid: 'Myeloid maturation, %',
  erythroid: 'Erythroid maturation, %',
  other: 'Other cells, %',
};

/** Six myeloid columns share the chart's width, which is too narrow for some short labels. */
const COLUMN_LABELS: Partial<Record<CellCode, string>> = {
  myelocyte: 'Myelo',
  metamyelocyte: 'Meta',
  segmented_neutrophil: 'Seg',
};

const AXIS_STEP_COUNT = 4;

/** The highest percentage that a chart has to show. */
function getChartMaximum(proportions: readonly Proportion[]): number {
  return Math.max(1, ...proportions.map(({ interval }) => interval?.upper ?? 0));
}

function formatLength(percent: number, maximum: number): string {
  return `${((percent / maximum) * 100).toFixed(2)}%`;
}

function getLengths({ percent, interval }: Proportion, maximum: number) {
  const { lower, upper } = interval ?? { lower: 0, upper: 0 };
  return {
    bar: formatLength(percent ?? 0, maximum),
    lower: formatLength(lower, maximum),
    upper: formatLength(upper, maximum),
    interval: formatLength(upper - lower, maximum),
  };
}

/** An axis and one horizontal bar a row, to stand in a table column. */
export function createBarChart(proportions: readonly Proportion[]) {
  const step = Math.ceil(getChartMaximum(proportions) / AXIS_STEP_COUNT / 5) * 5;
  const maximum = step * AXIS_STEP_COUNT;
  const ticks = Array.from({ length: AXIS_STEP_COUNT + 1 }, (_, index) => index * step);
  const tickLabels = ticks.map(
    (tick) => markup`<div class="tick" style="left:${formatLength(tick, maximum)}">${tick}%</div>`,
  );
  const gridlines = ticks.map(
    (tick) => markup`<div class="gridline" style="left:${formatLength(tick, maximum)}"></div>`,
  );

  function renderBar(proportion: Proportion): Markup {
    const lengths = getLengths(proportion, maximum);
    return markup`<div class="track">
      ${gridlines}
      <div class="bar" style="width:${lengths.bar}"></div>
      <div class="whisker" style="left:${lengths.lower};width:${lengths.interval}"></div>
    </div>`;
  }

  return { axis: markup`<div class="track">${tickLabels}</div>`, renderBar };
}

function renderColumnChart({ group, rows }: DifferentialGroup, maximum: number): Markup {
  const columns = rows.map((row) => {
    const lengths = getLengths(row, maximum);
    return markup`<div class="column">
      <div class="stack">
        <div class="bar" style="height:${lengths.bar}"></div>
        <div class="whisker" style="bottom:${lengths.lower};height:${lengths.interval}"></div>
        <div class="percent" style="bottom:${lengths.upper}">${formatPercentValue(row.percent)}</div>
      </div>
      <div class="name">${COLUMN_LABELS[row.cellCode] ?? CELL_TYPES[row.cellCode].shortLabel}</div>
    </div>`;
  });
  return markup`<figure class="${group}">
    <figcaption>${CHART_TITLES[group]}</figcaption>
    <div class="columns">${columns}</div>
  </figure>`;
}

/** One chart a group, all on the same scale. */
export function renderMarrowCharts(groups: readonly DifferentialGroup[]): Markup {
  const maximum = getChartMaximum(groups.flatMap((group) => group.rows));
  return markup`<div class="charts">${groups.map((group) => renderColumnChart(group, maximum))}</div>`;
}
