import { formatCaseCount } from '@cytally/domain';
import { Columns, Notice, Screen } from '@/components';
import { LocalCasesSection } from '../components/LocalCasesSection';
import { PendingSection } from '../components/PendingSection';
import { ReviewSection } from '../components/ReviewSection';
import { SyncGuideSection } from '../components/SyncGuideSection';
import { SyncStatusCard } from '../components/SyncStatusCard';
import { useSyncRefreshControl } from '../use-sync-now';
import { useSyncStatus } from '../use-sync-status';

export function SyncScreen() {
  const unreadableCount = useSyncStatus((status) => status.unreadableCount);
  return (
    <Screen header={{ title: 'Sync' }} isWide refreshControl={useSyncRefreshControl()}>
      <Columns
        first={
          <>
            <SyncStatusCard />
            {unreadableCount > 0 && (
              <Notice
                tone="warning"
                title={`${formatCaseCount(unreadableCount)} could not be downloaded`}
                message="A newer version of Cytally may have made the change. Update the app to see it. Nothing was deleted."
              />
            )}
            <ReviewSection />
            <PendingSection />
            <LocalCasesSection />
          </>
        }
        second={<SyncGuideSection />}
      />
    </Screen>
  );
}
