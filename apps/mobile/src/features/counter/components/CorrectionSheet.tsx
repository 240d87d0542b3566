import { CELL_TYPES, PANEL_CELLS, type CellCode, type CountStep } from '@cytally/domain';
import Minus from 'lucide-react-native/icons/minus';
import { useState } from 'react';
import { Button, Sheet, Text } from '@/components';
import { useCountSession, useCountState } from '../session/session-context';
import { CellChoices } from './CellChoices';

interface CorrectionSheetProps {
  /** The cell to correct, or null to let the user choose one. */
  initialCellCode: CellCode | null;
  onClose: () => void;
}

export function CorrectionSheet({ initialCellCode, onClose }: CorrectionSheetProps) {
  const { correctCount } = useCountSession();
  const panelCells = useCountState((state) => PANEL_CELLS[state.panel]);
  const counts = useCountState((state) => state.tally.counts);
  const [selectedCode, setSelectedCode] = useState(initialCellCode);

  function applyCorrection(step: CountStep) {
    correctCount(step);
    onClose();
  }

  return (
    <Sheet
      isVisible
      isInline
      title={
        selectedCode ? `Correct: ${CELL_TYPES[selectedCode].label}` : 'Which cell was miscounted?'
      }
      onDismiss={onClose}
      actions={<Button label="Cancel" variant="outline" onPress={onClose} />}
    >
      {selectedCode ? (
        <>
          <Button
            label="Subtract one"
            icon={Minus}
            variant="tonal"
            onPress={() => applyCorrection({ type: 'subtract', cellCode: selectedCode })}
          />
          <Text variant="detail" color="neutral">
            Or move one to:
          </Text>
          <CellChoices
            cellCodes={panelCells.filter((cellCode) => cellCode !== selectedCode)}
            onSelect={(cellCode) =>
              applyCorrection({ type: 'move', cellCode, fromCellCode: selectedCode })
            }
          />
        </>
      ) : (
        <CellChoices
          cellCodes={panelCells.filter((cellCode) => counts[cellCode])}
          onSelect={setSelectedCode}
        />
      )}
    </Sheet>
  );
}
