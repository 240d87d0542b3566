import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, type IconGlyph } from '@/components';
import { createThemedStyles, radii, spacing } from '@/theme';

interface SignInHeadingProps {
  icon: IconGlyph;
  title: string;
  children: ReactNode;
}

export function SignInHeading({ icon, title, children }: SignInHeadingProps) {
  const styles = useThemedStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.iconFrame}>
        <Icon glyph={icon} size={24} color="accent" />
      </View>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Text color="neutral">{children}</Text>
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  heading: { gap: spacing.xs, marginVertical: spacing.sm },
  iconFrame: {
    alignSelf: 'flex-start',
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
