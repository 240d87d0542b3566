import { useStore } from 'zustand';
import { Notice } from '@/components';
import { useStores } from '@/stores/store-hooks';

export function UnreadableRecordsNotice() {
  const recordCount = useStore(
    useStores().storage.status,
    (status) => status.unreadableKeys.length,
  );
  if (recordCount === 0) return null;
  return (
    <Notice
      tone="warning"
      title={
        recordCount === 1
          ? '1 stored record cannot be opened'
          : `${recordCount} stored records cannot be opened`
      }
      message={`Nothing was changed or deleted, and everything else is here. If a newer version of Cytally saved ${recordCount === 1 ? 'it' : 'them'}, update the app.`}
    />
  );
}
