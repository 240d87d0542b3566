import * as z from 'zod';
import { caseContentSchema, editIdsSchema, type CaseContent, type CaseRecord } from '../cases/case';
import { SCHEMA_VERSION } from '../stored-record';

/** A case on the server. `flattenCaseDocument` gives its stored fields. */
export interface CaseDocument {
  content: CaseContent;
  /** 1 on creation, and 1 higher with each write. */
  revision: number;
  editIds: string[];
}

const syncFieldsSchema = z.object({ revision: z.int().min(1), editIds: editIdsSchema });

/** Returns null when `fields` fail validation or describe another case than `caseId`. */
export function parseCaseDocument(caseId: string, fields: unknown): CaseDocument | null {
  const content = caseContentSchema.safeParse(fields).data;
  const syncFields = syncFieldsSchema.safeParse(fields).data;
  return content?.id === caseId && syncFields ? { content, ...syncFields } : null;
}

/** The fields of `users/{uid}/cases/{id}`, apart from `syncedAt`, which the server sets. */
export function flattenCaseDocument({ content, revision, editIds }: CaseDocument) {
  return { ...content, revision, editIds };
}

export function createSyncedRecord(document: CaseDocument, ownerId: string): CaseRecord {
  return {
    schemaVersion: SCHEMA_VERSION,
    ownerId,
    content: document.content,
    syncState: 'synced',
    baseRevision: document.revision,
    editIds: document.editIds,
  };
}
