import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/components';
import { createThemedStyles, radii, spacing } from '@/theme';
import { PreviewText } from './PreviewText';

interface PreviewRowProps {
  label: string;
  /** Right-aligned, in columns of `columnWidths`. */
  values: readonly ReactNode[];
  columnWidths: readonly number[];
  isHeading?: boolean;
  /** Drawn below the label. `fraction` is its share of the label column's width. */
  bar?: { fraction: number; color: string };
}

export function PreviewRow({ label, values, columnWidths, isHeading, bar }: PreviewRowProps) {
  const styles = useThemedStyles();
  return (
    <Row accessible gap="xs" style={[styles.row, isHeading && styles.heading]}>
      <View style={styles.label}>
        <PreviewText isStrong={isHeading}>{label}</PreviewText>
        {bar && (
          <View
            style={[styles.bar, { width: `${bar.fraction * 100}%`, backgroundColor: bar.color }]}
          />
        )}
      </View>
      {columnWidths.map((width, index) => (
        <PreviewText key={index} isStrong={isHeading} style={[styles.value, { width }]}>
          {values[index]}
        </PreviewText>
      ))}
    </Row>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  row: { padding: spacing.xs, borderBottomWidth: 1, borderColor: colors.hairline },
  heading: { backgroundColor: colors.background },
  label: { flex: 1, gap: 2 },
  bar: { height: 4, borderRadius: radii.pill },
  value: { textAlign: 'right' },
}));
