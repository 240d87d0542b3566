import type { ReactNode } from 'react';
import { Columns, Screen } from '@/components';
import { useLandscapePhoneLayout } from '@/theme';

interface SignInLayoutProps {
  introduction: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** On a phone in landscape the form stands beside the introduction, so that its field is in view. */
export function SignInLayout({ introduction, footer, children }: SignInLayoutProps) {
  const hasTwoColumns = useLandscapePhoneLayout();
  return (
    <Screen header={{ title: 'Sign in' }} isWide={hasTwoColumns} footer={footer}>
      <Columns isStacked={!hasTwoColumns} first={introduction} second={children} />
    </Screen>
  );
}
