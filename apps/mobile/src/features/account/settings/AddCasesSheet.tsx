import { formatCaseCount } from '@cytally/domain';
import { useState } from 'react';
import { Button, useToast } from '@/components';
import { useSyncEngine } from '@/features/sync/sync-context';
import { useUser } from '@/stores/store-hooks';
import { CaseSelectionSheet } from '../CaseSelectionSheet';
import type { AccountSheetProps } from './account-sheet-props';

/** Nothing is selected at first: these cases were left out once, and may be a colleague's. */
export function AddCasesSheet({ isVisible, onClose }: AccountSheetProps) {
  const user = useUser();
  const syncEngine = useSyncEngine();
  const showToast = useToast();
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const selection = formatCaseCount(selectedIds.length);

  function closeSheet(): void {
    setSelectedIds([]);
    onClose();
  }

  function addCases(): void {
    if (!user) return;
    void syncEngine.adoptCases(user.id, selectedIds);
    showToast(`${selection} added to your account`);
    closeSheet();
  }

  return (
    <CaseSelectionSheet
      isVisible={isVisible}
      selectedIds={selectedIds}
      onChange={setSelectedIds}
      onDismiss={closeSheet}
      actions={
        <>
          <Button
            label={selectedIds.length === 0 ? 'Add cases' : `Add ${selection}`}
            disabled={selectedIds.length === 0}
            onPress={addCases}
          />
          <Button label="Cancel" variant="outline" onPress={closeSheet} />
        </>
      }
    />
  );
}
