import { assignKey, DEFAULT_KEY_MAP } from '@cytally/domain';
import type { Page } from '@playwright/test';
import type { Scenario } from '../scenario';

const SHEET_ANIMATION_MS = 300;

async function openSheet(page: Page, buttonName: string) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.waitForTimeout(SHEET_ANIMATION_MS);
}

export const scenarios: Scenario[] = [
  { name: 'main', url: '/settings' },
  { name: 'disclaimer', url: '/settings', prepare: (page) => openSheet(page, 'Professional use') },
  { name: 'privacy', url: '/settings/privacy' },
  { name: 'voice', url: '/settings/voice', device: { settings: { voiceLocale: 'de-DE' } } },
  {
    name: 'keys',
    url: '/settings/keys',
    device: { settings: { keyMap: assignKey(DEFAULT_KEY_MAP, 'lymphocyte', 'L') } },
  },
  {
    name: 'key-conflict',
    url: '/settings/keys',
    async prepare(page) {
      await openSheet(page, 'Lymphocyte, key S');
      await page.keyboard.press('f');
      await page.getByRole('button', { name: 'Swap keys' }).waitFor();
    },
  },
];
