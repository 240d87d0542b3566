import * as z from 'zod';
import { timestampSchema } from '../stored-record';

const BUCKETS = ['free', 'paid'] as const;
export type Bucket = (typeof BUCKETS)[number];

/** `users/{uid}/ledger/{id}`. Only the server writes a row, and it never changes one. */
export const ledgerRowSchema = z.object({
  /** Derived from the cause of the row, so that a retry cannot add a second row. */
  id: z.string(),
  userId: z.string(),
  /** The row's position in the account's ledger, from 1 and without gaps. History pages by it. */
  sequence: z.int().positive(),
  /** A negative `monthly` row is the expiry of unused free credits. */
  kind: z.enum(['monthly', 'rewarded', 'purchase', 'spend', 'refund']),
  bucket: z.enum(BUCKETS),
  delta: z.int(),
  /** The month as yyyy-mm, the hash of the reward or purchase, or the insight ID. */
  ref: z.string(),
  at: timestampSchema,
});
export type LedgerRow = z.infer<typeof ledgerRowSchema>;
