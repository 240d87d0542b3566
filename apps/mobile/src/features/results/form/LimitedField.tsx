import { TEXT_LIMITS } from '@cytally/domain';
import { Controller } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/components';
import type { CaseForm } from './use-case-form';

export interface LimitedFieldProps extends Omit<TextFieldProps, 'value' | 'ref'> {
  form: CaseForm;
  name: keyof typeof TEXT_LIMITS;
}

/** A text field of the case, with its length limit and character count. */
export function LimitedField({ form, name, ...fieldProps }: LimitedFieldProps) {
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field: { ref, value, onChange } }) => (
        <TextField
          ref={ref}
          value={value}
          maxLength={TEXT_LIMITS[name]}
          hasCharacterCount
          onChangeText={onChange}
          {...fieldProps}
        />
      )}
    />
  );
}
