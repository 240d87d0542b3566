import { getVocabulary, isDefaultKeyMap } from '@cytally/domain';
import { router } from 'expo-router';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import Microscope from 'lucide-react-native/icons/microscope';
import { ListGroup, ListRow, Section } from '@/components';
import { useSetting } from '@/stores/store-hooks';

export function CountingSection() {
  const keyMap = useSetting('keyMap');
  const voiceLocale = useSetting('voiceLocale');
  return (
    <Section title="Counting">
      <ListGroup>
        <ListRow
          title="Voice"
          subtitle={`${getVocabulary(voiceLocale).label} · words to say`}
          icon={Mic}
          onPress={() => router.push('/settings/voice')}
        />
        <ListRow
          title="Keyboard shortcuts"
          subtitle={isDefaultKeyMap(keyMap) ? 'Default keys' : 'Your own keys'}
          icon={Keyboard}
          onPress={() => router.push('/settings/keys')}
        />
        <ListRow
          title="Cell guide"
          subtitle="How to tell the cells apart"
          icon={Microscope}
          onPress={() => router.push('/guide')}
        />
      </ListGroup>
    </Section>
  );
}
