import {
  areCountsEqual,
  createWorkingCopy,
  formatCellCount,
  isDraftUnchanged,
} from '@cytally/domain';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { Button, ConfirmationSheet, Notice, Screen } from '@/components';
import { CaseRoute } from '@/features/routing/CaseRoute';
import type { CaseEntry } from '@/stores/case-store';
import { useStores } from '@/stores/store-hooks';
import { EmptyCountNotice } from './EmptyCountNotice';
import { IdentifierField } from './form/IdentifierField';
import { SpecimenFields } from './form/SpecimenFields';
import { useCaseForm } from './form/use-case-form';
import { WbcField } from './form/WbcField';

const TITLE = 'Edit details';

function CaseEditor({ entry: { savedCase, record } }: { entry: CaseEntry }) {
  const { drafts } = useStores();
  const { id, mode } = savedCase;
  // A link opens this route without a working copy.
  const [draft] = useState(() => drafts.getDraft(id) ?? createWorkingCopy(savedCase, record));
  useEffect(() => drafts.putDraft(draft), [drafts, draft]);
  const { form, tally, saveCase, exitOnce } = useCaseForm(draft);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isEmpty = tally.total === 0;
  const hasChangedCounts = !areCountsEqual(tally.counts, draft.base?.savedCase.counts ?? {});

  const returnToCase = () => router.dismissTo(`/cases/${id}`);

  function discardChanges(): void {
    setIsConfirmingDiscard(false);
    exitOnce(() => {
      void drafts.removeDraft(id);
      returnToCase();
    });
  }

  function cancelEditing(): void {
    if (isDraftUnchanged({ ...draft, ...form.getValues() })) discardChanges();
    else setIsConfirmingDiscard(true);
  }

  return (
    <Screen
      header={{
        title: TITLE,
        actions: (
          <Button
            isCompact
            variant="plain"
            label="Cancel"
            maxFontScale={1.2}
            onPress={cancelEditing}
          />
        ),
      }}
      footer={
        <Button
          testID="save-case"
          label="Save"
          disabled={isEmpty}
          onPress={() => saveCase(returnToCase)}
        />
      }
    >
      {isEmpty && <EmptyCountNotice />}
      {hasChangedCounts && !isEmpty && (
        <Notice
          tone="warning"
          title="The count has unsaved changes"
          message={`Saving also stores the changed count of ${formatCellCount(tally.total)}, and marks the case as amended.`}
        />
      )}
      <IdentifierField
        form={form}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(mode === 'blood' ? 'wbcText' : 'specimenSource')}
      />
      {mode === 'blood' && <WbcField form={form} nrbcCount={tally.counts.nrbc ?? 0} />}
      <SpecimenFields form={form} mode={mode} />
      <ConfirmationSheet
        isVisible={isConfirmingDiscard}
        isDestructive
        title="Discard your changes?"
        message="The case goes back to its last saved version."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        onConfirm={discardChanges}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}

export function EditCaseScreen() {
  return (
    <CaseRoute title={TITLE}>
      {(entry) => <CaseEditor key={entry.savedCase.id} entry={entry} />}
    </CaseRoute>
  );
}
