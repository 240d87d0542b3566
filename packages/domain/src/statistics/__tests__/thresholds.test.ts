import type { Mode } from '../../catalog/panels';
import { formatThresholdNotice, formatThresholds, getThresholdNotices } from '../thresholds';

function getNotices(mode: Mode, cellCode: string, count: number, total: number) {
  return getThresholdNotices(mode, { [cellCode]: count, band: total - count });
}

test.each<[Mode, string, number, number, number[]]>([
  ['marrow', 'blast', 23, 500, [5]],
  ['marrow', 'blast', 40, 200, [20]],
  ['marrow', 'blast', 1, 100, [5]],
  ['blood', 'blast', 1, 100, [2, 5]],
  ['marrow', 'plasma_cell', 50, 100, [60]],
  ['marrow', 'plasma_cell', 10, 100, [10]],
  ['blood', 'plasma_cell', 1, 100, [5]],
])('%s %s at %i of %i includes the thresholds %j', (mode, cellCode, count, total, thresholds) => {
  expect(getNotices(mode, cellCode, count, total)).toMatchObject([{ cellCode, thresholds }]);
});

test('a count of 0 has no notice, although its interval includes a threshold', () => {
  expect(getNotices('blood', 'blast', 0, 100)).toEqual([]);
});

test('an interval between two thresholds has no notice', () => {
  expect(getNotices('marrow', 'blast', 75, 500)).toEqual([]);
});

test('a limit that only rounds to a threshold does not include it', () => {
  // The upper limit of 1 in 110 is 4.96%.
  expect(getNotices('marrow', 'blast', 1, 110)).toEqual([]);
});

test('blasts and plasma cells each get a notice', () => {
  const notices = getThresholdNotices('marrow', { blast: 5, plasma_cell: 10, band: 85 });

  expect(notices.map((notice) => notice.cellCode)).toEqual(['blast', 'plasma_cell']);
});

test('a notice states the percentage, the interval and the threshold', () => {
  expect(getNotices('marrow', 'blast', 23, 500).map(formatThresholdNotice)).toEqual([
    'Blasts 4.6% (95% CI 2.9–6.8). The interval includes the 5% threshold.',
  ]);
});

test('a notice lists several thresholds', () => {
  expect(getNotices('marrow', 'blast', 1, 1).map(formatThresholdNotice)).toEqual([
    'Blasts 100.0% (95% CI 2.5–100.0). The interval includes the 5%, 10% and 20% thresholds.',
  ]);
});

test.each<[Mode, string]>([
  ['blood', 'Blasts: 2%, 5%, 10% and 20%. Plasma cells: 5%.'],
  ['marrow', 'Blasts: 5%, 10% and 20%. Plasma cells: 10% and 60%.'],
])('the %s thresholds are "%s"', (mode, expected) => {
  expect(formatThresholds(mode)).toBe(expected);
});
