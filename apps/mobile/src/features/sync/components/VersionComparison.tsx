import { getCaseLabel, type SavedCase } from '@cytally/domain';
import { View } from 'react-native';
import { formatDateTime, ListGroup, Text } from '@/components';
import { createThemedStyles, spacing } from '@/theme';
import { listComparisonRows } from '../comparison-rows';

interface VersionComparisonProps {
  /** Undefined when the case has been deleted. */
  current: SavedCase | undefined;
  other: SavedCase;
  otherTitle: string;
  explanation: string;
}

/** Two versions of a case side by side, in the fields where they differ. */
export function VersionComparison({
  current,
  other,
  otherTitle,
  explanation,
}: VersionComparisonProps) {
  const styles = useThemedStyles();
  const columns = [
    ...(current ? [{ title: 'Current', savedCase: current }] : []),
    { title: otherTitle, savedCase: other },
  ];
  const rows = listComparisonRows(columns.map(({ savedCase }) => savedCase));

  return (
    <>
      <View style={styles.introduction}>
        <Text role="heading" variant="heading">
          {getCaseLabel(current ?? other)}
        </Text>
        <Text variant="detail" color="neutral">
          {explanation}
        </Text>
      </View>
      <ListGroup>
        <View style={[styles.row, styles.columns, styles.header]}>
          {columns.map(({ title, savedCase }) => (
            <View key={title} accessible style={styles.column}>
              <Text isStrong>{title}</Text>
              <Text variant="caption" color="neutral" isNumeric>
                {formatDateTime(savedCase.updatedAt)}
              </Text>
            </View>
          ))}
        </View>
        {rows.map(({ label, values }) => (
          <View
            key={label}
            accessible
            aria-label={[
              label,
              ...columns.map(({ title }, index) => `${title}: ${values[index] ?? 'empty'}`),
            ].join('. ')}
            style={styles.row}
          >
            <Text variant="caption" color="neutral" isStrong>
              {label}
            </Text>
            <View style={styles.columns}>
              {values.map((value, index) => (
                <Text
                  key={index}
                  variant="detail"
                  color={value === null ? 'neutral' : 'primary'}
                  style={styles.column}
                >
                  {value ?? 'Empty'}
                </Text>
              ))}
            </View>
          </View>
        ))}
      </ListGroup>
      {current && (
        <Text variant="caption" color="neutral" isCentered>
          {rows.length > 0
            ? 'Everything else is the same in both.'
            : 'The two versions are the same.'}
        </Text>
      )}
    </>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  introduction: { gap: spacing.xs },
  header: { backgroundColor: colors.inset },
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
}));
