import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { VoiceControl } from '@/features/voice/VoiceControl';
import { TILE_GAP } from '../layout/counter-layout';
import {
  selectIsTargetSheetOpen,
  useCountSession,
  useCountState,
} from '../session/session-context';
import { UndoButton } from './UndoButton';

interface CounterControlsProps {
  style: StyleProp<ViewStyle>;
}

export function CounterControls({ style }: CounterControlsProps) {
  const session = useCountSession();
  const isCovered = useCountState(selectIsTargetSheetOpen);
  return (
    <View style={[styles.controls, style]}>
      <View style={styles.control}>
        <UndoButton testID={isCovered ? undefined : 'undo-event'} style={styles.control} />
      </View>
      <VoiceControl target={session} style={styles.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: TILE_GAP },
  control: { width: '50%', flexShrink: 1 },
});
