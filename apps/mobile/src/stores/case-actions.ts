import {
  completeDraft,
  createDraft,
  createEditedRecord,
  createTombstone,
  createWorkingCopy,
  isDraftUnchanged,
  type CaseRecord,
  type CountSetup,
  type Draft,
} from '@cytally/domain';
import type { AccountStore } from './account-store';
import type { AutoLabelStore } from './auto-label-store';
import type { CaseEntry, CaseStore } from './case-store';
import type { DraftStore } from './draft-store';
import type { OverwrittenVersionStore } from './overwritten-version-store';

export interface Environment {
  getNow(): number;
  createId(): string;
}

interface CaseActionDependencies {
  environment: Environment;
  account: AccountStore;
  cases: CaseStore;
  drafts: DraftStore;
  autoLabels: AutoLabelStore;
  overwrittenVersions: OverwrittenVersionStore;
}

/** The operations that move a count between drafts and saved cases. */
export function createCaseActions({
  environment,
  account,
  cases,
  drafts,
  autoLabels,
  overwrittenVersions,
}: CaseActionDependencies) {
  /** Returns the ID of the new draft. */
  function startCount(setup: CountSetup): string {
    const id = environment.createId();
    drafts.putDraft(
      createDraft(setup, { id, ownerId: account.getUserId(), createdAt: environment.getNow() }),
    );
    return id;
  }

  /** Keeps a working copy that holds unsaved changes; otherwise starts from the saved version. */
  function openWorkingCopy({ savedCase, record }: CaseEntry, stage: Draft['stage']): void {
    const draft = drafts.getDraft(savedCase.id);
    const workingCopy =
      draft && !isDraftUnchanged(draft) ? draft : createWorkingCopy(savedCase, record);
    drafts.putDraft({ ...workingCopy, stage });
  }

  /** The case is in memory on return. The promise resolves when it is stored. */
  function saveDraft(draft: Draft): Promise<void> {
    const { records, entries } = cases.getState();
    const record = records.get(draft.id);
    if (record && draft.base && isDraftUnchanged(draft)) return drafts.removeDraft(draft.id);

    const now = environment.getNow();
    const autoLabel =
      draft.base?.savedCase.autoLabel ??
      autoLabels.assignAutoLabel(
        now,
        entries.map((entry) => entry.savedCase.autoLabel),
      );
    // The base is the version that the working copy was opened from, not the stored one: if a pull
    // has changed the case since, sync treats this save as a concurrent edit.
    const base = {
      ownerId: record ? record.ownerId : account.getUserId(),
      baseRevision: draft.base?.revision ?? 0,
      editIds: draft.base?.editIds ?? [],
      isReleased: record?.isReleased,
    };
    const caseWrite = cases.putRecords([
      createEditedRecord(base, completeDraft(draft, { now, autoLabel }), environment.createId()),
    ]);
    return drafts.removeDraft(draft.id, caseWrite);
  }

  /** An owned case leaves a tombstone, which carries the deletion to the user's other devices. */
  async function deleteCase(record: CaseRecord): Promise<void> {
    const tombstone = createTombstone(record.content, environment.getNow());
    await Promise.all([
      drafts.removeDraft(record.content.id),
      overwrittenVersions.removeVersions(({ savedCase }) => savedCase.id === record.content.id),
      record.ownerId === null
        ? cases.removeRecords([record])
        : cases.putRecords([createEditedRecord(record, tombstone, environment.createId())]),
    ]);
  }

  /** Removes the drafts that an app kill left behind after their case was stored. */
  function removeSavedDrafts(): void {
    for (const draft of drafts.getState().drafts) {
      const record = cases.getState().records.get(draft.id);
      if (!record || record.content.deleted) continue;
      const base = {
        revision: record.baseRevision,
        editIds: record.editIds,
        savedCase: record.content,
      };
      if (!draft.base || isDraftUnchanged({ ...draft, base })) void drafts.removeDraft(draft.id);
    }
  }

  return { startCount, openWorkingCopy, saveDraft, deleteCase, removeSavedDrafts };
}
