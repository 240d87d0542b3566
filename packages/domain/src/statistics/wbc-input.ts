export const MAX_WBC_PER_MICROLITER = 2_000_000;
export const MAX_WBC_TEXT_LENGTH = 12;
const CONFIRMATION_THRESHOLD_PER_MICROLITER = 100_000;

type WbcInput =
  | { type: 'empty' }
  | { type: 'invalid'; message: string }
  | { type: 'valid'; perMicroliter: number; needsConfirmation: boolean };

const DECIMAL_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
const THOUSANDS_PATTERN = /^0*[1-9]\d{0,2}([.,\s]\d{3})+$/;
const UNIT_HINT = 'Enter the WBC in ×10⁹/L: 4,500 per µL is 4.5.';

/** Parses a WBC in ×10⁹/L, written with a decimal point or a decimal comma. */
export function parseWbcInput(input: string): WbcInput {
  const text = input.trim();
  if (text === '') return { type: 'empty' };
  if (THOUSANDS_PATTERN.test(text)) {
    return { type: 'invalid', message: `“${text}” could be a count per µL. ${UNIT_HINT}` };
  }

  const [, whole = '', fraction = ''] = DECIMAL_PATTERN.exec(text) ?? [];
  if (whole + fraction === '') {
    return { type: 'invalid', message: 'Enter a number in ×10⁹/L, such as 4.5 or 4,5.' };
  }
  if (fraction.length > 3) return { type: 'invalid', message: 'Use at most three decimals.' };

  const perMicroliter = Number(whole + fraction.padEnd(3, '0'));
  if (perMicroliter === 0) return { type: 'invalid', message: 'The WBC must be above 0.' };
  if (perMicroliter > MAX_WBC_PER_MICROLITER) {
    return { type: 'invalid', message: `${text} ×10⁹/L is not plausible. ${UNIT_HINT}` };
  }
  const needsConfirmation = perMicroliter > CONFIRMATION_THRESHOLD_PER_MICROLITER;
  return { type: 'valid', perMicroliter, needsConfirmation };
}

/** True for text such as "0." that is invalid only because the user has not finished typing it. */
export function isIncompleteWbcInput(input: string): boolean {
  return /^0?([.,]0{0,2})?$/.test(input.trim());
}

/** Such as "4,500 per µL". */
export function formatPerMicroliter(perMicroliter: number): string {
  return `${formatInteger(perMicroliter)} per µL`;
}

/** The value in ×10⁹/L as entered. `parseWbcInput` accepts the result for any value it returned. */
export function formatWbc(perMicroliter: number): string {
  return String(perMicroliter / 1000);
}

/** Digits in groups of three, such as "4,500". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}
