import { formatCaseCount } from '@cytally/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row, useToast } from '@/components';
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
        <Row isWrapping>
          <Button label="Cancel" variant="outline" style={styles.action} onPress={closeSheet} />
          <Button
            label={selectedIds.length === 0 ? 'Add cases' : `Add ${selection}`}
            disabled={selectedIds.length === 0}
            style={styles.action}
            onPress={addCases}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
