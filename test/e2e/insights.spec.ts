import type { CellCounts } from '@cytally/domain';
import { INSIGHT_DISCLAIMER } from '@/features/insights/disclaimer';
import { FAKE_MODEL_BASOPHIL_COUNTS } from '../../dev/credits/fake-model-triggers';
import { expect, test, type Page } from '../browser';
import {
  createSpendSteps,
  dropNextResponse,
  listLedgerEntries,
  seedCredits,
} from '../browser/credits';
import { openSignedInApp } from '../browser/sign-in';
import { buildCaseRecord } from '../fixtures/cases';

const LEDGER_WITH_ONE_FREE_CREDIT = ['monthly 5', 'spend -1', 'spend -1', 'spend -1', 'spend -1'];

/** Opens the insight screen of a case that is not uploaded yet, with a balance of 1 free credit. */
async function openInsightScreen(page: Page, counts?: CellCounts) {
  const record = buildCaseRecord(counts && { counts }, { syncState: 'pending' });
  const user = await openSignedInApp(page, {
    url: `/cases/${record.content.id}/insight`,
    async device({ id }) {
      await seedCredits(id, createSpendSteps(4));
      return { cases: [{ ...record, ownerId: id }] };
    },
  });
  await expect(page.getByText('Your balance: 1 credit')).toBeVisible();
  return { user, caseId: record.content.id };
}

test('acceptance check 9: an insight spends the last free credit and shows its sections with the disclaimer', async ({
  page,
}) => {
  const { user } = await openInsightScreen(page);

  await page.getByTestId('generate-insight').click();

  await expect(page.getByTestId('insight-summary')).toContainText('100');
  await expect(page.getByRole('heading', { name: 'Possible interpretations' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Follow-up considerations' })).toBeVisible();
  await expect(page.getByText(INSIGHT_DISCLAIMER)).toBeVisible();
  await expect(page.getByText('Your balance: 0 credits')).toBeVisible();
  expect(await listLedgerEntries(user.id)).toEqual([...LEDGER_WITH_ONE_FREE_CREDIT, 'spend -1']);
});

test('acceptance check 10: an error of the AI service shows as failed and refunds the credit', async ({
  page,
}) => {
  const counts = { segmented_neutrophil: 60, basophil: FAKE_MODEL_BASOPHIL_COUNTS.error };
  const { user } = await openInsightScreen(page, counts);

  await page.getByTestId('generate-insight').click();

  await expect(page.getByText('Insight failed')).toBeVisible();
  await expect(page.getByText('Your credit was refunded.')).toBeVisible();
  await expect(page.getByText('Your balance: 1 credit')).toBeVisible();
  expect(await listLedgerEntries(user.id)).toEqual([
    ...LEDGER_WITH_ONE_FREE_CREDIT,
    'spend -1',
    'refund 1',
  ]);
});

test('a request queued offline spends once on reconnect, though its first response is lost', async ({
  page,
}) => {
  const { user } = await openInsightScreen(page);
  await page.context().setOffline(true);
  await page.getByTestId('generate-insight').click();
  await expect(page.getByRole('button', { name: 'Cancel request' })).toBeVisible();
  await dropNextResponse(page, 'generateInsight');

  await page.context().setOffline(false);

  await expect(page.getByTestId('insight-summary')).toBeVisible();
  expect(await listLedgerEntries(user.id)).toEqual([...LEDGER_WITH_ONE_FREE_CREDIT, 'spend -1']);
});

test('an insight shows in Case Detail on a second device', async ({ page, createDevice }) => {
  const { user, caseId } = await openInsightScreen(page);
  await page.getByTestId('generate-insight').click();
  const summary = await page.getByTestId('insight-summary').innerText();

  const secondDevice = await createDevice();
  await openSignedInApp(secondDevice, { email: user.email, url: `/cases/${caseId}` });

  await expect(secondDevice.getByTestId('insight-summary')).toHaveText(summary);
});
