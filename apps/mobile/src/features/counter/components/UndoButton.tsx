import Undo2 from 'lucide-react-native/icons/undo-2';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, Text, Touchable } from '@/components';
import { createThemedStyles, radii, spacing, textRoles } from '@/theme';
import { getStepLabel } from '../cell-labels';
import type { CountSessionState } from '../session/count-session';
import { selectLastStep, useCountSession, useCountState } from '../session/session-context';
import { LiveText } from './LiveText';

interface UndoButtonProps {
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

function selectStepName(state: CountSessionState): string {
  const step = selectLastStep(state);
  return step ? getStepLabel(step, state.panel) : '';
}

/** Its accessible name is its text, which names the step that it will reverse. */
export function UndoButton({ disabled, testID, style }: UndoButtonProps) {
  const styles = useThemedStyles();
  const { undoStep } = useCountSession();
  const canUndo = useCountState((state) => state.tally.undoStack !== null);
  return (
    <Touchable
      testID={testID}
      disabled={disabled || !canUndo}
      style={[styles.button, style]}
      onPress={() => undoStep('tap')}
    >
      <Icon glyph={Undo2} />
      <Text isStrong maxFontSizeMultiplier={1}>
        Undo
      </Text>
      {canUndo && (
        <View style={styles.stepNameFrame}>
          <LiveText
            variant="caption"
            color="neutral"
            numberOfLines={1}
            style={styles.stepName}
            selectText={selectStepName}
          />
        </View>
      )}
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  // A fixed frame, so that the icon and "Undo" do not move with each counted cell.
  stepNameFrame: { flexShrink: 1, width: 84, height: textRoles.caption.lineHeight },
  stepName: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
}));
