import { router } from 'expo-router';
import { Button, Notice } from '@/components';
import { useAccountAlert, useAccountSession } from './account-context';

const DELETION_TEXTS = {
  accountDeleted: {
    title: 'Your account has been deleted',
    message:
      'You’re signed out. Your cases are still on this device, where anyone who uses it can see them.',
  },
  earlierAccountDeleted: {
    title: 'Your earlier account was deleted',
    message:
      'Any cases it left on this device are now visible to anyone who uses it. You can add them to your new account in Settings.',
  },
};

export function AccountAlertNotice() {
  const session = useAccountSession();
  const alert = useAccountAlert();

  if (alert === null) return null;
  if (alert !== 'sessionExpired') {
    return (
      <Notice
        tone="accent"
        {...DELETION_TEXTS[alert]}
        actions={<Button label="OK" variant="outline" isCompact onPress={session?.dismissAlert} />}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title="Sign in again to keep syncing"
      message="Your session has ended. You can keep counting: new cases wait on this device."
      actions={
        <Button
          label="Sign in again"
          variant="outline"
          isCompact
          onPress={() => router.navigate('/sign-in')}
        />
      }
    />
  );
}
