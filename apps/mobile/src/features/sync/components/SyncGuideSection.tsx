import { VERSION_RETENTION_DAYS } from '@cytally/domain';
import Files from 'lucide-react-native/icons/files';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { ListGroup, ListRow, Section } from '@/components';

export function SyncGuideSection() {
  return (
    <Section title="How sync works">
      <ListGroup>
        <ListRow
          icon={Smartphone}
          title="Saved here first"
          subtitle="Counting and saving never wait for a connection."
        />
        <ListRow
          icon={Files}
          title="The later edit wins"
          subtitle={`If two devices change one case, the other edit is kept as a copy, or can be restored for ${VERSION_RETENTION_DAYS} days.`}
        />
        <ListRow
          icon={Lock}
          title="Hidden after sign-out"
          subtitle="On a shared device, only you see the cases in your account."
        />
      </ListGroup>
    </Section>
  );
}
