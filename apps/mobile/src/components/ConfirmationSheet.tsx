import type { ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps {
  isVisible: boolean;
  title: string;
  /** One sentence on the consequence. */
  message: string;
  confirmLabel: string;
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
  isDestructive,
  isBusy,
  isConfirmDisabled,
  isCancelDisabled,
  onConfirm,
  onCancel,
  children,
}: ConfirmationSheetProps) {
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onDismiss={() => !isCancelDisabled && onCancel()}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            disabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button label="Cancel" variant="outline" disabled={isCancelDisabled} onPress={onCancel} />
        </>
      }
    >
      <Text color="neutral">{message}</Text>
      {children}
    </Sheet>
  );
}
