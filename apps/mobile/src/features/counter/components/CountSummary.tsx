import { formatTwoDecimals, getMeRatio, PANEL_LABELS } from '@cytally/domain';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components';
import { spacing } from '@/theme';
import { getFrameStyle, type Frame } from '../layout/counter-layout';
import { useCountState } from '../session/session-context';
import { LiveText } from './LiveText';

interface CountSummaryProps {
  identifier: string;
  frame: Frame;
}

export function CountSummary({ identifier, frame }: CountSummaryProps) {
  const panel = useCountState((state) => state.panel);
  const target = useCountState((state) => state.target);
  return (
    <View style={[getFrameStyle(frame), styles.summary]}>
      <Text variant="micro" color="neutral" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {identifier ? `${identifier} · ${PANEL_LABELS[panel]}` : PANEL_LABELS[panel]}
      </Text>
      <View style={styles.figures}>
        <LiveText
          testID="counter-total"
          variant="figure"
          selectText={({ tally }) => String(tally.total)}
        />
        <Text variant="caption" isNumeric color="neutral" maxFontSizeMultiplier={1}>
          {target === null ? 'cells' : `/\u00a0${target}`}
        </Text>
        {panel === 'marrow' && (
          <LiveText
            variant="caption"
            isStrong
            style={styles.ratio}
            selectText={({ tally }) => `M:E\u00a0${formatTwoDecimals(getMeRatio(tally.counts))}`}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'center' },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  ratio: { marginLeft: spacing.xs },
});
