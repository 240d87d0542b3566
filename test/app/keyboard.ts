import { act } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { emitKeyPress } from '../fakes/fake-keyboard';

interface KeyModifiers {
  shiftKey?: boolean;
  ctrlKey?: boolean;
  altKey?: boolean;
  metaKey?: boolean;
  repeat?: boolean;
  /** What the key types, on a layout other than US QWERTY. */
  character?: string;
}

/** `ios` is the HID usage, and `android` the key code. */
interface NativeKey {
  ios: number;
  android: number;
  character: string;
}

const NAMED_KEYS: Record<string, NativeKey> = {
  ArrowUp: { ios: 82, android: 19, character: '' },
  Backspace: { ios: 42, android: 67, character: '\b' },
  Enter: { ios: 40, android: 66, character: '\n' },
  NumpadEnter: { ios: 88, android: 160, character: '\n' },
  Space: { ios: 44, android: 62, character: ' ' },
  Tab: { ios: 43, android: 61, character: '\t' },
};

function getNativeKey(keyName: string): NativeKey {
  const namedKey = NAMED_KEYS[keyName];
  if (namedKey) return namedKey;

  const character = keyName.slice(-1).toLowerCase();
  if (/^[a-z]$/i.test(keyName)) {
    const letterIndex = character.charCodeAt(0) - 'a'.charCodeAt(0);
    return { ios: 4 + letterIndex, android: 29 + letterIndex, character };
  }
  const digit = Number(character);
  // HID usages run from 1 to 9, then 0.
  const hidOffset = (digit + 9) % 10;
  if (/^\d$/.test(keyName)) return { ios: 30 + hidOffset, android: 7 + digit, character };
  if (/^Numpad\d$/.test(keyName)) return { ios: 89 + hidOffset, android: 144 + digit, character };
  throw new Error(`pressKey has no native code for keyName "${keyName}".`);
}

/** Presses the key at the US QWERTY position `keyName`: 'F', '1', 'Numpad1' or a named key. */
export function pressKey(keyName: string, modifiers: KeyModifiers = {}) {
  const { ios, android, character } = getNativeKey(keyName);
  act(() =>
    emitKeyPress({
      key: String(Platform.OS === 'ios' ? ios : android),
      character: modifiers.shiftKey ? character.toUpperCase() : character,
      eventType: 'press',
      shiftKey: false,
      ctrlKey: false,
      altKey: false,
      metaKey: false,
      repeat: false,
      ...modifiers,
    }),
  );
}
