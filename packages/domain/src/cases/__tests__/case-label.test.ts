import { getCaseLabel, getNextAutoLabel } from '../case-label';

const LATE_EVENING = new Date(2027, 0, 9, 23, 59).getTime();

test('the first label of a local day is number 1', () => {
  expect(getNextAutoLabel(LATE_EVENING, ['Case 2027-01-08-4'])).toBe('Case 2027-01-09-1');
});

test('a label follows the highest number of its day', () => {
  expect(getNextAutoLabel(LATE_EVENING, ['Case 2027-01-09-10', 'Case 2027-01-09-9'])).toBe(
    'Case 2027-01-09-11',
  );
});

test('a case without an identifier goes by its auto label', () => {
  expect(getCaseLabel({ identifier: '', autoLabel: 'Case 2027-01-09-1' })).toBe(
    'Case 2027-01-09-1',
  );
});
