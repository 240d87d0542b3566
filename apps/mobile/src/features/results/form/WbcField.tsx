import {
  formatPerMicroliter,
  formatWbc,
  isIncompleteWbcInput,
  MAX_WBC_TEXT_LENGTH,
  parseWbcInput,
} from '@cytally/domain';
import { useController, useWatch } from 'react-hook-form';
import { Button, Notice, RadioCard, Row, Text, TextField } from '@/components';
import type { CaseForm } from './use-case-form';

interface WbcFieldProps {
  form: CaseForm;
  nrbcCount: number;
}

const NRBC_QUESTION = 'Did the analyzer already exclude NRBC from this WBC?';

const NRBC_ANSWERS = [
  { value: true, label: 'Yes, excluded' },
  { value: false, label: 'No, correct it' },
];

export function WbcField({ form, nrbcCount }: WbcFieldProps) {
  const { control, setValue } = form;
  const {
    field: { ref, value, onChange },
    fieldState: { invalid: hasBlockedSave },
  } = useController({ control, name: 'wbcText' });
  const [isConfirmed, excludesNrbc] = useWatch({
    control,
    name: ['isWbcConfirmed', 'wbcExcludesNrbc'],
  });
  const input = parseWbcInput(value);
  const isAwaitingConfirmation = input.type === 'valid' && input.needsConfirmation && !isConfirmed;

  function getError(): string | undefined {
    if (isAwaitingConfirmation && hasBlockedSave)
      return 'Confirm or change this WBC before saving.';
    if (input.type !== 'invalid') return undefined;
    return isIncompleteWbcInput(value) && !hasBlockedSave ? undefined : input.message;
  }

  function changeText(text: string): void {
    if (isConfirmed) setValue('isWbcConfirmed', false);
    onChange(text);
  }

  return (
    <>
      <TextField
        ref={ref}
        testID="wbc-input"
        label="WBC (optional)"
        aria-label="WBC in ×10⁹/L (optional)"
        value={value}
        maxLength={MAX_WBC_TEXT_LENGTH}
        // Result mounts this field after its first frame, and Save can come before that.
        autoFocus={hasBlockedSave}
        inputMode="decimal"
        autoComplete="off"
        returnKeyType="done"
        hint={
          input.type === 'valid'
            ? formatPerMicroliter(input.perMicroliter)
            : 'Adds absolute counts and the ANC.'
        }
        error={getError()}
        trailing={<Text color="neutral">×10⁹/L</Text>}
        onChangeText={changeText}
      />
      {isAwaitingConfirmation && (
        <Notice
          tone="warning"
          title={`Is ${formatWbc(input.perMicroliter)} ×10⁹/L right?`}
          message="That is a very high WBC. If your value is per µL, divide it by 1,000."
          actions={
            <Button
              isCompact
              variant="outline"
              label="Confirm WBC"
              onPress={() => setValue('isWbcConfirmed', true)}
            />
          }
        />
      )}
      {input.type === 'valid' && !isAwaitingConfirmation && nrbcCount > 0 && (
        <>
          <Text variant="detail" isStrong>
            {NRBC_QUESTION}
          </Text>
          <Row role="radiogroup" aria-label={NRBC_QUESTION}>
            {NRBC_ANSWERS.map((answer) => {
              const isSelected = answer.value === excludesNrbc;
              return (
                <RadioCard
                  key={answer.label}
                  isSelected={isSelected}
                  onPress={() => setValue('wbcExcludesNrbc', answer.value)}
                >
                  <Text
                    variant="detail"
                    isCentered
                    isStrong={isSelected}
                    color={isSelected ? 'accent' : 'primary'}
                    maxFontSizeMultiplier={1.3}
                  >
                    {answer.label}
                  </Text>
                </RadioCard>
              );
            })}
          </Row>
        </>
      )}
    </>
  );
}
