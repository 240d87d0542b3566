import type { SavedCase } from '@cytally/domain';
import { Section } from '@/components';
import { useCaseInsights } from '../insight-hooks';
import { useInsightContext } from '../InsightProvider';
import { InsightDisclaimer } from './InsightDisclaimer';
import { InsightList } from './InsightList';
import { ProgressNotice } from './ProgressNotice';

/** Renders nothing for a case without an insight or a request. */
export function CaseInsightsSection({ savedCase }: { savedCase: SavedCase }) {
  const { engine } = useInsightContext();
  const { doneInsights, progress } = useCaseInsights(savedCase.id);
  if (doneInsights.length === 0 && !progress) return null;
  return (
    <Section title="AI insight">
      {progress && engine && <ProgressNotice progress={progress} queue={engine.queue} />}
      {doneInsights.length > 0 && <InsightDisclaimer />}
      <InsightList insights={doneInsights} savedCase={savedCase} />
    </Section>
  );
}
