import { expect, openApp, test } from '../browser';
import { buildCaseRecord } from '../fixtures/cases';

test('scrolling reaches the oldest of 250 cases', async ({ page }) => {
  const cases = Array.from({ length: 250 }, (_, index) =>
    buildCaseRecord({ identifier: `H27-${index}` }),
  );
  await openApp(page, { device: { cases }, url: '/cases' });
  await page.getByText('250 cases', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(page.getByText('H27-0', { exact: true })).toBeVisible({ timeout: 500 });
  }).toPass();
});
