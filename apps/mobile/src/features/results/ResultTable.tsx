import { METHOD_NOTES, type Differential } from '@cytally/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components';
import { spacing } from '@/theme';
import { CalculationGuide } from './CalculationGuide';
import { AbsoluteCounts } from './table/AbsoluteCounts';
import { CountTable } from './table/CountTable';

interface ResultTableProps {
  differential: Differential;
  /** Makes the total row read "87 of 100". */
  target?: number | null;
  /** Shown above the absolute counts, so that the field stays in position when they appear. */
  wbcField?: ReactNode;
}

/** The table, its notes and the absolute counts, as siblings for a column with a gap. */
export function ResultTable({ differential, target = null, wbcField }: ResultTableProps) {
  return (
    <>
      <CountTable differential={differential} target={target} />
      <Text variant="caption" color="neutral" style={styles.footnote}>
        {differential.marrow && `${METHOD_NOTES.meRatio} ${METHOD_NOTES.icshMeRatio} `}
        The 95% CI shows sampling error only.
      </Text>
      <CalculationGuide mode={differential.mode} />
      {wbcField}
      <AbsoluteCounts differential={differential} hasWbcField={wbcField !== undefined} />
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.sm },
});
