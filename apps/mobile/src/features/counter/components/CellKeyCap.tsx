import { getKeyLabel, type CellCode } from '@cytally/domain';
import { KeyCap } from '@/components';
import { useSetting } from '@/stores/store-hooks';

interface CellKeyCapProps {
  cellCode: CellCode;
}

export function CellKeyCap({ cellCode }: CellKeyCapProps) {
  const label = getKeyLabel(useSetting('keyMap'), cellCode);
  return label === null ? null : <KeyCap label={label} />;
}
