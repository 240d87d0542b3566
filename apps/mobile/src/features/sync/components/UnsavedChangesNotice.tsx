import { Notice } from '@/components';

export function UnsavedChangesNotice() {
  return (
    <Notice
      tone="warning"
      title="This case has unsaved changes"
      message="Save or discard them first, then choose a version here."
    />
  );
}
