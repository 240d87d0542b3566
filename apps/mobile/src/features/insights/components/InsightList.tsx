import { formatCellCount, type DoneInsight, type SavedCase } from '@cytally/domain';
import { useIsFocused } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { formatDateTime } from '@/components';
import { DisclosureRow } from './DisclosureRow';
import { InsightCard } from './InsightCard';

interface InsightListProps {
  /** Newest first. */
  insights: readonly DoneInsight[];
  savedCase: SavedCase;
}

/** The latest insight in full, and each earlier one behind a row. */
export function InsightList({ insights, savedCase }: InsightListProps) {
  const [latestInsight, ...earlierInsights] = insights;
  // Case Detail stays mounted below the insight screen, and a test ID must be unique.
  const summaryTestID = useIsFocused() ? 'insight-summary' : undefined;
  if (!latestInsight) return null;
  return (
    <>
      <InsightCard insight={latestInsight} savedCase={savedCase} summaryTestID={summaryTestID} />
      {earlierInsights.map((insight) => (
        <DisclosureRow
          key={insight.id}
          icon={History}
          title="Earlier insight"
          subtitle={`${formatDateTime(insight.createdAt)} · ${formatCellCount(insight.input.total)}`}
        >
          <InsightCard insight={insight} savedCase={savedCase} />
        </DisclosureRow>
      ))}
    </>
  );
}
