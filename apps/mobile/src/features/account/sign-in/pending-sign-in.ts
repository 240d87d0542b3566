import { SCHEMA_VERSION, storedRecordSchema, timestampSchema } from '@cytally/domain';
import * as z from 'zod';
import type { RecordStorage } from '@/stores/record-storage';

const PENDING_SIGN_IN_KEY = 'pending-sign-in';

const pendingSignInSchema = z.object({
  email: z.string(),
  requestedAt: timestampSchema,
  /** The cases that the user agreed to upload. */
  caseIds: z.array(z.string()).readonly(),
});
const recordSchema = storedRecordSchema.extend(pendingSignInSchema.shape);

/** A code request of this device. It is stored because the link may relaunch the app. */
export type PendingSignIn = z.infer<typeof pendingSignInSchema>;

export function readPendingSignIn(storage: RecordStorage): Promise<PendingSignIn | null> {
  return storage.readRecord(PENDING_SIGN_IN_KEY, recordSchema);
}

export function writePendingSignIn(storage: RecordStorage, request: PendingSignIn): void {
  void storage.writeRecord(PENDING_SIGN_IN_KEY, {
    ...request,
    schemaVersion: SCHEMA_VERSION,
    ownerId: null,
  });
}

export function removePendingSignIn(storage: RecordStorage): void {
  void storage.removeRecord(PENDING_SIGN_IN_KEY);
}
