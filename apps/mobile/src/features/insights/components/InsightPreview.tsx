import { ListGroup, ListRow, Section } from '@/components';
import { INSIGHT_SECTIONS } from './InsightSection';

/** What a credit buys, shown before a case has an insight. */
export function InsightPreview() {
  return (
    <Section title="What an insight covers">
      <ListGroup>
        <ListRow {...INSIGHT_SECTIONS.summary} subtitle="What stands out in this differential" />
        <ListRow
          {...INSIGHT_SECTIONS.interpretations}
          subtitle="Patterns to consider, never a diagnosis"
        />
        <ListRow {...INSIGHT_SECTIONS.followUps} subtitle="What to review or correlate next" />
      </ListGroup>
    </Section>
  );
}
