import { getCaseLabel, type SavedCase } from '@cytally/domain';
import dayjs from 'dayjs';
import { View } from 'react-native';
import { ListGroup, Text } from '@/components';
import { createThemedStyles, spacing } from '@/theme';
import { listComparisonRows } from '../comparison-rows';

interface VersionComparisonProps {
  /** Undefined when the case has been deleted. */
  current: SavedCase | undefined;
  other: SavedCase;
  otherTitle: string;
  explanation: string;
}

/** Includes seconds, because the versions of a conflict are less than a minute apart. */
function formatEditTime(timestamp: number): string {
  return dayjs(timestamp).format('D MMM YYYY, HH:mm:ss');
}

/**
 * Two versions of a case side by side, in the fields where they differ. Without `current`, each
 * value of `other` is beside its label.
 */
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
        <Text role="heading" variant="identifier">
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
                {formatEditTime(savedCase.updatedAt)}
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
            style={[styles.row, !current && styles.inlineRow]}
          >
            <Text variant="caption" color="neutral" isStrong>
              {label}
            </Text>
            <View style={current ? styles.columns : styles.inlineValue}>
              {values.map((value, index) => (
                <Text
                  key={index}
                  variant="detail"
                  color={value === null ? 'neutral' : 'primary'}
                  style={current && styles.column}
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
  // The heading lines up with the title of a Section in the next column.
  introduction: { gap: spacing.xs, marginTop: spacing.sm },
  header: { backgroundColor: colors.inset },
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // A long value wraps below its label, at full width.
  inlineRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  inlineValue: { maxWidth: '100%' },
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
}));
