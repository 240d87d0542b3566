import fc from 'fast-check';
import { appendPhrase, hasPhrase, PHRASE_CATEGORIES, removePhrase } from '../form/note-phrases';

const ALL_PHRASES = Object.values(PHRASE_CATEGORIES)
  .flat()
  .flatMap((category) => category.phrases);

test.each([
  ['', 'Left shift.'],
  ['Rouleaux.', 'Rouleaux. Left shift.'],
  ['Rouleaux. ', 'Rouleaux. Left shift.'],
  ['Rouleaux\n', 'Rouleaux\nLeft shift.'],
  ['Thick smear, no', 'Thick smear, no\nLeft shift.'],
])('a phrase after %j gives %j', (notes, expected) => {
  expect(appendPhrase(notes, 'Left shift')).toBe(expected);
});

test('a phrase can fill the notes to their limit', () => {
  expect(appendPhrase('x'.repeat(3988), 'Left shift')).toHaveLength(4000);
});

test('a phrase that would exceed the limit is refused', () => {
  expect(appendPhrase('x'.repeat(3989), 'Left shift')).toBeNull();
});

test('a phrase inside the user’s own sentence is not detected', () => {
  expect(hasPhrase('No Auer rods.', 'Auer rods')).toBe(false);
});

test('removing a phrase keeps the text around it', () => {
  expect(removePhrase('No Auer rods. Auer rods. Rouleaux.', 'Auer rods')).toBe(
    'No Auer rods. Rouleaux.',
  );
});

test('an appended phrase is detected', () => {
  fc.assert(
    fc.property(fc.string(), fc.constantFrom(...ALL_PHRASES), (notes, phrase) => {
      expect(hasPhrase(appendPhrase(notes, phrase), phrase)).toBe(true);
    }),
  );
});

test('appending and removing a phrase restores the notes, apart from trailing whitespace', () => {
  fc.assert(
    fc.property(fc.string(), fc.constantFrom(...ALL_PHRASES), (notes, phrase) => {
      expect(removePhrase(appendPhrase(notes, phrase), phrase).trimEnd()).toBe(notes.trimEnd());
    }),
  );
});
