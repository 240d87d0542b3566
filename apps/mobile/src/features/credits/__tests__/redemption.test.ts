import { onlineManager, QueryClient } from '@tanstack/react-query';
import { RefusalError } from '@/services/backend';
import { createFakeBilling, createFakeCredits } from '@test/fakes/fake-credits';
import { advanceTimers, ANA, BEN, createDeferred, loadFakeDevice } from '@test/fakes/fake-device';
import { ACCOUNT_TOKEN, buildBalance } from '@test/fixtures/credits';
import { createBalanceCache } from '../balance-query';
import { createPurchaseQueue } from '../purchase-queue';
import { createRewardQueue } from '../reward-queue';

const HOUR_MS = 3_600_000;
const PURCHASE = { productId: 'credits_30', receipt: 'receipt-1', isPending: false };

let stopFunctions = [];
const stopQueues = () => stopFunctions.forEach((stop) => stop());

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});
afterEach(stopQueues);

/** Launches Ana's device, and ends the previous launch. `values` is that launch's storage. */
async function launchDevice({
  values = undefined,
  billing = createFakeBilling(),
  service = createFakeCredits(),
} = {}) {
  stopQueues();
  const { storage, stores } = await loadFakeDevice(values ?? { user: ANA });
  const queryClient = new QueryClient();
  const balanceCache = createBalanceCache(queryClient);
  const showMessage = jest.fn();
  const dependencies = { ...stores, billing, service, balanceCache, showMessage };
  const rewards = createRewardQueue(dependencies);
  const purchases = createPurchaseQueue(dependencies);
  stopFunctions = [rewards.startTask(), purchases.startTask()];
  await advanceTimers();
  const getBalance = () => queryClient.getQueryData([ANA.id, 'balance']);
  return { ...dependencies, values: storage.values, rewards, purchases, getBalance };
}

function createRefusingService(reason: string) {
  const service = createFakeCredits();
  service.verifyPurchase.mockRejectedValue(new RefusalError(reason));
  service.claimRewardedAd.mockRejectedValue(new RefusalError(reason));
  return service;
}

describe('rewards', () => {
  test('a claim is repeated with the same token until it is answered', async () => {
    const device = await launchDevice();
    device.service.claimRewardedAd.mockRejectedValueOnce(new Error('functions/internal'));

    await device.rewards.addReward(ANA.id, 'token');
    await advanceTimers(HOUR_MS);

    expect(device.service.claimRewardedAd.mock.calls).toEqual([
      ['ana', { rewardToken: 'token' }],
      ['ana', { rewardToken: 'token' }],
    ]);
  });

  test('a reward earned as the connection drops is claimed after a restart', async () => {
    const firstLaunch = await launchDevice();
    onlineManager.setOnline(false);
    await firstLaunch.rewards.addReward(ANA.id, 'token');
    stopQueues();
    onlineManager.setOnline(true);

    const device = await launchDevice({ values: firstLaunch.values });

    expect(device.getBalance().free).toBe(5);
    expect(device.values.has('rewards:ana')).toBe(false);
  });

  test('a reward is not claimed for another user', async () => {
    const device = await launchDevice();
    await device.account.setUser(BEN);

    await device.rewards.addReward(ANA.id, 'token');

    expect(device.service.claimRewardedAd).not.toHaveBeenCalled();
  });

  test('a reward over the daily limit is dropped with a message', async () => {
    const device = await launchDevice({ service: createRefusingService('daily_ad_limit') });

    await device.rewards.addReward(ANA.id, 'token');
    await advanceTimers(HOUR_MS);

    expect(device.showMessage.mock.calls).toEqual([
      ['Today’s ad limit was reached, so no credit was added', 'warning'],
    ]);
  });
});

describe('purchases', () => {
  test('an order carries the account token of the buyer', async () => {
    const device = await launchDevice();

    await device.purchases.buyPack(ANA.id, ACCOUNT_TOKEN, 'credits_10');

    expect(device.billing.orderProduct.mock.calls).toEqual([['credits_10', ACCOUNT_TOKEN]]);
  });

  test('a purchase is finished only after the server has credited it', async () => {
    const device = await launchDevice();
    const response = createDeferred();
    device.service.verifyPurchase.mockReturnValue(response.promise);

    void device.purchases.buyPack(ANA.id, ACCOUNT_TOKEN, 'credits_10');
    await advanceTimers();
    expect(device.billing.finishPurchase).not.toHaveBeenCalled();

    response.resolve({ outcome: 'credited', creditCount: 10, balance: buildBalance() });
    await advanceTimers();
    expect(device.billing.finishPurchase).toHaveBeenCalledTimes(1);
  });

  test('a canceled order sends nothing', async () => {
    const device = await launchDevice();
    device.billing.orderProduct.mockResolvedValue('canceled');

    await device.purchases.buyPack(ANA.id, ACCOUNT_TOKEN, 'credits_10');

    expect(device.service.verifyPurchase).not.toHaveBeenCalled();
  });

  test('an unfinished purchase is credited at launch', async () => {
    const device = await launchDevice({ billing: createFakeBilling([PURCHASE]) });

    expect(device.getBalance().paid).toBe(40);
  });

  test('a pending purchase is credited when the store approves it', async () => {
    const billing = createFakeBilling([{ ...PURCHASE, isPending: true }]);
    const device = await launchDevice({ billing });
    expect(device.service.verifyPurchase).not.toHaveBeenCalled();

    billing.approvePendingPurchases();
    await advanceTimers();

    expect(device.getBalance().paid).toBe(40);
  });

  test('a store outage is retried', async () => {
    const service = createFakeCredits();
    service.verifyPurchase.mockRejectedValueOnce(new RefusalError('store_unavailable'));
    const device = await launchDevice({ billing: createFakeBilling([PURCHASE]), service });

    await advanceTimers(2000);

    expect(device.getBalance().paid).toBe(40);
  });

  test('a failure to finish is retried', async () => {
    const billing = createFakeBilling([PURCHASE]);
    billing.finishPurchase.mockRejectedValueOnce(new Error('Store disconnected'));
    await launchDevice({ billing });

    await advanceTimers(2000);

    expect(await billing.listUnfinishedPurchases()).toEqual([]);
  });

  test.each([
    ['purchase_other_account', 'other_account'],
    ['purchase_pending', 'pending'],
    ['purchase_invalid', 'invalid'],
    ['store_not_configured', 'unconfirmed'],
    ['signed_out', 'unconfirmed'],
  ])('after %s the purchase stays unfinished, as %s', async (reason, status) => {
    const billing = createFakeBilling([PURCHASE]);

    const device = await launchDevice({ billing, service: createRefusingService(reason) });

    expect(billing.finishPurchase).not.toHaveBeenCalled();
    expect(device.purchases.store.getState().purchases).toEqual([
      { productId: 'credits_30', status },
    ]);
  });

  test.each(['purchase_already_used', 'purchase_refunded', 'purchase_sandbox'])(
    'after %s the purchase is finished',
    async (reason) => {
      const billing = createFakeBilling([PURCHASE]);

      await launchDevice({ billing, service: createRefusingService(reason) });

      expect(billing.finishPurchase.mock.calls).toEqual([[PURCHASE]]);
    },
  );

  test('a late response for an earlier user shows and caches nothing', async () => {
    const service = createFakeCredits();
    const response = createDeferred();
    service.verifyPurchase.mockReturnValueOnce(response.promise);
    const device = await launchDevice({ billing: createFakeBilling([PURCHASE]), service });

    await device.account.setUser(BEN);
    response.resolve({ outcome: 'credited', creditCount: 30, balance: buildBalance() });
    await advanceTimers();

    expect(device.showMessage).not.toHaveBeenCalled();
    expect(device.getBalance()).toBeUndefined();
  });
});

test('an older balance does not replace a newer one', async () => {
  const device = await launchDevice();

  device.balanceCache.setBalance(ANA.id, buildBalance({ free: 2, ledgerSequence: 8 }));
  device.balanceCache.setBalance(ANA.id, buildBalance({ free: 3, ledgerSequence: 7 }));

  expect(device.getBalance().free).toBe(2);
});
