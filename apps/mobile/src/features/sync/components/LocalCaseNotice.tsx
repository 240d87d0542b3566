import { useState } from 'react';
import { Button, ConfirmationSheet, Notice } from '@/components';
import type { User } from '@/services/auth-service';
import { PHASE_APPEARANCES } from '../sync-appearance';
import { useSyncEngine } from '../sync-context';

interface LocalCaseNoticeProps {
  caseId: string;
  user: User;
}

/** Offers to adopt a case that was left out at sign-in. */
export function LocalCaseNotice({ caseId, user }: LocalCaseNoticeProps) {
  const engine = useSyncEngine();
  const [isConfirming, setIsConfirming] = useState(false);

  function adoptCase(): void {
    setIsConfirming(false);
    void engine.adoptCases(user.id, [caseId]);
  }

  return (
    <>
      <Notice
        icon={PHASE_APPEARANCES.local.icon}
        title="On this device only"
        message="This case is not in your account, so anyone who uses this device can see it."
        actions={
          <Button
            label="Add to my account"
            variant="outline"
            isCompact
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title="Add this case to your account?"
        message={`It is uploaded to ${user.email}, and other people on this device no longer see it.`}
        confirmLabel="Add case"
        onConfirm={adoptCase}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
