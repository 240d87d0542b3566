import { getDifferential, getRaisedTarget, type Draft } from '@cytally/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Columns, ListGroup, ListRow, Row, Screen, Section } from '@/components';
import { DraftRoute } from '@/features/routing/DraftRoute';
import { useStores } from '@/stores/store-hooks';
import { useWideLayout } from '@/theme';
import { DeferredContent } from './DeferredContent';
import { EditableResultTable } from './EditableResultTable';
import { EmptyCountNotice } from './EmptyCountNotice';
import { IdentifierField } from './form/IdentifierField';
import { SpecimenFields } from './form/SpecimenFields';
import { useCaseForm, type CaseForm } from './form/use-case-form';
import { ResultSummary } from './ResultSummary';
import { ResultTable } from './ResultTable';

const SAVE_AND_NEXT_LABEL = 'Save and next';

function ResultIdentifierField({ form, onSubmit }: { form: CaseForm; onSubmit: () => void }) {
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  return (
    <IdentifierField
      // `autoFocus` acts on mount, and a preloaded screen receives `focus` after that.
      key={focus}
      form={form}
      autoFocus={focus === 'identifier'}
      hint="Enter or Go saves and starts the next count."
      returnKeyType="go"
      returnKeyLabel={SAVE_AND_NEXT_LABEL}
      onSubmitEditing={onSubmit}
    />
  );
}

/** Memoized, because the route renders again when its preloaded screen is shown. */
const DraftResult = memo(function DraftResult({ draft }: { draft: Draft }) {
  const { drafts, caseActions } = useStores();
  const isWide = useWideLayout();
  const { form, tally, saveCase, exitOnce } = useCaseForm(draft);
  const { id, panel, target } = draft;
  const { counts, total } = tally;
  const differential = useMemo(() => getDifferential({ panel, counts }), [panel, counts]);
  const isEmpty = total === 0;

  const resumeCounting = useCallback(
    (nextTarget: number | null) =>
      exitOnce(() => {
        const hasContinued = nextTarget !== null && total >= nextTarget;
        drafts.updateDraft(id, { stage: 'counting', target: nextTarget, hasContinued });
        router.replace(`/count/${id}`);
      }),
    [exitOnce, drafts, id, total],
  );
  const countMore = useCallback(
    () => resumeCounting(getRaisedTarget(total, target)),
    [resumeCounting, total, target],
  );

  /** Case Detail takes the position of this screen, and stays below `page`. */
  function saveAndOpenCase(page?: 'export' | 'insight'): void {
    saveCase(() => {
      router.dismissTo(`/cases/${id}`);
      if (page) router.push(`/cases/${id}/${page}`);
    });
  }

  function saveAndStartNext(): void {
    saveCase(() => {
      const nextId = caseActions.startCount({ panel, target: draft.initialTarget });
      router.replace(`/count/${nextId}`);
    });
  }

  const specimenSection = (
    <Section title="Specimen and notes">
      <SpecimenFields form={form} mode={differential.mode} />
    </Section>
  );

  return (
    <Screen
      isWide
      header={{
        title: 'Result',
        actions: (
          <Button
            isCompact
            variant="plain"
            label="Resume counting"
            maxFontScale={1.2}
            onPress={() => resumeCounting(target)}
          />
        ),
      }}
      footer={
        <Row>
          <Button
            variant="outline"
            label={SAVE_AND_NEXT_LABEL}
            disabled={isEmpty}
            style={styles.nextButton}
            onPress={saveAndStartNext}
          />
          <Button
            testID="save-case"
            label="Save"
            disabled={isEmpty}
            style={styles.saveButton}
            onPress={() => saveAndOpenCase()}
          />
        </Row>
      }
    >
      {isEmpty && <EmptyCountNotice />}
      <Columns
        first={
          <>
            {/* First, so that a run of smears never scrolls the figures and notices out of view. */}
            <ResultIdentifierField form={form} onSubmit={saveAndStartNext} />
            <ResultSummary differential={differential} target={target} onCountMore={countMore} />
            {isWide && <DeferredContent>{specimenSection}</DeferredContent>}
          </>
        }
        second={
          <DeferredContent>
            {differential.mode === 'blood' ? (
              <EditableResultTable form={form} draft={draft} counts={counts} />
            ) : (
              <ResultTable differential={differential} target={target} />
            )}
            {!isWide && specimenSection}
            <ListGroup>
              <ListRow
                testID="open-export"
                icon={Share}
                title="Export"
                subtitle="PDF or CSV. Saves the case first."
                disabled={isEmpty}
                onPress={() => saveAndOpenCase('export')}
              />
              <ListRow
                testID="open-insight"
                icon={Sparkles}
                title="Get AI insight"
                subtitle="Saves the case first."
                disabled={isEmpty}
                onPress={() => saveAndOpenCase('insight')}
              />
            </ListGroup>
          </DeferredContent>
        }
      />
    </Screen>
  );
});

export function ResultScreen() {
  return <DraftRoute>{(draft) => <DraftResult draft={draft} />}</DraftRoute>;
}

const styles = StyleSheet.create({
  nextButton: { flexShrink: 1 },
  saveButton: { flexGrow: 1 },
});
