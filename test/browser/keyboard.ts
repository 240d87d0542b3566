import type { Page } from '@playwright/test';

// After a mouse click, Chromium starts no idle period until the next frame, which may never come.
const IDLE_TIMEOUT_MS = 500;

/** A screen starts listening for keys in an effect, which React runs after the screen is painted. */
function waitForEffects(page: Page) {
  return page.evaluate(
    (timeout) => new Promise<void>((resolve) => requestIdleCallback(() => resolve(), { timeout })),
    IDLE_TIMEOUT_MS,
  );
}

/** Presses a hardware key, such as 'f', 'Enter' or 'Numpad7', on the screen that is shown. */
export async function pressKey(page: Page, key: string) {
  await waitForEffects(page);
  await page.keyboard.press(key);
}

export async function typeKeys(page: Page, text: string) {
  await waitForEffects(page);
  await page.keyboard.type(text);
}
