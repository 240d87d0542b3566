import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useUser } from '@/stores/store-hooks';
import { useTheme } from '@/theme';
import { useSyncEngine } from './sync-context';

/** `isSyncing` covers only a sync that the user started, so that polling shows no spinner. */
export function useSyncNow() {
  const engine = useSyncEngine();
  const [isSyncing, setIsSyncing] = useState(false);

  function syncNow(): void {
    setIsSyncing(true);
    void engine.syncNow().finally(() => setIsSyncing(false));
  }

  return { isSyncing, syncNow };
}

/** An element, not a component: on Android the scroll view clones it and becomes its child. */
export function useSyncRefreshControl() {
  const { isSyncing, syncNow } = useSyncNow();
  const { colors, contentColors } = useTheme();
  if (!useUser()) return undefined;
  return (
    <RefreshControl
      refreshing={isSyncing}
      onRefresh={syncNow}
      tintColor={contentColors.neutral}
      colors={[contentColors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
