import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Columns, Screen } from '@/components';
import { useWideLayout } from '@/theme';

interface SignInLayoutProps {
  introduction: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

const MIN_HEIGHT_FOR_ONE_COLUMN = 500;

/** On a phone in landscape the form stands beside the introduction, so that its field is in view. */
export function SignInLayout({ introduction, footer, children }: SignInLayoutProps) {
  const isLow = useWindowDimensions().height < MIN_HEIGHT_FOR_ONE_COLUMN;
  const hasTwoColumns = useWideLayout() && isLow;
  return (
    <Screen header={{ title: 'Sign in' }} isWide={hasTwoColumns} footer={footer}>
      <Columns isStacked={!hasTwoColumns} first={introduction} second={children} />
    </Screen>
  );
}
