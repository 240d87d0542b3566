import { router } from 'expo-router';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { Button, Notice } from '@/components';
import { useConflictCopies, useOverwrittenVersions } from '../use-review-items';

/** Tells the user on Home about conflict copies, and about overwritten versions not yet opened. */
export function ReviewNotice() {
  const copyCount = useConflictCopies().length;
  const versionCount = useOverwrittenVersions().filter(({ isReviewed }) => !isReviewed).length;
  const editCount = copyCount + versionCount;
  if (editCount === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={GitCompareArrows}
      title={editCount === 1 ? 'An edit was replaced' : `${editCount} edits were replaced`}
      message="Two devices changed the same case. Nothing was lost."
      actions={
        <Button
          label="Review"
          variant="outline"
          isCompact
          onPress={() => router.navigate('/sync')}
        />
      }
    />
  );
}
