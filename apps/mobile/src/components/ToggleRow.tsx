import Check from 'lucide-react-native/icons/check';
import { Switch, View } from 'react-native';
import { createThemedStyles, opacities, radii, useTheme } from '@/theme';
import { Icon, type IconGlyph } from './Icon';
import { ListRow } from './ListRow';

interface ToggleRowProps {
  control: 'switch' | 'checkbox';
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
  disabled?: boolean;
  testID?: string;
}

/** A list row that is one switch or checkbox: the whole row is the touch target. */
export function ToggleRow({ control, isOn, onToggle, ...rowProps }: ToggleRowProps) {
  const styles = useThemedStyles();
  const { name, colors, contentColors } = useTheme();
  const checkbox = (
    <View style={[styles.checkbox, isOn && styles.checked, rowProps.disabled && styles.dimmed]}>
      {isOn && <Icon glyph={Check} size={16} color="onAccent" />}
    </View>
  );
  const switchIndicator = (
    <View aria-hidden style={[styles.indicator, rowProps.disabled && styles.dimmed]}>
      <Switch
        value={isOn}
        trackColor={{ false: colors.fieldOutline, true: colors.accent }}
        thumbColor={name === 'dark' ? contentColors.primary : colors.surface}
      />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role={control}
      aria-checked={isOn}
      hasChevron={false}
      leading={control === 'checkbox' && checkbox}
      trailing={control === 'switch' && switchIndicator}
      onPress={() => onToggle(!isOn)}
    />
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    borderWidth: 1.5,
    borderColor: colors.fieldOutline,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
  dimmed: { opacity: opacities.disabled },
  indicator: { pointerEvents: 'none' },
}));
