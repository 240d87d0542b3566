import { formatCellCount, getCaseLabel, getTotal, MODE_LABELS } from '@cytally/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { CellImage, formatRecentDate, ListRow, MODE_ARTWORK } from '@/components';
import { CaseSyncBadge } from '@/features/sync/components/CaseSyncBadge';
import type { CaseEntry } from '@/stores/case-store';
import { formatDetails } from './format-details';

interface CaseRowProps {
  entry: CaseEntry;
}

export const CaseRow = memo(function CaseRow({ entry }: CaseRowProps) {
  const { savedCase } = entry;
  const details = [
    MODE_LABELS[savedCase.mode],
    formatCellCount(getTotal(savedCase.counts)),
    formatRecentDate(savedCase.completedAt),
  ];
  return (
    <ListRow
      testID="case-row"
      title={getCaseLabel(savedCase)}
      subtitle={formatDetails(details)}
      leading={<CellImage cellCode={MODE_ARTWORK[savedCase.mode]} size={40} />}
      badge={<CaseSyncBadge entry={entry} />}
      onPress={() => router.navigate(`/cases/${savedCase.id}`)}
    />
  );
});
