import { addPurchasedCredits, addRewardedCredit, refundCredit } from '@cytally/domain';
import type { Page } from '../../browser';
import {
  createSpendSteps,
  getCallableUrl,
  seedCredits,
  type CreditStep,
} from '../../browser/credits';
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

export const scenarios: Scenario[] = [
  { name: 'balance', launch: (page) => openLoadedCredits(page) },
  { name: 'signed-out', url: '/credits' },
  {
    name: 'loading',
    async launch(page) {
      await page.route(getCallableUrl('getBalance'), () => {});
      await openCredits(page);
      await page.getByLabel('Loading your balance').waitFor();
    },
  },
  {
    name: 'error',
    async launch(page) {
      await page.route(getCallableUrl('getBalance'), (route) => route.abort());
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
    name: 'unavailable',
    async launch(page) {
      const availability = { insights: true, rewardedAds: false, stores: [] };
      const result = buildBalance({ free: 0, paid: 0, ledgerSequence: 6, availability });
      await page.route(getCallableUrl('getBalance'), (route) =>
        route.fulfill({ json: { result } }),
      );
      await openLoadedCredits(page, createSpendSteps(5));
    },
  },
  {
    name: 'ad-limit-and-pending-purchase',
    async launch(page) {
      await openLoadedCredits(page, [...Array(5).fill(watchAd), ...createSpendSteps(6)]);
      await page.getByRole('button', { name: 'Buy 30 credits' }).click();
      await page.getByRole('radio', { name: /Slow test card/ }).click();
      await page.getByRole('button', { name: 'Pay $6.99' }).click();
      await page.getByText('30 credits waiting for payment').waitFor();
    },
  },
];
