import { getCaseLabel, getVersionExpiry } from '@cytally/domain';
import { router } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import History from 'lucide-react-native/icons/history';
import { formatDateTime, formatDay, ListGroup, ListRow, Section } from '@/components';
import { useConflictCopies, useOverwrittenVersions } from '../use-review-items';

/** Also the only way to an overwritten version whose case has been deleted. */
export function ReviewSection() {
  const copies = useConflictCopies();
  const versions = useOverwrittenVersions();
  if (copies.length + versions.length === 0) return null;

  return (
    <Section title="Replaced edits">
      <ListGroup>
        {copies.map(({ savedCase }) => (
          <ListRow
            key={savedCase.id}
            icon={Files}
            title={getCaseLabel(savedCase)}
            subtitle={`Conflict copy of ${formatDateTime(savedCase.updatedAt)}`}
            onPress={() => router.navigate(`/cases/${savedCase.id}/conflict`)}
          />
        ))}
        {versions.map((version) => (
          <ListRow
            key={version.editId}
            icon={History}
            title={getCaseLabel(version.savedCase)}
            subtitle={`Can be restored until ${formatDay(getVersionExpiry(version))}`}
            onPress={() => router.navigate(`/sync/${version.editId}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
