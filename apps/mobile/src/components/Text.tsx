import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { textRoles, useTheme, type ContentColor, type TextRole } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextRole;
  color?: ContentColor;
  isStrong?: boolean;
  /** Tabular digits, for numbers that change or stand in columns. */
  isNumeric?: boolean;
  isCentered?: boolean;
}

export const MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color = 'primary',
  isStrong,
  isNumeric,
  isCentered,
  style,
  ...textProps
}: TextProps) {
  const { contentColors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        textRoles[variant],
        { color: contentColors[color] },
        isStrong && styles.strong,
        isNumeric && styles.numeric,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  strong: { fontWeight: '600' },
  numeric: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
