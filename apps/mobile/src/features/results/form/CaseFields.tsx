import type { Mode } from '@cytally/domain';
import { LimitedField } from './LimitedField';
import { QuickPhrases } from './QuickPhrases';
import type { CaseForm } from './use-case-form';
import type { TextFieldProps } from '@/components';

interface CaseFieldsProps {
  form: CaseForm;
  mode: Mode;
  /** Overrides the identifier field's focus and return key. */
  identifierProps?: Omit<Partial<TextFieldProps>, 'value' | 'ref'>;
}

const SOURCE_EXAMPLES: Record<Mode, string> = {
  blood: 'Such as venous blood, EDTA',
  marrow: 'Such as posterior iliac crest',
};

export function CaseFields({ form, mode, identifierProps }: CaseFieldsProps) {
  return (
    <>
      <LimitedField
        form={form}
        name="identifier"
        testID="identifier-input"
        label="Identifier"
        placeholder="Patient or accession number"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('specimenSource')}
        {...identifierProps}
      />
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
