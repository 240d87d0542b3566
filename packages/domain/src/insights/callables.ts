import * as z from 'zod';
import { balanceSchema } from '../credits/balance';
import { insightSchema } from './insight';

/** A single Firestore path segment. */
const documentIdSchema = z.string().regex(/^[A-Za-z0-9][^/]{0,99}$/);

export const generateInsightRequestSchema = z.object({
  caseId: documentIdSchema,
  /** Chosen by the device and kept for every retry. A repeat returns the stored state. */
  requestId: documentIdSchema,
  countsHash: z.string().max(200),
});
export type GenerateInsightRequest = z.infer<typeof generateInsightRequestSchema>;

export const generateInsightResponseSchema = z.object({
  /** `running` only in the answer to a repeat, while the first call still holds the lease. */
  insight: insightSchema,
  balance: balanceSchema,
});
export type GenerateInsightResponse = z.infer<typeof generateInsightResponseSchema>;

/** A refused request costs nothing. */
export type InsightRefusalReason =
  | 'model_not_configured'
  /** Not uploaded, or deleted. A deletion during the run also ends here, after a refund. */
  | 'case_not_found'
  | 'counts_changed'
  | 'too_few_cells'
  | 'no_credits'
  /** `requestId` already paid for an insight of another case. */
  | 'request_id_used';
