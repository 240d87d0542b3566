import Microscope from 'lucide-react-native/icons/microscope';
import { View } from 'react-native';
import { Badge, Icon, Row, Text } from '@/components';
import { createThemedStyles, radii, spacing } from '@/theme';

/** The 320 × 50 banner of the ad networks. Like theirs, it ignores the system's text size. */
export function FakeBanner() {
  const styles = useThemedStyles();
  return (
    <Row accessible testID="ad-banner" gap="md" style={styles.banner}>
      <Icon glyph={Microscope} size={24} color="neutral" />
      <View style={styles.texts}>
        <Text variant="caption" isStrong allowFontScaling={false}>
          Immersion oil, type A
        </Text>
        <Text variant="micro" color="neutral" allowFontScaling={false}>
          A sample advertisement
        </Text>
      </View>
      <Badge label="Test ad" />
    </Row>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  banner: {
    alignSelf: 'center',
    width: 320,
    height: 50,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.badge,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
