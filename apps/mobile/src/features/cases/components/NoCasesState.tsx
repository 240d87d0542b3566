import Microscope from 'lucide-react-native/icons/microscope';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components';

interface NoCasesStateProps {
  action?: ReactNode;
}

export function NoCasesState({ action }: NoCasesStateProps) {
  return (
    <EmptyState
      icon={Microscope}
      title="No cases yet — start a count"
      message="Count by touch, key or voice. Saved cases appear here, even offline."
      action={action}
    />
  );
}
