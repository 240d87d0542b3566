const keyPressListeners = new Set<(event: object) => void>();
let isListening = false;

/** Like the native module, it delivers events only between `startListening` and `stopListening`. */
export const fakeKeyboardModule = {
  startListening: jest.fn(() => void (isListening = true)),
  stopListening: jest.fn(() => void (isListening = false)),
  addListener(eventName: string, listener: (event: object) => void) {
    if (eventName === 'onKeyPress') keyPressListeners.add(listener);
    return { remove: () => keyPressListeners.delete(listener) };
  },
};

export function emitKeyPress(nativeEvent: object) {
  if (isListening) [...keyPressListeners].forEach((listener) => listener(nativeEvent));
}
