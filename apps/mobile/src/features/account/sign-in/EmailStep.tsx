import { SIGN_IN_CODE_LENGTH } from '@cytally/domain';
import Link from 'lucide-react-native/icons/link';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useStore } from 'zustand';
import { formatDelay, useRemainingSeconds } from './countdown';
import type { SignInFlow } from './sign-in-flow';
import { SignInHeading } from './SignInHeading';
import { SignInNotice } from './SignInNotice';
import { UploadSummary } from './UploadSummary';
import { Button, Screen, TextField } from '@/components';
import { useIsOnline } from '@/stores/use-is-online';

interface EmailStepProps {
  flow: SignInFlow;
}

const LINK_COPY = {
  icon: Link,
  title: 'One more step',
  message: 'Enter your e-mail address to finish signing in with this link.',
  hint: 'Use only your own address: your cases go to its account.',
};

const EMAIL_COPY = {
  icon: MonitorSmartphone,
  title: 'Your cases, on every device',
  message: 'Sign in to sync cases and use AI insights. New here? This creates your free account.',
  hint: `We’ll send a ${SIGN_IN_CODE_LENGTH}-digit code. There is no password.`,
};

const INVALID_EMAIL_MESSAGE = 'Enter one full address, such as name@hospital.org.';

export function EmailStep({ flow }: EmailStepProps) {
  const { step, email, caseIds, activity, problem, sendableAt } = useStore(flow.store);
  const isOnline = useIsOnline();
  const remainingSeconds = useRemainingSeconds(sendableAt);
  const isSending = activity === 'sending';
  const copy = step === 'link' ? LINK_COPY : EMAIL_COPY;
  const submitEmail = step === 'link' ? flow.continueWithoutSending : flow.sendCode;

  function getButtonLabel(): string {
    if (step === 'link') return 'Sign in';
    if (isSending) return 'Sending…';
    return remainingSeconds > 0 ? `Send code in ${formatDelay(remainingSeconds)}` : 'Send code';
  }

  return (
    <Screen
      header={{ title: 'Sign in' }}
      footer={
        <Button
          testID="send-code"
          label={getButtonLabel()}
          isBusy={isSending}
          disabled={!isOnline || remainingSeconds > 0}
          onPress={submitEmail}
        />
      }
    >
      <SignInNotice
        problem={problem}
        rateLimitAction={
          <Button
            label="I have a code"
            variant="outline"
            isCompact
            onPress={flow.continueWithoutSending}
          />
        }
      />
      <SignInHeading icon={copy.icon} title={copy.title}>
        {copy.message}
      </SignInHeading>
      <TextField
        testID="email-input"
        label="E-mail address"
        value={email}
        hint={copy.hint}
        error={problem?.reason === 'invalid_email' ? INVALID_EMAIL_MESSAGE : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        readOnly={isSending}
        onChangeText={flow.enterEmail}
        onSubmitEditing={submitEmail}
      />
      <UploadSummary selectedIds={caseIds} onChange={flow.selectCases} disabled={isSending} />
    </Screen>
  );
}
