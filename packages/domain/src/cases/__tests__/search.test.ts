import { buildSavedCase } from '@test/fixtures/cases';
import { createSearchIndex, EMPTY_CASE_FILTER, filterCases } from '../search';

function isMatch(caseFields, filter) {
  const savedCase = buildSavedCase(caseFields);
  const entries = [{ savedCase, searchIndex: createSearchIndex(savedCase) }];
  return filterCases(entries, { ...EMPTY_CASE_FILTER, ...filter }).length === 1;
}

test.each([
  [{ identifier: 'H27-20931' }, '2093'],
  [{ identifier: 'H27-20931' }, '  h27-20931 '],
  [{ identifier: 'H27-20931' }, 'h2720931'],
  [{ identifier: 'H2720931' }, 'H27 20931'],
  [{ specimenSource: 'Crête iliaque' }, 'crete'],
  [{ notes: 'Dohle bodies' }, 'Döhle'],
  [{ notes: 'Toxic granulation, left shift' }, 'shift toxic'],
  [{ notes: '原始细胞' }, '细胞'],
  [{ notes: 'blasts (>5%)' }, '(>5%'],
  [{ autoLabel: 'Case 2027-01-09-2' }, '01-09-2'],
  [{ identifier: 'A1', autoLabel: 'Case 2027-01-09-2' }, 'case 2027-01-09-2'],
])('%p is found by %p', (caseFields, query) => {
  expect(isMatch(caseFields, { query })).toBe(true);
});

test.each([
  [{ identifier: 'H27-20931' }, '20932'],
  [{ identifier: 'H2720931' }, '-'],
  [{ identifier: 'A1' }, '.*'],
  [{ identifier: 'A1', autoLabel: 'Case 2027-01-09-2' }, '2027'],
])('%p is not found by %p', (caseFields, query) => {
  expect(isMatch(caseFields, { query })).toBe(false);
});

test('the mode filter leaves out the other specimen', () => {
  expect(isMatch({ panel: 'std6' }, { mode: 'marrow' })).toBe(false);
});

test.each([
  [new Date(2027, 0, 7, 23, 59, 59, 999), false],
  [new Date(2027, 0, 8, 0, 0), true],
  [new Date(2027, 0, 9, 23, 59, 59, 999), true],
  [new Date(2027, 0, 10, 0, 0), false],
])('a range of 8 to 9 January and a case of %p match: %p', (date, expected) => {
  const range = {
    fromDay: new Date(2027, 0, 8, 15).getTime(),
    toDay: new Date(2027, 0, 9, 3).getTime(),
  };

  expect(isMatch({ completedAt: date.getTime() }, range)).toBe(expected);
});
