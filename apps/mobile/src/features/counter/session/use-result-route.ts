import { router, useNavigation, type NativeStackNavigationProp } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { durationsMs } from '@/theme';
import type { CountSession } from './count-session';
import { selectIsTargetSheetOpen } from './session-context';

const RESULT_ROUTE = 'count/[draftId]/result';

type ResultNavigation = NativeStackNavigationProp<{ [RESULT_ROUTE]: { draftId: string } }>;

/** The stack has no action for this, and would reuse a stale screen on the next navigation. */
function removePreloadedRoutes(navigation: ResultNavigation): void {
  const state = navigation.getState();
  const nextState = { ...state, preloadedRoutes: [] };
  if (state.preloadedRoutes.length > 0) navigation.reset(nextState);
}

/**
 * Returns the function that finishes the count and opens its Result. The Result is mounted off
 * screen while the target sheet is open, and removed when the sheet closes or the tally changes.
 */
export function useResultRoute(session: CountSession, draftId: string) {
  const navigation = useNavigation<ResultNavigation>();
  const tallyAtTarget = useStore(session, (state) =>
    selectIsTargetSheetOpen(state) ? state.tally : null,
  );

  useEffect(() => {
    if (!tallyAtTarget) return undefined;
    // The delay keeps this render out of the sheet's opening animation.
    const timer = setTimeout(
      () => navigation.preload(RESULT_ROUTE, { draftId }),
      durationsMs.enter,
    );
    return () => {
      clearTimeout(timer);
      removePreloadedRoutes(navigation);
    };
  }, [navigation, draftId, tallyAtTarget]);

  return function openResult(focus?: 'identifier'): void {
    if (!session.finishCount()) return;
    // Finishing applies pending spoken words, which can change the tally after the last render.
    if (session.getState().tally !== tallyAtTarget) removePreloadedRoutes(navigation);
    // Unlike `router.replace`, this takes the preloaded route before the effect's cleanup runs.
    navigation.replace(RESULT_ROUTE, { draftId });
    // `replace` ignores the params of a route that is preloaded.
    if (focus) router.setParams({ focus });
  };
}
