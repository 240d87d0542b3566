import { isDraftUnchanged, isVisibleTo, type Draft } from '@cytally/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useStores, useUser } from './store-hooks';

/**
 * The current user's drafts that hold unsaved work, newest first. A screen below the Counter
 * stays mounted, so it follows the store only while focused and adds no work to a counted cell.
 */
export function useOpenDrafts(): Draft[] {
  const draftStore = useStores().drafts;
  const userId = useUser()?.id ?? null;
  const isFocused = useIsFocused();
  const [drafts, setDrafts] = useState(draftStore.getState().drafts);

  useEffect(() => {
    if (!isFocused) return;
    const readDrafts = () => setDrafts(draftStore.getState().drafts);
    readDrafts();
    return draftStore.subscribe(readDrafts);
  }, [draftStore, isFocused]);

  return useMemo(
    () =>
      drafts
        .filter((draft) => isVisibleTo(draft, userId) && !isDraftUnchanged(draft))
        .sort((first, second) => second.createdAt - first.createdAt),
    [drafts, userId],
  );
}
