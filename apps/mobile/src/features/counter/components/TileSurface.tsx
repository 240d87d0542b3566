import { CELL_TYPES, type CellCode } from '@cytally/domain';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radii } from '@/theme';
import { useCountSession, useCountState } from '../session/session-context';

interface TileSurfaceProps {
  cellCode: CellCode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** A tile's outline, highlight and screen reader control. Its children do not re-render with it. */
export function TileSurface({ cellCode, style, children }: TileSurfaceProps) {
  const styles = useThemedStyles();
  const { recordCell } = useCountSession();
  const count = useCountState((state) => state.tally.counts[cellCode] ?? 0);
  const isLatest = useCountState((state) => state.tally.undoStack?.event.cellCode === cellCode);
  const { label, countsInTotal } = CELL_TYPES[cellCode];
  const recordActivation = () => recordCell(cellCode, 'tap');

  return (
    <View
      testID={`cell-tile-${cellCode}`}
      accessible
      role="button"
      focusable={false}
      aria-label={`${label}, ${count}`}
      // TalkBack sends the action and VoiceOver the tap; neither also sends a touch.
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={recordActivation}
      onAccessibilityTap={recordActivation}
      style={[
        styles.surface,
        !countsInTotal && styles.outsideTotal,
        isLatest && styles.latest,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors, tints }) => ({
  surface: {
    flex: 1,
    borderRadius: radii.card - 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    userSelect: 'none',
    // Hit testing stops here instead of visiting the artwork and each text.
    pointerEvents: 'box-only',
  },
  outsideTotal: {
    borderStyle: 'dashed',
    borderColor: colors.fieldOutline,
    backgroundColor: colors.background,
  },
  // An outline takes no space, so the highlight causes no layout.
  latest: {
    borderStyle: 'solid',
    borderColor: colors.accent,
    backgroundColor: tints.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
}));
