import { getVersionExpiry, type OverwrittenVersion } from '@cytally/domain';
import { router } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import History from 'lucide-react-native/icons/history';
import { Button, formatDateTime, formatDay, Notice } from '@/components';
import type { CaseEntry } from '@/stores/case-store';
import { useUser } from '@/stores/store-hooks';
import { useConflictCopies, useOverwrittenVersions } from '../use-review-items';
import { useSyncNow } from '../use-sync-now';
import { useRefusalMessage } from '../use-sync-status';
import { LocalCaseNotice } from './LocalCaseNotice';

interface CaseSyncNoticesProps {
  entry: CaseEntry;
}

function RefusalNotice({ message }: { message: string }) {
  const { isSyncing, syncNow } = useSyncNow();
  return (
    <Notice
      tone="error"
      title="Not uploaded"
      message={`${message} It is safe on this device, and Cytally keeps trying.`}
      actions={
        <Button label="Try now" variant="outline" isCompact isBusy={isSyncing} onPress={syncNow} />
      }
    />
  );
}

function ConflictNotice({ title, copyId }: { title: string; copyId: string }) {
  return (
    <Notice
      tone="warning"
      icon={Files}
      title={title}
      message="Two devices changed the case within a minute. The earlier change was kept as a copy."
      actions={
        <Button
          label="Compare versions"
          variant="outline"
          isCompact
          onPress={() => router.navigate(`/cases/${copyId}/conflict`)}
        />
      }
    />
  );
}

function OverwrittenNotice({ version }: { version: OverwrittenVersion }) {
  return (
    <Notice
      tone={version.isReviewed ? 'neutral' : 'warning'}
      icon={History}
      title="An edit was replaced"
      message={`You can restore the version of ${formatDateTime(version.savedCase.updatedAt)} on this device until ${formatDay(getVersionExpiry(version))}.`}
      actions={
        <Button
          label="Compare and restore"
          variant="outline"
          isCompact
          onPress={() => router.navigate(`/sync/${version.editId}`)}
        />
      }
    />
  );
}

/** For Case Detail, as siblings in a column with a gap. */
export function CaseSyncNotices({ entry: { record, savedCase } }: CaseSyncNoticesProps) {
  const user = useUser();
  const refusalMessage = useRefusalMessage(record);
  const copies = useConflictCopies(savedCase.id);
  const versions = useOverwrittenVersions(savedCase.id);
  return (
    <>
      {refusalMessage && <RefusalNotice message={refusalMessage} />}
      {savedCase.conflictOf && (
        <ConflictNotice title="This is a conflict copy" copyId={savedCase.id} />
      )}
      {copies.map(({ savedCase: { id } }) => (
        <ConflictNotice key={id} title="This case has a conflict copy" copyId={id} />
      ))}
      {versions.map((version) => (
        <OverwrittenNotice key={version.editId} version={version} />
      ))}
      {user && record.ownerId === null && <LocalCaseNotice caseId={savedCase.id} user={user} />}
    </>
  );
}
