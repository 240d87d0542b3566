import {
  formatInterval,
  formatIntervalLimit,
  formatPercent,
  formatPercentValue,
  type CellCode,
  type Proportion,
} from '@cytally/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { CellImage, Text, type TextProps } from '@/components';
import { createThemedStyles, sizes, spacing } from '@/theme';

/** At a font scale of 1. They hold "20000", "100.0" and "96.4–100.0". */
const COLUMN_WIDTHS = { count: 42, percent: 46, interval: 80 } as const;
/** The three numeric columns still fit a 360-point screen at this scale. */
export const MAX_TABLE_SCALE = 1.6;
/** Above this font scale, a row's values move to a line below its name. */
const STACKING_SCALE = 1.1;

interface TableRowProps extends ViewProps {
  name: ReactNode;
  variant?: 'header' | 'subtotal' | 'cell';
  /** One short value fits beside the name at every font scale. */
  hasSingleValue?: boolean;
}

export function TableRow({
  name,
  variant = 'cell',
  hasSingleValue,
  children,
  ...viewProps
}: TableRowProps) {
  const styles = useThemedStyles();
  const isStacked = useWindowDimensions().fontScale > STACKING_SCALE && !hasSingleValue;
  return (
    <View accessible style={[styles.row, styles[variant]]} {...viewProps}>
      <View style={[styles.name, isStacked && styles.stackedName]}>{name}</View>
      {children}
    </View>
  );
}

export function TableText(textProps: TextProps) {
  return <Text variant="caption" maxFontSizeMultiplier={MAX_TABLE_SCALE} {...textProps} />;
}

interface TableValueProps extends TextProps {
  column: keyof typeof COLUMN_WIDTHS;
}

function TableValue({ column, ...textProps }: TableValueProps) {
  const styles = useThemedStyles();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_TABLE_SCALE);
  return (
    <TableText
      isNumeric
      style={[styles.value, { minWidth: COLUMN_WIDTHS[column] * scale }]}
      {...textProps}
    />
  );
}

interface CellNameProps {
  cellCode: CellCode;
  label: string;
  detail?: string;
}

export function CellName({ cellCode, label, detail }: CellNameProps) {
  const styles = useThemedStyles();
  return (
    <>
      <CellImage cellCode={cellCode} size={26} />
      <View style={styles.nameTexts}>
        <TableText>{label}</TableText>
        {detail !== undefined && (
          <TableText color="neutral" isNumeric>
            {detail}
          </TableText>
        )}
      </View>
    </>
  );
}

export function ProportionHeader({ title }: { title: string }) {
  return (
    <TableRow variant="header" name={<TableText color="neutral">{title}</TableText>}>
      <TableValue column="count" color="neutral">
        Count
      </TableValue>
      <TableValue column="percent" color="neutral">
        %
      </TableValue>
      <TableValue column="interval" color="neutral">
        95% CI
      </TableValue>
    </TableRow>
  );
}

export function ProportionValues({ count, percent, interval }: Proportion) {
  const color = count === 0 ? 'neutral' : 'primary';
  return (
    <>
      <TableValue column="count" color={color}>
        {count}
      </TableValue>
      <TableValue column="percent" color={color} isStrong={count > 0}>
        {formatPercentValue(percent)}
      </TableValue>
      <TableValue column="interval" color="neutral">
        {formatInterval(interval)}
      </TableValue>
    </>
  );
}

/** A screen reader reads a row as one element, without the column headers. */
export function describeProportion(name: string, { count, percent, interval }: Proportion): string {
  if (!interval) return `${name}, count ${count}`;
  const limits = `${formatIntervalLimit(interval.lower)} to ${formatIntervalLimit(interval.upper)}`;
  return `${name}, count ${count}, ${formatPercent(percent)}, 95% CI ${limits}`;
}

const useThemedStyles = createThemedStyles(({ colors }) => {
  const bodyRow = { minHeight: sizes.touchTarget, borderTopWidth: 1, borderColor: colors.hairline };
  return {
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      justifyContent: 'flex-end',
      paddingHorizontal: spacing.md,
      paddingVertical: 6,
    },
    header: { paddingVertical: 10 },
    cell: bodyRow,
    subtotal: { ...bodyRow, backgroundColor: colors.background },
    name: {
      flexGrow: 1,
      flexBasis: 0,
      minWidth: 0,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
    },
    stackedName: { flexBasis: '100%' },
    nameTexts: { flex: 1 },
    value: { textAlign: 'right' },
  };
});
