import { SCHEMA_VERSION, storedRecordSchema } from '@cytally/domain';
import * as z from 'zod';
import type { User } from '@/services/auth-service';
import type { RecordStorage } from '@/stores/record-storage';

// The user ID that each address last had on this device. These records outlive sign-out, as the
// cases of those users do.

const knownAccountSchema = storedRecordSchema.extend({ ownerId: z.string() });

function getKnownAccountKey(email: string): string {
  return `known-account:${email}`;
}

export async function readKnownUserId(
  storage: RecordStorage,
  email: string,
): Promise<string | null> {
  return (await storage.readRecord(getKnownAccountKey(email), knownAccountSchema))?.ownerId ?? null;
}

export function writeKnownAccount(storage: RecordStorage, { id, email }: User): Promise<void> {
  const record = { schemaVersion: SCHEMA_VERSION, ownerId: id };
  return storage.writeRecord(getKnownAccountKey(email), record);
}

export function removeKnownAccount(storage: RecordStorage, email: string): Promise<void> {
  return storage.removeRecord(getKnownAccountKey(email));
}
