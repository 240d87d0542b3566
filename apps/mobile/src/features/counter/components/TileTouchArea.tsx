import type { CellCode } from '@cytally/domain';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getFrameStyle, TILE_GAP, type Frame } from '../layout/counter-layout';
import { useCountSession } from '../session/session-context';

interface TileTouchAreaProps {
  cellCode: CellCode;
  frame: Frame;
  children: ReactNode;
}

/** Farther than any screen is wide, so the gesture only reports touches and never activates. */
const ACTIVATION_DISTANCE = 100_000;

/**
 * Counts each finger as it comes down. `Pressable` loses overlapping and very short touches, and
 * a tap gesture begins only once for two fingers on one tile.
 */
export function TileTouchArea({ cellCode, frame, children }: TileTouchAreaProps) {
  const { recordCell } = useCountSession();
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`cell-gesture-${cellCode}`)
        .runOnJS(true)
        .minDistance(ACTIVATION_DISTANCE)
        .onTouchesDown(({ changedTouches }) =>
          changedTouches.forEach(() => recordCell(cellCode, 'tap')),
        ),
    [cellCode, recordCell],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[getFrameStyle(frame), styles.area]}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { padding: TILE_GAP / 2 },
});
