import * as z from 'zod';
import {
  DAILY_REWARDED_AD_LIMIT,
  INSIGHT_COST,
  MONTHLY_FREE_CREDITS,
  REWARDED_AD_CREDITS,
} from './balance';
import type { LedgerRow } from './ledger';
import { getUtcDay, getUtcMonth } from './utc-calendar';

/** The `credits` field of `users/{uid}`. */
export const creditStateSchema = z.object({
  free: z.int().nonnegative(),
  paid: z.int().nonnegative(),
  ledgerSequence: z.int().nonnegative(),
  /** The latest month whose free credits were granted. */
  grantMonth: z.string().nullable(),
  /** The latest day with a rewarded ad, and the number of ads on that day. */
  rewardedAds: z.object({ day: z.string(), count: z.int().positive() }).nullable(),
});
export type CreditState = z.infer<typeof creditStateSchema>;

export const EMPTY_CREDIT_STATE: CreditState = {
  free: 0,
  paid: 0,
  ledgerSequence: 0,
  grantMonth: null,
  rewardedAds: null,
};

/** A new state and the ledger rows that account for it. The two must be stored atomically. */
export interface CreditChange {
  state: CreditState;
  rows: Omit<LedgerRow, 'userId'>[];
}

export function getLedgerRowId(cause: LedgerRow['kind'] | 'expiry', ref: string): string {
  return `${cause}-${ref}`;
}

type RowFields = Pick<LedgerRow, 'kind' | 'bucket' | 'delta' | 'ref' | 'at'>;

/** The only function that changes a bucket, so that each always equals the sum of its rows. */
function appendRow({ state, rows }: CreditChange, fields: RowFields): CreditChange {
  const { kind, bucket, delta, ref } = fields;
  const id = getLedgerRowId(kind === 'monthly' && delta < 0 ? 'expiry' : kind, ref);
  const sequence = state.ledgerSequence + 1;
  return {
    state: { ...state, [bucket]: state[bucket] + delta, ledgerSequence: sequence },
    rows: [...rows, { id, sequence, ...fields }],
  };
}

/**
 * Expires the unused free credits and grants those of the month of `now`. It changes nothing if
 * that month or a later one has been granted, so a repeat or a lagging clock is harmless.
 */
export function applyMonthlyGrant(state: CreditState, now: number): CreditChange {
  const month = getUtcMonth(now);
  if (state.grantMonth !== null && state.grantMonth >= month) return { state, rows: [] };

  const fields = { kind: 'monthly', bucket: 'free', ref: month, at: now } as const;
  const opened: CreditChange = { state: { ...state, grantMonth: month }, rows: [] };
  const expired = state.free > 0 ? appendRow(opened, { ...fields, delta: -state.free }) : opened;
  return appendRow(expired, { ...fields, delta: MONTHLY_FREE_CREDITS });
}

/** Pays for an insight, with free credits first. Returns null when both buckets are empty. */
export function spendCredit(
  state: CreditState,
  insightId: string,
  now: number,
): CreditChange | null {
  const granted = applyMonthlyGrant(state, now);
  const bucket = granted.state.free >= INSIGHT_COST ? 'free' : 'paid';
  if (granted.state[bucket] < INSIGHT_COST) return null;
  return appendRow(granted, {
    kind: 'spend',
    bucket,
    delta: -INSIGHT_COST,
    ref: insightId,
    at: now,
  });
}

/** Reverses `spendRow` in the bucket that paid, even if the month has changed since. */
export function refundCredit(
  state: CreditState,
  spendRow: Pick<LedgerRow, 'bucket' | 'delta' | 'ref'>,
  now: number,
): CreditChange {
  return appendRow(applyMonthlyGrant(state, now), {
    kind: 'refund',
    bucket: spendRow.bucket,
    delta: -spendRow.delta,
    ref: spendRow.ref,
    at: now,
  });
}

/** The count of the day of `now`. A lagging clock counts against the later day already stored. */
function getRewardedAdUsage({ rewardedAds }: CreditState, now: number) {
  const day = getUtcDay(now);
  return rewardedAds && rewardedAds.day >= day ? rewardedAds : { day, count: 0 };
}

export function getRewardedAdsLeft(state: CreditState, now: number): number {
  return DAILY_REWARDED_AD_LIMIT - getRewardedAdUsage(state, now).count;
}

/** Returns null when the day's limit is reached. */
export function addRewardedCredit(
  state: CreditState,
  rewardHash: string,
  now: number,
): CreditChange | null {
  const { day, count } = getRewardedAdUsage(state, now);
  if (count >= DAILY_REWARDED_AD_LIMIT) return null;
  const counted = { ...state, rewardedAds: { day, count: count + 1 } };
  return appendRow(applyMonthlyGrant(counted, now), {
    kind: 'rewarded',
    bucket: 'free',
    delta: REWARDED_AD_CREDITS,
    ref: rewardHash,
    at: now,
  });
}

export function addPurchasedCredits(
  state: CreditState,
  purchase: { purchaseHash: string; creditCount: number },
  now: number,
): CreditChange {
  return appendRow(applyMonthlyGrant(state, now), {
    kind: 'purchase',
    bucket: 'paid',
    delta: purchase.creditCount,
    ref: purchase.purchaseHash,
    at: now,
  });
}
