import { CONCENTRATION_UNIT, listReportRows, type Report, type ReportRow } from '@cytally/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme';
import { PreviewRow } from './PreviewRow';
import { PreviewText } from './PreviewText';

interface ValueColumn {
  heading: string;
  width: number;
  renderValue: (row: ReportRow) => ReactNode;
}

const COUNT_COLUMN: ValueColumn = {
  heading: 'Count',
  width: 42,
  renderValue: (row) => row.proportion.count,
};

const RELATIVE_COLUMNS: ValueColumn[] = [
  COUNT_COLUMN,
  { heading: '%', width: 38, renderValue: (row) => row.percentText },
  { heading: '95% CI', width: 74, renderValue: (row) => row.intervalText },
];

/** A phone has no room for a fourth column, so the interval goes below the percentage. */
const ABSOLUTE_COLUMNS: ValueColumn[] = [
  COUNT_COLUMN,
  {
    heading: '%\n95% CI',
    width: 74,
    renderValue: (row) => (
      <>
        <PreviewText isStrong>{row.percentText}</PreviewText>
        <PreviewText color="neutral">{`\n${row.intervalText}`}</PreviewText>
      </>
    ),
  },
  { heading: CONCENTRATION_UNIT, width: 48, renderValue: (row) => row.concentrationText },
];

export function ReportPreviewTable({ report }: { report: Report }) {
  const { colors, groupColors } = useTheme();
  const { rows, total, concentrations } = report.differential;
  const highestCount = Math.max(1, ...rows.map((row) => row.count));
  const columns = concentrations ? ABSOLUTE_COLUMNS : RELATIVE_COLUMNS;
  const columnWidths = columns.map((column) => column.width);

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
        values={columns.map((column) => column.heading)}
        columnWidths={columnWidths}
      />
      {listReportRows(report).map((row) => (
        <PreviewRow
          key={row.code}
          isHeading={row.type === 'group'}
          label={row.label}
          bar={getBar(row)}
          values={columns.map((column) => column.renderValue(row))}
          columnWidths={columnWidths}
        />
      ))}
      <PreviewRow isHeading label="Total" values={[total]} columnWidths={columnWidths} />
    </View>
  );
}
