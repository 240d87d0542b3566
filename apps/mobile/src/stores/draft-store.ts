import { draftSchema, isDraftUnchanged, type Draft } from '@cytally/domain';
import { createStore } from 'zustand';
import type { RecordStorage } from './record-storage';

const DRAFT_KEY_PREFIX = 'draft:';

interface DraftState {
  /** The drafts and working copies of every owner. A working copy has the ID of its case. */
  drafts: readonly Draft[];
}

export type DraftStore = Awaited<ReturnType<typeof loadDraftStore>>;

export async function loadDraftStore(storage: RecordStorage, storageKeys: readonly string[]) {
  const draftKeys = storageKeys.filter((key) => key.startsWith(DRAFT_KEY_PREFIX));
  const storedDrafts = await storage.readRecords(draftKeys, draftSchema);
  const store = createStore<DraftState>(() => ({ drafts: storedDrafts }));

  function getDraft(draftId: string): Draft | undefined {
    return store.getState().drafts.find((draft) => draft.id === draftId);
  }

  function listOtherDrafts(draftId: string): Draft[] {
    return store.getState().drafts.filter((draft) => draft.id !== draftId);
  }

  function putDraft(draft: Draft): void {
    void storage.writeRecord(DRAFT_KEY_PREFIX + draft.id, draft);
    store.setState({ drafts: [...listOtherDrafts(draft.id), draft] });
  }

  /** Does nothing when the draft has been saved or discarded. */
  function updateDraft(draftId: string, changes: Partial<Draft>): void {
    const draft = getDraft(draftId);
    if (draft) putDraft({ ...draft, ...changes });
  }

  /** The stored draft outlives `replacementWrite`, so that a crash between the two loses nothing. */
  async function removeDraft(draftId: string, replacementWrite?: Promise<void>): Promise<void> {
    store.setState({ drafts: listOtherDrafts(draftId) });
    await replacementWrite;
    if (!getDraft(draftId)) await storage.removeRecord(DRAFT_KEY_PREFIX + draftId);
  }

  function removeUnchangedDrafts(): void {
    for (const draft of store.getState().drafts.filter(isDraftUnchanged))
      void removeDraft(draft.id);
  }

  return { ...store, getDraft, putDraft, updateDraft, removeDraft, removeUnchangedDrafts };
}
