import * as z from 'zod';
import { timestampSchema } from '../stored-record';
import { insightInputSchema } from './insight-input';

/** Each limit exceeds the one before it, so that the innermost failure is the one reported. */
export const INSIGHT_TIMEOUTS_MS = {
  model: 45_000,
  function: 90_000,
  client: 100_000,
  lease: 120_000,
} as const;

const sectionItemsSchema = z.array(z.string().trim().min(1).max(1000)).min(1).max(10);

/** The model's answer. Every string is plain text. */
export const insightSectionsSchema = z.object({
  summary: z.string().trim().min(1).max(2000),
  interpretations: sectionItemsSchema,
  followUps: sectionItemsSchema,
});
export type InsightSections = z.infer<typeof insightSectionsSchema>;

const INSIGHT_FAILURE_REASONS = [
  'model_error',
  'model_timeout',
  'model_refusal',
  'malformed_answer',
  'lease_expired',
] as const;
export type InsightFailureReason = (typeof INSIGHT_FAILURE_REASONS)[number];

const insightBaseSchema = z.object({
  /** The `requestId` of the request that created it. */
  id: z.string(),
  caseId: z.string(),
  /** Differs from the case's `getCountsHash` when the insight is based on an earlier count. */
  countsHash: z.string(),
  input: insightInputSchema,
  model: z.string(),
  /** The ID of the ledger's `spend` row. */
  creditLedgerId: z.string(),
  createdAt: timestampSchema,
  /**
   * Rises with every change to any of the account's insights, in commit order. A device that
   * has read up to a revision gets all that is new by querying for higher ones.
   */
  revision: z.int().positive(),
});

/** `users/{uid}/insights/{id}`. A queued request exists only on the device. */
export const insightSchema = z.discriminatedUnion('status', [
  insightBaseSchema.extend({ status: z.literal('running'), leaseExpiresAt: timestampSchema }),
  insightBaseSchema.extend({ status: z.literal('done'), ...insightSectionsSchema.shape }),
  /** A failed insight has always been refunded. */
  insightBaseSchema.extend({
    status: z.literal('failed'),
    failureReason: z.enum(INSIGHT_FAILURE_REASONS),
  }),
]);
export type Insight = z.infer<typeof insightSchema>;
export type RunningInsight = Extract<Insight, { status: 'running' }>;
export type DoneInsight = Extract<Insight, { status: 'done' }>;
