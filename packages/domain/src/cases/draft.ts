import * as z from 'zod';
import { getPanelMode } from '../catalog/panels';
import { replayEventLog } from '../counting/tally';
import type { WbcMeasurement } from '../statistics/concentrations';
import { areCountsEqual } from '../statistics/totals';
import { formatWbc, MAX_WBC_TEXT_LENGTH, parseWbcInput } from '../statistics/wbc-input';
import { SCHEMA_VERSION, storedRecordSchema } from '../stored-record';
import {
  countSchema,
  editIdsSchema,
  savedCaseSchema,
  type CaseRecord,
  type SavedCase,
} from './case';

/** An unsaved count, or the working copy of a saved case. Drafts never sync. */
export const draftSchema = storedRecordSchema.extend({
  ...countSchema.shape,
  /** The screen on which the draft reopens. */
  stage: z.enum(['counting', 'result']),
  hasContinued: z.boolean(),
  /** The target with which the count started. "Count 100 more" raises only `target`. */
  initialTarget: countSchema.shape.target,
  /** The WBC field as typed, which may be incomplete. */
  wbcText: z.string().max(MAX_WBC_TEXT_LENGTH),
  isWbcConfirmed: z.boolean(),
  wbcExcludesNrbc: z.boolean().nullable(),
  /** On a working copy, the saved version from which it was opened. Its log is not repeated. */
  base: z
    .object({
      revision: z.int().nonnegative(),
      editIds: editIdsSchema,
      savedCase: savedCaseSchema.omit({ eventLog: true }),
    })
    .nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

export type CountSetup = Pick<Draft, 'panel' | 'target'> &
  Partial<Pick<Draft, 'identifier' | 'specimenSource'>>;

export function createDraft(
  { panel, target, identifier = '', specimenSource = '' }: CountSetup,
  { id, ownerId, createdAt }: Pick<Draft, 'id' | 'ownerId' | 'createdAt'>,
): Draft {
  return {
    schemaVersion: SCHEMA_VERSION,
    ownerId,
    id,
    createdAt,
    panel,
    target,
    identifier,
    specimenSource,
    notes: '',
    eventLog: '',
    stage: 'counting',
    hasContinued: false,
    initialTarget: target,
    wbcText: '',
    isWbcConfirmed: false,
    wbcExcludesNrbc: null,
    base: null,
  };
}

export function createWorkingCopy(
  savedCase: SavedCase,
  { ownerId, baseRevision, editIds }: Pick<CaseRecord, 'ownerId' | 'baseRevision' | 'editIds'>,
): Draft {
  const { eventLog, ...baseCase } = savedCase;
  const { id, createdAt, notes, wbc } = savedCase;
  return {
    ...createDraft(savedCase, { id, ownerId, createdAt }),
    notes,
    eventLog,
    hasContinued: savedCase.target !== null && replayEventLog(eventLog).total >= savedCase.target,
    wbcText: wbc ? formatWbc(wbc.perMicroliter) : '',
    isWbcConfirmed: wbc !== null,
    wbcExcludesNrbc: wbc?.excludesNrbc ?? null,
    base: { revision: baseRevision, editIds, savedCase: baseCase },
  };
}

/** Null while the WBC field is empty, invalid or awaiting confirmation. */
export function getDraftWbc(draft: Draft): WbcMeasurement | null {
  const input = parseWbcInput(draft.wbcText);
  if (input.type !== 'valid' || (input.needsConfirmation && !draft.isWbcConfirmed)) return null;
  return { perMicroliter: input.perMicroliter, excludesNrbc: draft.wbcExcludesNrbc };
}

/** True when saving would drop what is typed in the WBC field. */
export function hasUnresolvedWbc(draft: Draft): boolean {
  return draft.wbcText.trim() !== '' && getDraftWbc(draft) === null;
}

/** True for a new count without events, and for a working copy that equals its saved version. */
export function isDraftUnchanged(draft: Draft): boolean {
  if (!draft.base) return draft.eventLog === '';
  const { savedCase } = draft.base;
  const fieldNames = ['panel', 'target', 'identifier', 'specimenSource', 'notes'] as const;
  return (
    fieldNames.every((fieldName) => draft[fieldName] === savedCase[fieldName]) &&
    draft.wbcText === (savedCase.wbc ? formatWbc(savedCase.wbc.perMicroliter) : '') &&
    (getDraftWbc(draft)?.excludesNrbc ?? null) === (savedCase.wbc?.excludesNrbc ?? null) &&
    areCountsEqual(replayEventLog(draft.eventLog).counts, savedCase.counts)
  );
}

/** A length limit can cut an emoji in half. The lone surrogate has no UTF-8 form to upload. */
function cleanText(text: string): string {
  return text.replace(/[\ud800-\udfff]/gu, '').trim();
}

/** `autoLabel` is used only by the first save. */
export function completeDraft(
  draft: Draft,
  { now, autoLabel }: { now: number; autoLabel: string },
): SavedCase {
  const { counts, total } = replayEventLog(draft.eventLog);
  if (total < 1) throw new Error(`Draft ${draft.id} has total ${total}; a case needs at least 1`);
  const previous = draft.base?.savedCase;
  const isAmended = previous !== undefined && !areCountsEqual(previous.counts, counts);
  return {
    id: draft.id,
    deleted: false,
    status: 'completed',
    mode: getPanelMode(draft.panel),
    panel: draft.panel,
    target: draft.target,
    identifier: cleanText(draft.identifier),
    specimenSource: cleanText(draft.specimenSource),
    notes: cleanText(draft.notes),
    autoLabel: previous?.autoLabel ?? autoLabel,
    eventLog: draft.eventLog,
    counts,
    wbc: getDraftWbc(draft),
    createdAt: draft.createdAt,
    updatedAt: now,
    completedAt: previous?.completedAt ?? now,
    amendedAt: isAmended ? now : (previous?.amendedAt ?? null),
    conflictOf: previous?.conflictOf ?? null,
  };
}
