import { formatCellCount, getCaseLabel, getTotal, MODE_LABELS } from '@cytally/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { CellImage, formatRecentDate, ListRow, MODE_ARTWORK } from '@/components';
import { CaseSyncBadge } from '@/features/sync/components/CaseSyncBadge';
import type { CaseEntry } from '@/stores/case-store';

interface CaseRowProps {
  entry: CaseEntry;
}

export const CaseRow = memo(function CaseRow({ entry }: CaseRowProps) {
  const { savedCase } = entry;
  const details = [
    MODE_LABELS[savedCase.mode],
    formatCellCount(getTotal(savedCase.counts)),
    // No-break spaces keep the date on one line when the subtitle wraps.
    formatRecentDate(savedCase.completedAt).replaceAll(' ', '\u00A0'),
  ];
  return (
    <ListRow
      testID="case-row"
      title={getCaseLabel(savedCase)}
      subtitle={details.join(' · ')}
      leading={<CellImage cellCode={MODE_ARTWORK[savedCase.mode]} size={40} />}
      badge={<CaseSyncBadge entry={entry} />}
      onPress={() => router.navigate(`/cases/${savedCase.id}`)}
    />
  );
});
