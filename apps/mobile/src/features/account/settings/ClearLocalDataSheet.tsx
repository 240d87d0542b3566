import { formatCaseCount } from '@cytally/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { ConfirmationSheet, Notice, useToast } from '@/components';
import { CasesCsvExport } from '@/features/export/CasesCsvExport';
import { useClearInsights } from '@/features/insights/insight-hooks';
import { useSyncEngine } from '@/features/sync/sync-context';
import { useServices } from '@/services/services';
import { useCases, useUser } from '@/stores/store-hooks';
import type { AccountSheetProps } from './account-sheet-props';

const SIGNED_OUT_MESSAGE =
  'Removes the cases and unfinished counts that you can see on this device.';
const SIGNED_IN_MESSAGE =
  'Removes your cases, unfinished counts and insights from this device. Synced ones download again.';

export function ClearLocalDataSheet({ isVisible, onClose }: AccountSheetProps) {
  const user = useUser();
  const { files } = useServices();
  const syncEngine = useSyncEngine();
  const clearInsights = useClearInsights();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const isFullyLoaded = useCases((state) => state.isFullyLoaded);
  const unsyncedCount = useCases(
    ({ entries }) => entries.filter(({ record }) => record.syncState !== 'synced').length,
  );
  const [isClearing, setIsClearing] = useState(false);

  async function clearLocalData(): Promise<void> {
    setIsClearing(true);
    await Promise.all([
      syncEngine.clearLocalData(),
      user && clearInsights(user.id),
      files.removeExportedFiles(),
    ]);
    void queryClient.resetQueries();
    setIsClearing(false);
    showToast('Local data cleared');
    onClose();
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title="Clear local data?"
      message={user ? SIGNED_IN_MESSAGE : SIGNED_OUT_MESSAGE}
      confirmLabel="Clear local data"
      isDestructive
      // The warning is incomplete until every case is loaded.
      isBusy={isClearing || !isFullyLoaded}
      onConfirm={clearLocalData}
      onCancel={onClose}
    >
      {unsyncedCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCaseCount(unsyncedCount)} saved only here will be lost for good.`}
        />
      )}
      <CasesCsvExport />
    </ConfirmationSheet>
  );
}
