import type { CellCode } from '@cytally/domain';
import { useKeepAwake } from 'expo-keep-awake';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/theme';
import { getCounterLayout, getFrameStyle, HEADER_HEIGHT } from '../layout/counter-layout';
import { selectIsPaused, selectIsTargetSheetOpen, useCountState } from '../session/session-context';
import { CorrectionSheet } from './CorrectionSheet';
import { CounterControls } from './CounterControls';
import { CounterHeader } from './CounterHeader';
import { EventLimitSheet } from './EventLimitSheet';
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
        aria-hidden={isTargetSheetOpen || isAtEventLimit || correction !== null}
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
      {isAtEventLimit && <EventLimitSheet onFinish={onFinish} />}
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
