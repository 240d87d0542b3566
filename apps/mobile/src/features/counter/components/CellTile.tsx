import { CELL_TYPES, formatPercent, getPercent, type CellCode, type Panel } from '@cytally/domain';
import { StyleSheet } from 'react-native';
import { CellImage, Text } from '@/components';
import { getTileLabel } from '../cell-labels';
import type { Frame } from '../layout/counter-layout';
import {
  getFittedFontSize,
  getTileLayout,
  widenTextFrame,
  type TextFrame,
  type TileLayout,
} from '../layout/tile-layout';
import { useCountState } from '../session/session-context';
import { CellKeyCap } from './CellKeyCap';
import { LiveText, type LiveTextProps } from './LiveText';
import { TileSurface } from './TileSurface';
import { TileTouchArea } from './TileTouchArea';

interface CellTileProps {
  cellCode: CellCode;
  panel: Panel;
  frame: Frame;
}

/** Shrinks a long figure, such as a four-digit count, to its frame. */
function TileFigure({ frame, ...textProps }: LiveTextProps & { frame: TextFrame }) {
  const fontSize = useCountState((state) =>
    getFittedFontSize(textProps.selectText(state).length, frame),
  );
  return <LiveText style={[styles.part, widenTextFrame(frame), { fontSize }]} {...textProps} />;
}

/** The parts that no count changes. */
function TileIdentity({
  cellCode,
  panel,
  layout,
}: Omit<CellTileProps, 'frame'> & { layout: TileLayout }) {
  const { size, ...imagePosition } = layout.image;
  return (
    <>
      <CellImage cellCode={cellCode} size={size} style={[styles.part, imagePosition]} />
      <Text
        isStrong
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={[styles.part, layout.label]}
      >
        {getTileLabel(cellCode, panel, layout.label)}
      </Text>
      <CellKeyCap cellCode={cellCode} style={[styles.part, layout.keyCap]} />
    </>
  );
}

export function CellTile({ cellCode, panel, frame }: CellTileProps) {
  const layout = getTileLayout(frame);
  return (
    <TileTouchArea cellCode={cellCode} frame={frame}>
      <TileSurface cellCode={cellCode}>
        <TileIdentity cellCode={cellCode} panel={panel} layout={layout} />
        <TileFigure
          variant="figure"
          frame={layout.count}
          selectText={({ tally }) => String(tally.counts[cellCode] ?? 0)}
        />
        <TileFigure
          color="neutral"
          frame={layout.percent}
          selectText={({ tally }) =>
            CELL_TYPES[cellCode].countsInTotal
              ? formatPercent(getPercent(tally.counts[cellCode] ?? 0, tally.total))
              : 'seen'
          }
        />
      </TileSurface>
    </TileTouchArea>
  );
}

const styles = StyleSheet.create({
  part: { position: 'absolute' },
});
