import { PANEL_CELLS, type Panel } from '@cytally/domain';
import { StyleSheet, View } from 'react-native';
import { CellImage, Row, Text } from '@/components';
import { spacing } from '@/theme';

interface PanelSummaryProps {
  panel: Panel;
}

const PANEL_DESCRIPTIONS: Record<Panel, string> = {
  std6: 'Neutrophil, band, lymphocyte, monocyte, eosinophil and basophil, plus NRBC.',
  ext12: 'Adds blast, promyelocyte, myelocyte, metamyelocyte, reactive lymphocyte and plasma cell.',
  marrow: 'The myeloid and erythroid series, five other cell types and megakaryocytes.',
};

export function PanelSummary({ panel }: PanelSummaryProps) {
  return (
    <View style={styles.summary}>
      <Row gap="xs" isWrapping>
        {PANEL_CELLS[panel].map((cellCode) => (
          <CellImage key={cellCode} cellCode={cellCode} size={36} />
        ))}
      </Row>
      <Text variant="caption" color="neutral">
        {PANEL_DESCRIPTIONS[panel]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});
