import { expect, test } from '../browser';
import { dropNextResponse, getCallableUrl, listLedgerEntries } from '../browser/credits';
import { openSignedInApp } from '../browser/sign-in';

test('a watched ad adds one free credit, though the first response is lost', async ({ page }) => {
  const user = await openSignedInApp(page, { url: '/credits' });
  await dropNextResponse(page, 'claimRewardedAd');

  await page.getByRole('button', { name: /Watch an ad/ }).click();
  await page.getByRole('button', { name: 'Collect reward' }).click();

  await expect(page.getByTestId('balance-card')).toContainText('6 free');
  await expect(page.getByText('4 of 5 left today')).toBeVisible();
  expect(await listLedgerEntries(user.id)).toEqual(['monthly 5', 'rewarded 1']);
});

test('a bought pack shows in the balance and the history', async ({ page }) => {
  await openSignedInApp(page, { url: '/credits' });

  await page.getByRole('radio', { name: '10 credits, $2.99' }).click();
  await page.getByRole('button', { name: 'Buy 10 credits' }).click();
  await page.getByRole('button', { name: 'Pay $2.99' }).click();

  await expect(page.getByTestId('balance-card')).toContainText('10 purchased');
  await expect(page.getByTestId('ledger-row')).toHaveText([/Credit pack.*\+10/, /Monthly.*\+5/]);
});

test('a purchase that could not be verified is credited at the next launch', async ({ page }) => {
  const user = await openSignedInApp(page, { url: '/credits' });
  await page.route(getCallableUrl('verifyPurchase'), (route) => route.abort());
  await page.getByRole('button', { name: 'Buy 30 credits' }).click();
  await page.getByRole('button', { name: 'Pay $6.99' }).click();
  await expect(page.getByText('30 credits on the way')).toBeVisible();
  await page.goto('about:blank');
  await page.unroute(getCallableUrl('verifyPurchase'));

  await page.goto('/');

  await expect(page.getByTestId('credit-balance')).toContainText('5 free · 30 purchased');
  expect(await listLedgerEntries(user.id)).toEqual(['monthly 5', 'purchase 30']);
});
