import fc from 'fast-check';
import { formatPerMicroliter, formatWbc, isIncompleteWbcInput, parseWbcInput } from '../wbc-input';

test.each([
  ['4.5', 4500],
  ['4,5', 4500],
  [' 4.50 ', 4500],
  ['4.', 4000],
  ['.5', 500],
  ['0.450', 450],
  ['0,450', 450],
  ['9.2', 9200],
  ['1.15', 1150],
  ['100', 100_000],
])('"%s" is %i per µL', (text, perMicroliter) => {
  expect(parseWbcInput(text)).toEqual({ type: 'valid', perMicroliter, needsConfirmation: false });
});

test.each(['', '  '])('"%s" is empty', (text) => {
  expect(parseWbcInput(text)).toEqual({ type: 'empty' });
});

test.each(['4,500', '4.500', '4 500', '12,000', '1,200,000'])(
  '"%s" gets a message about the unit',
  (text) => {
    expect(parseWbcInput(text)).toEqual({
      type: 'invalid',
      message: `“${text}” could be a count per µL. Enter the WBC in ×10⁹/L: 4,500 per µL is 4.5.`,
    });
  },
);

test.each(['100.1', '450', '2000'])('"%s" needs confirmation', (text) => {
  expect(parseWbcInput(text)).toMatchObject({ type: 'valid', needsConfirmation: true });
});

test.each(['2000.1', '4500'])('"%s" is refused as implausible', (text) => {
  expect(parseWbcInput(text)).toEqual({
    type: 'invalid',
    message: `${text} ×10⁹/L is not plausible. Enter the WBC in ×10⁹/L: 4,500 per µL is 4.5.`,
  });
});

test.each(['abc', '-4', '4.5.1', '1e3', '<0.1', '.'])('"%s" is not a number', (text) => {
  expect(parseWbcInput(text)).toEqual({
    type: 'invalid',
    message: 'Enter a number in ×10⁹/L, such as 4.5 or 4,5.',
  });
});

test('zero is refused', () => {
  expect(parseWbcInput('0.0')).toEqual({ type: 'invalid', message: 'The WBC must be above 0.' });
});

test('a fourth decimal is refused', () => {
  expect(parseWbcInput('0.4501')).toEqual({
    type: 'invalid',
    message: 'Use at most three decimals.',
  });
});

test.each([
  ['0', true],
  ['0,', true],
  ['0.0', true],
  ['.', true],
  ['0.000', false],
  ['4,500', false],
])('"%s" can be the start of a value below 1: %s', (text, expected) => {
  expect(isIncompleteWbcInput(text)).toBe(expected);
});

test.each([
  [450, '450 per µL'],
  [4500, '4,500 per µL'],
  [2_000_000, '2,000,000 per µL'],
])('%i is echoed as "%s"', (perMicroliter, expected) => {
  expect(formatPerMicroliter(perMicroliter)).toBe(expected);
});

test('an accepted value is accepted again after formatting', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{0,4}[.,]\d{0,3}$/), (text) => {
      const input = parseWbcInput(text);
      fc.pre(input.type === 'valid');

      expect(parseWbcInput(formatWbc(input.perMicroliter))).toEqual(input);
    }),
    { numRuns: 1000 },
  );
});
