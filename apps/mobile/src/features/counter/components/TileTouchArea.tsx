import type { CellCode } from '@cytally/domain';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TILE_GAP, type Size } from '../layout/counter-layout';
import { useCountSession } from '../session/session-context';

interface TileTouchAreaProps {
  cellCode: CellCode;
  size: Size;
  children: ReactNode;
}

/** Farther than any screen is wide, so the gesture only reports touches and never activates. */
const ACTIVATION_DISTANCE = 100_000;

/**
 * Counts each finger as it comes down. `Pressable` loses overlapping and very short touches, and
 * a tap gesture begins only once for two fingers on one tile.
 */
export function TileTouchArea({ cellCode, size, children }: TileTouchAreaProps) {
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
      <View
        collapsable={false}
        style={[styles.area, { width: size.width + TILE_GAP, height: size.height + TILE_GAP }]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The area takes half of each gap around its tile, so that no touch on the grid is ignored.
  area: { margin: -TILE_GAP / 2, padding: TILE_GAP / 2 },
});
