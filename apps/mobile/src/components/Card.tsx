import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, spacing } from '@/theme';

interface CardProps extends ViewProps {
  /** Without padding, for rows that reach the edges. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...viewProps }: CardProps) {
  const styles = useThemedStyles();
  return <View {...viewProps} style={[styles.card, !isFlush && styles.padded, style]} />;
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
