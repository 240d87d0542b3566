import { router, useFocusEffect } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useShallow } from 'zustand/shallow';
import { Button, IconButton, ListGroup, Screen, Section } from '@/components';
import { AccountAlertNotice } from '@/features/account/AccountAlertNotice';
import { CaseRow } from '@/features/cases/components/CaseRow';
import { DraftCard } from '@/features/cases/components/DraftCard';
import { NoCasesState } from '@/features/cases/components/NoCasesState';
import { UnreadableRecordsNotice } from '@/features/cases/components/UnreadableRecordsNotice';
import { AdBanner } from '@/features/credits/components/AdBanner';
import { CreditBalanceRow } from '@/features/credits/components/CreditBalanceRow';
import { ReviewNotice } from '@/features/sync/components/ReviewNotice';
import { SyncPill } from '@/features/sync/components/SyncPill';
import { useSyncRefreshControl } from '@/features/sync/use-sync-now';
import { RECENT_CASE_COUNT } from '@/stores/case-store';
import { useCases, useStores } from '@/stores/store-hooks';
import { useOpenDrafts } from '@/stores/use-open-drafts';

export function HomeScreen() {
  const recentEntries = useCases(useShallow((state) => state.entries.slice(0, RECENT_CASE_COUNT)));
  const openDrafts = useOpenDrafts();
  const refreshControl = useSyncRefreshControl();
  // While Home is in front no count is open, so a draft without changes has been abandoned.
  useFocusEffect(useStores().drafts.removeUnchangedDrafts);

  return (
    <Screen
      header={{
        title: 'Cytally',
        isRoot: true,
        actions: (
          <>
            <SyncPill />
            <IconButton
              icon={Settings}
              label="Settings"
              onPress={() => router.navigate('/settings')}
            />
          </>
        ),
      }}
      refreshControl={refreshControl}
      footer={
        <Button
          testID="new-count"
          label="New count"
          icon={Plus}
          onPress={() => router.navigate('/setup')}
        />
      }
    >
      <AccountAlertNotice />
      <UnreadableRecordsNotice />
      <ReviewNotice />
      {openDrafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
      <Section
        title="Recent cases"
        action={
          <Button
            label="All cases"
            variant="plain"
            isCompact
            onPress={() => router.navigate('/cases')}
          />
        }
      >
        {recentEntries.length === 0 ? (
          <NoCasesState />
        ) : (
          <ListGroup>
            {recentEntries.map((entry) => (
              <CaseRow key={entry.savedCase.id} entry={entry} />
            ))}
          </ListGroup>
        )}
      </Section>
      <CreditBalanceRow />
      <AdBanner />
    </Screen>
  );
}
