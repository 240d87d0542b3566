import { getKeyName } from '@cytally/domain';
import { useKeyEventListener, type KeyEvent } from 'expo-key-event';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { AppState, Keyboard, Platform } from 'react-native';

const LISTENER_OPTIONS = { listenOnMount: false, preventReload: true, captureModifiers: true };

/** expo-key-event passes keypad keys on as raw codes: HID usages on iOS, key codes on Android. */
// prettier-ignore
const KEYPAD_CODES = Platform.select<Record<string, string>>({
  ios: {
    88: 'NumpadEnter', 89: 'Numpad1', 90: 'Numpad2', 91: 'Numpad3', 92: 'Numpad4', 93: 'Numpad5',
    94: 'Numpad6', 95: 'Numpad7', 96: 'Numpad8', 97: 'Numpad9', 98: 'Numpad0',
  },
  android: {
    144: 'Numpad0', 145: 'Numpad1', 146: 'Numpad2', 147: 'Numpad3', 148: 'Numpad4', 149: 'Numpad5',
    150: 'Numpad6', 151: 'Numpad7', 152: 'Numpad8', 153: 'Numpad9', 160: 'NumpadEnter',
  },
});

const FOCUS_NAVIGATION_CODES = ['Tab', 'ArrowUp', 'ArrowDown', 'ArrowLeft', 'ArrowRight'];

/** Every hook instance shares one native listener view, so one instance's stop affects them all. */
const activeRestartCallbacks = new Set<() => void>();

/** Gives the input focus back to the native listener view. */
export function restartHardwareKeys() {
  activeRestartCallbacks.forEach((restartListening) => restartListening());
}

/**
 * Android moves the focus off the listener view on these keys, after which no key would count.
 * Tab is next to the default keys. With Shift, the move is deliberate and reaches the buttons.
 */
function isAccidentalFocusMove(event: KeyEvent): boolean {
  return FOCUS_NAVIGATION_CODES.includes(event.key) && !event.shiftKey;
}

function readKeyName(event: KeyEvent): string | null {
  if (event.repeat || event.ctrlKey || event.altKey || event.metaKey) return null;
  return getKeyName({ code: KEYPAD_CODES?.[event.key] ?? event.key, character: event.character });
}

/**
 * Calls `onKey` with 'Backspace', 'Space', 'Enter' or a `KeyMap` name for each hardware key press,
 * while the calling screen is focused and `isEnabled` is true.
 */
export function useHardwareKeys(onKey: (keyName: string) => void, isEnabled = true) {
  const onKeyRef = useRef(onKey);
  const isActiveRef = useRef(false);
  useLayoutEffect(() => {
    onKeyRef.current = onKey;
  });

  const handleKeyEvent = useCallback((event: KeyEvent) => {
    if (!isActiveRef.current) return;
    if (isAccidentalFocusMove(event)) restartHardwareKeys();
    const keyName = readKeyName(event);
    if (keyName) onKeyRef.current(keyName);
  }, []);
  const { startListening, stopListening } = useKeyEventListener(handleKeyEvent, LISTENER_OPTIONS);

  // useKeyEventListener stops the shared listener on unmount, even if this instance was inactive.
  useEffect(() => restartHardwareKeys, []);

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;

      // The listener view requests the input focus only when it is created.
      const restartListening = () => {
        stopListening();
        startListening();
      };
      const keyboardSubscription = Keyboard.addListener('keyboardDidHide', restartListening);
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') restartListening();
      });
      isActiveRef.current = true;
      activeRestartCallbacks.add(restartListening);
      restartListening();

      return () => {
        keyboardSubscription.remove();
        appStateSubscription.remove();
        isActiveRef.current = false;
        activeRestartCallbacks.delete(restartListening);
        stopListening();
        restartHardwareKeys();
      };
    }, [isEnabled, startListening, stopListening]),
  );
}
