import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TILE_GAP } from '../layout/counter-layout';
import { selectIsTargetSheetOpen, useCountState } from '../session/session-context';
import { UndoButton } from './UndoButton';

interface CounterControlsProps {
  style: StyleProp<ViewStyle>;
}

export function CounterControls({ style }: CounterControlsProps) {
  const isCovered = useCountState(selectIsTargetSheetOpen);
  return (
    <View style={[styles.controls, style]}>
      <UndoButton testID={isCovered ? undefined : 'undo-event'} style={styles.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: TILE_GAP },
  control: { flex: 1 },
});
