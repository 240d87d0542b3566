import { ENGLISH_VOCABULARY } from './english';
import { FRENCH_VOCABULARY } from './french';
import { GERMAN_VOCABULARY } from './german';
import { PORTUGUESE_VOCABULARY } from './portuguese';
import { SPANISH_VOCABULARY } from './spanish';
import type { Vocabulary } from './vocabulary';

const VOCABULARIES = new Map([
  ['en', ENGLISH_VOCABULARY],
  ['es', SPANISH_VOCABULARY],
  ['fr', FRENCH_VOCABULARY],
  ['de', GERMAN_VOCABULARY],
  ['pt', PORTUGUESE_VOCABULARY],
]);

/** Returns 'en' for 'en', 'en-US' and 'EN_gb'. */
export function getLanguageCode(locale: string): string {
  return locale.toLowerCase().replace(/[-_].*/, '');
}

export function getVocabulary(locale: string): Vocabulary {
  const vocabulary = VOCABULARIES.get(getLanguageCode(locale));
  if (vocabulary) return vocabulary;
  const languageCodes = [...VOCABULARIES.keys()].join(', ');
  throw new RangeError(`locale "${locale}" has no vocabulary; expected one of ${languageCodes}.`);
}

/** The phrases that bias the recognizer, which takes about 100. */
export function getRecognitionHints(locale: string): string[] {
  const { cells, undo, stop, bloodShortForms } = getVocabulary(locale);
  return [
    ...[...Object.values(cells), undo, stop].flatMap((forms) => forms.names),
    ...bloodShortForms.flatMap(({ aliases }) => aliases.slice(0, 1)),
  ];
}
