export const RESERVED_KEY_NAMES = ['Backspace', 'Space', 'Enter'] as const;
export type ReservedKeyName = (typeof RESERVED_KEY_NAMES)[number];

interface PhysicalKey {
  /** The key's position, as a W3C `KeyboardEvent.code` such as 'KeyQ' or 'Numpad7'. */
  code: string;
  /** What the key types in the active layout. */
  character?: string | null;
}

const DIGIT_CODE_PATTERN = /^(?:Digit|Numpad)(\d)$/;
const LETTER_CODE_PATTERN = /^Key([A-Z])$/;
const PRINTABLE_LATIN_PATTERN = /^[!-~\u00a1-\u024f]$/;

export function isReservedKey(keyName: string): keyName is ReservedKeyName {
  return RESERVED_KEY_NAMES.some((reservedKeyName) => reservedKeyName === keyName);
}

function convertToUpperCase(character: string): string {
  const upperCase = character.toUpperCase();
  // 'ß' becomes 'SS', which is not one key.
  return PRINTABLE_LATIN_PATTERN.test(upperCase) ? upperCase : character;
}

/**
 * Returns a reserved name, the upper-case character that a `KeyMap` uses, or null for a key that
 * types nothing. Letters follow the layout. Digits follow the position, because AZERTY's digit row
 * types symbols and a keypad without Num Lock types nothing.
 */
export function getKeyName({ code, character }: PhysicalKey): string | null {
  if (isReservedKey(code)) return code;
  if (code === 'NumpadEnter') return 'Enter';

  const digit = DIGIT_CODE_PATTERN.exec(code)?.[1];
  if (digit) return digit;
  if (character && PRINTABLE_LATIN_PATTERN.test(character)) return convertToUpperCase(character);

  // Keyboards for other scripts also have the Latin letter printed on each key.
  return LETTER_CODE_PATTERN.exec(code)?.[1] ?? null;
}
