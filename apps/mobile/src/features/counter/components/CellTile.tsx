import { CELL_TYPES, formatPercent, getPercent, type CellCode, type Panel } from '@cytally/domain';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { CellImage, Text } from '@/components';
import type { Size } from '../layout/counter-layout';
import {
  getFittedFontSize,
  getTileLabel,
  getTileMetrics,
  type TileMetrics,
} from '../layout/tile-metrics';
import { useCountState } from '../session/session-context';
import { CellKeyCap } from './CellKeyCap';
import { TileSurface } from './TileSurface';
import { TileTouchArea } from './TileTouchArea';

interface CellTileProps {
  cellCode: CellCode;
  panel: Panel;
  size: Size;
}

interface TileFigureProps {
  cellCode: CellCode;
  metrics: TileMetrics;
}

function getFigureStyle(text: string, fontSize: number, metrics: TileMetrics): TextStyle {
  return {
    fontSize: getFittedFontSize(text, fontSize, metrics),
    lineHeight: Math.round(fontSize * 1.15),
  };
}

function TileCount({ cellCode, metrics }: TileFigureProps) {
  const text = useCountState(({ tally }) => String(tally.counts[cellCode] ?? 0));
  const style = getFigureStyle(text, metrics.countFontSize, metrics);
  return (
    <Text variant="figure" maxFontSizeMultiplier={1} style={style}>
      {text}
    </Text>
  );
}

function TilePercent({ cellCode, metrics }: TileFigureProps) {
  const text = useCountState(({ tally }) =>
    CELL_TYPES[cellCode].countsInTotal
      ? formatPercent(getPercent(tally.counts[cellCode] ?? 0, tally.total))
      : 'seen',
  );
  const style = getFigureStyle(text, metrics.percentFontSize, metrics);
  return (
    <Text isNumeric color="neutral" maxFontSizeMultiplier={1} style={style}>
      {text}
    </Text>
  );
}

export function CellTile({ cellCode, panel, size }: CellTileProps) {
  const metrics = getTileMetrics(size);
  const image = <CellImage cellCode={cellCode} size={metrics.imageSize} />;
  const keyCap = <CellKeyCap cellCode={cellCode} />;
  const label = (
    <Text
      isStrong
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      style={{
        fontSize: metrics.labelFontSize,
        lineHeight: Math.round(metrics.labelFontSize * 1.3),
      }}
    >
      {getTileLabel(cellCode, panel, metrics)}
    </Text>
  );
  const figures = (
    <>
      <TileCount cellCode={cellCode} metrics={metrics} />
      <TilePercent cellCode={cellCode} metrics={metrics} />
    </>
  );

  return (
    <TileTouchArea cellCode={cellCode} style={size}>
      <TileSurface cellCode={cellCode} style={{ padding: metrics.padding - 1 }}>
        {metrics.isStacked ? (
          <>
            <View style={styles.stackedImage}>{image}</View>
            {label}
            <View style={styles.stackedFigures}>{figures}</View>
            <View style={[styles.corner, { margin: metrics.padding - 2 }]}>{keyCap}</View>
          </>
        ) : (
          <>
            <View style={styles.sideImage}>
              {image}
              <View style={styles.sideFigures}>{figures}</View>
            </View>
            <View style={styles.labelRow}>
              {label}
              {keyCap}
            </View>
          </>
        )}
      </TileSurface>
    </TileTouchArea>
  );
}

const styles = StyleSheet.create({
  stackedImage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  stackedFigures: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  corner: { position: 'absolute', top: 0, right: 0 },
  sideImage: { flex: 1, justifyContent: 'center' },
  sideFigures: { ...StyleSheet.absoluteFill, alignItems: 'flex-end', justifyContent: 'center' },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 2,
  },
});
