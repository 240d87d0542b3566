import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme, type Tone } from '@/theme';
import { Icon, type IconGlyph } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconGlyph;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { tints } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tints[tone] }]}>
      {icon && <Icon glyph={icon} size={16} color={tone} />}
      <Text variant="caption" isStrong color={tone} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.badge, paddingHorizontal: spacing.sm, paddingVertical: 3 },
});
