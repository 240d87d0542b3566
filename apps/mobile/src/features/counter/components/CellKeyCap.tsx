import { getKeyLabel, type CellCode } from '@cytally/domain';
import type { StyleProp, TextStyle } from 'react-native';
import { KeyCap } from '@/components';
import { useSetting } from '@/stores/store-hooks';

interface CellKeyCapProps {
  cellCode: CellCode;
  style?: StyleProp<TextStyle>;
}

export function CellKeyCap({ cellCode, style }: CellKeyCapProps) {
  const label = getKeyLabel(useSetting('keyMap'), cellCode);
  return label === null ? null : <KeyCap label={label} style={style} />;
}
