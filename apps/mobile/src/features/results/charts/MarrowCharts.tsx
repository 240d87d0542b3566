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

interface ChartColumnProps {
  row: DifferentialRow;
  group: MarrowGroup;
  maxCount: number;
}

function ChartColumn({ row, group, maxCount }: ChartColumnProps) {
  const { colors, groupColors } = useTheme();
  const { label, shortLabel } = CELL_TYPES[row.cellCode];
  const height = Math.max(MIN_BAR_HEIGHT, Math.round((row.count / maxCount) * MAX_BAR_HEIGHT));
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${formatPercent(row.percent)}`}
      style={styles.column}
    >
      <Text
        variant="micro"
        isNumeric
        isStrong={row.count > 0}
        color={row.count > 0 ? 'primary' : 'neutral'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {formatPercentValue(row.percent)}
      </Text>
      <Svg width={BAR_WIDTH} height={height}>
        {/* The rectangle extends below the viewport, which leaves only its top corners round. */}
        <Rect
          width={BAR_WIDTH}
          height={height + BAR_RADIUS}
          rx={Math.min(BAR_RADIUS, height)}
          fill={row.count > 0 ? groupColors[group] : colors.hairline}
        />
      </Svg>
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
          <Row>
            <GroupLabel group={group} role="heading" maxFontSizeMultiplier={1.5}>
              {TITLES[group]}
            </GroupLabel>
            <Text variant="caption" color="neutral" isNumeric maxFontSizeMultiplier={1.5}>
              {count === 0 ? 'None counted' : `${count} · ${formatPercent(percent)}`}
            </Text>
          </Row>
          <View style={styles.columns}>
            {rows.map((row) => (
              <ChartColumn key={row.cellCode} row={row} group={group} maxCount={maxCount} />
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  chart: { gap: spacing.sm },
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 2 },
});
