import { createFakeRewardToken } from '../../dev/credits/fake-tokens';
import { fakeReceiptVerifier } from '../../dev/functions/fake-verifiers';
import { requestDeletion } from '../../functions/src/accounts/account-lifecycle';
import {
  addCreditUser,
  createCreditServer,
  getRefusalReason,
  type CreditServer,
  type CreditUser,
} from './support/credit-server';

jest.mock('firebase-functions/logger');

let server: CreditServer;
let user: CreditUser;

beforeEach(async () => {
  server = createCreditServer();
  user = await addCreditUser(server);
});

describe('claimRewardedAd', () => {
  const rewardToken = createFakeRewardToken('first');

  test('adds one free credit', async () => {
    expect(await user.claimReward(rewardToken)).toMatchObject({
      outcome: 'credited',
      creditCount: 1,
      balance: { free: 6, paid: 0, rewardedAdsLeft: 4 },
    });
  });

  test('earns nothing for a sixth ad, even when all arrive at once', async () => {
    const claims = [...'abcdef'].map((id) => user.claimReward(createFakeRewardToken(id)));

    const reasons = await Promise.all(claims.map(getRefusalReason));

    expect(reasons.sort()).toEqual([...Array(5).fill('accepted'), 'daily_ad_limit']);
    expect(await user.readBuckets()).toEqual({ free: 10, paid: 0 });
  });

  test('earns nothing for a reused token', async () => {
    await user.claimReward(rewardToken);

    expect(await user.claimReward(rewardToken)).toMatchObject({
      outcome: 'already-credited',
      balance: { free: 6, rewardedAdsLeft: 4 },
    });
  });

  test('refuses a token that another account has used', async () => {
    await (await addCreditUser(server)).claimReward(rewardToken);

    expect(await getRefusalReason(user.claimReward(rewardToken))).toBe('reward_already_used');
  });

  test('refuses a token that the verifier rejects', async () => {
    expect(await getRefusalReason(user.claimReward('unknown'))).toBe('reward_invalid');
  });

  test('refuses every token without a verifier, as in production', async () => {
    server.getRewardVerifier.mockReturnValue(null);

    expect(await getRefusalReason(user.claimReward(rewardToken))).toBe('rewards_not_configured');
  });
});

describe('verifyPurchase', () => {
  test.each([
    ['credits_10', 10],
    ['credits_30', 30],
    ['credits_100', 100],
  ] as const)('credits the pack that the store names: %s', async (productId, creditCount) => {
    expect(await user.verifyReceipt(user.createReceipt({ productId }))).toMatchObject({
      outcome: 'credited',
      creditCount,
      balance: { free: 5, paid: creditCount },
    });
  });

  test('multiplies the pack by the quantity', async () => {
    const purchase = await fakeReceiptVerifier.getPurchase({
      productId: 'credits_10',
      receipt: user.createReceipt(),
    });
    server.getReceiptVerifier.mockReturnValue({
      getPurchase: async () => ({ ...purchase, quantity: 3 }),
    });

    expect(await user.verifyReceipt('receipt')).toMatchObject({ creditCount: 30 });
  });

  test('credits a receipt once when it arrives five times at once', async () => {
    await Promise.all(Array.from({ length: 5 }, () => user.verifyReceipt(user.createReceipt())));

    expect(await user.readLedger()).toEqual(['monthly free 5', 'purchase paid 10']);
  });

  test('credits one of two accounts that redeem a transaction at once', async () => {
    const buyers = [user, await addCreditUser(server)];

    const reasons = await Promise.all(
      buyers.map((buyer) => getRefusalReason(buyer.verifyReceipt(buyer.createReceipt()))),
    );

    expect(reasons.sort()).toEqual(['accepted', 'purchase_already_used']);
  });

  test('refuses a receipt that a deleted account has redeemed', async () => {
    const receipt = user.createReceipt();
    await user.verifyReceipt(receipt);
    await requestDeletion(server, { auth: { uid: user.id } });

    const response = (await addCreditUser(server)).verifyReceipt(receipt);

    expect(await getRefusalReason(response)).toBe('purchase_already_used');
  });

  test('names no account in the record that outlives a deletion', async () => {
    await user.verifyReceipt(user.createReceipt());

    const { docs } = await server.firestore.collection('redemptions').get();
    expect(docs.map((redemption) => redemption.data())).toEqual([{ kind: 'purchase' }]);
  });

  test.each([
    [{ state: 'pending' }, 'purchase_pending'],
    [{ state: 'refunded' }, 'purchase_refunded'],
    [{ state: 'sandbox' }, 'purchase_sandbox'],
    [{ state: 'unavailable' }, 'store_unavailable'],
    [{ accountToken: 'other' }, 'purchase_other_account'],
    [{ accountToken: 'other', state: 'refunded' }, 'purchase_refunded'],
    [{ productId: 'credits_1000' }, 'purchase_invalid'],
  ])('earns nothing for %j: %s', async (fields, reason) => {
    expect(await getRefusalReason(user.verifyReceipt(user.createReceipt(fields)))).toBe(reason);
    expect(await user.readBuckets()).toEqual({ free: 5, paid: 0 });
  });

  test('credits a pending purchase once it is paid', async () => {
    await getRefusalReason(user.verifyReceipt(user.createReceipt({ state: 'pending' })));

    expect(await user.verifyReceipt(user.createReceipt())).toMatchObject({ outcome: 'credited' });
  });

  test('credits a sandbox purchase of a listed tester', async () => {
    server.getReceiptVerifier.mockReturnValue({
      ...fakeReceiptVerifier,
      sandboxUserIds: [user.id],
    });

    const response = await user.verifyReceipt(user.createReceipt({ state: 'sandbox' }));

    expect(response.outcome).toBe('credited');
  });

  test('refuses a store that is not configured', async () => {
    server.getReceiptVerifier.mockReturnValue(null);

    expect(await getRefusalReason(user.verifyReceipt('receipt'))).toBe('store_not_configured');
  });
});
