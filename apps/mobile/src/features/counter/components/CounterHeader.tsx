import { formatTwoDecimals, getMeRatio, PANEL_LABELS } from '@cytally/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, navigateBack, ProgressBar, Row, Text } from '@/components';
import { useHasFailedWrite } from '@/stores/store-hooks';
import { createThemedStyles, spacing } from '@/theme';
import { HEADER_HEIGHT } from '../layout/counter-layout';
import {
  selectIsPaused,
  selectIsTargetSheetOpen,
  useCountSession,
  useCountState,
} from '../session/session-context';
import { LiveText } from './LiveText';

interface CounterHeaderProps {
  identifier: string;
  /** Keeps space free for the controls, which a short window shows over the header. */
  reservedWidth: number;
  onFinish: () => void;
}

/** The width of the pause and Finish buttons with their padding. */
export const HEADER_ACTIONS_WIDTH = 148;

/** A free count shows the progress to the next hundred. */
function CountProgressBar() {
  const total = useCountState((state) => state.tally.total);
  const target = useCountState((state) => state.target);
  if (target === null)
    return <ProgressBar label="Progress to the next hundred" value={total % 100} max={100} />;
  return <ProgressBar label="Progress to the target" value={total} max={target} />;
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

export function CounterHeader({ identifier, reservedWidth, onFinish }: CounterHeaderProps) {
  const styles = useThemedStyles();
  const session = useCountSession();
  const panel = useCountState((state) => state.panel);
  const target = useCountState((state) => state.target);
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
        <View style={[styles.summary, { marginRight: reservedWidth }]}>
          <Text variant="micro" color="neutral" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {identifier ? `${identifier} · ${PANEL_LABELS[panel]}` : PANEL_LABELS[panel]}
          </Text>
          <View style={styles.figures}>
            <LiveText
              testID="counter-total"
              variant="figure"
              selectText={({ tally }) => String(tally.total)}
            />
            <Text variant="caption" isNumeric color="neutral" maxFontSizeMultiplier={1}>
              {target === null ? 'cells' : `/ ${target}`}
            </Text>
            {panel === 'marrow' && (
              <LiveText
                variant="caption"
                isStrong
                style={styles.ratio}
                selectText={({ tally }) =>
                  `M:E\u00a0${formatTwoDecimals(getMeRatio(tally.counts))}`
                }
              />
            )}
          </View>
        </View>
        <IconButton
          icon={isPaused ? Play : Pause}
          label={isPaused ? 'Resume' : 'Pause'}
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
  row: { height: 56, paddingRight: spacing.md },
  summary: { flex: 1 },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  ratio: { marginLeft: spacing.xs },
  progress: { paddingHorizontal: spacing.lg },
  failureStrip: {
    ...StyleSheet.absoluteFill,
    top: 53,
    justifyContent: 'center',
    backgroundColor: tints.error,
  },
}));
