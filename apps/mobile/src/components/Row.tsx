import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '@/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  isWrapping?: boolean;
}

/** Children side by side, centered vertically. */
export function Row({ gap = 'sm', isWrapping, style, ...viewProps }: RowProps) {
  return (
    <View
      {...viewProps}
      style={[styles.row, { gap: spacing[gap] }, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
