import { normalizeText } from '../normalize-text';

const APOSTROPHE_PATTERN = /['’]/g;
/** Whitespace, ASCII and Latin-1 punctuation, and the General Punctuation block. */
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u2000-\u206f]+/;

/** Returns the words of `text` in lower case, without accents or punctuation. */
export function splitWords(text: string): string[] {
  return normalizeText(text)
    .replace(APOSTROPHE_PATTERN, '')
    .split(SEPARATOR_PATTERN)
    .filter((word) => word !== '');
}
