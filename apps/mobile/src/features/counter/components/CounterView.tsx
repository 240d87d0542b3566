import { formatInteger, MAX_EVENT_COUNT, type CellCode } from '@cytally/domain';
import { useKeepAwake } from 'expo-keep-awake';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmationSheet } from '@/components';
import { createThemedStyles, sizes, spacing } from '@/theme';
import { CONTROLS_MARGIN, getCounterLayout, GRID_PADDING } from '../layout/counter-layout';
import {
  selectIsPaused,
  selectIsTargetSheetOpen,
  useCountSession,
  useCountState,
} from '../session/session-context';
import { CorrectionSheet } from './CorrectionSheet';
import { CounterControls } from './CounterControls';
import { CounterHeader, HEADER_ACTIONS_WIDTH } from './CounterHeader';
import { PausePanel } from './PausePanel';
import { TargetSheet } from './TargetSheet';
import { TileGrid } from './TileGrid';

interface CounterViewProps {
  identifier: string;
  onFinish: () => void;
}

/** The share of a short window's width that the controls take in the header. */
const HEADER_CONTROLS_WIDTH_RATIO = 0.44;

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
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const headerControlsWidth =
    layout.controlsHeight === null ? width * HEADER_CONTROLS_WIDTH_RATIO : 0;
  // One element in both positions, so that a rotation does not remount the voice control.
  const controlsStyle =
    layout.controlsHeight === null
      ? [
          styles.headerControls,
          {
            top: insets.top + 6,
            right: insets.right + HEADER_ACTIONS_WIDTH,
            width: headerControlsWidth,
          },
        ]
      : [styles.bottomControls, sideInsets, { height: layout.controlsHeight }];

  return (
    <View style={styles.screen}>
      {!isPaused && <KeepAwake />}
      <View aria-hidden={isTargetSheetOpen || correction !== null}>
        <View style={[styles.header, sideInsets, { paddingTop: insets.top }]}>
          <CounterHeader
            identifier={identifier}
            reservedWidth={headerControlsWidth}
            onFinish={onFinish}
          />
        </View>
        <View style={sideInsets}>
          <View style={styles.gridArea}>
            <View
              aria-hidden={isPaused}
              aria-disabled={isPaused}
              style={isPaused && styles.pausedGrid}
            >
              <TileGrid panel={panel} layout={layout} />
            </View>
            {isPaused && <PausePanel onCorrect={(cellCode) => setCorrection({ cellCode })} />}
          </View>
        </View>
        <CounterControls style={controlsStyle} />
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
  header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.hairline },
  gridArea: { marginTop: spacing.sm, marginHorizontal: GRID_PADDING },
  pausedGrid: { opacity: 0.3 },
  bottomControls: { marginTop: CONTROLS_MARGIN, marginHorizontal: GRID_PADDING },
  headerControls: { position: 'absolute', height: sizes.touchTarget },
}));
