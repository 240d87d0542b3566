import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@cytally/domain';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button, Row, Text, TextField, useToast } from '@/components';
import { useIsOnline } from '@/stores/use-is-online';
import { spacing, textRoles } from '@/theme';
import { formatEmail } from '../format-email';
import { formatDelay, useRemainingSeconds } from './countdown';
import type { SignInFlow, SignInProblem } from './sign-in-flow';
import { SignInHeading } from './SignInHeading';
import { SignInLayout } from './SignInLayout';
import { SignInNotice } from './SignInNotice';
import { UploadSummary } from './UploadSummary';

interface CodeStepProps {
  flow: SignInFlow;
}

function getCodeError(problem: SignInProblem | null): string | undefined {
  switch (problem?.reason) {
    case 'wrong_code': {
      const { attemptsLeft } = problem;
      const attempts = attemptsLeft === 1 ? '1 attempt' : `${attemptsLeft} attempts`;
      return `That code isn’t right. ${attempts} left.`;
    }
    case 'code_expired':
      return 'This code has expired or was already used. Send a new one.';
    case 'too_many_attempts':
      return 'Too many wrong attempts. Send a new code.';
    default:
      return undefined;
  }
}

export function CodeStep({ flow }: CodeStepProps) {
  const { email, code, caseIds, activity, problem, sendableAt } = useStore(flow.store);
  const showToast = useToast();
  const isOnline = useIsOnline();
  const remainingSeconds = useRemainingSeconds(sendableAt);
  const isBusy = activity !== null;
  const needsNewCode =
    problem?.reason === 'code_expired' || problem?.reason === 'too_many_attempts';

  const resendProps = {
    label: 'Send a new code',
    isBusy: activity === 'sending',
    disabled: isBusy || !isOnline || remainingSeconds > 0,
    async onPress() {
      if (await flow.sendCode()) showToast('New code sent');
    },
  };

  return (
    <SignInLayout
      introduction={
        <>
          <SignInHeading icon={MailOpen} title="Check your e-mail">
            Enter the code sent to <Text isStrong>{formatEmail(email)}</Text>, or open the link in
            that e-mail.
          </SignInHeading>
          <UploadSummary selectedIds={caseIds} onChange={flow.selectCases} disabled={isBusy} />
        </>
      }
      footer={
        needsNewCode ? (
          <Button {...resendProps} />
        ) : (
          <Button
            label={activity === 'verifying' ? 'Signing in…' : 'Sign in'}
            isBusy={activity === 'verifying'}
            disabled={isBusy || !isOnline || code.length < SIGN_IN_CODE_LENGTH}
            onPress={flow.submitCode}
          />
        )
      }
    >
      <SignInNotice problem={problem} remainingSeconds={remainingSeconds} />
      {/* No maxLength: it would cut a pasted "123 456" before the space is removed. */}
      <TextField
        testID="code-input"
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        value={code}
        hint={`Valid for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Not there? Check your spam.`}
        error={getCodeError(problem)}
        autoFocus={code === ''}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxFontSizeMultiplier={1.3}
        style={styles.code}
        onChangeText={flow.enterCode}
      />
      <Row isWrapping style={styles.actions}>
        <Button
          label="Change address"
          variant="plain"
          isCompact
          disabled={isBusy}
          onPress={flow.returnToEmail}
        />
        {remainingSeconds > 0 && (
          <Text variant="detail" color="neutral" isNumeric style={styles.countdown}>
            Resend in {formatDelay(remainingSeconds)}
          </Text>
        )}
        {remainingSeconds === 0 && !needsNewCode && (
          <Button variant="plain" isCompact {...resendProps} />
        )}
      </Row>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 62,
    fontSize: textRoles.figure.fontSize,
    fontWeight: textRoles.figure.fontWeight,
    fontVariant: ['tabular-nums'],
    letterSpacing: spacing.md,
    textAlign: 'center',
  },
  // The labels of the plain buttons line up with the edges of the field.
  actions: { justifyContent: 'space-between', marginHorizontal: -spacing.sm },
  countdown: { paddingHorizontal: spacing.sm },
});
