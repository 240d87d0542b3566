import { getVersionExpiry, VERSION_RETENTION_DAYS, type OverwrittenVersion } from '@cytally/domain';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useEffect, useState } from 'react';
import {
  Button,
  ConfirmationSheet,
  formatDay,
  NotFoundScreen,
  Screen,
  SkeletonRows,
  useToast,
} from '@/components';
import { useCaseEntry, useCases, useStores } from '@/stores/store-hooks';
import { UnsavedChangesNotice } from '../components/UnsavedChangesNotice';
import { VersionComparison } from '../components/VersionComparison';
import { useOverwrittenVersions } from '../use-review-items';
import { discardVersion, hasUnsavedChanges, restoreVersion } from '../version-actions';

const TITLE = 'Replaced edit';

function VersionReview({ version }: { version: OverwrittenVersion }) {
  const stores = useStores();
  // `router` acts after the next render, which would show this screen without its version.
  const navigation = useNavigation();
  const showToast = useToast();
  const current = useCaseEntry(version.savedCase.id)?.savedCase;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isBlocked = hasUnsavedChanges(stores, version.savedCase.id);
  const expiryDay = formatDay(getVersionExpiry(version));

  useEffect(() => {
    if (!version.isReviewed)
      void stores.overwrittenVersions.putVersion({ ...version, isReviewed: true });
  }, [stores, version]);

  function handleRestore(): void {
    navigation.goBack();
    void restoreVersion(stores, version);
    showToast('Version restored');
  }

  function handleDiscard(): void {
    setIsConfirmingDiscard(false);
    navigation.goBack();
    void discardVersion(stores, version);
  }

  return (
    <Screen
      header={{
        title: TITLE,
        actions: (
          <Button
            label="Discard"
            variant="plain"
            isCompact
            maxFontScale={1.2}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        ),
      }}
      footer={
        <Button
          label={current ? 'Restore replaced version' : 'Restore case'}
          icon={History}
          disabled={isBlocked}
          onPress={handleRestore}
        />
      }
    >
      {isBlocked && <UnsavedChangesNotice />}
      <VersionComparison
        current={current}
        other={version.savedCase}
        otherTitle={current ? 'Replaced' : 'Saved'}
        explanation={
          current
            ? `The replaced version stays on this device until ${expiryDay}. If you restore it, you can still go back to the current one.`
            : `The case has been deleted. This version of it stays on this device until ${expiryDay}.`
        }
      />
      <ConfirmationSheet
        isVisible={isConfirmingDiscard}
        isDestructive
        title="Discard the replaced version?"
        message="It is stored only on this device, so it cannot be restored afterwards."
        confirmLabel="Discard version"
        onConfirm={handleDiscard}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}

export function OverwrittenVersionScreen() {
  const { editId } = useLocalSearchParams<{ editId: string }>();
  const version = useOverwrittenVersions().find((candidate) => candidate.editId === editId);
  const isFullyLoaded = useCases((state) => state.isFullyLoaded);

  if (!version) {
    return (
      <NotFoundScreen
        title="This version is no longer kept"
        message={`It was restored or discarded, or its ${VERSION_RETENTION_DAYS} days have passed.`}
      />
    );
  }
  if (isFullyLoaded) return <VersionReview version={version} />;
  return (
    <Screen header={{ title: TITLE }}>
      <SkeletonRows rowCount={4} label="Loading the case" />
    </Screen>
  );
}
