import { ActivityIndicator } from 'react-native';
import { createThemedStyles, radii, sizes, spacing, useTheme, type ContentColor } from '@/theme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'plain' | 'danger';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconGlyph;
  /** 44 points high instead of 52, for headers, notices and cards. */
  isCompact?: boolean;
  isBusy?: boolean;
  maxFontScale?: number;
}

const LABEL_COLORS: Record<ButtonVariant, ContentColor> = {
  primary: 'onAccent',
  tonal: 'accent',
  outline: 'primary',
  plain: 'accent',
  danger: 'error',
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  maxFontScale = 1.5,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useThemedStyles();
  const { contentColors } = useTheme();
  // Dimming would leave the primary button's dark label illegible in the dark theme.
  const isInset = variant === 'primary' && disabled && !isBusy;
  const color = isInset ? 'neutral' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      isDimmed={Boolean(disabled) && !isBusy && !isInset}
      style={[
        styles.button,
        !isCompact && styles.fullHeight,
        styles[isInset ? 'inset' : variant],
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={contentColors[color]} />}
      {!isBusy && icon && <Icon glyph={icon} color={color} />}
      <Text
        isStrong
        isCentered
        color={color}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useThemedStyles = createThemedStyles(({ colors, tints }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  fullHeight: { minHeight: sizes.control },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  inset: { backgroundColor: colors.inset, borderWidth: 1, borderColor: colors.hairline },
  tonal: { backgroundColor: tints.accent },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.hairline },
  plain: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: tints.error },
}));
