import { balanceSchema } from '@cytally/domain';
import {
  findOrCreateAccount,
  requestDeletion,
} from '../../functions/src/accounts/account-lifecycle';
import { getBalance } from '../../functions/src/credits/balance';
import { purgeGrantMarkers } from '../../functions/src/credits/grant-marker';
import { grantMonthlyCreditsToAll } from '../../functions/src/credits/monthly-grant';
import {
  addCreditUser,
  createCreditServer,
  createCreditUser,
  getRefusalReason,
  type CreditServer,
  type CreditUser,
} from './support/credit-server';

jest.mock('firebase-functions/logger');

const FEBRUARY_START = '2027-02-01T00:00:00Z';

let server: CreditServer;
let user: CreditUser;

async function signUp() {
  return createCreditUser(server, await findOrCreateAccount(server, 'resident@lab.example'));
}

function deleteAccount() {
  return requestDeletion(server, { auth: { uid: user.id } });
}

async function readDocuments(collectionName: string) {
  return (await server.firestore.collection(collectionName).get()).docs.map((item) => item.data());
}

beforeEach(async () => {
  server = createCreditServer();
  user = await signUp();
});

describe('getBalance', () => {
  test('describes a new account', async () => {
    expect(balanceSchema.parse(await user.getBalance())).toEqual({
      free: 5,
      paid: 0,
      nextRefillAt: Date.parse(FEBRUARY_START),
      rewardedAdsLeft: 5,
      rewardedAdsResetAt: Date.parse('2027-01-09T00:00:00Z'),
      ledgerSequence: 1,
      accountToken: expect.any(String),
      availability: { insights: true, rewardedAds: true, stores: ['app-store', 'google-play'] },
    });
  });

  test('reports the services that are not configured', async () => {
    server.getInsightModel.mockReturnValue(null);
    server.getRewardVerifier.mockReturnValue(null);
    server.getReceiptVerifier.mockReturnValue(null);

    const { availability } = await user.getBalance();

    expect(availability).toEqual({ insights: false, rewardedAds: false, stores: [] });
  });

  test('refuses a signed-out caller', async () => {
    expect(await getRefusalReason(getBalance(server, {}))).toBe('signed_out');
  });

  test('does not recreate a deleted account', async () => {
    await deleteAccount();

    expect(await getRefusalReason(user.getBalance())).toBe('account_inactive');
    expect(await server.firestore.collection('users').listDocuments()).toEqual([]);
  });
});

describe('the monthly grant', () => {
  test('is applied once by simultaneous scheduled runs and balance fetches', async () => {
    await user.spendCredits(2);
    server.setTime(FEBRUARY_START);

    await Promise.all([
      grantMonthlyCreditsToAll(server),
      grantMonthlyCreditsToAll(server),
      user.getBalance(),
    ]);

    expect((await user.readLedger()).slice(3)).toEqual(['monthly free -3', 'monthly free 5']);
  });

  test('does not reset a month in use when the schedule runs late', async () => {
    server.setTime('2027-02-03T12:00:00Z');
    await user.spendCredits(2);

    await grantMonthlyCreditsToAll(server);

    expect(await user.readBuckets()).toEqual({ free: 3, paid: 0 });
  });

  test('leaves purchased credits, month after month', async () => {
    await user.verifyReceipt(user.createReceipt());

    for (const month of ['2027-02', '2027-03', '2028-01']) {
      server.setTime(`${month}-01T00:00:00Z`);
      await grantMonthlyCreditsToAll(server);
      expect(await user.readBuckets()).toEqual({ free: 5, paid: 10 });
    }
  });

  test('reaches every account beyond the first page of 100', async () => {
    const account = (await user.reference.get()).data();
    const batch = server.firestore.batch();
    for (let index = 0; index < 100; index++) {
      batch.create(server.firestore.doc(`users/copy-${index}`), account);
    }
    await batch.commit();
    server.setTime(FEBRUARY_START);

    await grantMonthlyCreditsToAll(server);

    const months = (await readDocuments('users')).map(({ credits }) => credits.grantMonth);
    expect(months).toEqual(Array(101).fill('2027-02'));
  });

  test('serves the other accounts before it reports a corrupt one', async () => {
    const corruptUser = await addCreditUser(server);
    await corruptUser.reference.update({ 'credits.free': -1 });
    server.setTime(FEBRUARY_START);

    await expect(grantMonthlyCreditsToAll(server)).rejects.toThrow('failed for 1 documents');
    expect(await user.readLedger()).toHaveLength(3);
  });

  test('skips an account that is being deleted', async () => {
    await user.reference.update({ status: 'deleting' });
    server.setTime(FEBRUARY_START);

    await grantMonthlyCreditsToAll(server);

    expect(await user.readLedger()).toEqual(['monthly free 5']);
  });
});

describe('an account that is deleted and created again', () => {
  test.each([
    ['2027-01-31T23:59:59Z', 0],
    [FEBRUARY_START, 5],
  ])('at %s has %i free credits', async (time, free) => {
    await deleteAccount();
    server.setTime(time);

    expect(await (await signUp()).getBalance()).toMatchObject({ free });
  });

  test.each([
    ['the end of the month', '2027-01-08T09:30:00Z', FEBRUARY_START],
    ['just under 30 days', '2027-01-01T00:00:00Z', '2027-01-30T23:00:00Z'],
  ])('leaves a marker until %s', async (_, deletionTime, expiryTime) => {
    server.setTime(deletionTime);
    await deleteAccount();
    server.setTime(expiryTime);

    const markerCounts = [];
    for (const seconds of [-1, 1]) {
      server.advanceSeconds(seconds);
      await purgeGrantMarkers(server);
      markerCounts.push((await readDocuments('grantMarkers')).length);
    }

    expect(markerCounts).toEqual([1, 0]);
  });
});
