import * as z from 'zod';

export const SCHEMA_VERSION = 1;

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();

/** The fields of every record on the device. `ownerId` is null when no account owns the record. */
export const storedRecordSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  ownerId: z.string().nullable(),
});

/** A record without an owner is visible to everyone on the device, any other only to its owner. */
export function isVisibleTo(record: { ownerId: string | null }, userId: string | null): boolean {
  return record.ownerId === null || record.ownerId === userId;
}
