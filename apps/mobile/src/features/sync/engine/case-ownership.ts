import { isVisibleTo } from '@cytally/domain';
import type { Stores } from '@/stores/load-stores';
import { removePullCursor } from './pull-cursor';
import { isPendingFor } from './push-cases';

/** Sets the owner of the working copies and overwritten versions that `isSelected` accepts. */
async function transferRelatedRecords(
  { drafts, overwrittenVersions }: Stores,
  isSelected: (ownerId: string | null, caseId: string) => boolean,
  ownerId: string | null,
): Promise<void> {
  for (const draft of drafts.getState().drafts) {
    if (!isSelected(draft.ownerId, draft.id)) continue;
    drafts.putDraft({ ...draft, ownerId, base: draft.base && { ...draft.base, revision: 0 } });
  }
  await Promise.all(
    overwrittenVersions
      .getState()
      .versions.filter((version) => isSelected(version.ownerId, version.savedCase.id))
      .map((version) => overwrittenVersions.putVersion({ ...version, ownerId })),
  );
}

/** Gives the user those of `caseIds` that have no owner, and queues their upload. */
export async function adoptCases(stores: Stores, userId: string, caseIds: readonly string[]) {
  await stores.cases.loadAllCases();
  const { records } = stores.cases.getState();
  const unownedRecords = caseIds
    .flatMap((caseId) => records.get(caseId) ?? [])
    .filter((record) => record.ownerId === null);
  const adoptedIds = new Set(unownedRecords.map((record) => record.content.id));
  await Promise.all([
    transferRelatedRecords(
      stores,
      (ownerId, caseId) => ownerId === null && adoptedIds.has(caseId),
      userId,
    ),
    stores.cases.putRecords(
      unownedRecords.map((record) => ({ ...record, ownerId: userId, syncState: 'pending' })),
    ),
  ]);
}

/** Keeps a deleted account's cases, drafts and working copies on the device, without an owner. */
export async function releaseCases(stores: Stores, userId: string): Promise<void> {
  await Promise.all([stores.cases.loadAllCases(), removePullCursor(stores.storage, userId)]);
  const ownedRecords = [...stores.cases.getState().records.values()].filter(
    (record) => record.ownerId === userId,
  );
  await Promise.all([
    transferRelatedRecords(stores, (ownerId) => ownerId === userId, null),
    stores.cases.removeRecords(ownedRecords.filter(({ content }) => content.deleted)),
    stores.cases.putRecords(
      ownedRecords
        .filter(({ content }) => !content.deleted)
        .map((record) => ({
          ...record,
          ownerId: null,
          syncState: 'local',
          baseRevision: 0,
          isReleased: true,
        })),
    ),
  ]);
}

/** Removes what the current user can see from this device only. A pending deletion still syncs. */
export async function clearLocalData(stores: Stores): Promise<void> {
  const { account, cases, drafts, overwrittenVersions, storage } = stores;
  const userId = account.getUserId();
  // The cursor goes first: without the cases behind it, it would hide them from the next pull.
  await Promise.all([cases.loadAllCases(), userId && removePullCursor(storage, userId)]);
  const removedRecords = [...cases.getState().records.values()].filter(
    (record) =>
      isVisibleTo(record, userId) && !(record.content.deleted && isPendingFor(record, userId)),
  );
  const removedDrafts = drafts.getState().drafts.filter((draft) => isVisibleTo(draft, userId));
  await Promise.all([
    cases.removeRecords(removedRecords),
    overwrittenVersions.removeVersions((version) => isVisibleTo(version, userId)),
    ...removedDrafts.map((draft) => drafts.removeDraft(draft.id)),
  ]);
}
