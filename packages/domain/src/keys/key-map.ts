import { CELL_CODES, type CellCode } from '../catalog/cell-types';
import { DEFAULT_KEY_MAP, type KeyMap } from '../settings/settings';
import { isReservedKey, type ReservedKeyName } from './key-names';

export type KeyAssignmentCheck =
  | { type: 'allowed' }
  | { type: 'reserved'; keyName: ReservedKeyName }
  | { type: 'conflict'; keyName: string; otherCellCode: CellCode };

export function getCellForKey(keyMap: KeyMap, keyName: string): CellCode | undefined {
  return keyMap[keyName];
}

/** Returns the one character on the cell's key cap, or null if `keyMap` has no key for the cell. */
export function getKeyLabel(keyMap: KeyMap, cellCode: CellCode): string | null {
  return Object.keys(keyMap).find((keyName) => keyMap[keyName] === cellCode) ?? null;
}

export function checkKeyAssignment(
  keyMap: KeyMap,
  cellCode: CellCode,
  keyName: string,
): KeyAssignmentCheck {
  if (isReservedKey(keyName)) return { type: 'reserved', keyName };
  const otherCellCode = getCellForKey(keyMap, keyName);
  if (!otherCellCode || otherCellCode === cellCode) return { type: 'allowed' };
  return { type: 'conflict', keyName, otherCellCode };
}

/** Gives `keyName` to `cellCode`. A cell that had `keyName` gets the key that `cellCode` had. */
export function assignKey(keyMap: KeyMap, cellCode: CellCode, keyName: string): KeyMap {
  const previousKeyName = getKeyLabel(keyMap, cellCode);
  const otherCellCode = getCellForKey(keyMap, keyName);
  const nextKeyMap = Object.fromEntries(
    Object.entries(keyMap).filter(([, mappedCellCode]) => mappedCellCode !== cellCode),
  );
  if (previousKeyName && otherCellCode) nextKeyMap[previousKeyName] = otherCellCode;
  nextKeyMap[keyName] = cellCode;
  return nextKeyMap;
}

export function isDefaultKeyMap(keyMap: KeyMap): boolean {
  return CELL_CODES.every(
    (cellCode) => getKeyLabel(keyMap, cellCode) === getKeyLabel(DEFAULT_KEY_MAP, cellCode),
  );
}
