import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, durationsMs, radii, sizes, spacing, useTheme } from '@/theme';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called by the backdrop and the Android back button. */
  onDismiss: () => void;
  /** Called when the closing animation has ended. */
  onHidden?: () => void;
  /** Buttons, fixed below the scrolling content. */
  actions?: ReactNode;
  /**
   * Draws the sheet over its parent view instead of in a native modal window, which would take
   * the hardware keyboard's events from the screen.
   */
  isInline?: boolean;
  testID?: string;
  children?: ReactNode;
}

// The only importer of react-native-modal, which does not support later Expo SDKs.
export function Sheet({
  isVisible,
  title,
  onDismiss,
  onHidden,
  actions,
  isInline,
  testID,
  children,
}: SheetProps) {
  const styles = useThemedStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  useAnnouncement(isVisible ? title : null);

  return (
    <Modal
      isVisible={isVisible}
      coverScreen={!isInline}
      statusBarTranslucent
      useNativeDriver
      useNativeDriverForBackdrop
      deviceWidth={window.width}
      deviceHeight={window.height}
      backdropColor={colors.scrim}
      backdropOpacity={0.5}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={durationsMs.enter}
      animationOutTiming={durationsMs.exit}
      backdropTransitionInTiming={durationsMs.enter}
      backdropTransitionOutTiming={durationsMs.exit}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      onModalHide={onHidden}
      style={[styles.modal, { paddingTop: insets.top + spacing.lg }]}
    >
      <View
        testID={testID}
        aria-modal
        onAccessibilityEscape={onDismiss}
        style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
    </Modal>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  modal: { margin: 0, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.formWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  content: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
