import fc from 'fast-check';
import {
  divideHalfUp,
  formatPercent,
  formatRate,
  formatTwoDecimals,
  getPercent,
} from '../rounding';

/** Long division on BigInt: the quotient, plus 1 when the remainder is at least half. */
function divideExactly(numerator: number, denominator: number, decimalCount: number): string {
  const scaled = BigInt(numerator) * 10n ** BigInt(decimalCount);
  const divisor = BigInt(denominator);
  const rounded = scaled / divisor + ((scaled % divisor) * 2n >= divisor ? 1n : 0n);
  const digits = String(rounded).padStart(decimalCount + 1, '0');
  return `${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

test('23 of 80 rounds up to 28.8%', () => {
  expect(formatPercent(getPercent(23, 80))).toBe('28.8%');
});

test('a whole percentage keeps its decimal', () => {
  expect(formatPercent(getPercent(100, 100))).toBe('100.0%');
});

test.each([
  [4, 100, '4'],
  [5, 136, '3.7'],
  [0, 100, '0'],
  [250, 100, '250'],
])('a rate of %i in %i reads %s', (count, total, expected) => {
  expect(formatRate(getPercent(count, total))).toBe(expected);
});

test.each([formatPercent, formatRate, formatTwoDecimals])(
  '%p shows a dash for a total of 0',
  (formatValue) => {
    expect(formatValue(getPercent(0, 0))).toBe('—');
  },
);

test('every percentage of a total up to 500 equals exact arithmetic', () => {
  const mismatches = [];
  for (let total = 1; total <= 500; total++) {
    for (let count = 0; count <= total; count++) {
      const expected = `${divideExactly(count * 100, total, 1)}%`;
      if (formatPercent(getPercent(count, total)) !== expected) mismatches.push({ count, total });
    }
  }

  expect(mismatches).toEqual([]);
});

test('a quotient equals exact arithmetic up to the largest WBC times the largest count', () => {
  const numerators = fc.integer({ min: 0, max: 2_000_000 * 20_000 });
  const denominators = fc.integer({ min: 1, max: 20_000 * 1000 });

  fc.assert(
    fc.property(numerators, denominators, (numerator, denominator) => {
      expect(formatTwoDecimals(divideHalfUp(numerator, denominator, 2))).toBe(
        divideExactly(numerator, denominator, 2),
      );
    }),
  );
});

test('an exact tie rounds up', () => {
  fc.assert(
    fc.property(fc.nat(100_000), fc.integer({ min: 1, max: 100 }), (hundredths, factor) => {
      expect(divideHalfUp((2 * hundredths + 1) * factor, 200 * factor, 2)).toBe(
        (hundredths + 1) / 100,
      );
    }),
  );
});
