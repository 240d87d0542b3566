import getBetaQuantile from '@stdlib/stats-base-dists-beta-quantile';
import fc from 'fast-check';
import { MAX_EVENT_COUNT } from '../../counting/event-log';
import { getLowerBinomialLimit } from '../binomial-limit';

function getQuantileError(count: number, total: number) {
  const expected = getBetaQuantile(0.025, count, total - count + 1);
  return Math.abs(getLowerBinomialLimit(count, total) - expected);
}

test('the limit for a count of 0 is 0', () => {
  expect(getLowerBinomialLimit(0, 100)).toBe(0);
});

test.each([1, 2, 3, 100, 200, 500])(
  'the limit equals the beta quantile for every count of a total of %i',
  (total) => {
    const errors = Array.from({ length: total }, (_, index) => getQuantileError(index + 1, total));

    expect(Math.max(...errors)).toBeLessThan(1e-9);
  },
);

test.each([1, MAX_EVENT_COUNT - 1, MAX_EVENT_COUNT])(
  'the limit equals the beta quantile for a count of %i of the largest total',
  (count) => {
    expect(getQuantileError(count, MAX_EVENT_COUNT)).toBeLessThan(1e-9);
  },
);

test('the limit equals the beta quantile for any count and total', () => {
  const cellCount = fc.integer({ min: 1, max: MAX_EVENT_COUNT });
  fc.assert(
    fc.property(cellCount, cellCount, (first, second) => {
      expect(getQuantileError(Math.min(first, second), Math.max(first, second))).toBeLessThan(1e-9);
    }),
    { numRuns: 1000 },
  );
});
