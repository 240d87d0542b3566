import * as z from 'zod';
import { savedCaseSchema } from '../cases/case';
import { storedRecordSchema, timestampSchema } from '../stored-record';

export const VERSION_RETENTION_DAYS = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

/** A version that another one replaced without a conflict copy. It stays on one device only. */
export const overwrittenVersionSchema = storedRecordSchema.extend({
  editId: z.string(),
  savedCase: savedCaseSchema,
  overwrittenAt: timestampSchema,
  /** True once the user has opened it, or replaced it on purpose. */
  isReviewed: z.boolean(),
});
export type OverwrittenVersion = z.infer<typeof overwrittenVersionSchema>;

export function getVersionExpiry({ overwrittenAt }: OverwrittenVersion): number {
  return overwrittenAt + VERSION_RETENTION_DAYS * DAY_MS;
}
