import { createThemedStyles, radii, spacing } from '@/theme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconGlyph;
  isSelected?: boolean;
}

export function Chip({ label, icon, isSelected, style, ...touchableProps }: ChipProps) {
  const styles = useThemedStyles();
  const color = isSelected ? 'accent' : 'primary';
  return (
    <Touchable style={[styles.chip, isSelected && styles.selected, style]} {...touchableProps}>
      {icon && <Icon glyph={icon} size={16} color={color} />}
      <Text variant="caption" color={color} isStrong={isSelected} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(({ colors, tints }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: tints.accent },
  label: { flexShrink: 1 },
}));
