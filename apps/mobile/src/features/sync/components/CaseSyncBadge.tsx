import { Badge } from '@/components';
import type { CaseEntry } from '@/stores/case-store';
import { useUser } from '@/stores/store-hooks';
import { useConflictCopies, useOverwrittenVersions } from '../use-review-items';
import { useRefusalMessage } from '../use-sync-status';

interface CaseSyncBadgeProps {
  entry: CaseEntry;
}

export function CaseSyncBadge({ entry: { record, savedCase } }: CaseSyncBadgeProps) {
  const isSignedIn = useUser() !== null;
  const isRefused = useRefusalMessage(record) !== null;
  const hasConflictCopy = useConflictCopies(savedCase.id).length > 0;
  const isOverwritten = useOverwrittenVersions(savedCase.id).some(({ isReviewed }) => !isReviewed);

  if (savedCase.conflictOf) return <Badge label="Conflict copy" tone="error" />;
  if (hasConflictCopy) return <Badge label="Conflict" tone="error" />;
  if (isOverwritten) return <Badge label="Edit replaced" tone="warning" />;
  if (record.syncState === 'pending') {
    return isRefused ? (
      <Badge label="Refused" tone="error" />
    ) : (
      <Badge label="Pending" tone="warning" />
    );
  }
  if (record.syncState === 'synced') return <Badge label="Synced" tone="success" />;
  // While nobody is signed in, every visible case is on this device only, and the pill says so.
  return isSignedIn ? <Badge label="Device only" /> : null;
}
