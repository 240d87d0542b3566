import { formatCellCount, getPanelMode, getThresholdNotices } from '@cytally/domain';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Row, Sheet, Text } from '@/components';
import { ThresholdNotices } from '@/features/results/ThresholdNotices';
import { sizes } from '@/theme';
import { useCountSession, useCountState } from '../session/session-context';
import { UndoButton } from './UndoButton';

interface TargetSheetProps {
  onFinish: () => void;
}

/** The user may still be tapping without looking, so the buttons wait for this long a pause. */
const TOUCH_IDLE_MS = 1200;

/** Mounted only while open: a closing animation would take touches from the tiles. */
export function TargetSheet({ onFinish }: TargetSheetProps) {
  const session = useCountSession();
  const { counts, total } = useCountState((state) => state.tally);
  const mode = useCountState((state) => getPanelMode(state.panel));
  const notices = useMemo(() => getThresholdNotices(mode, counts), [mode, counts]);
  const [touchCount, setTouchCount] = useState(0);
  const [idleTouchCount, setIdleTouchCount] = useState<number | null>(null);
  const isLocked = idleTouchCount !== touchCount;

  useEffect(() => {
    const timer = setTimeout(() => setIdleTouchCount(touchCount), TOUCH_IDLE_MS);
    return () => clearTimeout(timer);
  }, [touchCount]);

  function rejectTouch() {
    session.rejectInput('tap');
    setTouchCount((previousCount) => previousCount + 1);
  }

  // Each handler runs on touch-down: the first for any touch while the buttons are locked, and
  // the second for a touch that no button has taken. Returning true takes the touch.
  const touchGuard = {
    onStartShouldSetResponderCapture() {
      if (isLocked) rejectTouch();
      return isLocked;
    },
    onStartShouldSetResponder() {
      rejectTouch();
      return false;
    },
  };

  return (
    <View testID="target-touch-guard" style={StyleSheet.absoluteFill} {...touchGuard}>
      <Sheet
        isVisible
        isInline
        testID="target-sheet"
        title="Target reached"
        onDismiss={rejectTouch}
        actions={
          <>
            <Button testID="finish-count" label="Finish" disabled={isLocked} onPress={onFinish} />
            <Row>
              <UndoButton testID="undo-event" disabled={isLocked} style={styles.secondaryAction} />
              <Button
                testID="continue-count"
                label="Continue"
                variant="outline"
                disabled={isLocked}
                style={styles.secondaryAction}
                onPress={session.continuePastTarget}
              />
            </Row>
          </>
        }
      >
        <Text color="neutral">
          {formatCellCount(total)} counted. Finish to see the result, or continue past the target.
        </Text>
        <ThresholdNotices notices={notices} />
        {notices.length > 0 && (
          <Button
            label="Count 100 more"
            variant="tonal"
            disabled={isLocked}
            onPress={session.raiseTarget}
          />
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  secondaryAction: { width: '50%', flexShrink: 1, minHeight: sizes.control },
});
