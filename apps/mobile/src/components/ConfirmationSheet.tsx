import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useLandscapePhoneLayout } from '@/theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps {
  isVisible: boolean;
  title: string;
  /** One sentence on the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** The children give the reason. */
  isConfirmDisabled?: boolean;
  /** For an action that is under way and cannot be stopped. */
  isCancelDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmationSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  isConfirmDisabled,
  isCancelDisabled,
  onConfirm,
  onCancel,
  children,
}: ConfirmationSheetProps) {
  const isButtonRow = useLandscapePhoneLayout();
  const buttonStyle = isButtonRow && styles.rowButton;
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onDismiss={() => !isCancelDisabled && onCancel()}
      actions={
        <View style={[styles.buttons, isButtonRow && styles.buttonRow]}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            disabled={isConfirmDisabled}
            style={buttonStyle}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel}
            style={buttonStyle}
            variant="outline"
            disabled={isCancelDisabled}
            onPress={onCancel}
          />
        </View>
      }
    >
      <Text color="neutral">{message}</Text>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  buttonRow: { flexDirection: 'row-reverse' },
  rowButton: { flex: 1 },
});
