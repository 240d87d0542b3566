import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NotFoundScreen, Screen, SkeletonRows } from '@/components';
import type { CaseEntry } from '@/stores/case-store';
import { useCaseEntry, useCases } from '@/stores/store-hooks';

interface CaseRouteProps {
  /** The header title while the case loads. */
  title: string;
  children: (entry: CaseEntry) => ReactNode;
}

/** Resolves the route's `caseId`, and shows the loading and not-found states. */
export function CaseRoute({ title, children }: CaseRouteProps) {
  const { caseId } = useLocalSearchParams<{ caseId: string }>();
  const entry = useCaseEntry(caseId);
  const isFullyLoaded = useCases((state) => state.isFullyLoaded);

  if (entry) return children(entry);
  if (isFullyLoaded) {
    return (
      <NotFoundScreen
        title="Case not found"
        message="It was deleted, belongs to another account, or has not synced to this device yet."
      />
    );
  }
  return (
    <Screen header={{ title }}>
      <SkeletonRows rowCount={6} label="Loading the case" />
    </Screen>
  );
}
