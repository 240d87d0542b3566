import type { CellCode, HapticStrength, SoundMode, ThemePreference } from '@cytally/domain';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { StyleSheet, View } from 'react-native';
import { ListGroup, ListRow, SegmentedControl, type IconGlyph, type Segment } from '@/components';
import { useServices } from '@/services/services';
import { useSetting, useStores } from '@/stores/store-hooks';
import { spacing } from '@/theme';

const THEME_SEGMENTS: Segment<ThemePreference>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

const HAPTIC_SEGMENTS: Segment<HapticStrength>[] = [
  { value: 'off', label: 'Off' },
  { value: 'light', label: 'Light' },
  { value: 'medium', label: 'Medium' },
  { value: 'strong', label: 'Strong' },
];

const SOUND_SEGMENTS: Segment<SoundMode>[] = [
  { value: 'off', label: 'Off' },
  { value: 'click', label: 'Click' },
  { value: 'pitch', label: 'Pitch' },
];

const SOUND_DESCRIPTIONS: Record<SoundMode, string> = {
  off: 'Only the target and voice make a sound',
  click: 'The same click for every cell',
  pitch: 'A note per cell, so you hear a slip',
};

const SAMPLE_CELL_CODES: CellCode[] = ['segmented_neutrophil', 'lymphocyte', 'monocyte'];

interface PreferenceRowProps<Value> {
  title: string;
  subtitle: string;
  icon: IconGlyph;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function PreferenceRow<Value>({
  title,
  subtitle,
  icon,
  ...controlProps
}: PreferenceRowProps<Value>) {
  return (
    <View>
      <ListRow title={title} subtitle={subtitle} icon={icon} />
      <View style={styles.control}>
        <SegmentedControl label={title} {...controlProps} />
      </View>
    </View>
  );
}

export function PreferenceCard() {
  const services = useServices();
  const { updateSettings } = useStores().settings;
  const theme = useSetting('theme');
  const haptics = useSetting('haptics');
  const sounds = useSetting('sounds');

  function selectHaptics(strength: HapticStrength) {
    updateSettings({ haptics: strength });
    if (strength !== 'off') services.haptics.playPattern('counted', strength);
  }

  function selectSounds(mode: SoundMode) {
    updateSettings({ sounds: mode });
    if (mode === 'click') services.sound.playSound('click');
    if (mode === 'pitch') SAMPLE_CELL_CODES.forEach((name) => services.sound.queueSound(name));
  }

  return (
    <ListGroup>
      <PreferenceRow
        title="Theme"
        subtitle="Dark is low-glare, for the microscope"
        icon={SunMoon}
        segments={THEME_SEGMENTS}
        value={theme}
        onChange={(preference) => updateSettings({ theme: preference })}
      />
      <PreferenceRow
        title="Haptic strength"
        subtitle={haptics === 'off' ? 'No vibration, even at the target' : 'A tap for every cell'}
        icon={Vibrate}
        segments={HAPTIC_SEGMENTS}
        value={haptics}
        onChange={selectHaptics}
      />
      <PreferenceRow
        title="Sounds"
        subtitle={SOUND_DESCRIPTIONS[sounds]}
        icon={Volume2}
        segments={SOUND_SEGMENTS}
        value={sounds}
        onChange={selectSounds}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
