import { randomUUID } from 'node:crypto';
import { getCountsHash, spendCredit, type SavedCase } from '@cytally/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { createFakeReceipt, type FakePurchase } from '../../../dev/credits/fake-tokens';
import { fakeReceiptVerifier, fakeRewardVerifier } from '../../../dev/functions/fake-verifiers';
import { runAccountTransaction } from '../../../functions/src/credits/account-transaction';
import { getAccountToken, getBalance } from '../../../functions/src/credits/balance';
import { claimRewardedAd } from '../../../functions/src/credits/claim-rewarded-ad';
import { grantMonthlyCredits } from '../../../functions/src/credits/monthly-grant';
import { verifyPurchase } from '../../../functions/src/credits/verify-purchase';
import { generateInsight } from '../../../functions/src/insights/generate-insight';
import { buildSavedCase } from '../../fixtures/cases';
import { MODEL_ANSWER } from '../../fixtures/chat-completions';
import { createActiveUser, createTestProject } from './admin';

/** Lowers a balance through the ledger, as `count` earlier insights would have. */
export function spendCredits(
  firestore: Firestore,
  userId: string,
  count: number,
  getNow = Date.now,
) {
  return runAccountTransaction({ firestore, getNow }, userId, (transaction) => {
    for (let index = 0; index < count; index++) {
      const change = spendCredit(transaction.credits, randomUUID(), transaction.now);
      if (!change) throw new Error(`The balance is below count (${count})`);
      transaction.applyCreditChange(change);
    }
  });
}

/** The dependencies of the credit handlers on an empty project, with a manual clock. */
export function createCreditServer() {
  let now = Date.parse('2027-01-08T09:30:00Z');
  const model = {
    name: 'test-model',
    timeoutMs: 45_000,
    generateAnswer: jest.fn().mockResolvedValue(MODEL_ANSWER),
  };
  return {
    ...createTestProject('credits'),
    model,
    getNow: () => now,
    getHmacKey: () => 'test-hmac-key',
    getInsightModel: jest.fn().mockReturnValue(model),
    getReceiptVerifier: jest.fn().mockReturnValue(fakeReceiptVerifier),
    getRewardVerifier: jest.fn().mockReturnValue(fakeRewardVerifier),
    setTime: (isoTime: string) => void (now = Date.parse(isoTime)),
    advanceSeconds: (seconds: number) => void (now += seconds * 1000),
  };
}
export type CreditServer = ReturnType<typeof createCreditServer>;

/** Calls the handlers as `userId`, and reads what they stored without going through them. */
export function createCreditUser(server: CreditServer, userId: string) {
  const reference = server.firestore.doc(`users/${userId}`);
  const auth = { uid: userId };
  return {
    id: userId,
    reference,
    getBalance: () => getBalance(server, { auth }),
    claimReward: (rewardToken: string) => claimRewardedAd(server, { auth, data: { rewardToken } }),
    verifyReceipt: (receipt: string) =>
      verifyPurchase(server, {
        auth,
        data: { store: 'app-store', productId: 'credits_10', receipt },
      }),
    generateInsight: (data: unknown) => generateInsight(server, { auth, data }),
    spendCredits: (count: number) => spendCredits(server.firestore, userId, count, server.getNow),
    createReceipt: (fields: Partial<FakePurchase> = {}) =>
      createFakeReceipt({
        state: 'purchased',
        productId: 'credits_10',
        accountToken: getAccountToken(userId),
        transactionId: 'transaction-1',
        ...fields,
      }),
    /** Returns a request for an insight on the uploaded case. */
    async uploadCase(fields: Partial<SavedCase> = {}) {
      const savedCase = buildSavedCase(fields);
      await reference.collection('cases').doc(savedCase.id).set(savedCase);
      return {
        caseId: savedCase.id,
        requestId: randomUUID(),
        countsHash: getCountsHash(savedCase),
      };
    },
    deleteCase: (caseId: string) =>
      reference.collection('cases').doc(caseId).set({ id: caseId, deleted: true }),
    async readBuckets() {
      const { free, paid } = (await reference.get()).get('credits');
      return { free, paid };
    },
    /** Such as "spend free -1", oldest first. */
    async readLedger() {
      const { docs } = await reference.collection('ledger').orderBy('sequence').get();
      return docs.map((row) => `${row.get('kind')} ${row.get('bucket')} ${row.get('delta')}`);
    },
    async readInsights() {
      const { docs } = await reference.collection('insights').orderBy('revision').get();
      return docs.map((insight) => insight.data());
    },
  };
}
export type CreditUser = ReturnType<typeof createCreditUser>;

/** A new account with its first 5 free credits. */
export async function addCreditUser(server: CreditServer): Promise<CreditUser> {
  const userId = await createActiveUser(server.firestore);
  await grantMonthlyCredits(server, userId);
  return createCreditUser(server, userId);
}

/** Resolves with the reason of a refusal, or with "accepted". Any other error is rethrown. */
export function getRefusalReason(response: Promise<unknown>): Promise<string> {
  return response.then(
    () => 'accepted',
    (error) => error.details?.reason ?? Promise.reject(error),
  );
}
