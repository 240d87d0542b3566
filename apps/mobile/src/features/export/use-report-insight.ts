import type { ReportInsight, SavedCase } from '@cytally/domain';
import { INSIGHT_DISCLAIMER } from '@/features/insights/disclaimer';
import { useLatestInsight } from '@/features/insights/insight-hooks';

export function useReportInsight(savedCase: SavedCase): ReportInsight | null {
  const latest = useLatestInsight(savedCase);
  if (!latest) return null;
  const { insight, isBasedOnEarlierCount } = latest;
  return { ...insight, isBasedOnEarlierCount, disclaimer: INSIGHT_DISCLAIMER };
}
