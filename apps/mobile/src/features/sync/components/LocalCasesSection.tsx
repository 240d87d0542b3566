import { formatCaseCount } from '@cytally/domain';
import { router } from 'expo-router';
import { ListGroup, ListRow, Section } from '@/components';
import { useCases, useUser } from '@/stores/store-hooks';
import { PHASE_APPEARANCES } from '../sync-appearance';

/** The cases without an owner, which the signed-in user's sync status does not cover. */
export function LocalCasesSection() {
  const user = useUser();
  const unownedCount = useCases(
    ({ entries }) => entries.filter(({ record }) => record.ownerId === null).length,
  );
  if (!user || unownedCount === 0) return null;

  return (
    <Section title="Not in your account">
      <ListGroup>
        <ListRow
          icon={PHASE_APPEARANCES.local.icon}
          title={`${formatCaseCount(unownedCount)} only on this device`}
          subtitle="Add to your account in Settings"
          onPress={() => router.navigate('/settings')}
        />
      </ListGroup>
    </Section>
  );
}
