import { expect, openApp, test } from '../browser';
import { openCounter } from '../browser/counter';
import { pressKey, typeKeys } from '../browser/keyboard';
import { createTouchscreen } from '../browser/touch';
import { PUBLISHED_BLOOD_COUNTS } from '../fixtures/cases';

const PUBLISHED_PERCENTS = {
  segmented_neutrophil: '83.1',
  lymphocyte: '1.5',
  monocyte: '2.9',
  promyelocyte: '1.5',
  myelocyte: '5.1',
  metamyelocyte: '5.9',
};

test('the published 136-cell differential is counted, saved and found after a restart', async ({
  page,
}) => {
  await openApp(page, { device: null });
  for (const testId of [
    'accept-disclaimer',
    'continue-offline',
    'new-count',
    'panel-ext12',
    'target-free',
    'start-count',
  ]) {
    await page.getByTestId(testId).click();
  }
  const { touchTiles } = await createTouchscreen(page, Object.keys(PUBLISHED_BLOOD_COUNTS));
  for (const [cellCode, count] of Object.entries(PUBLISHED_BLOOD_COUNTS)) {
    for (let index = 0; index < count; index++) await touchTiles(cellCode);
  }
  await page.getByTestId('finish-count').click();
  await page.getByTestId('identifier-input').fill('QSP-45');
  await page.getByTestId('save-case').click();
  await expect(page.getByText('Case saved')).toBeVisible();

  await page.goto('/cases');
  await page.getByTestId('case-search').fill('qsp45');
  await page.getByTestId('case-row').filter({ visible: true }).click();

  for (const [cellCode, percent] of Object.entries(PUBLISHED_PERCENTS)) {
    await expect(
      page.getByTestId(`result-row-${cellCode}`).getByText(percent, { exact: true }),
    ).toBeVisible();
  }
});

test('overlapping touches on two tiles count both', async ({ page }) => {
  await openCounter(page);
  const { touchTiles } = await createTouchscreen(page, ['band', 'monocyte']);

  await touchTiles('band', 'monocyte');

  await expect(page.getByRole('button', { name: /^(Band|Monocyte), 1$/ })).toHaveCount(2);
});

test('two fingers on one tile count two cells', async ({ page }) => {
  await openCounter(page);
  const { touchTiles } = await createTouchscreen(page, ['band']);

  await touchTiles('band', 'band');

  await expect(page.getByTestId('counter-total')).toHaveText('2');
});

test('a tap in the gap between two tiles counts the nearer one', async ({ page }) => {
  await openCounter(page);
  const box = await page.getByTestId('cell-tile-band').boundingBox();

  await page.touchscreen.tap(box.x - 2, box.y + box.height / 2);

  await expect(page.getByRole('button', { name: 'Band, 1' })).toBeVisible();
});

test('taps that go on past the target press nothing on the sheet', async ({ page }) => {
  await page.clock.install();
  await openCounter(page, { counts: { band: 99 } });
  const { touchTiles } = await createTouchscreen(page, ['lymphocyte', 'segmented_neutrophil']);
  await page.clock.pauseAt(Date.now() + 60_000);

  for (let index = 0; index < 4; index++) {
    await touchTiles('lymphocyte');
    await page.clock.runFor(700);
    await touchTiles('segmented_neutrophil');
    await page.clock.runFor(700);
  }

  await expect(page.getByTestId('continue-count')).toBeDisabled();
  await expect(page.getByTestId('counter-total')).toHaveText('100');
});

test('a run of smears needs no touch', async ({ page }) => {
  await openCounter(page, { counts: { band: 99 } });

  await pressKey(page, 'f');
  await pressKey(page, 'Enter');
  await expect(page.getByTestId('identifier-input')).toBeFocused();
  await typeKeys(page, 'H27-1');
  await pressKey(page, 'Enter');
  await expect(page.getByTestId('counter-total')).toHaveText('0');
  await pressKey(page, 's');

  await expect(page.getByTestId('counter-total')).toHaveText('1');
});

test('Space after a tap pauses, and does not count the tapped tile again', async ({ page }) => {
  await openCounter(page);
  await page.getByTestId('cell-tile-band').click();

  await pressKey(page, 'Space');

  await expect(page.getByText('Paused')).toBeVisible();
  await expect(page.getByTestId('counter-total')).toHaveText('1');
});

test('Enter finishes a count whose last cell was tapped', async ({ page }) => {
  await openCounter(page, { counts: { band: 99 } });
  await page.getByTestId('cell-tile-band').tap();

  await pressKey(page, 'Enter');

  await expect(page.getByTestId('identifier-input')).toBeFocused();
});
