import { router, useNavigation, type NativeStackNavigationProp } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Replace from 'lucide-react-native/icons/replace';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import {
  Button,
  Columns,
  ConfirmationSheet,
  EmptyState,
  ListGroup,
  ListRow,
  navigateBack,
  Screen,
  Section,
  useToast,
} from '@/components';
import { CaseRoute } from '@/features/routing/CaseRoute';
import type { CaseEntry } from '@/stores/case-store';
import { useCaseEntry, useStores } from '@/stores/store-hooks';
import { UnsavedChangesNotice } from '../components/UnsavedChangesNotice';
import { VersionComparison } from '../components/VersionComparison';
import { applyConflictCopy, hasUnsavedChanges, keepConflictCopy } from '../version-actions';

const TITLE = 'Compare versions';

function ConflictResolution({ copy, originalId }: { copy: CaseEntry; originalId: string }) {
  const stores = useStores();
  // `router` acts after the next render, which would show this screen without its conflict.
  const navigation = useNavigation<NativeStackNavigationProp<Record<string, undefined>>>();
  const showToast = useToast();
  const original = useCaseEntry(originalId);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isBlocked = [copy.savedCase.id, originalId].some((caseId) =>
    hasUnsavedChanges(stores, caseId),
  );

  function keepCopy(): void {
    navigation.goBack();
    void keepConflictCopy(stores, copy);
    showToast('The copy is now a case of its own');
  }

  /** The screen below may be the Case Detail of the copy, which no longer exists. */
  function leaveRemovedCopy(message: string): void {
    navigation.popToTop();
    if (original) router.navigate(`/cases/${originalId}`);
    showToast(message);
  }

  function deleteCopy(): void {
    setIsConfirmingDeletion(false);
    leaveRemovedCopy('Copy deleted');
    void stores.caseActions.deleteCase(copy.record);
  }

  function applyCopy(target: CaseEntry): void {
    leaveRemovedCopy('The copy is now the current version');
    void applyConflictCopy(stores, copy, target);
  }

  const comparison = (
    <VersionComparison
      current={original?.savedCase}
      other={copy.savedCase}
      otherTitle="Copy"
      explanation={
        original
          ? 'Two devices changed this case within a minute. The earlier change was kept as a copy. Compare them, then choose what to keep.'
          : 'The case has been deleted. This change to it was kept as a copy.'
      }
    />
  );

  const choices = (
    <Section title="Choose what to keep">
      <ListGroup>
        <ListRow
          icon={CopyPlus}
          title={original ? 'Keep both' : 'Keep the copy'}
          subtitle="The copy becomes a case of its own."
          hasChevron={false}
          disabled={isBlocked}
          onPress={keepCopy}
        />
        {original && (
          <ListRow
            icon={Replace}
            title="Use the copy"
            subtitle="It replaces the current version, which you can restore for 30 days."
            hasChevron={false}
            disabled={isBlocked}
            onPress={() => applyCopy(original)}
          />
        )}
        <ListRow
          icon={Trash2}
          color="error"
          title="Delete the copy"
          subtitle={original && 'The current version stays as it is.'}
          hasChevron={false}
          disabled={isBlocked}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListGroup>
    </Section>
  );

  return (
    <Screen header={{ title: TITLE }} isWide>
      {isBlocked && <UnsavedChangesNotice />}
      <Columns first={comparison} second={choices} />
      <ConfirmationSheet
        isVisible={isConfirmingDeletion}
        isDestructive
        title="Delete the copy?"
        message="It is removed from all your devices and cannot be restored."
        confirmLabel="Delete copy"
        onConfirm={deleteCopy}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}

function NoConflictScreen() {
  return (
    <Screen header={{ title: TITLE }}>
      <EmptyState
        icon={CircleCheck}
        title="Nothing to compare"
        message="This conflict has been settled."
        action={<Button label="Go back" variant="outline" onPress={navigateBack} />}
      />
    </Screen>
  );
}

/** The route's case is the conflict copy. */
export function ConflictScreen() {
  return (
    <CaseRoute title={TITLE}>
      {(entry) =>
        entry.savedCase.conflictOf === null ? (
          <NoConflictScreen />
        ) : (
          <ConflictResolution copy={entry} originalId={entry.savedCase.conflictOf} />
        )
      }
    </CaseRoute>
  );
}
