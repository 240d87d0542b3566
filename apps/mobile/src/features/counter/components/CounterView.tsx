import { formatInteger, MAX_EVENT_COUNT, type CellCode } from '@cytally/domain';
import { useKeepAwake } from 'expo-keep-awake';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmationSheet } from '@/components';
import { createThemedStyles } from '@/theme';
import { getCounterLayout, getFrameStyle, HEADER_HEIGHT } from '../layout/counter-layout';
import {
  selectIsPaused,
  selectIsTargetSheetOpen,
  useCountSession,
  useCountState,
} from '../session/session-context';
import { CorrectionSheet } from './CorrectionSheet';
import { CounterControls } from './CounterControls';
import { CounterHeader } from './CounterHeader';
import { PausePanel } from './PausePanel';
import { TargetSheet } from './TargetSheet';
import { TileGrid } from './TileGrid';

interface CounterViewProps {
  identifier: string;
  onFinish: () => void;
}

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function CounterView({ identifier, onFinish }: CounterViewProps) {
  const styles = useThemedStyles();
  const { dismissEventLimit } = useCountSession();
  const panel = useCountState((state) => state.panel);
  const isPaused = useCountState(selectIsPaused);
  const isTargetSheetOpen = useCountState(selectIsTargetSheetOpen);
  const isAtEventLimit = useCountState((state) => state.isAtEventLimit);
  const [correction, setCorrection] = useState<{ cellCode: CellCode | null } | null>(null);
  if (correction && !isPaused) setCorrection(null);

  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const layout = useMemo(() => getCounterLayout(panel, { width, height }), [panel, width, height]);

  return (
    <View style={styles.screen}>
      {!isPaused && <KeepAwake />}
      <View style={[styles.headerBackground, { height: insets.top + HEADER_HEIGHT }]} />
      <View
        aria-hidden={isTargetSheetOpen || correction !== null}
        style={getFrameStyle({ left: insets.left, top: insets.top, width, height })}
      >
        <CounterHeader identifier={identifier} summaryFrame={layout.summary} onFinish={onFinish} />
        <View
          aria-hidden={isPaused}
          aria-disabled={isPaused}
          style={[getFrameStyle(layout.grid), isPaused && styles.pausedGrid]}
        >
          <TileGrid panel={panel} layout={layout} />
        </View>
        {isPaused && (
          <PausePanel frame={layout.grid} onCorrect={(cellCode) => setCorrection({ cellCode })} />
        )}
        <CounterControls layout={layout} />
      </View>
      {isTargetSheetOpen && <TargetSheet onFinish={onFinish} />}
      {correction && (
        <CorrectionSheet
          initialCellCode={correction.cellCode}
          onClose={() => setCorrection(null)}
        />
      )}
      <ConfirmationSheet
        isVisible={isAtEventLimit}
        title="This count is full"
        message={`A case holds ${formatInteger(MAX_EVENT_COUNT)} taps and corrections. Everything counted so far is kept; finish this count and start another.`}
        confirmLabel="Finish this count"
        onConfirm={() => {
          dismissEventLimit();
          onFinish();
        }}
        onCancel={dismissEventLimit}
      />
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  headerBackground: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  pausedGrid: { opacity: 0.3 },
}));
