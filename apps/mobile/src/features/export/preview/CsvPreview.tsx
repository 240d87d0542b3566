import { listCsvRecords, type Report } from '@cytally/domain';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components';
import { spacing } from '@/theme';
import { PreviewRow } from './PreviewRow';
import { PreviewText } from './PreviewText';

const COLUMN_WIDTHS = [40, 76, 48];

/** The main columns of every row. A row of text has no numbers, so its text takes their width. */
export function CsvPreview({ report }: { report: Report }) {
  return (
    <View style={styles.table}>
      <PreviewRow
        isHeading
        label="code"
        values={['count', 'percentage', 'value']}
        columnWidths={COLUMN_WIDTHS}
      />
      {listCsvRecords(report).map(({ code, count, percentage, value, text }, index) =>
        text === undefined ? (
          <PreviewRow
            key={index}
            // A zero-width space lets a long code wrap at its underscore.
            label={code.replace('_', '_\u200B')}
            values={[count, percentage, value]}
            columnWidths={COLUMN_WIDTHS}
          />
        ) : (
          <View key={index} accessible>
            <View style={styles.textRow}>
              <PreviewText>{code}</PreviewText>
              <PreviewText color="neutral">{text}</PreviewText>
            </View>
            <Divider />
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { padding: spacing.sm },
  textRow: { padding: spacing.xs },
});
