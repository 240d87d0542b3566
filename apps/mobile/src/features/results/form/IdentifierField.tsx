import { LimitedField, type LimitedFieldProps } from './LimitedField';

export function IdentifierField(fieldProps: Omit<LimitedFieldProps, 'name' | 'label'>) {
  return (
    <LimitedField
      name="identifier"
      testID="identifier-input"
      label="Identifier"
      placeholder="Patient or accession ID"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
