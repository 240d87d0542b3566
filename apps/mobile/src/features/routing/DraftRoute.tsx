import { isVisibleTo, type Draft } from '@cytally/domain';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, useEffect, useMemo, type ReactNode } from 'react';
import { NotFoundScreen } from '@/components';
import { useStores, useUser } from '@/stores/store-hooks';

interface DraftRouteProps {
  children: (initialDraft: Draft) => ReactNode;
}

/**
 * Resolves the route's `draftId` once per user. The screen does not re-render on each autosave, and it
 * stays intact while it animates away after its draft has been saved or discarded.
 */
export function DraftRoute({ children }: DraftRouteProps) {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const { drafts } = useStores();
  const userId = useUser()?.id ?? null;
  const draft = useMemo(() => {
    const storedDraft = drafts.getDraft(draftId);
    return storedDraft && isVisibleTo(storedDraft, userId) ? storedDraft : null;
  }, [drafts, draftId, userId]);

  // A count that a signed-in user resumes becomes that user's, so that sign-out hides it. A
  // working copy keeps the owner of its case.
  useEffect(() => {
    if (userId !== null && draft?.ownerId === null && !draft.base) {
      drafts.updateDraft(draft.id, { ownerId: userId });
    }
  }, [drafts, draft, userId]);

  if (draft) return <Fragment key={draftId}>{children(draft)}</Fragment>;
  return (
    <NotFoundScreen
      title="This count is no longer open"
      message="It has been saved as a case or discarded."
    />
  );
}
