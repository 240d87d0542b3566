import { formatCaseCount } from '@cytally/domain';
import { router } from 'expo-router';
import CircleUser from 'lucide-react-native/icons/circle-user';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Eraser from 'lucide-react-native/icons/eraser';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { ListGroup, ListRow, Section } from '@/components';
import { useUser } from '@/stores/store-hooks';
import { useAccountSession } from '../account-context';
import { AccountAlertNotice } from '../AccountAlertNotice';
import { formatEmail } from '../format-email';
import { useUnownedEntries } from '../unowned-cases';
import { AddCasesSheet } from './AddCasesSheet';
import { ClearLocalDataSheet } from './ClearLocalDataSheet';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

type SheetName = 'addCases' | 'signOut' | 'clearLocalData' | 'deleteAccount';

export function AccountSection() {
  const user = useUser();
  const hasServer = useAccountSession() !== null;
  const unownedCount = useUnownedEntries().length;
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

  function getSheetProps(name: SheetName) {
    const closeSheet = () => setOpenSheet((current) => (current === name ? null : current));
    return { isVisible: openSheet === name, onClose: closeSheet };
  }

  return (
    <Section title="Account">
      <AccountAlertNotice />
      <ListGroup>
        {user ? (
          <ListRow icon={CircleUser} title={formatEmail(user.email)} subtitle="Your account" />
        ) : (
          <ListRow
            icon={LogIn}
            title="Sign in"
            subtitle={hasServer ? 'Sync cases and use AI insights' : 'Not set up in this app'}
            onPress={() => router.navigate('/sign-in')}
          />
        )}
        {user && unownedCount > 0 && (
          <ListRow
            icon={CloudUpload}
            title="Add cases to your account"
            subtitle={`${formatCaseCount(unownedCount)} only on this device`}
            onPress={() => setOpenSheet('addCases')}
          />
        )}
        {user && <ListRow icon={LogOut} title="Sign out" onPress={() => setOpenSheet('signOut')} />}
        <ListRow
          icon={Eraser}
          title="Clear local data"
          onPress={() => setOpenSheet('clearLocalData')}
        />
        {user && (
          <ListRow
            icon={UserX}
            title="Request account deletion"
            color="error"
            onPress={() => setOpenSheet('deleteAccount')}
          />
        )}
      </ListGroup>
      <AddCasesSheet {...getSheetProps('addCases')} />
      <SignOutSheet {...getSheetProps('signOut')} />
      <ClearLocalDataSheet {...getSheetProps('clearLocalData')} />
      <DeleteAccountSheet {...getSheetProps('deleteAccount')} />
    </Section>
  );
}
