import { createThemedStyles, radii, spacing } from '@/theme';
import { Touchable, type TouchableProps } from './Touchable';

interface RadioCardProps extends TouchableProps {
  isSelected: boolean;
}

/** One option of a `radiogroup` row, with any content. */
export function RadioCard({ isSelected, style, ...touchableProps }: RadioCardProps) {
  const styles = useThemedStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected, style]}
      {...touchableProps}
    />
  );
}

const useThemedStyles = createThemedStyles(({ colors, tints }) => ({
  card: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selected: {
    padding: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: tints.accent,
  },
}));
