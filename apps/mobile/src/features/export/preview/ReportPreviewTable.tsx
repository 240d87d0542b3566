import { CONCENTRATION_UNIT, listReportRows, type Report } from '@cytally/domain';
import { View } from 'react-native';
import { PreviewRow } from './PreviewRow';

/** Count, percentage, interval and absolute count. */
const COLUMN_WIDTHS = [42, 38, 74, 48];

export function ReportPreviewTable({ report }: { report: Report }) {
  const { total, concentrations } = report.differential;
  const columnWidths = concentrations ? COLUMN_WIDTHS : COLUMN_WIDTHS.slice(0, -1);
  return (
    <View>
      <PreviewRow
        isHeading
        label="Cell"
        values={['Count', '%', '95% CI', CONCENTRATION_UNIT]}
        columnWidths={columnWidths}
      />
      {listReportRows(report).map((row) => (
        <PreviewRow
          key={row.code}
          isHeading={row.type === 'group'}
          label={row.label}
          values={[row.proportion.count, row.percentText, row.intervalText, row.concentrationText]}
          columnWidths={columnWidths}
        />
      ))}
      <PreviewRow isHeading label="Total" values={[total]} columnWidths={columnWidths} />
    </View>
  );
}
