import { limitText } from '../limit-text';

test.each([
  ['abcd', 'abc'],
  ['a🩸', 'a🩸'],
  ['ab🩸', 'ab'],
])('a limit of 3 cuts %j to %j', (text, expected) => {
  expect(limitText(text, 3)).toBe(expected);
});
