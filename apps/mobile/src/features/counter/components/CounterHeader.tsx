import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, navigateBack, ProgressBar, Row, Text } from '@/components';
import { useHasFailedWrite } from '@/stores/store-hooks';
import { createThemedStyles, spacing } from '@/theme';
import { HEADER_HEIGHT, HEADER_ROW_HEIGHT, type Frame } from '../layout/counter-layout';
import {
  selectIsPaused,
  selectIsTargetSheetOpen,
  useCountSession,
  useCountState,
} from '../session/session-context';
import { CountSummary } from './CountSummary';

interface CounterHeaderProps {
  identifier: string;
  summaryFrame: Frame;
  onFinish: () => void;
}

/** In whole percent, so that most cells do not redraw it. A free count fills it every 100 cells. */
function CountProgressBar() {
  const hasTarget = useCountState((state) => state.target !== null);
  const percent = useCountState(({ tally, target }) =>
    target === null ? tally.total % 100 : Math.floor((tally.total * 100) / target),
  );
  const label = hasTarget ? 'Progress to the target' : 'Progress to the next hundred';
  return <ProgressBar label={label} value={percent} max={100} />;
}

/** Covers the progress bar instead of taking space, because tiles must not move. */
function WriteFailureStrip() {
  const styles = useThemedStyles();
  const hasFailedWrite = useHasFailedWrite();
  if (!hasFailedWrite) return null;
  return (
    <View role="alert" style={styles.failureStrip}>
      <Text variant="micro" isStrong isCentered color="error" maxFontSizeMultiplier={1}>
        Not saved to this device yet. Keep the app open; retrying.
      </Text>
    </View>
  );
}

export function CounterHeader({ identifier, summaryFrame, onFinish }: CounterHeaderProps) {
  const styles = useThemedStyles();
  const session = useCountSession();
  const isPaused = useCountState(selectIsPaused);
  const isCovered = useCountState(selectIsTargetSheetOpen);
  const canFinish = useCountState((state) => state.tally.total > 0);

  function leaveCount() {
    session.pauseCount();
    navigateBack();
  }

  return (
    <View style={styles.header}>
      <Row gap="xs" style={styles.row}>
        <IconButton icon={ChevronLeft} label="Back" onPress={leaveCount} />
        <CountSummary identifier={identifier} frame={summaryFrame} />
        <IconButton
          icon={isPaused ? Play : Pause}
          label={isPaused ? 'Resume' : 'Pause'}
          style={styles.pause}
          onPress={session.togglePause}
        />
        <Button
          testID={isCovered ? undefined : 'finish-count'}
          label="Finish"
          variant="tonal"
          isCompact
          maxFontScale={1}
          disabled={!canFinish}
          onPress={onFinish}
        />
      </Row>
      <View style={styles.progress}>
        <CountProgressBar />
      </View>
      <WriteFailureStrip />
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ tints }) => ({
  header: { height: HEADER_HEIGHT - 1 },
  row: { height: HEADER_ROW_HEIGHT, paddingRight: spacing.md },
  pause: { marginLeft: 'auto' },
  progress: { paddingHorizontal: spacing.lg },
  failureStrip: {
    ...StyleSheet.absoluteFill,
    top: 53,
    justifyContent: 'center',
    backgroundColor: tints.error,
  },
}));
