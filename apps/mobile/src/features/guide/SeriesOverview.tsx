import { CELL_TYPES, type CellCode } from '@cytally/domain';
import { StyleSheet, View } from 'react-native';
import { Card, CellImage, Row, Text } from '@/components';
import { useWideLayout } from '@/theme';
import { getArtworkSizes } from './artwork-scale';

const POINTS_PER_MICROMETER = { narrow: 2.4, wide: 4.5 } as const;

/** The stages of a series side by side at one scale, numbered as their cards are. */
export function SeriesOverview({ cellCodes }: { cellCodes: readonly CellCode[] }) {
  const isWide = useWideLayout();
  const scale = POINTS_PER_MICROMETER[isWide ? 'wide' : 'narrow'];
  const labels = cellCodes.map((cellCode) => CELL_TYPES[cellCode].label);
  return (
    <Card accessible role="img" aria-label={`Youngest to most mature: ${labels.join(', ')}`}>
      <Row gap="xs" style={styles.stages}>
        {cellCodes.map((cellCode, index) => (
          <View key={cellCode} style={styles.stage}>
            <View style={styles.artwork}>
              <CellImage
                cellCode={cellCode}
                size={getArtworkSizes(cellCode, scale, Infinity).cellSize}
              />
            </View>
            <Text variant="micro" color="neutral" maxFontSizeMultiplier={1.2}>
              {isWide ? `${index + 1} · ${CELL_TYPES[cellCode].shortLabel}` : index + 1}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  stages: { alignItems: 'stretch', justifyContent: 'space-around' },
  stage: { alignItems: 'center', gap: 2 },
  artwork: { flexGrow: 1, justifyContent: 'center' },
});
