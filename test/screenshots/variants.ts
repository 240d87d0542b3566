import { expect, type Page } from '@playwright/test';
import { scaleText } from './scale-text';

interface Display {
  width: number;
  height: number;
  insets: { top: number; right: number; bottom: number; left: number };
}

export interface Variant extends Display {
  name: string;
  colorScheme: 'light' | 'dark';
  fontScale?: number;
  /** Extends the viewport until nothing scrolls. */
  isFullLength?: boolean;
}

const SMALL_PHONE: Display = {
  width: 360,
  height: 640,
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};
const PHONE: Display = {
  width: 390,
  height: 844,
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const LANDSCAPE_PHONE: Display = {
  width: 844,
  height: 390,
  insets: { top: 0, right: 47, bottom: 21, left: 47 },
};
const TABLET: Display = {
  width: 1024,
  height: 768,
  insets: { top: 24, right: 0, bottom: 20, left: 0 },
};

const MAX_FULL_LENGTH_HEIGHT = 4000;
const STABLE_LAYOUT_MS = 120;
const LAYOUT_TIMEOUT_MS = 2000;
const INSETS_POLL_INTERVAL_MS = 60;
const INSETS_TIMEOUT_MS = 60_000;

function createVariants(colorScheme: Variant['colorScheme']): Variant[] {
  return [PHONE, SMALL_PHONE, LANDSCAPE_PHONE, TABLET].map((display) => ({
    ...display,
    colorScheme,
    name: `${display.width}x${display.height}-${colorScheme}`,
  }));
}

/** Large text is last, because `scaleText` cannot be undone. */
export const VARIANTS: Variant[] = [
  ...createVariants('light'),
  ...createVariants('dark').reverse(),
  { ...PHONE, name: 'full-length', colorScheme: 'light', isFullLength: true },
  { ...SMALL_PHONE, name: 'large-text', colorScheme: 'light', fontScale: 1.5 },
];

/** Runs in the page. An endless animation never stabilizes, hence `timeoutMs`. */
async function pollLayout({ stableMs, timeoutMs }: { stableMs: number; timeoutMs: number }) {
  const startTime = performance.now();
  let changeTime = startTime;
  let stableFrameCount = 0;
  let previousLayout = '';
  while (stableFrameCount < 3 || performance.now() - changeTime < stableMs) {
    if (performance.now() - startTime > timeoutMs && stableFrameCount === 0) break;
    await new Promise(requestAnimationFrame);
    // On a busy machine, several frames can pass before React's scheduled render runs.
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: timeoutMs }));
    const layout = [...document.body.querySelectorAll('div:not([role=progressbar] *)')]
      .map((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return [x, y, width, height, element.style.opacity].join();
      })
      .join();
    stableFrameCount = layout === previousLayout ? stableFrameCount + 1 : 0;
    if (stableFrameCount === 0) changeTime = performance.now();
    previousLayout = layout;
  }
  await Promise.allSettled([...document.images].map((image) => image.decode()));
}

function waitForStableLayout(page: Page) {
  return page.evaluate(pollLayout, { stableMs: STABLE_LAYOUT_MS, timeoutMs: LAYOUT_TIMEOUT_MS });
}

/** Runs in the page. */
function measureScrollOverflow(): number {
  const overflows = [...document.body.querySelectorAll('div')]
    .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

/** Runs in the page. react-native-safe-area-context reads the insets from this element's padding. */
function readSafeAreaInsets(): Display['insets'] {
  const style = getComputedStyle(document.querySelector('[style*=safe-area-inset]'));
  const [top, right, bottom, left] = ['top', 'right', 'bottom', 'left'].map((side) =>
    parseFloat(style.getPropertyValue(`padding-${side}`)),
  );
  return { top, right, bottom, left };
}

/** Returns a function that shows the page in a variant and waits for the layout. */
export async function createVariantSwitcher(page: Page) {
  // The safe-area override lasts as long as its session.
  const session = await page.context().newCDPSession(page);

  async function setDisplay({ width, height, insets }: Display) {
    await page.setViewportSize({ width, height });
    // The app learns of new insets only when a CSS transition on that padding has ended.
    await expect(async () => {
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      expect(await page.evaluate(readSafeAreaInsets)).toEqual(insets);
    }).toPass({ intervals: [INSETS_POLL_INTERVAL_MS], timeout: INSETS_TIMEOUT_MS });
    await waitForStableLayout(page);
  }

  return async function showVariant(variant: Variant) {
    if (variant.fontScale) await page.evaluate(scaleText, variant.fontScale);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await setDisplay(variant);
    if (!variant.isFullLength) return;

    const fullHeight = variant.height + (await page.evaluate(measureScrollOverflow));
    await setDisplay({ ...variant, height: Math.min(fullHeight, MAX_FULL_LENGTH_HEIGHT) });
  };
}
