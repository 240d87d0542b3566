import {
  addPurchasedCredits,
  addRewardedCredit,
  applyMonthlyGrant,
  EMPTY_CREDIT_STATE,
  getRewardedAdsLeft,
  refundCredit,
  spendCredit,
} from '../credit-rules';
import { getNextUtcDayStart, getNextUtcMonthStart } from '../utc-calendar';

const JANUARY_END = Date.parse('2027-01-31T23:59:59.999Z');
const FEBRUARY_START = Date.parse('2027-02-01T00:00:00.000Z');

function buildJanuaryState(overrides = {}) {
  return { ...EMPTY_CREDIT_STATE, grantMonth: '2027-01', ...overrides };
}

function getDeltas(change) {
  return change.rows.map(({ id, bucket, delta }) => [id, bucket, delta]);
}

describe('applyMonthlyGrant', () => {
  it('grants a new account 5 free credits', () => {
    expect(applyMonthlyGrant(EMPTY_CREDIT_STATE, FEBRUARY_START).rows).toEqual([
      {
        id: 'monthly-2027-02',
        sequence: 1,
        kind: 'monthly',
        bucket: 'free',
        delta: 5,
        ref: '2027-02',
        at: 1801440000000,
      },
    ]);
  });

  it('changes nothing in the last millisecond of a granted month', () => {
    expect(applyMonthlyGrant(buildJanuaryState({ free: 2 }), JANUARY_END).rows).toEqual([]);
  });

  it('expires unused free credits before it grants', () => {
    expect(getDeltas(applyMonthlyGrant(buildJanuaryState({ free: 8 }), FEBRUARY_START))).toEqual([
      ['expiry-2027-02', 'free', -8],
      ['monthly-2027-02', 'free', 5],
    ]);
  });

  it('does not accumulate missed months', () => {
    const { state } = applyMonthlyGrant(buildJanuaryState(), Date.parse('2027-06-15'));
    expect(state.free).toBe(5);
  });

  it('changes nothing when the clock lags behind the granted month', () => {
    const state = buildJanuaryState({ grantMonth: '2027-02' });
    expect(applyMonthlyGrant(state, JANUARY_END).rows).toEqual([]);
  });
});

describe('spendCredit', () => {
  it.each([
    [{ free: 1, paid: 10 }, 'free'],
    [{ free: 0, paid: 10 }, 'paid'],
  ])('with %j takes one credit from the %s bucket', (buckets, bucket) => {
    const change = spendCredit(buildJanuaryState(buckets), 'a', JANUARY_END);
    expect(getDeltas(change)).toEqual([['spend-a', bucket, -1]]);
  });

  it('refuses when both buckets are empty', () => {
    expect(spendCredit(buildJanuaryState(), 'a', JANUARY_END)).toBeNull();
  });

  it('uses a grant that is due before purchased credits', () => {
    const { state } = spendCredit(buildJanuaryState({ paid: 10 }), 'a', FEBRUARY_START);
    expect(state).toMatchObject({ free: 4, paid: 10 });
  });
});

describe('refundCredit', () => {
  it.each([
    ['free', { free: 6, paid: 0 }],
    ['paid', { free: 5, paid: 1 }],
  ])('returns a %s credit to its bucket after the month has changed', (bucket, expected) => {
    const spendRow = { bucket, delta: -1, ref: 'a' };
    expect(refundCredit(buildJanuaryState(), spendRow, FEBRUARY_START).state).toMatchObject(
      expected,
    );
  });
});

describe('addRewardedCredit', () => {
  const stateAtLimit = buildJanuaryState({ rewardedAds: { day: '2027-01-30', count: 5 } });

  it('adds one credit to the free bucket', () => {
    const change = addRewardedCredit(buildJanuaryState(), 'a', JANUARY_END);
    expect(getDeltas(change)).toEqual([['rewarded-a', 'free', 1]]);
  });

  it('refuses a sixth ad in a UTC day', () => {
    expect(addRewardedCredit(stateAtLimit, 'a', Date.parse('2027-01-30T23:59:59Z'))).toBeNull();
  });

  it('allows five more from midnight UTC', () => {
    expect(getRewardedAdsLeft(stateAtLimit, Date.parse('2027-01-31T00:00:00Z'))).toBe(5);
  });

  it('keeps the limit when the clock lags behind the stored day', () => {
    expect(addRewardedCredit(stateAtLimit, 'a', Date.parse('2027-01-29T23:59:59Z'))).toBeNull();
  });

  it('does not expire a credit earned before the first grant run of the month', () => {
    const { state } = addRewardedCredit(buildJanuaryState({ free: 3 }), 'a', FEBRUARY_START);
    expect(state.free).toBe(6);
  });
});

it('adds a purchase to the paid bucket', () => {
  const purchase = { purchaseHash: 'a', creditCount: 30 };
  const change = addPurchasedCredits(buildJanuaryState(), purchase, JANUARY_END);
  expect(getDeltas(change)).toEqual([['purchase-a', 'paid', 30]]);
});

it('finds the next month across the end of a year', () => {
  expect(getNextUtcMonthStart(Date.parse('2027-12-31T23:00:00Z'))).toBe(Date.parse('2028-01-01'));
});

it('finds the next day in a leap year', () => {
  expect(getNextUtcDayStart(Date.parse('2028-02-28T00:00:00Z'))).toBe(Date.parse('2028-02-29'));
});
