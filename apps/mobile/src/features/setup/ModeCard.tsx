import { SPECIMEN_LABELS, type CellCode, type Mode } from '@cytally/domain';
import { StyleSheet, View } from 'react-native';
import { CellImage, RadioCard, Text } from '@/components';
import { useLandscapePhoneLayout } from '@/theme';

interface ModeCardProps {
  mode: Mode;
  isSelected: boolean;
  onPress: () => void;
}

const MODE_CARDS: Record<Mode, { cellCodes: [CellCode, CellCode, CellCode]; description: string }> =
  {
    blood: {
      cellCodes: ['lymphocyte', 'segmented_neutrophil', 'eosinophil'],
      description: 'WBC differential',
    },
    marrow: {
      cellCodes: ['basophilic_normoblast', 'promyelocyte', 'metamyelocyte'],
      description: 'Maturation series',
    },
  };

export function ModeCard({ mode, isSelected, onPress }: ModeCardProps) {
  const { cellCodes, description } = MODE_CARDS[mode];
  // The smaller size keeps the panel control above the footer.
  const centerCellSize = useLandscapePhoneLayout() ? 40 : 60;
  return (
    <RadioCard testID={`mode-${mode}`} isSelected={isSelected} onPress={onPress}>
      <View style={styles.cells}>
        {cellCodes.map((cellCode, index) => (
          <CellImage key={cellCode} cellCode={cellCode} size={index === 1 ? centerCellSize : 38} />
        ))}
      </View>
      <Text isStrong isCentered maxFontSizeMultiplier={1.4}>
        {SPECIMEN_LABELS[mode]}
      </Text>
      <Text variant="caption" color="neutral" isCentered maxFontSizeMultiplier={1.4}>
        {description}
      </Text>
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', alignItems: 'center' },
});
