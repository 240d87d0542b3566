import { getTotalCredits, INSIGHT_COST, type Balance } from '@cytally/domain';
import { View } from 'react-native';
import { Card, Row, Text } from '@/components';
import { useStores } from '@/stores/store-hooks';
import { createThemedStyles, radii, spacing, textRoles } from '@/theme';
import { formatRefill } from '../format-credits';

interface BucketLegendProps {
  bucket: 'free' | 'paid';
  label: string;
  note: string;
}

function BucketLegend({ bucket, label, note }: BucketLegendProps) {
  const styles = useThemedStyles();
  return (
    <View accessible style={styles.legend}>
      <Row>
        <View style={[styles.dot, styles[bucket]]} />
        <Text isStrong isNumeric style={styles.legendLabel}>
          {label}
        </Text>
      </Row>
      <Text variant="caption" color="neutral">
        {note}
      </Text>
    </View>
  );
}

export function BalanceCard({ balance }: { balance: Balance }) {
  const styles = useThemedStyles();
  const now = useStores().environment.getNow();
  const { free, paid } = balance;
  const total = getTotalCredits(balance);
  return (
    <Card testID="balance-card">
      <Row accessible isWrapping style={styles.total}>
        <Text variant="figure" style={styles.figure}>
          {total}
        </Text>
        <Text variant="detail" color="neutral">
          {total === 1 ? 'credit' : 'credits'} · {INSIGHT_COST} per insight
        </Text>
      </Row>
      <View aria-hidden style={[styles.bar, total === 0 && styles.emptyBar]}>
        {free > 0 && <View style={[styles.segment, styles.free, { flex: free }]} />}
        {paid > 0 && <View style={[styles.segment, styles.paid, { flex: paid }]} />}
      </View>
      <Row isWrapping gap="md" style={styles.legends}>
        <BucketLegend bucket="free" label={`${free} free`} note={formatRefill(balance, now)} />
        <BucketLegend bucket="paid" label={`${paid} purchased`} note="Never expire" />
      </Row>
    </Card>
  );
}

const useThemedStyles = createThemedStyles(({ colors, contentColors, name }) => ({
  figure: { fontSize: textRoles.display.fontSize, lineHeight: textRoles.display.lineHeight },
  total: { alignItems: 'baseline' },
  bar: { flexDirection: 'row', gap: 2, height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  emptyBar: { backgroundColor: colors.inset },
  segment: { minWidth: spacing.sm },
  // In the dark theme the accent's fill is dimmed, to differ from its text color.
  free: { backgroundColor: colors.accent, opacity: name === 'dark' ? 0.7 : 1 },
  paid: { backgroundColor: contentColors.accent },
  legends: { alignItems: 'flex-start' },
  legend: { flexGrow: 1, maxWidth: '100%' },
  legendLabel: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
}));
