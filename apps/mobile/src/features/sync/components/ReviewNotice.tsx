import { router } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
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
      icon={Files}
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
