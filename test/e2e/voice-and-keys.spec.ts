import { expect, test } from '../browser';
import { openCounter } from '../browser/counter';
import { pressKey } from '../browser/keyboard';
import { sayWords, toggleVoice } from '../browser/voice';

test('spoken cells count, and no banner moves a tile', async ({ page }) => {
  await openCounter(page);
  const tile = page.getByTestId('cell-tile-lymphocyte');
  const tileBox = await tile.boundingBox();

  await toggleVoice(page);
  await sayWords(page, 'seg seg lymph band neutrophil undo');
  await sayWords(page, 'two segs');

  await expect(page.getByText('not recognized')).toBeVisible();
  await expect(page.getByTestId('counter-total')).toHaveText('3');
  expect(await tile.boundingBox()).toEqual(tileBox);
});

test('a remapped key counts its cell, and the previous key does not', async ({ page }) => {
  await openCounter(page, { counts: { band: 1 } });
  const counterUrl = page.url();
  await page.goto('/settings/keys');
  await page.getByRole('button', { name: 'Lymphocyte, key S' }).click();
  await page.getByText('Key for Lymphocyte').waitFor();
  await pressKey(page, 'Numpad7');
  await page.getByText('Key for Lymphocyte').waitFor({ state: 'hidden' });

  await page.goto(counterUrl);
  await page.getByTestId('counter-total').waitFor();
  await pressKey(page, 's');
  await pressKey(page, 'Numpad7');

  await expect(page.getByTestId('counter-total')).toHaveText('2');
  await expect(page.getByTestId('undo-event')).toContainText('Lymph');
});

test('a counted cell plays its decoded sound file', async ({ page }) => {
  await page.addInitScript(() => {
    AudioBufferSourceNode.prototype.start = function recordDuration() {
      document.body.dataset.soundDuration = this.buffer?.duration.toFixed(2);
    };
  });
  await openCounter(page, {}, { settings: { sounds: 'pitch' } });

  await pressKey(page, 'f');

  await expect(page.locator('body')).toHaveAttribute('data-sound-duration', '0.08');
});
