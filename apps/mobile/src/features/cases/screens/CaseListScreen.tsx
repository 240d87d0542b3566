import { EMPTY_CASE_FILTER, filterCases, formatCaseCount, type CaseFilter } from '@cytally/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Screen, SkeletonRows, Text, useAnnouncement } from '@/components';
import { AdBanner } from '@/features/credits/components/AdBanner';
import { CasesExportButton } from '@/features/export/CasesExportButton';
import { useSyncRefreshControl } from '@/features/sync/use-sync-now';
import type { CaseEntry } from '@/stores/case-store';
import { useCases } from '@/stores/store-hooks';
import { useOpenDrafts } from '@/stores/use-open-drafts';
import { spacing, useLandscapePhoneLayout } from '@/theme';
import { CaseFilterBar } from '../components/CaseFilterBar';
import { CaseListItem } from '../components/CaseListItem';
import { DraftCard } from '../components/DraftCard';
import { NoCasesState } from '../components/NoCasesState';
import { UnreadableRecordsNotice } from '../components/UnreadableRecordsNotice';

/** In points beyond each edge of the list. It is 0 before a scroll, so a keystroke renders fewer rows. */
const DRAW_DISTANCE = 250;
/** The list computes a position for each of its rows, so it receives them a page at a time. */
const PAGE_SIZE = 100;

function formatMatchCount(matchCount: number, isFullyLoaded: boolean): string {
  const text = formatCaseCount(matchCount);
  return isFullyLoaded ? text : `${text} so far, still loading`;
}

export function CaseListScreen() {
  const entries = useCases((state) => state.entries);
  const isFullyLoaded = useCases((state) => state.isFullyLoaded);
  const drafts = useOpenDrafts();
  const refreshControl = useSyncRefreshControl();
  const isLandscapePhone = useLandscapePhoneLayout();
  const listRef = useRef<FlashListRef<CaseEntry>>(null);
  const [filter, setFilter] = useState(EMPTY_CASE_FILTER);
  const matches = useMemo(() => filterCases(entries, filter), [entries, filter]);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const [isScrolled, setIsScrolled] = useState(false);
  const rows = useMemo(() => matches.slice(0, rowLimit), [matches, rowLimit]);
  const isFiltered = Boolean(filter.query.trim() || filter.mode || filter.fromDay || filter.toDay);
  const matchCountText = formatMatchCount(matches.length, isFullyLoaded);
  useAnnouncement(isFiltered && isFullyLoaded ? matchCountText : null);

  function updateFilter(changes: Partial<CaseFilter>) {
    setFilter({ ...filter, ...changes });
    setRowLimit(PAGE_SIZE);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderEmptyState() {
    if (!isFullyLoaded) return <SkeletonRows rowCount={5} label="Loading cases" />;
    if (entries.length === 0) {
      return (
        <NoCasesState
          action={
            <Button label="New count" icon={Plus} onPress={() => router.navigate('/setup')} />
          }
        />
      );
    }
    return (
      <EmptyState
        icon={SearchX}
        cellCode="band"
        title="No matching cases"
        message={
          drafts.length > 0
            ? 'Only saved cases are searched. Clear the search and filters to see unsaved counts.'
            : 'Try fewer characters, another specimen or a wider date range.'
        }
        action={
          <Button
            label="Clear search and filters"
            variant="outline"
            onPress={() => updateFilter(EMPTY_CASE_FILTER)}
          />
        }
      />
    );
  }

  const exportButton = (
    <CasesExportButton filter={filter} isFiltered={isFiltered} disabled={matches.length === 0} />
  );

  return (
    <Screen
      header={{ title: 'Cases', actions: entries.length > 0 && exportButton }}
      isWide={isLandscapePhone}
      isScrollable={false}
    >
      {entries.length > 0 && (
        <CaseFilterBar filter={filter} isSingleRow={isLandscapePhone} onChange={updateFilter} />
      )}
      <FlashList
        ref={listRef}
        data={rows}
        onEndReached={() => setRowLimit(rows.length + PAGE_SIZE)}
        onEndReachedThreshold={2}
        drawDistance={isScrolled ? DRAW_DISTANCE : 0}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        refreshControl={refreshControl}
        keyExtractor={(entry) => entry.savedCase.id}
        renderItem={({ item, index }) => (
          <CaseListItem entry={item} isFirst={index === 0} isLast={index === matches.length - 1} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListEmptyComponent={renderEmptyState()}
        ListHeaderComponent={
          <View style={[styles.header, entries.length === 0 && styles.headerWithoutFilters]}>
            <UnreadableRecordsNotice />
            {!isFiltered && drafts.map((draft) => <DraftCard key={draft.id} draft={draft} />)}
            {(matches.length > 0 || !isFullyLoaded) && (
              <Text variant="caption" color="neutral" isNumeric>
                {matchCountText}
              </Text>
            )}
          </View>
        }
      />
      <AdBanner />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  headerWithoutFilters: { paddingTop: spacing.lg },
});
