import {
  CELL_TYPES,
  formatPercent,
  formatPercentValue,
  type CellCode,
  type DifferentialGroup,
  type DifferentialRow,
  type MarrowGroup,
} from '@cytally/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card, CellImage, GroupLabel, Row, Text } from '@/components';
import { spacing, useTheme } from '@/theme';

const BAR_WIDTH = 26;
const BAR_RADIUS = 5;
const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 2;
const COLUMN_GAP = 2;
/** Six labels have to fit side by side on a 360-point screen. */
const MAX_LABEL_SCALE = 1.2;

const TITLES: Record<MarrowGroup, string> = {
  myeloid: 'Myeloid maturation',
  erythroid: 'Erythroid maturation',
  other: 'Other cells',
};

/** Replaces the short labels that are wider than a column. */
const AXIS_LABELS: Partial<Record<CellCode, string>> = {
  promyelocyte: 'Pro',
  myelocyte: 'Myelo',
  metamyelocyte: 'Meta',
  segmented_neutrophil: 'Seg',
  plasma_cell: 'Plasma',
  monocyte: 'Mono',
  eosinophil: 'Eos',
  basophil: 'Baso',
};

interface BarPlotProps {
  rows: readonly DifferentialRow[];
  group: MarrowGroup;
  maxCount: number;
}

/** The bars and their values. Screen readers get these from the axis. */
function BarPlot({ rows, group, maxCount }: BarPlotProps) {
  const { colors, groupColors } = useTheme();
  const bars = rows.map((row) => ({
    ...row,
    height: Math.max(MIN_BAR_HEIGHT, Math.round((row.count / maxCount) * MAX_BAR_HEIGHT)),
  }));
  const plotHeight = Math.max(...bars.map((bar) => bar.height));
  return (
    <View aria-hidden style={styles.columns}>
      <Svg width="100%" height={plotHeight} style={styles.bars}>
        {bars.map(({ cellCode, count, height }, index) => (
          // The rectangle extends below the viewport, which leaves only its top corners round.
          <Rect
            key={cellCode}
            x={`${((index + 0.5) * 100) / bars.length}%`}
            y={plotHeight - height}
            transform={`translate(${-BAR_WIDTH / 2} 0)`}
            width={BAR_WIDTH}
            height={height + BAR_RADIUS}
            rx={Math.min(BAR_RADIUS, height)}
            fill={count > 0 ? groupColors[group] : colors.hairline}
          />
        ))}
      </Svg>
      {bars.map(({ cellCode, count, percent, height }) => (
        <Text
          key={cellCode}
          variant="micro"
          isNumeric
          isCentered
          isStrong={count > 0}
          color={count > 0 ? 'primary' : 'neutral'}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={[styles.value, { marginBottom: height + COLUMN_GAP }]}
        >
          {formatPercentValue(percent)}
        </Text>
      ))}
    </View>
  );
}

function AxisLabel({ row }: { row: DifferentialRow }) {
  const { label, shortLabel } = CELL_TYPES[row.cellCode];
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${formatPercent(row.percent)}`}
      style={styles.column}
    >
      <CellImage cellCode={row.cellCode} size={36} />
      <Text variant="micro" color="neutral" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {AXIS_LABELS[row.cellCode] ?? shortLabel}
      </Text>
    </View>
  );
}

/** One column chart for each lineage group. All share one scale, so their bars compare. */
export function MarrowCharts({ groups }: { groups: readonly DifferentialGroup[] }) {
  const maxCount = Math.max(1, ...groups.flatMap(({ rows }) => rows.map((row) => row.count)));
  return (
    <Card style={styles.card}>
      {groups.map(({ group, count, percent, rows }) => (
        <View key={group} style={styles.chart}>
          <Row style={styles.heading}>
            <GroupLabel group={group} role="heading" maxFontSizeMultiplier={1.5}>
              {TITLES[group]}
            </GroupLabel>
            <Text variant="caption" color="neutral" isNumeric maxFontSizeMultiplier={1.5}>
              {count === 0 ? 'None counted' : `${count} · ${formatPercent(percent)}`}
            </Text>
          </Row>
          <BarPlot rows={rows} group={group} maxCount={maxCount} />
          <View style={styles.columns}>
            {rows.map((row) => (
              <AxisLabel key={row.cellCode} row={row} />
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  chart: { gap: COLUMN_GAP },
  heading: { marginBottom: spacing.sm - COLUMN_GAP },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: COLUMN_GAP },
  bars: { position: 'absolute', left: 0, bottom: 0 },
  value: { flex: 1 },
});
