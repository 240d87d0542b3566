import { formatCellCount, getPanelMode, getThresholdNotices } from '@cytally/domain';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row, Text } from '@/components';
import { ThresholdNotices } from '@/features/results/ThresholdNotices';
import { sizes } from '@/theme';
import { useCountSession, useCountState } from '../session/session-context';
import { GuardedSheet } from './GuardedSheet';
import { UndoButton } from './UndoButton';

interface TargetSheetProps {
  onFinish: () => void;
}

export function TargetSheet({ onFinish }: TargetSheetProps) {
  const session = useCountSession();
  const { counts, total } = useCountState((state) => state.tally);
  const mode = useCountState((state) => getPanelMode(state.panel));
  const notices = useMemo(() => getThresholdNotices(mode, counts), [mode, counts]);

  return (
    <GuardedSheet
      testID="target-sheet"
      title="Target reached"
      renderActions={(isLocked) => (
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
      )}
    >
      {(isLocked) => (
        <>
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
        </>
      )}
    </GuardedSheet>
  );
}

const styles = StyleSheet.create({
  secondaryAction: { width: '50%', flexShrink: 1, minHeight: sizes.control },
});
