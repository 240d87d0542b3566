import {
  CELL_TYPES,
  formatPerMicroliter,
  formatTwoDecimals,
  formatWbc,
  type Differential,
} from '@cytally/domain';
import { StyleSheet, View } from 'react-native';
import { Card, Notice, Text } from '@/components';
import { spacing } from '@/theme';
import { Figure, FigureRow } from '../Figure';
import { CellName, TableRow, TableText } from './TableRow';

interface AbsoluteCountsProps {
  differential: Differential;
  /** True when the WBC field and its NRBC question are directly above. */
  hasWbcField: boolean;
}

/** Renders nothing without a WBC. */
export function AbsoluteCounts({ differential, hasWbcField }: AbsoluteCountsProps) {
  const { wbc, concentrations, rows } = differential;
  if (!wbc) return null;
  const wbcText = formatWbc(wbc.perMicroliter);
  if (!concentrations) {
    return hasWbcField ? (
      <Text variant="caption" color="neutral">
        Absolute counts and the ANC appear once you answer.
      </Text>
    ) : (
      <Notice
        title={`WBC ${wbcText} ×10⁹/L`}
        message="For absolute counts, open Edit details and say whether this WBC excludes the NRBC."
      />
    );
  }

  const { anc, ancPerMicroliter, correctedWbc } = concentrations;
  return (
    <Card isFlush>
      <View style={styles.figures}>
        <Text role="heading" isStrong>
          Absolute counts{' '}
          <Text color="neutral" style={styles.unit}>
            ×10⁹/L
          </Text>
        </Text>
        <FigureRow>
          <Figure
            testID="anc-value"
            label="ANC"
            value={formatTwoDecimals(anc)}
            caption={
              ancPerMicroliter === null ? 'Seg + band' : formatPerMicroliter(ancPerMicroliter)
            }
          />
          {correctedWbc === null ? (
            <Figure label="WBC" value={wbcText} caption="As measured" />
          ) : (
            <Figure
              testID="corrected-wbc"
              label="Corrected WBC"
              value={formatTwoDecimals(correctedWbc)}
              caption={`${wbcText} before correction`}
            />
          )}
        </FigureRow>
      </View>
      {rows.map(({ cellCode, count, concentration }) => (
        <TableRow
          key={cellCode}
          hasSingleValue
          testID={`absolute-row-${cellCode}`}
          name={<CellName cellCode={cellCode} label={CELL_TYPES[cellCode].label} />}
        >
          <TableText isNumeric isStrong={count > 0} color={count > 0 ? 'primary' : 'neutral'}>
            {formatTwoDecimals(concentration)}
          </TableText>
        </TableRow>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.sm, padding: spacing.md },
  unit: { fontWeight: '400' },
});
