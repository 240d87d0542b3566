import { CONCENTRATION_UNIT, listReportRows, type Report, type ReportRow } from '@cytally/domain';
import { View } from 'react-native';
import { PreviewRow } from './PreviewRow';
import { useTheme } from '@/theme';

/** Count, percentage, interval and absolute count. */
const COLUMN_WIDTHS = [42, 38, 74, 48];

export function ReportPreviewTable({ report }: { report: Report }) {
  const { colors, groupColors } = useTheme();
  const { rows, total, concentrations } = report.differential;
  const highestCount = Math.max(1, ...rows.map((row) => row.count));
  const columnWidths = concentrations ? COLUMN_WIDTHS : COLUMN_WIDTHS.slice(0, -1);

  function getBar({ type, group, proportion }: ReportRow) {
    if (type === 'group') return undefined;
    return {
      fraction: proportion.count / highestCount,
      color: group ? groupColors[group] : colors.accent,
    };
  }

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
          bar={getBar(row)}
          values={[row.proportion.count, row.percentText, row.intervalText, row.concentrationText]}
          columnWidths={columnWidths}
        />
      ))}
      <PreviewRow isHeading label="Total" values={[total]} columnWidths={columnWidths} />
    </View>
  );
}
