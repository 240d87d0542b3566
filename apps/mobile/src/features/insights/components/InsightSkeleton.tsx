import { ListGroup, Skeleton } from '@/components';
import { InsightSection } from './InsightSection';

const SECTION_NAMES = ['summary', 'interpretations', 'followUps'] as const;

export function InsightSkeleton() {
  return (
    <ListGroup>
      {SECTION_NAMES.map((name) => (
        <InsightSection key={name} name={name}>
          <Skeleton />
          <Skeleton width="70%" />
        </InsightSection>
      ))}
    </ListGroup>
  );
}
