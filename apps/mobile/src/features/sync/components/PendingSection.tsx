import { formatInteger, getCaseLabel, type CaseRecord } from '@cytally/domain';
import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { formatDateTime, Icon, ListGroup, ListRow, Section, Text } from '@/components';
import { useCases, useUser } from '@/stores/store-hooks';
import { isPendingFor } from '../engine/push-cases';
import { PHASE_APPEARANCES } from '../sync-appearance';
import { useRefusalMessage } from '../use-sync-status';

const MAX_ROW_COUNT = 10;

function PendingRow({ record }: { record: CaseRecord }) {
  const { content } = record;
  const refusalMessage = useRefusalMessage(record);
  const time = formatDateTime(content.updatedAt);
  if (content.deleted) {
    return (
      <ListRow icon={Trash2} title="Deleted case" subtitle={refusalMessage ?? `Deleted ${time}`} />
    );
  }
  const { icon, tone } = PHASE_APPEARANCES[refusalMessage ? 'blocked' : 'pending'];
  return (
    <ListRow
      leading={<Icon glyph={icon} size={24} color={tone} />}
      title={getCaseLabel(content)}
      subtitle={refusalMessage ?? `Saved ${time}`}
      onPress={() => router.navigate(`/cases/${content.id}`)}
    />
  );
}

export function PendingSection() {
  const userId = useUser()?.id ?? null;
  const records = useCases((state) => state.records);
  const pendingRecords = [...records.values()]
    .filter((record) => isPendingFor(record, userId))
    .sort((first, second) => second.content.updatedAt - first.content.updatedAt);
  if (pendingRecords.length === 0) return null;

  return (
    <Section title="Waiting to upload">
      <ListGroup>
        {pendingRecords.slice(0, MAX_ROW_COUNT).map((record) => (
          <PendingRow key={record.content.id} record={record} />
        ))}
      </ListGroup>
      {pendingRecords.length > MAX_ROW_COUNT && (
        <Text variant="caption" color="neutral" isCentered>
          and {formatInteger(pendingRecords.length - MAX_ROW_COUNT)} more
        </Text>
      )}
    </Section>
  );
}
