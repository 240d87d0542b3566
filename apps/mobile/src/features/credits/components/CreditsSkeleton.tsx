import { Card, Columns, Row, Section, Skeleton, SkeletonRows } from '@/components';
import { sizes } from '@/theme';
import { PackPicker } from './PackPicker';

function BalanceCardSkeleton() {
  return (
    <Card accessible role="progressbar" aria-label="Loading your balance">
      <Skeleton width="55%" height={44} />
      <Skeleton height={8} />
      <Row gap="xxl">
        <Skeleton width="40%" height={41} />
        <Skeleton width="35%" height={41} />
      </Row>
    </Card>
  );
}

export function CreditsSkeleton() {
  return (
    <>
      <Columns
        first={
          <>
            <BalanceCardSkeleton />
            <SkeletonRows rowCount={1} label="Loading the ad offer" />
          </>
        }
        second={
          <Section title="Credit packs">
            <PackPicker products={[]} isLoading />
            <Skeleton height={sizes.control} />
          </Section>
        }
      />
      <Section title="History">
        <SkeletonRows rowCount={3} label="Loading the history" />
      </Section>
    </>
  );
}
