import type { StyleProp, TextStyle } from 'react-native';
import { createThemedStyles, spacing } from '@/theme';
import { Text } from './Text';

interface KeyCapProps {
  label: string;
  style?: StyleProp<TextStyle>;
}

export function KeyCap({ label, style }: KeyCapProps) {
  const styles = useThemedStyles();
  return (
    <Text
      variant="micro"
      isStrong
      isCentered
      color="neutral"
      maxFontSizeMultiplier={1}
      style={[styles.cap, style]}
    >
      {label}
    </Text>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  cap: {
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: 5,
    backgroundColor: colors.inset,
  },
}));
