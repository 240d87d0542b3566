import { formatCellCount, type DoneInsight, type SavedCase } from '@cytally/domain';
import History from 'lucide-react-native/icons/history';
import { StyleSheet } from 'react-native';
import { formatDateTime, ListGroup, Notice, Row, Text } from '@/components';
import { spacing } from '@/theme';
import { isBasedOnEarlierCount } from '../case-insights';
import { InsightSection } from './InsightSection';

interface InsightCardProps {
  insight: DoneInsight;
  savedCase: SavedCase;
  summaryTestID?: string;
}

function BulletList({ items }: { items: readonly string[] }) {
  return items.map((item, index) => (
    <Row key={index} style={styles.item}>
      <Text aria-hidden variant="detail" color="neutral" isCentered style={styles.bullet}>
        •
      </Text>
      <Text selectable variant="detail" style={styles.itemText}>
        {item}
      </Text>
    </Row>
  ));
}

/** The model's text is rendered as it is: no markup, and no detection of links. */
export function InsightCard({ insight, savedCase, summaryTestID }: InsightCardProps) {
  const cellCount = formatCellCount(insight.input.total);
  return (
    <>
      {isBasedOnEarlierCount(insight, savedCase) && (
        <Notice
          tone="warning"
          icon={History}
          title="Based on an earlier count"
          message={`The count has changed since this insight was written for ${cellCount}.`}
        />
      )}
      <ListGroup>
        <InsightSection name="summary">
          <Text testID={summaryTestID} selectable variant="detail">
            {insight.summary}
          </Text>
        </InsightSection>
        <InsightSection name="interpretations">
          <BulletList items={insight.interpretations} />
        </InsightSection>
        <InsightSection name="followUps">
          <BulletList items={insight.followUps} />
        </InsightSection>
        <Text variant="caption" color="neutral" style={styles.origin}>
          {formatDateTime(insight.createdAt)} · {cellCount} · {insight.model}
        </Text>
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  bullet: { width: 20 },
  itemText: { flex: 1 },
  origin: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
