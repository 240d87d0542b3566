import { formatCaseCount } from '@cytally/domain';
import { ConfirmationSheet, Notice, useToast } from '@/components';
import { usePendingCount } from '@/features/sync/use-sync-status';
import { useAccountSession } from '../account-context';
import type { AccountSheetProps } from './account-sheet-props';

export function SignOutSheet({ isVisible, onClose }: AccountSheetProps) {
  const session = useAccountSession();
  const pendingCount = usePendingCount();
  const showToast = useToast();

  function signOut(): void {
    void session?.signOut();
    showToast('Signed out');
    onClose();
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title="Sign out?"
      message="Your cases and unfinished counts stay stored on this device, hidden until you sign in again."
      confirmLabel={pendingCount > 0 ? 'Sign out anyway' : 'Sign out'}
      onConfirm={signOut}
      onCancel={onClose}
    >
      {pendingCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCaseCount(pendingCount)} not synced yet`}
          message="These changes reach your other devices only after you sign in here again."
        />
      )}
    </ConfirmationSheet>
  );
}
