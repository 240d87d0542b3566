import { hasUnresolvedWbc, replayEventLog, type Draft } from '@cytally/domain';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useForm, type ResolverResult, type UseFormReturn } from 'react-hook-form';
import { useToast } from '@/components';
import { useStores } from '@/stores/store-hooks';

export type CaseFormValues = Pick<
  Draft,
  'identifier' | 'specimenSource' | 'notes' | 'wbcText' | 'isWbcConfirmed' | 'wbcExcludesNrbc'
>;

export type CaseForm = UseFormReturn<CaseFormValues>;

/** The fields of a draft as a form. Every change is written to the draft, and renders no screen. */
export function useCaseForm(draft: Draft) {
  const { drafts, caseActions } = useStores();
  const showToast = useToast();
  const tally = useMemo(() => replayEventLog(draft.eventLog), [draft.eventLog]);
  const hasExited = useRef(false);
  const { identifier, specimenSource, notes, wbcText, isWbcConfirmed, wbcExcludesNrbc } = draft;
  const form = useForm<CaseFormValues>({
    defaultValues: { identifier, specimenSource, notes, wbcText, isWbcConfirmed, wbcExcludesNrbc },
    resolver: (values): ResolverResult<CaseFormValues> =>
      hasUnresolvedWbc({ ...draft, ...values })
        ? { values: {}, errors: { wbcText: { type: 'unresolved' } } }
        : { values, errors: {} },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => drafts.updateDraft(draft.id, values),
      }),
    [form, drafts, draft.id],
  );

  /** The screen takes touches while it animates away, so only the first exit runs. */
  const exitOnce = useCallback((exit: () => void) => {
    if (hasExited.current) return;
    hasExited.current = true;
    exit();
  }, []);

  /** `navigate` runs at once, without waiting for storage. An invalid field gets the focus instead. */
  function saveCase(navigate: () => void): void {
    if (tally.total === 0) return;
    const submitForm = form.handleSubmit(
      (values) =>
        exitOnce(() => {
          // Sync can change the stored draft's base revision while the form is open.
          const latestDraft = { ...(drafts.getDraft(draft.id) ?? draft), ...values };
          void caseActions.saveDraft(latestDraft).then(() => showToast('Case saved'));
          navigate();
        }),
      () => showToast('Not saved yet. Check the WBC.', 'error'),
    );
    void submitForm();
  }

  return { form, tally, saveCase, exitOnce };
}
