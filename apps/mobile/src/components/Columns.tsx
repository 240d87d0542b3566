import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useWideLayout } from '@/theme';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
  /** Keeps one column in a wide window too. */
  isStacked?: boolean;
}

/** Two columns in a wide window, and one below the other in a narrow one. */
export function Columns({ first, second, isStacked }: ColumnsProps) {
  const isWide = useWideLayout() && !isStacked;
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  stack: { gap: spacing.md },
  column: { flex: 1 },
});
