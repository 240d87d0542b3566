import { View } from 'react-native';
import { createThemedStyles, spacing } from '@/theme';
import { Text } from './Text';

interface KeyCapProps {
  label: string;
}

export function KeyCap({ label }: KeyCapProps) {
  return (
    <View style={useThemedStyles().cap}>
      <Text variant="micro" isStrong isCentered color="neutral" maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </View>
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
