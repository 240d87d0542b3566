// react-native-gesture-handler sets this style on each view that has a gesture.
const GESTURE_VIEW_SELECTOR = '[style*="touch-action: none"]';

function isInside(event: Event, selector: string): boolean {
  return event.target instanceof Element && event.target.closest(selector) !== null;
}

/** Removes two side effects of a press that a browser has and a phone does not. */
export function installPhoneInput(): void {
  // A pressed control would take the keyboard focus, and Space or Enter would press it again.
  addEventListener('mousedown', (event) => {
    if (isInside(event, '[tabindex]') && !isInside(event, 'input, textarea'))
      event.preventDefault();
  });
  // The click that follows a touch would land on a sheet that the touch has just opened.
  addEventListener('touchend', (event) => {
    if (event.cancelable && isInside(event, GESTURE_VIEW_SELECTOR)) event.preventDefault();
  });
}
