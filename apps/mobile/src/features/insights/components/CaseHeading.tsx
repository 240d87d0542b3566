import {
  formatCellCount,
  getCaseLabel,
  getTotal,
  PANEL_LABELS,
  type SavedCase,
} from '@cytally/domain';
import { StyleSheet, View } from 'react-native';
import { CellImage, MODE_ARTWORK, Row, Text } from '@/components';

export function CaseHeading({ savedCase }: { savedCase: SavedCase }) {
  return (
    <Row accessible gap="md">
      <CellImage cellCode={MODE_ARTWORK[savedCase.mode]} size={48} />
      <View style={styles.texts}>
        <Text variant="identifier">{getCaseLabel(savedCase)}</Text>
        <Text variant="caption" color="neutral">
          {PANEL_LABELS[savedCase.panel]} · {formatCellCount(getTotal(savedCase.counts))}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
