import { getRecentSteps, type CellCode } from '@cytally/domain';
import { StyleSheet, View } from 'react-native';
import { CellImage, Text, Touchable } from '@/components';
import { getStepLabel } from '../cell-labels';
import { useCountState } from '../session/session-context';

interface RecentStepsProps {
  onSelect: (cellCode: CellCode) => void;
}

const RECENT_STEP_COUNT = 5;

export function RecentSteps({ onSelect }: RecentStepsProps) {
  const tally = useCountState((state) => state.tally);
  const panel = useCountState((state) => state.panel);
  const steps = getRecentSteps(tally, RECENT_STEP_COUNT);
  return (
    <>
      <Text variant="caption" color="neutral" maxFontSizeMultiplier={1.2}>
        {steps.length === 0
          ? 'No cells counted yet.'
          : 'Last cells, newest first. Tap one to correct it.'}
      </Text>
      <View style={styles.steps}>
        {steps.map((step, index) => (
          <Touchable
            key={index}
            disabled={!tally.counts[step.cellCode]}
            style={styles.step}
            onPress={() => onSelect(step.cellCode)}
          >
            <CellImage cellCode={step.cellCode} size={44} />
            <Text variant="micro" isCentered maxFontSizeMultiplier={1}>
              {getStepLabel(step, panel)}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', marginHorizontal: -10 },
  step: { width: `${100 / RECENT_STEP_COUNT}%`, alignItems: 'center' },
});
