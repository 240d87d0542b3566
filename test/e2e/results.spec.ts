import { expect, openApp, test } from '../browser';
import { openCounter } from '../browser/counter';
import { pressKey, typeKeys } from '../browser/keyboard';
import { buildDraft } from '../fixtures/cases';

const ANC_COUNTS = { segmented_neutrophil: 33, band: 1, lymphocyte: 66 };

async function openResult(page, draftFields = {}) {
  const draft = buildDraft({ stage: 'result', counts: ANC_COUNTS, ...draftFields });
  await openApp(page, { device: { drafts: [draft] }, url: `/count/${draft.id}/result` });
}

test('acceptance check 5: 60 myeloid and 20 erythroid cells give an M:E ratio of 3.00', async ({
  page,
}) => {
  await openCounter(page, { panel: 'marrow', target: 500 });
  await typeKeys(page, 'xrvcdf'.repeat(10) + '1234'.repeat(5));

  await page.getByTestId('finish-count').click();

  await expect(page.getByTestId('me-ratio')).toHaveText('3.00');
});

test('a run of smears needs only the keyboard', async ({ page }) => {
  await openCounter(page, { counts: { band: 99 } });
  await pressKey(page, 'f');
  await expect(page.getByTestId('continue-count')).toBeEnabled();
  await pressKey(page, 'Enter');
  await expect(page.getByTestId('identifier-input')).toBeFocused();

  await typeKeys(page, 'H27-20931');
  await pressKey(page, 'Enter');

  await expect(page.getByText('Case saved')).toBeVisible();
  await expect(page.getByTestId('counter-total')).toHaveText('0');
  await typeKeys(page, 'fs');
  await expect(page.getByTestId('counter-total')).toHaveText('2');
  await page.goto('/cases');
  await expect(page.getByRole('button', { name: 'H27-20931' })).toBeVisible();
});

test('a WBC with a decimal comma gives an ANC that the saved case keeps', async ({ page }) => {
  await openResult(page);
  await page.getByTestId('wbc-input').pressSequentially('9,2');

  await page.getByTestId('save-case').click();
  await expect(page.getByText('Case saved')).toBeVisible();
  await page.reload();

  await expect(page.getByTestId('anc-value')).toHaveText('3.13');
});

test('a WBC that blocks Save is scrolled into view with its message', async ({ page }) => {
  await openResult(page, { wbcText: '4,500' });

  await page.getByTestId('save-case').click();

  await expect(page.getByText('could be a count per µL')).toBeInViewport();
});
