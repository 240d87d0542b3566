import { CELL_TYPES, getCellForKey, type CellCode, type KeyMap } from '@cytally/domain';
import { View } from 'react-native';
import { CellImage, Text, Touchable } from '@/components';
import { createThemedStyles, radii, spacing, useWideLayout } from '@/theme';

/** Letters, digits and the keypad's symbols. Any other character key can be pressed instead. */
const PICKABLE_KEY_NAMES = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ1234567890+-*/.,'];

interface KeyGridProps {
  keyMap: KeyMap;
  cellCode: CellCode;
  /** The chosen key, while it still belongs to another cell. */
  conflictingKeyName: string | undefined;
  onChoose: (keyName: string) => void;
}

/** A key that is in use shows the cell that it counts. */
export function KeyGrid({ keyMap, cellCode, conflictingKeyName, onChoose }: KeyGridProps) {
  const styles = useThemedStyles();
  const isWide = useWideLayout();
  return (
    <View role="radiogroup" aria-label="Keys" style={styles.grid}>
      {PICKABLE_KEY_NAMES.map((keyName) => {
        const mappedCellCode = getCellForKey(keyMap, keyName);
        const isSelected = mappedCellCode === cellCode;
        return (
          <Touchable
            key={keyName}
            role="radio"
            aria-checked={isSelected}
            aria-label={
              mappedCellCode ? `${keyName}, ${CELL_TYPES[mappedCellCode].label}` : keyName
            }
            style={[styles.target, isWide && styles.wideTarget]}
            onPress={() => onChoose(keyName)}
          >
            <View
              style={[
                styles.key,
                mappedCellCode && styles.used,
                isSelected && styles.selected,
                keyName === conflictingKeyName && styles.conflicting,
              ]}
            >
              <Text isStrong color={isSelected ? 'accent' : 'primary'} maxFontSizeMultiplier={1.2}>
                {keyName}
              </Text>
              {mappedCellCode && <CellImage cellCode={mappedCellCode} size={16} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const KEY_MARGIN = spacing.xs / 2;

const useThemedStyles = createThemedStyles(({ colors, contentColors, tints }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -KEY_MARGIN },
  // Seven columns, and eleven in a wide window.
  target: { width: '14.28%', height: 50, padding: KEY_MARGIN },
  wideTarget: { width: '9.09%' },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  used: { backgroundColor: colors.inset, borderColor: colors.inset },
  selected: { backgroundColor: tints.accent, borderColor: colors.accent },
  conflicting: { backgroundColor: tints.warning, borderColor: contentColors.warning },
}));
