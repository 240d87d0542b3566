import type { CellCode } from '@cytally/domain';
import { useMemo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useCountSession } from '../session/session-context';

interface TileTouchAreaProps {
  cellCode: CellCode;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A tap that has timed out ignores further fingers until the first one lifts. */
const TAP_TIMEOUT_MS = 60_000;

/** Counts on touch-down. `Pressable` would lose overlapping touches and very short ones. */
export function TileTouchArea({ cellCode, style, children }: TileTouchAreaProps) {
  const { recordCell } = useCountSession();
  const gesture = useMemo(
    () =>
      Gesture.Tap()
        .withTestId(`cell-gesture-${cellCode}`)
        .runOnJS(true)
        .maxDuration(TAP_TIMEOUT_MS)
        .onBegin(() => recordCell(cellCode, 'tap'))
        // `onBegin` reports only the first finger on a tile.
        .onTouchesDown(({ changedTouches, numberOfTouches }) => {
          const additionalFingerCount = Math.min(changedTouches.length, numberOfTouches - 1);
          for (let index = 0; index < additionalFingerCount; index++) recordCell(cellCode, 'tap');
        }),
    [cellCode, recordCell],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
