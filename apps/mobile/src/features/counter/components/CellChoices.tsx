import { CELL_TYPES, type CellCode } from '@cytally/domain';
import { CellImage, ListGroup, ListRow, Text } from '@/components';
import { useCountState } from '../session/session-context';

interface CellChoicesProps {
  cellCodes: readonly CellCode[];
  onSelect: (cellCode: CellCode) => void;
}

export function CellChoices({ cellCodes, onSelect }: CellChoicesProps) {
  const counts = useCountState((state) => state.tally.counts);
  return (
    <ListGroup>
      {cellCodes.map((cellCode) => (
        <ListRow
          key={cellCode}
          title={CELL_TYPES[cellCode].label}
          leading={<CellImage cellCode={cellCode} size={32} />}
          trailing={
            <Text isNumeric color="neutral">
              {counts[cellCode] ?? 0}
            </Text>
          }
          onPress={() => onSelect(cellCode)}
        />
      ))}
    </ListGroup>
  );
}
