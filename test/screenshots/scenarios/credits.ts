import { addPurchasedCredits, addRewardedCredit, refundCredit } from '@cytally/domain';
import type { Page } from '../../browser';
import { createSpendSteps, seedCredits, type CreditStep } from '../../browser/credits';
import {
  abortCallable,
  blockCallable,
  reportOffline,
  stubCallableResult,
} from '../../browser/network-stubs';
import { openSignedInApp } from '../../browser/sign-in';
import { buildBalance } from '../../fixtures/credits';
import type { Scenario } from '../scenario';

const watchAd: CreditStep = (state, now) =>
  addRewardedCredit(state, `ad-${state.ledgerSequence}`, now);

const TYPICAL_STEPS: CreditStep[] = [
  ...createSpendSteps(2),
  (state, now) => refundCredit(state, { bucket: 'free', delta: -1, ref: 'failed' }, now),
  (state, now) => addPurchasedCredits(state, { purchaseHash: 'pack', creditCount: 10 }, now),
  watchAd,
  ...createSpendSteps(1),
];

function openCredits(page: Page, steps = TYPICAL_STEPS) {
  return openSignedInApp(page, {
    url: '/credits',
    device: async (user) => {
      await seedCredits(user.id, steps);
      return {};
    },
  });
}

async function openLoadedCredits(page: Page, steps?: CreditStep[]) {
  await openCredits(page, steps);
  await page.getByTestId('ledger-row').first().waitFor();
}

async function orderPack(page: Page, paymentMethod: RegExp, expectedText: string) {
  await page.getByRole('button', { name: 'Buy 30 credits' }).click();
  await page.getByRole('radio', { name: paymentMethod }).click();
  await page.getByRole('button', { name: 'Pay $6.99' }).click();
  await page.getByText(expectedText).scrollIntoViewIfNeeded();
}

export const scenarios: Scenario[] = [
  { name: 'not-set-up', url: '/credits?backend=none' },
  { name: 'balance', launch: (page) => openLoadedCredits(page) },
  { name: 'signed-out', url: '/credits' },
  {
    name: 'loading',
    async launch(page) {
      await blockCallable(page, 'getBalance');
      await openCredits(page);
      await page.getByLabel('Loading your balance').waitFor();
    },
  },
  {
    name: 'error',
    async launch(page) {
      await abortCallable(page, 'getBalance');
      await openCredits(page);
      await page.getByText('Credits could not be loaded').waitFor();
    },
  },
  {
    name: 'offline',
    async launch(page) {
      await openLoadedCredits(page);
      await page.context().setOffline(true);
      await page.getByText('Buying needs a connection.').waitFor();
    },
  },
  {
    name: 'offline-without-balance',
    url: '/credits',
    device: { user: { id: 'resident', email: 'resident@lab.example' } },
    beforeOpen: reportOffline,
    prepare: (page) => page.getByText('Your balance appears here').waitFor(),
  },
  {
    name: 'unavailable',
    async launch(page) {
      const availability = { insights: true, rewardedAds: false, stores: [] };
      const balance = buildBalance({ free: 0, paid: 0, ledgerSequence: 6, availability });
      await stubCallableResult(page, 'getBalance', balance);
      await openLoadedCredits(page, createSpendSteps(5));
    },
  },
  {
    name: 'ad-limit-and-pending-purchase',
    async launch(page) {
      await openLoadedCredits(page, [...Array(5).fill(watchAd), ...createSpendSteps(6)]);
      await orderPack(page, /Slow test card/, '30 credits waiting for payment');
    },
  },
  {
    name: 'ad-failed',
    async launch(page) {
      await openLoadedCredits(page);
      await page.getByRole('button', { name: /Watch an ad/ }).click();
      await page.getByRole('button', { name: 'Simulate an ad error' }).click();
      await page.getByText('No ad could be shown').waitFor();
    },
  },
  {
    name: 'purchase-failed',
    async launch(page) {
      await openLoadedCredits(page);
      await orderPack(page, /Expired test card/, 'could not complete the purchase');
    },
  },
  {
    name: 'purchase-unconfirmed',
    async launch(page) {
      await abortCallable(page, 'verifyPurchase');
      await openLoadedCredits(page);
      await orderPack(page, /^Test card/, '30 credits on the way');
    },
  },
];
