import {
  balanceSchema,
  generateInsightResponseSchema,
  getCountsHash,
  redemptionResponseSchema,
} from '@cytally/domain';
import { FAKE_MODEL_BASOPHIL_COUNTS } from '../../dev/credits/fake-model-triggers';
import { createFakeReceipt, createFakeRewardToken } from '../../dev/credits/fake-tokens';
import { buildSavedCase } from '../fixtures/cases';
import { getBackendAdmin } from './support/admin';
import { createSignedInClient } from './support/client';

// These tests go through the functions emulator, with the dev entry's fakes.

async function requestInsight(counts: Record<string, number>) {
  const { client, user } = await createSignedInClient();
  const account = getBackendAdmin().firestore.doc(`users/${user.id}`);
  const savedCase = buildSavedCase({ counts });
  const caseReference = account.collection('cases').doc(savedCase.id);
  await caseReference.set(savedCase);
  const request = {
    caseId: savedCase.id,
    requestId: 'first',
    countsHash: getCountsHash(savedCase),
  };
  const response = await client.callFunction(
    'generateInsight',
    request,
    generateInsightResponseSchema,
  );
  return { account, caseReference, response };
}

test('a reward and a purchase add to their buckets', async () => {
  const { client, user } = await createSignedInClient();
  const { accountToken } = await client.callFunction('getBalance', null, balanceSchema);
  const productId = 'credits_30';
  const receipt = createFakeReceipt({
    state: 'purchased',
    productId,
    accountToken,
    transactionId: user.id,
  });

  const reward = { rewardToken: createFakeRewardToken(user.id) };
  await client.callFunction('claimRewardedAd', reward, redemptionResponseSchema);
  const purchase = { store: 'google-play', productId, receipt };
  const response = await client.callFunction('verifyPurchase', purchase, redemptionResponseSchema);

  expect(response.balance).toMatchObject({ free: 6, paid: 30 });
});

test('the fake model fails on its trigger count, and the credit is refunded', async () => {
  const { response } = await requestInsight({
    band: 60,
    basophil: FAKE_MODEL_BASOPHIL_COUNTS.error,
  });

  expect(response).toMatchObject({ insight: { status: 'failed' }, balance: { free: 5 } });
});

test('a tombstone triggers the removal of the insights of its case', async () => {
  const { account, caseReference, response } = await requestInsight({ band: 100 });
  expect(response.insight.status).toBe('done');

  await caseReference.set({ id: caseReference.id, deleted: true });

  const remainingInsights = await new Promise((resolve, reject) => {
    const unsubscribe = account.collection('insights').onSnapshot(({ empty, docs }) => {
      if (!empty) return;
      unsubscribe();
      resolve(docs);
    }, reject);
  });
  expect(remainingInsights).toEqual([]);
});
