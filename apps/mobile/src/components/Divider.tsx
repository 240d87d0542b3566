import { View } from 'react-native';
import { createThemedStyles } from '@/theme';

export function Divider() {
  return <View style={useThemedStyles().divider} />;
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.hairline },
}));
