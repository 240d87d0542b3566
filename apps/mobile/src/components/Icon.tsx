import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme, type ContentColor } from '@/theme';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  size?: 16 | 20 | 24;
  color?: ContentColor;
}

/** Decorative: the text or the control beside it carries the accessibility label. */
export const Icon = memo(function Icon({ glyph: Glyph, size = 20, color = 'primary' }: IconProps) {
  const { contentColors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={contentColors[color]} strokeWidth={1.75} />
    </View>
  );
});
