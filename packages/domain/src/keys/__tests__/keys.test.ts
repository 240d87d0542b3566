import fc from 'fast-check';
import { CELL_CODES } from '../../catalog/cell-types';
import { DEFAULT_KEY_MAP } from '../../settings/settings';
import { assignKey, checkKeyAssignment, getCellForKey, getKeyLabel } from '../key-map';
import { getKeyName } from '../key-names';

test.each([
  ['a lower-case letter', 'KeyF', 'f', 'F'],
  ['AZERTY’s A, which is at the position of Q', 'KeyQ', 'a', 'A'],
  ['AZERTY’s digit row without Shift', 'Digit2', 'é', '2'],
  ['a German letter', 'Semicolon', 'ö', 'Ö'],
  ['a letter without a one-character capital', 'Minus', 'ß', 'ß'],
  ['a Cyrillic letter', 'KeyF', 'а', 'F'],
  ['a keypad digit without Num Lock', 'Numpad7', '', '7'],
  ['a keypad symbol', 'NumpadAdd', '+', '+'],
  ['the keypad’s Enter', 'NumpadEnter', '\r', 'Enter'],
  ['the space bar', 'Space', ' ', 'Space'],
  ['Shift alone', 'ShiftLeft', null, null],
  ['Tab', 'Tab', '\t', null],
  ['an arrow key on iOS', 'ArrowUp', 'UIKeyInputUpArrow', null],
])('getKeyName names %s', (_description, code, character, keyName) => {
  expect(getKeyName({ code, character })).toBe(keyName);
});

test('assigning a free key releases the cell’s previous key', () => {
  const keyMap = assignKey(DEFAULT_KEY_MAP, 'lymphocyte', 'L');

  expect(getCellForKey(keyMap, 'L')).toBe('lymphocyte');
  expect(getCellForKey(keyMap, 'S')).toBeUndefined();
});

test('assigning another cell’s key swaps the two keys', () => {
  const keyMap = assignKey(DEFAULT_KEY_MAP, 'lymphocyte', 'F');

  expect(getKeyLabel(keyMap, 'lymphocyte')).toBe('F');
  expect(getKeyLabel(keyMap, 'segmented_neutrophil')).toBe('S');
});

test.each([
  ['L', { type: 'allowed' }],
  ['S', { type: 'allowed' }],
  ['F', { type: 'conflict', keyName: 'F', otherCellCode: 'segmented_neutrophil' }],
  ['Backspace', { type: 'reserved', keyName: 'Backspace' }],
  ['Space', { type: 'reserved', keyName: 'Space' }],
  ['Enter', { type: 'reserved', keyName: 'Enter' }],
])('checkKeyAssignment of %s for the lymphocyte is %j', (keyName, check) => {
  expect(checkKeyAssignment(DEFAULT_KEY_MAP, 'lymphocyte', keyName)).toEqual(check);
});

test('every cell has exactly one key after any series of assignments', () => {
  const assignmentArbitrary = fc.tuple(
    fc.constantFrom(...CELL_CODES),
    fc.constantFrom(...'ASDFJKL17+'),
  );
  fc.assert(
    fc.property(fc.array(assignmentArbitrary), (assignments) => {
      const keyMap = assignments.reduce(
        (currentKeyMap, [cellCode, keyName]) => assignKey(currentKeyMap, cellCode, keyName),
        DEFAULT_KEY_MAP,
      );
      expect(Object.values(keyMap).sort()).toEqual([...CELL_CODES].sort());
    }),
  );
});
