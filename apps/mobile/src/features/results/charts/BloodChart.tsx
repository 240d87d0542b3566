import {
  CELL_TYPES,
  formatPercent,
  type CellCode,
  type DifferentialRow,
  type Lineage,
  type MarrowGroup,
} from '@cytally/domain';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card, CellImage, Row, Text } from '@/components';
import { spacing, useTheme } from '@/theme';

const BAR_HEIGHT = 14;
const BAR_RADIUS = 4;
/** In percent of the track, so that a single cell stays visible. */
const MIN_BAR_LENGTH = 1.5;
const LABEL_WIDTH = 80;
const VALUE_WIDTH = 54;
const MAX_LABEL_SCALE = 1.2;

/** Replaces the short label "Neutrophil", since the "Neutrophils" figure includes the bands. */
const AXIS_LABELS: Partial<Record<CellCode, string>> = { segmented_neutrophil: 'Segmented' };

function getColorGroup(lineage: Lineage): MarrowGroup {
  return lineage === 'myeloid' ? 'myeloid' : 'other';
}

function ChartBar({ row }: { row: DifferentialRow }) {
  const { colors, groupColors } = useTheme();
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const { label, shortLabel, lineage } = CELL_TYPES[row.cellCode];
  const isCounted = row.count > 0;
  const color = isCounted ? 'primary' : 'neutral';
  return (
    <Row accessible role="img" aria-label={`${label} ${formatPercent(row.percent)}`}>
      <CellImage cellCode={row.cellCode} size={28} />
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={{ width: LABEL_WIDTH * labelScale }}
      >
        {AXIS_LABELS[row.cellCode] ?? shortLabel}
      </Text>
      <View style={styles.track}>
        {/* A view box follows a rotation; on a phone, a shape's percentage width does not. */}
        <Svg width="100%" height={BAR_HEIGHT} viewBox="0 0 100 1" preserveAspectRatio="none">
          <Rect width={100} height={1} fill={colors.inset} />
          {isCounted && (
            <Rect
              width={Math.max(MIN_BAR_LENGTH, row.percent ?? 0)}
              height={1}
              fill={groupColors[getColorGroup(lineage)]}
            />
          )}
        </Svg>
      </View>
      <Text
        variant="caption"
        color={color}
        isNumeric
        isStrong={isCounted}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={[styles.value, { width: VALUE_WIDTH * labelScale }]}
      >
        {formatPercent(row.percent)}
      </Text>
    </Row>
  );
}

/** One horizontal bar for each cell in the total, on a scale of 0 to 100%. */
export function BloodChart({ rows }: { rows: readonly DifferentialRow[] }) {
  return (
    <Card style={styles.card}>
      <Text role="heading" isStrong style={styles.title}>
        Differential
      </Text>
      {rows.map((row) => (
        <ChartBar key={row.cellCode} row={row} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  title: { marginBottom: spacing.xs },
  track: { flex: 1, borderRadius: BAR_RADIUS, overflow: 'hidden' },
  value: { textAlign: 'right' },
});
