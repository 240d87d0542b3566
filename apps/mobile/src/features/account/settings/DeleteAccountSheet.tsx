import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { ConfirmationSheet, Notice, Text, useToast } from '@/components';
import { UncreditedPurchaseWarning } from '@/features/credits/components/UncreditedPurchaseWarning';
import { useUser } from '@/stores/store-hooks';
import { useIsOnline } from '@/stores/use-is-online';
import { useAccountAlert, useAccountSession } from '../account-context';
import type { AccountSheetProps } from './account-sheet-props';

export function DeleteAccountSheet({ isVisible, onClose }: AccountSheetProps) {
  const user = useUser();
  const session = useAccountSession();
  const isSessionExpired = useAccountAlert() === 'sessionExpired';
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');

  function closeSheet(): void {
    setStatus('idle');
    onClose();
  }

  async function deleteAccount(): Promise<void> {
    if (!user || !session) return;
    setStatus('deleting');
    try {
      await session.deleteAccount(user.id);
    } catch {
      return setStatus('failed');
    }
    showToast('Account deleted');
    closeSheet();
  }

  function renderNotice() {
    if (!isOnline) {
      return <Notice icon={WifiOff} message="You’re offline. Deleting needs a connection." />;
    }
    if (isSessionExpired) return <Notice message="Sign in again first, to confirm it’s you." />;
    if (status !== 'failed') return null;
    return <Notice tone="error" message="The server didn’t confirm the deletion. Try again." />;
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title="Delete your account?"
      message="Your synced cases, insights and credit history are removed from the server for good, and you’re signed out everywhere."
      confirmLabel={status === 'deleting' ? 'Deleting…' : 'Delete account'}
      isDestructive
      isBusy={status === 'deleting'}
      isConfirmDisabled={!isOnline || isSessionExpired}
      isCancelDisabled={status === 'deleting'}
      onConfirm={deleteAccount}
      onCancel={closeSheet}
    >
      {renderNotice()}
      <Notice tone="warning" message="You lose all your credits, even purchased ones." />
      {user && <UncreditedPurchaseWarning userId={user.id} />}
      <Text variant="caption" color="neutral">
        Cases on this device stay, visible to anyone who uses it, until you clear local data.
      </Text>
      <Text variant="caption" color="neutral">
        So that nothing is credited twice, we keep a one-way code of your address until the month
        ends (30 days at most), and an anonymous code of each purchase.
      </Text>
    </ConfirmationSheet>
  );
}
