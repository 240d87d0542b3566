import { CELL_TYPES, getVocabulary, VOICE_LOCALES } from '@cytally/domain';
import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import MicOff from 'lucide-react-native/icons/mic-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import {
  CellImage,
  Columns,
  Icon,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  Section,
  Text,
  ToggleRow,
} from '@/components';
import { useSetting, useStores } from '@/stores/store-hooks';
import { CELL_SECTIONS } from './cell-sections';

function formatNames(names: string[]): string {
  return names.map((name) => `“${name}”`).join(', ');
}

function RecognitionSections() {
  const { updateSettings } = useStores().settings;
  const voiceLocale = useSetting('voiceLocale');
  const allowsNetworkSpeech = useSetting('allowsNetworkSpeech');
  return (
    <>
      <Section title="Language">
        <View role="radiogroup" aria-label="Voice language">
          <ListGroup>
            {VOICE_LOCALES.map((locale) => (
              <ListRow
                key={locale}
                role="radio"
                aria-checked={locale === voiceLocale}
                title={getVocabulary(locale).label}
                hasChevron={false}
                trailing={locale === voiceLocale && <Icon glyph={Check} color="accent" />}
                onPress={() => updateSettings({ voiceLocale: locale })}
              />
            ))}
          </ListGroup>
        </View>
        {voiceLocale !== 'en-US' && (
          <Notice message="No native speaker has checked the words for this language. Try them on a practice count first." />
        )}
      </Section>
      <ListGroup>
        <ToggleRow
          control="switch"
          icon={Globe}
          title="Online recognition"
          subtitle="Send audio to the system’s speech service, only when this device can’t recognize it"
          isOn={allowsNetworkSpeech}
          onToggle={(isOn) => updateSettings({ allowsNetworkSpeech: isOn })}
        />
      </ListGroup>
    </>
  );
}

function WordSections() {
  const { cells, undo, stop } = getVocabulary(useSetting('voiceLocale'));
  return (
    <>
      <Section title="What to say">
        <Text variant="detail" color="neutral">
          Say one name for each cell, with no numbers or other words. A sound confirms every cell,
          and a low buzz means that nothing was counted.
        </Text>
        <Text variant="detail" color="neutral">
          When you name cells without a pause, use the first name listed. One exception: an
          eosinophil, basophil or basophilic normoblast next to a myelocyte stage or a band can
          sound like one cell, so pause for a second between them.
        </Text>
        <ListGroup>
          <ListRow title="Undo the last cell" subtitle={formatNames(undo.names)} icon={Undo2} />
          <ListRow title="Turn voice off" subtitle={formatNames(stop.names)} icon={MicOff} />
        </ListGroup>
      </Section>
      {CELL_SECTIONS.map(({ title, cellCodes }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {cellCodes.map((cellCode) => (
              <ListRow
                key={cellCode}
                title={CELL_TYPES[cellCode].label}
                subtitle={formatNames(cells[cellCode].names)}
                leading={<CellImage cellCode={cellCode} size={36} />}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </>
  );
}

export function VoiceSettingsScreen() {
  return (
    <Screen header={{ title: 'Voice' }} isWide>
      <Columns first={<RecognitionSections />} second={<WordSections />} />
    </Screen>
  );
}
