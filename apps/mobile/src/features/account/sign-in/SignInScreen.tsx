import { useLocalSearchParams } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Button, EmptyState, navigateBack, Screen } from '@/components';
import { useServices } from '@/services/services';
import { useAccountSession } from '../account-context';
import { SignInSteps } from './SignInSteps';

/** The page that the e-mail links to opens this route with `?code=`. */
export function SignInScreen() {
  const { code } = useLocalSearchParams<{ code?: string }>();
  const { backend } = useServices();
  const session = useAccountSession();

  // The key restarts the steps when a link arrives while the screen is open.
  if (backend && session) {
    return <SignInSteps key={code} auth={backend.auth} session={session} linkCode={code} />;
  }
  return (
    <Screen
      header={{ title: 'Sign in' }}
      footer={<Button label="Continue offline" onPress={navigateBack} />}
    >
      <EmptyState
        icon={CloudOff}
        title="Sign-in is not set up"
        message="This copy of Cytally has no server. Counting, saving and export all work on this device."
      />
    </Screen>
  );
}
