import * as z from 'zod';
import { CELL_CODES } from '../catalog/cell-types';
import { MODES, PANELS } from '../catalog/panels';
import { ADDITIONAL_CELL_COUNT } from '../counting/count-progress';
import { isValidEventLog, MAX_EVENT_COUNT, MAX_EVENT_LOG_LENGTH } from '../counting/event-log';
import { MAX_WBC_PER_MICROLITER } from '../statistics/wbc-input';
import { storedRecordSchema, timestampSchema } from '../stored-record';

/** In UTF-16 code units, as `String.length`, `TextInput.maxLength` and the Firestore rules count them. */
export const TEXT_LIMITS = { identifier: 40, specimenSource: 60, notes: 4000 } as const;

/** zod's `max` counts code points, so it would accept emoji that the rules deny. */
function createTextSchema(maxLength: number) {
  return z
    .string()
    .refine(
      (text) => text.length <= maxLength,
      `Text is longer than ${maxLength} UTF-16 code units`,
    );
}

export const MAX_TARGET = MAX_EVENT_COUNT + ADDITIONAL_CELL_COUNT;

const cellCountsSchema = z.partialRecord(z.enum(CELL_CODES), z.int().min(0).max(MAX_EVENT_COUNT));

/** The fields that a draft and a saved case share. */
export const countSchema = z.object({
  id: z.string().min(1).max(100),
  panel: z.enum(PANELS),
  /** Null in a free count. */
  target: z.int().min(1).max(MAX_TARGET).nullable(),
  identifier: createTextSchema(TEXT_LIMITS.identifier),
  specimenSource: createTextSchema(TEXT_LIMITS.specimenSource),
  notes: createTextSchema(TEXT_LIMITS.notes),
  eventLog: z.string().max(MAX_EVENT_LOG_LENGTH).refine(isValidEventLog, 'Malformed event log'),
  createdAt: timestampSchema,
});

export const savedCaseSchema = countSchema.extend({
  deleted: z.literal(false),
  status: z.literal('completed'),
  mode: z.enum(MODES),
  autoLabel: createTextSchema(TEXT_LIMITS.identifier),
  /** The replay of `eventLog`, stored so that lists and the server need not replay it. */
  counts: cellCountsSchema,
  wbc: z
    .object({
      perMicroliter: z.int().min(1).max(MAX_WBC_PER_MICROLITER),
      excludesNrbc: z.boolean().nullable(),
    })
    .nullable(),
  updatedAt: timestampSchema,
  /** The time of the first save. */
  completedAt: timestampSchema,
  /** The time of the latest save that changed the counts of a saved case. */
  amendedAt: timestampSchema.nullable(),
  /** On a conflict copy, the ID of the case whose edit won. */
  conflictOf: countSchema.shape.id.nullable(),
});
export type SavedCase = z.infer<typeof savedCaseSchema>;

const tombstoneSchema = savedCaseSchema
  .pick({ id: true, createdAt: true, updatedAt: true })
  .extend({ deleted: z.literal(true) });
type Tombstone = z.infer<typeof tombstoneSchema>;

/** The part of a case that syncs. */
export const caseContentSchema = z.discriminatedUnion('deleted', [
  savedCaseSchema,
  tombstoneSchema,
]);
export type CaseContent = z.infer<typeof caseContentSchema>;

export const MAX_EDIT_ID_COUNT = 50;

/**
 * Each save or deletion has a random edit ID. A version lists its own ID last, after those of the
 * latest versions that it supersedes, so that sync can recognize a write that it already made.
 */
export const editIdsSchema = z.array(countSchema.shape.id).min(1).max(MAX_EDIT_ID_COUNT);

export const caseRecordSchema = storedRecordSchema.extend({
  content: caseContentSchema,
  syncState: z.enum(['local', 'pending', 'synced']),
  /** The server revision that `content` is based on; 0 before the first upload. */
  baseRevision: z.int().nonnegative(),
  editIds: editIdsSchema,
  /** Set on the cases of a deleted account, which sign-in uploads only if the user selects them. */
  isReleased: z.boolean().optional(),
});
export type CaseRecord = z.infer<typeof caseRecordSchema>;

export function createTombstone({ id, createdAt }: CaseContent, now: number): Tombstone {
  return { id, createdAt, updatedAt: now, deleted: true };
}
