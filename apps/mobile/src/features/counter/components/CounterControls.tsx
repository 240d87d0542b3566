import { StyleSheet, View } from 'react-native';
import { VoiceControl } from '@/features/voice/VoiceControl';
import { getFrameStyle, type CounterLayout } from '../layout/counter-layout';
import {
  selectIsTargetSheetOpen,
  useCountSession,
  useCountState,
} from '../session/session-context';
import { UndoButton } from './UndoButton';

interface CounterControlsProps {
  layout: CounterLayout;
}

export function CounterControls({ layout }: CounterControlsProps) {
  const session = useCountSession();
  // The target sheet has its own Undo and Finish, which take over the test IDs.
  const isCovered = useCountState(selectIsTargetSheetOpen);
  return (
    <>
      <View style={getFrameStyle(layout.undo)}>
        <UndoButton testID={isCovered ? undefined : 'undo-event'} style={styles.undo} />
      </View>
      <VoiceControl target={session} style={getFrameStyle(layout.voice)} />
    </>
  );
}

const styles = StyleSheet.create({
  undo: { flex: 1 },
});
