import {
  CELL_TYPES,
  formatPerMicroliter,
  formatTwoDecimals,
  formatWbc,
  type Differential,
} from '@cytally/domain';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components';
import { spacing } from '@/theme';
import { Figure, FigureRow } from '../Figure';
import { CellName, TableRow, TableText } from './TableRow';

/** Renders nothing without a WBC. */
export function AbsoluteCounts({ differential }: { differential: Differential }) {
  const { wbc, concentrations, rows } = differential;
  if (!wbc) return null;
  const wbcText = formatWbc(wbc.perMicroliter);
  if (!concentrations) {
    return (
      <Text variant="caption" color="neutral">
        WBC {wbcText} ×10⁹/L. Absolute counts appear once it is known whether this WBC includes the
        NRBC.
      </Text>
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
              caption={`${wbcText} with NRBC`}
            />
          )}
        </FigureRow>
      </View>
      {rows.map(({ cellCode, count, concentration }) => (
        <TableRow
          key={cellCode}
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
