import { assignKey, DEFAULT_KEY_MAP } from '@cytally/domain';
import type { Page } from '@playwright/test';
import { pressKey } from '../../browser/keyboard';
import { failStorageWrites } from '../../browser/storage';
import type { Scenario } from '../scenario';

async function openSheet(page: Page, buttonName: string) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.locator('[aria-modal=true]').last().waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'main', url: '/settings' },
  { name: 'disclaimer', url: '/settings', prepare: (page) => openSheet(page, 'Professional use') },
  {
    name: 'write-failure',
    url: '/settings',
    async prepare(page) {
      await failStorageWrites(page);
      await page.getByRole('radio', { name: 'Strong' }).click();
      await page.getByText('free some storage').last().waitFor();
    },
  },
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
      await pressKey(page, 'f');
      await page.getByRole('button', { name: 'Swap keys' }).waitFor();
    },
  },
];
