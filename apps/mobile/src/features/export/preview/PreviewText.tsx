import { Text, type TextProps } from '@/components';

/** The text of a preview. Its scaling is capped, so that table columns keep their widths. */
export function PreviewText(textProps: TextProps) {
  return <Text variant="micro" isNumeric maxFontSizeMultiplier={1.2} {...textProps} />;
}
