import { PreviewText } from './PreviewText';
import { Row } from '@/components';
import { createThemedStyles, spacing } from '@/theme';

interface PreviewRowProps {
  label: string;
  /** Right-aligned, in columns of `columnWidths`. */
  values: readonly (string | number | undefined)[];
  columnWidths: readonly number[];
  isHeading?: boolean;
}

export function PreviewRow({ label, values, columnWidths, isHeading }: PreviewRowProps) {
  const styles = useThemedStyles();
  return (
    <Row accessible gap="xs" style={[styles.row, isHeading && styles.heading]}>
      <PreviewText isStrong={isHeading} style={styles.label}>
        {label}
      </PreviewText>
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
  label: { flex: 1 },
  value: { textAlign: 'right' },
}));
