import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Coins from 'lucide-react-native/icons/coins';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { Button, ConfirmationSheet, navigateBack } from '@/components';
import { useSyncEngine } from '@/features/sync/sync-context';
import type { CaseEntry } from '@/stores/case-store';
import { useStores, useUser } from '@/stores/store-hooks';
import type { InsightBlocker } from '../insight-requirements';

interface BlockerActionProps {
  blocker: InsightBlocker;
  entry: CaseEntry;
}

function AdoptCaseButton({ caseId }: { caseId: string }) {
  const user = useUser();
  const { adoptCases } = useSyncEngine();
  const [isConfirming, setIsConfirming] = useState(false);
  if (!user) return null;
  return (
    <>
      <Button label="Add to my account" icon={CloudUpload} onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isVisible={isConfirming}
        title="Add this case to your account?"
        message={`It will sync to ${user.email} with its identifier and notes, and others on this device will no longer see it.`}
        confirmLabel="Add case"
        onConfirm={() => void adoptCases(user.id, [caseId])}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

/** The button that removes `blocker`, or leads back when the user cannot. */
export function BlockerAction({ blocker, entry }: BlockerActionProps) {
  const { caseActions } = useStores();
  const caseId = entry.savedCase.id;

  function resumeCounting() {
    caseActions.openWorkingCopy(entry, 'counting');
    router.replace(`/count/${caseId}`);
  }

  switch (blocker) {
    case 'too_few_cells':
      return <Button label="Resume counting" icon={Play} onPress={resumeCounting} />;
    case 'signed_out':
      return <Button label="Sign in" onPress={() => router.navigate('/sign-in')} />;
    case 'case_not_owned':
      return <AdoptCaseButton caseId={caseId} />;
    case 'no_credits':
      return (
        <Button label="Get credits" icon={Coins} onPress={() => router.navigate('/credits')} />
      );
    case 'no_server':
    case 'model_not_configured':
      return <Button label="Back to the case" variant="outline" onPress={navigateBack} />;
  }
}
