import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, Text, type IconGlyph } from '@/components';
import { createThemedStyles, radii, spacing } from '@/theme';

interface SignInHeadingProps {
  icon: IconGlyph;
  title: string;
  children: ReactNode;
}

/** In a lower window, the icon would push the field out of view. */
const MIN_HEIGHT_FOR_ICON = 700;

export function SignInHeading({ icon, title, children }: SignInHeadingProps) {
  const styles = useThemedStyles();
  const hasIcon = useWindowDimensions().height >= MIN_HEIGHT_FOR_ICON;
  return (
    <View style={styles.heading}>
      {hasIcon && (
        <View style={styles.iconFrame}>
          <Icon glyph={icon} size={24} color="accent" />
        </View>
      )}
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Text color="neutral">{children}</Text>
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
  iconFrame: {
    alignSelf: 'flex-start',
    marginVertical: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
