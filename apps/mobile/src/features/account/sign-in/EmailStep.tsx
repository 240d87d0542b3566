import { SIGN_IN_CODE_LENGTH } from '@cytally/domain';
import Link from 'lucide-react-native/icons/link';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useStore } from 'zustand';
import { Button, TextField } from '@/components';
import { useIsOnline } from '@/stores/use-is-online';
import { useRemainingSeconds } from './countdown';
import type { SignInFlow } from './sign-in-flow';
import { SignInHeading } from './SignInHeading';
import { SignInLayout } from './SignInLayout';
import { SignInNotice } from './SignInNotice';
import { UploadSummary } from './UploadSummary';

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
  title: 'Keep your cases in sync',
  message: 'An account also lets you use AI insights. Your first sign-in creates one for free.',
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
  const sendLabel = isSending ? 'Sending…' : 'Send code';
  const isRateLimited = problem?.reason === 'rate_limited' && remainingSeconds > 0;

  return (
    <SignInLayout
      introduction={
        <>
          <SignInHeading icon={copy.icon} title={copy.title}>
            {copy.message}
          </SignInHeading>
          <UploadSummary selectedIds={caseIds} onChange={flow.selectCases} disabled={isSending} />
        </>
      }
      footer={
        isRateLimited ? (
          <Button label="I have a code" onPress={flow.continueWithoutSending} />
        ) : (
          <Button
            testID="send-code"
            label={step === 'link' ? 'Sign in' : sendLabel}
            isBusy={isSending}
            disabled={!isOnline || remainingSeconds > 0}
            onPress={submitEmail}
          />
        )
      }
    >
      <SignInNotice problem={problem} remainingSeconds={remainingSeconds} />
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
    </SignInLayout>
  );
}
