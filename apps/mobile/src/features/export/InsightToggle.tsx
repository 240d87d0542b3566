import type { ReportInsight } from '@cytally/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { formatDateTime, ToggleRow } from '@/components';

interface InsightToggleProps {
  insight: ReportInsight | null;
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
}

function getSubtitle(insight: ReportInsight | null): string {
  if (!insight) return 'This case has none';
  if (insight.isBasedOnEarlierCount) return 'Based on an earlier count';
  return `From ${formatDateTime(insight.createdAt)}`;
}

export function InsightToggle({ insight, isOn, onToggle }: InsightToggleProps) {
  return (
    <ToggleRow
      control="switch"
      icon={Sparkles}
      title="Include AI insight"
      subtitle={getSubtitle(insight)}
      isOn={isOn && insight !== null}
      disabled={insight === null}
      onToggle={onToggle}
    />
  );
}
