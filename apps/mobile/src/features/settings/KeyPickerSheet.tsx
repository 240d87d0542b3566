import {
  assignKey,
  CELL_TYPES,
  checkKeyAssignment,
  getKeyLabel,
  type CellCode,
  type KeyAssignmentCheck,
} from '@cytally/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Notice, Row, Sheet, Text, useAnnouncement, useToast } from '@/components';
import { useHardwareKeys } from '@/features/keyboard/use-hardware-keys';
import { useSetting, useStores } from '@/stores/store-hooks';
import { KeyGrid } from './KeyGrid';
import { RESERVED_KEY_ACTIONS } from './reserved-key-actions';

interface KeyPickerSheetProps {
  isVisible: boolean;
  cellCode: CellCode;
  onClose: () => void;
}

export function KeyPickerSheet({ isVisible, cellCode, onClose }: KeyPickerSheetProps) {
  const showToast = useToast();
  const { updateSettings } = useStores().settings;
  const keyMap = useSetting('keyMap');
  const [check, setCheck] = useState<KeyAssignmentCheck | null>(null);
  const { label } = CELL_TYPES[cellCode];

  function closeSheet() {
    setCheck(null);
    onClose();
  }

  function saveKey(keyName: string) {
    updateSettings({ keyMap: assignKey(keyMap, cellCode, keyName) });
    showToast(`${keyName} counts ${label}`);
    closeSheet();
  }

  function chooseKey(keyName: string) {
    const nextCheck = checkKeyAssignment(keyMap, cellCode, keyName);
    if (nextCheck.type === 'allowed') saveKey(keyName);
    else setCheck(nextCheck);
  }

  useHardwareKeys(chooseKey, isVisible);

  const conflict = check?.type === 'conflict' ? check : null;
  const conflictMessage =
    conflict &&
    `${conflict.keyName} already counts ${CELL_TYPES[conflict.otherCellCode].label}. After a swap, that cell has ${getKeyLabel(keyMap, cellCode) ?? 'no key'}.`;
  useAnnouncement(conflictMessage);

  return (
    <Sheet
      isInline
      isVisible={isVisible}
      title={`Key for ${label}`}
      onDismiss={closeSheet}
      actions={
        <>
          {check?.type === 'reserved' && (
            <Notice
              tone="error"
              message={`${check.keyName} is kept for “${RESERVED_KEY_ACTIONS[check.keyName]}”. Choose another key.`}
            />
          )}
          {conflictMessage && <Notice tone="warning" message={conflictMessage} />}
          <Row>
            <Button label="Cancel" variant="outline" style={styles.action} onPress={closeSheet} />
            {conflict && (
              <Button
                label="Swap keys"
                style={styles.action}
                onPress={() => saveKey(conflict.keyName)}
              />
            )}
          </Row>
        </>
      }
    >
      <Text variant="detail" color="neutral">
        Press a key on your keyboard, or pick one.
      </Text>
      <KeyGrid
        keyMap={keyMap}
        cellCode={cellCode}
        conflictingKeyName={conflict?.keyName}
        onChoose={chooseKey}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
