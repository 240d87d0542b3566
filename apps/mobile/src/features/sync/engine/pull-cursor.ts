import { SCHEMA_VERSION, storedRecordSchema } from '@cytally/domain';
import * as z from 'zod';
import type { RecordStorage } from '@/stores/record-storage';

const CURSOR_KEY_PREFIX = 'sync-cursor:';

const pullCursorSchema = z.object({
  /** Every write with an earlier `syncedAt` has been pulled. In microseconds since the Unix epoch. */
  sinceMicros: z.int().nonnegative(),
  /** The sum of the revisions pulled from `sinceMicros` on. Null while a pull is incomplete. */
  revisionSum: z.number().nullable(),
  /** Documents that failed validation. A later version of the app may be able to read them. */
  unreadableCaseIds: z.array(z.string()),
});
export type PullCursor = z.infer<typeof pullCursorSchema>;

const cursorRecordSchema = storedRecordSchema.extend({ cursor: pullCursorSchema });

export async function readPullCursor(storage: RecordStorage, userId: string): Promise<PullCursor> {
  const record = await storage.readRecord(CURSOR_KEY_PREFIX + userId, cursorRecordSchema);
  return record?.cursor ?? { sinceMicros: 0, revisionSum: null, unreadableCaseIds: [] };
}

export function writePullCursor(storage: RecordStorage, userId: string, cursor: PullCursor) {
  const record = { schemaVersion: SCHEMA_VERSION, ownerId: userId, cursor };
  return storage.writeRecord(CURSOR_KEY_PREFIX + userId, record);
}

export function removePullCursor(storage: RecordStorage, userId: string): Promise<void> {
  return storage.removeRecord(CURSOR_KEY_PREFIX + userId);
}
