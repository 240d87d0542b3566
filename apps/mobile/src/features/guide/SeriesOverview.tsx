import { CELL_TYPES, type CellCode } from '@cytally/domain';
import { StyleSheet, View } from 'react-native';
import { Card, CellImage, Text } from '@/components';
import { spacing, useWideLayout } from '@/theme';
import { getArtworkSizes } from './artwork-scale';

const POINTS_PER_MICROMETER = { narrow: 3, wide: 4.5 } as const;
const MAX_NARROW_COLUMN_COUNT = 4;

/** The stages of a series side by side at one scale, numbered as their cards are. */
export function SeriesOverview({ cellCodes }: { cellCodes: readonly CellCode[] }) {
  const isWide = useWideLayout();
  const scale = POINTS_PER_MICROMETER[isWide ? 'wide' : 'narrow'];
  const labels = cellCodes.map((cellCode) => CELL_TYPES[cellCode].label);
  const rowCount = isWide ? 1 : Math.ceil(cellCodes.length / MAX_NARROW_COLUMN_COUNT);
  const columnCount = Math.ceil(cellCodes.length / rowCount);
  const stageWidth = `${Math.floor(100 / columnCount)}%` as const;
  return (
    <Card accessible role="img" aria-label={`Youngest to most mature: ${labels.join(', ')}`}>
      <View style={styles.stages}>
        {cellCodes.map((cellCode, index) => (
          <View key={cellCode} style={[styles.stage, { width: stageWidth }]}>
            <View style={styles.artwork}>
              <CellImage
                cellCode={cellCode}
                size={getArtworkSizes(cellCode, scale, Infinity).cellSize}
              />
            </View>
            <Text variant="micro" color="neutral" isCentered maxFontSizeMultiplier={1.2}>
              {`${index + 1} · ${CELL_TYPES[cellCode].shortLabel}`}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: spacing.md },
  stage: { alignItems: 'center', gap: 2 },
  artwork: { flexGrow: 1, justifyContent: 'center' },
});
