import {
  getTotal,
  getTotalCredits,
  INSIGHT_COST,
  MIN_INSIGHT_TOTAL,
  type Balance,
} from '@cytally/domain';
import type { CaseEntry } from '@/stores/case-store';

export type InsightBlocker =
  | 'no_server'
  | 'too_few_cells'
  | 'signed_out'
  | 'case_not_owned'
  | 'model_not_configured'
  | 'no_credits';

interface InsightConditions {
  hasServer: boolean;
  userId: string | undefined;
  entry: Pick<CaseEntry, 'savedCase' | 'record'>;
  balance: Balance | undefined;
  now: number;
}

/**
 * The first thing that stands in the way of a request, or null. When the balance is unknown, or
 * older than its refill, the request is allowed and the server decides.
 */
export function getInsightBlocker({
  hasServer,
  userId,
  entry,
  balance,
  now,
}: InsightConditions): InsightBlocker | null {
  if (!hasServer) return 'no_server';
  if (getTotal(entry.savedCase.counts) < MIN_INSIGHT_TOTAL) return 'too_few_cells';
  if (userId === undefined) return 'signed_out';
  if (entry.record.ownerId !== userId) return 'case_not_owned';
  if (!balance) return null;
  if (!balance.availability.insights) return 'model_not_configured';
  if (getTotalCredits(balance) < INSIGHT_COST && now < balance.nextRefillAt) return 'no_credits';
  return null;
}
