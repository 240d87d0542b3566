import fc from 'fast-check';
import { formatInterval, getInterval } from '../interval';

const proportions = fc
  .integer({ min: 1, max: 20_000 })
  .chain((total) =>
    fc.record({ count: fc.integer({ min: 0, max: total }), total: fc.constant(total) }),
  );

// Reference values from SciPy 1.17.1.
test.each([
  [0, 100, '0.000', '3.622'],
  [1, 100, '0.025', '5.446'],
  [50, 100, '39.832', '60.168'],
  [100, 100, '96.378', '100.000'],
  [40, 200, '14.689', '26.223'],
  [23, 500, '2.938', '6.823'],
  [100, 500, '16.580', '23.779'],
  [1, 1, '2.500', '100.000'],
])('%i of %i has the limits %s and %s', (count, total, expectedLower, expectedUpper) => {
  const { lower, upper } = getInterval(count, total);

  expect([lower.toFixed(3), upper.toFixed(3)]).toEqual([expectedLower, expectedUpper]);
});

test('an interval is shown to one decimal', () => {
  expect(formatInterval(getInterval(23, 500))).toBe('2.9–6.8');
});

test('a total of 0 has no interval', () => {
  expect(formatInterval(getInterval(0, 0))).toBe('—');
});

test('an interval contains its estimate and stays between 0 and 100', () => {
  fc.assert(
    fc.property(proportions, ({ count, total }) => {
      const { lower, upper } = getInterval(count, total);
      const values = [0, lower, (count / total) * 100, upper, 100];

      expect([...values].sort((first, second) => first - second)).toEqual(values);
      expect(upper).toBeGreaterThan(lower);
    }),
    { numRuns: 1000 },
  );
});

test('the interval of the complement is the mirror image', () => {
  fc.assert(
    fc.property(proportions, ({ count, total }) => {
      expect(getInterval(total - count, total).upper).toBeCloseTo(
        100 - getInterval(count, total).lower,
        6,
      );
    }),
  );
});
