import { useIsFocused } from 'expo-router';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Button, EmptyState, navigateBack, Screen, Skeleton, useToast } from '@/components';
import type { AuthService } from '@/services/auth-service';
import { useStores, useUser } from '@/stores/store-hooks';
import { sizes } from '@/theme';
import { useAccountAlert } from '../account-context';
import type { AccountSession } from '../account-session';
import { formatEmail } from '../format-email';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { createSignInFlow } from './sign-in-flow';

interface SignInStepsProps {
  auth: AuthService;
  session: AccountSession;
  linkCode: string | undefined;
}

export function SignInSteps({ auth, session, linkCode }: SignInStepsProps) {
  const stores = useStores();
  const user = useUser();
  const isSignedIn = useAccountAlert() !== 'sessionExpired' && user !== null;
  const isFocused = useIsFocused();
  const showToast = useToast();
  const [flow] = useState(() =>
    createSignInFlow({ stores, requestSignIn: auth.requestSignIn, signIn: session.signIn }),
  );
  const step = useStore(flow.store, (state) => state.step);

  useEffect(() => {
    if (!isSignedIn && step === 'loading') void flow.loadInitialState(linkCode);
  }, [flow, isSignedIn, step, linkCode]);

  useEffect(() => {
    if (step !== 'done' || !isFocused) return;
    showToast('Signed in');
    navigateBack();
  }, [step, isFocused, showToast]);

  if (isSignedIn) {
    return (
      <Screen header={{ title: 'Sign in' }}>
        <EmptyState
          icon={UserCheck}
          title="You’re signed in"
          message={`This device uses ${formatEmail(user.email)}. To use another account, sign out in Settings.`}
          action={<Button label="Done" onPress={navigateBack} />}
        />
      </Screen>
    );
  }
  if (step === 'loading') {
    return (
      <Screen header={{ title: 'Sign in' }}>
        <Skeleton height={sizes.control} width={sizes.control} />
        <Skeleton height={sizes.control * 1.5} />
        <Skeleton height={sizes.control} />
      </Screen>
    );
  }
  return step === 'code' ? <CodeStep flow={flow} /> : <EmailStep flow={flow} />;
}
