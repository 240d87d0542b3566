import {
  CELL_TYPES,
  DEFAULT_KEY_MAP,
  getKeyLabel,
  isDefaultKeyMap,
  RESERVED_KEY_NAMES,
  type CellCode,
} from '@cytally/domain';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  CellImage,
  Columns,
  ConfirmationSheet,
  ListGroup,
  ListRow,
  Screen,
  Section,
  Text,
  useToast,
} from '@/components';
import { useSetting, useStores } from '@/stores/store-hooks';
import { createThemedStyles, radii, spacing } from '@/theme';
import { CELL_SECTIONS } from './cell-sections';
import { KeyPickerSheet } from './KeyPickerSheet';
import { RESERVED_KEY_ACTIONS } from './reserved-key-actions';

/** The two blood panels are in the first column of a wide window. */
const FIRST_COLUMN_SECTION_COUNT = 2;

function LargeKeyCap({ label }: { label: string }) {
  return (
    <View style={useThemedStyles().keyCap}>
      <Text isStrong isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

function FixedKeySection() {
  return (
    <Section title="Fixed keys">
      <ListGroup>
        {RESERVED_KEY_NAMES.map((keyName) => (
          <ListRow
            key={keyName}
            title={RESERVED_KEY_ACTIONS[keyName]}
            trailing={<LargeKeyCap label={keyName} />}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function KeyMapScreen() {
  const styles = useThemedStyles();
  const showToast = useToast();
  const { updateSettings } = useStores().settings;
  const keyMap = useSetting('keyMap');
  const [editedCellCode, setEditedCellCode] = useState<CellCode>('segmented_neutrophil');
  const [openSheet, setOpenSheet] = useState<'picker' | 'reset' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function editKey(cellCode: CellCode) {
    setEditedCellCode(cellCode);
    setOpenSheet('picker');
  }

  function resetKeys() {
    updateSettings({ keyMap: DEFAULT_KEY_MAP });
    closeSheet();
    showToast('Default keys restored');
  }

  const resetButton = !isDefaultKeyMap(keyMap) && (
    <Button label="Reset" variant="plain" isCompact onPress={() => setOpenSheet('reset')} />
  );

  const cellSections = CELL_SECTIONS.map(({ title, cellCodes }) => (
    <Section key={title} title={title}>
      <ListGroup>
        {cellCodes.map((cellCode) => {
          const { label } = CELL_TYPES[cellCode];
          const keyLabel = getKeyLabel(keyMap, cellCode) ?? 'None';
          return (
            <ListRow
              key={cellCode}
              title={label}
              aria-label={`${label}, key ${keyLabel}`}
              leading={<CellImage cellCode={cellCode} size={36} />}
              trailing={<LargeKeyCap label={keyLabel} />}
              hasChevron={false}
              onPress={() => editKey(cellCode)}
            />
          );
        })}
      </ListGroup>
    </Section>
  ));

  return (
    <View style={styles.root}>
      <Screen header={{ title: 'Keyboard shortcuts', actions: resetButton }} isWide>
        <Text variant="detail" color="neutral">
          Count from a keyboard or numeric keypad. A cell has the same key on every panel. Choose a
          cell to change its key.
        </Text>
        <Columns
          first={cellSections.slice(0, FIRST_COLUMN_SECTION_COUNT)}
          second={
            <>
              {cellSections.slice(FIRST_COLUMN_SECTION_COUNT)}
              <FixedKeySection />
            </>
          }
        />
      </Screen>
      <KeyPickerSheet
        isVisible={openSheet === 'picker'}
        cellCode={editedCellCode}
        onClose={closeSheet}
      />
      <ConfirmationSheet
        isVisible={openSheet === 'reset'}
        title="Reset all keys?"
        message="Every cell goes back to its default key."
        confirmLabel="Reset keys"
        onConfirm={resetKeys}
        onCancel={closeSheet}
      />
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1 },
  keyCap: {
    minWidth: 36,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.badge,
    backgroundColor: colors.inset,
  },
}));
