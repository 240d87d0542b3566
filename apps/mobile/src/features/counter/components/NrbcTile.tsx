import { CELL_TYPES, formatRate, getPercent, NRBC_UNITS } from '@cytally/domain';
import { StyleSheet, View } from 'react-native';
import { CellImage, Text } from '@/components';
import { spacing } from '@/theme';
import { TILE_GAP, type Frame } from '../layout/counter-layout';
import { CellKeyCap } from './CellKeyCap';
import { LiveText } from './LiveText';
import { TileSurface } from './TileSurface';
import { TileTouchArea } from './TileTouchArea';

interface NrbcTileProps {
  frame: Frame;
}

export function NrbcTile({ frame }: NrbcTileProps) {
  return (
    <TileTouchArea cellCode="nrbc" frame={frame}>
      <TileSurface cellCode="nrbc" style={styles.surface}>
        <CellImage cellCode="nrbc" size={frame.height - TILE_GAP - spacing.md} />
        <View style={styles.texts}>
          <Text isStrong maxFontSizeMultiplier={1}>
            {CELL_TYPES.nrbc.label}
          </Text>
          <LiveText
            variant="caption"
            color="neutral"
            selectText={({ tally }) =>
              `${formatRate(getPercent(tally.counts.nrbc ?? 0, tally.total))} ${NRBC_UNITS.blood}`
            }
          />
        </View>
        <LiveText variant="figure" selectText={({ tally }) => String(tally.counts.nrbc ?? 0)} />
        <CellKeyCap cellCode="nrbc" />
      </TileSurface>
    </TileTouchArea>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  texts: { flex: 1 },
});
