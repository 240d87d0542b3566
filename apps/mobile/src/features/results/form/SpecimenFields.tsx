import type { Mode } from '@cytally/domain';
import { LimitedField } from './LimitedField';
import { QuickPhrases } from './QuickPhrases';
import type { CaseForm } from './use-case-form';

interface SpecimenFieldsProps {
  form: CaseForm;
  mode: Mode;
}

const SOURCE_EXAMPLES: Record<Mode, string> = {
  blood: 'Such as venous blood, EDTA',
  marrow: 'Such as posterior iliac crest',
};

/** The specimen source, the notes and their quick phrases. */
export function SpecimenFields({ form, mode }: SpecimenFieldsProps) {
  return (
    <>
      <LimitedField
        form={form}
        name="specimenSource"
        testID="source-input"
        label="Specimen source"
        placeholder={SOURCE_EXAMPLES[mode]}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('notes')}
      />
      <LimitedField
        form={form}
        name="notes"
        testID="notes-input"
        label="Morphology notes"
        placeholder="Type, or pick phrases below"
        multiline
      />
      <QuickPhrases form={form} mode={mode} />
    </>
  );
}
