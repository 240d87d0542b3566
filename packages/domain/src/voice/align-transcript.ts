import { matchPhrase, parsePhrases, type VoiceContext, type VoicePhrase } from './parse-transcript';

/** A committed phrase that the recognizer now reports as something else. */
export interface VoiceRevision {
  committedText: string;
  /** Empty if the recognizer removed the phrase. */
  revisedText: string;
}

interface Alignment {
  /** The committed phrases, spelled with the leading words of the new transcript. */
  committedPhrases: VoicePhrase[];
  revision: VoiceRevision | null;
}

/** A rejected phrase's new spelling ends once it has this share of the old spelling's letters. */
const RESPELLING_LENGTH_RATIO = 2 / 3;

export function listWords(phrases: VoicePhrase[]): string[] {
  return phrases.flatMap((phrase) => phrase.words);
}

function getEffect({ command }: VoicePhrase): string {
  return command.type === 'cell' ? command.cellCode : command.type;
}

/** Returns the words from `startIndex` that spell `phrase`, however they are split, or null. */
function findSameSpelling(phrase: VoicePhrase, words: string[], startIndex: number) {
  const expectedKey = phrase.words.join('');
  let key = '';
  let endIndex = startIndex;
  while (key.length < expectedKey.length && endIndex < words.length) key += words[endIndex++];
  return key === expectedKey ? words.slice(startIndex, endIndex) : null;
}

/** Returns the phrase that takes the position of `phrase` in `words`, at `startIndex`. */
function findReplacement(
  phrase: VoicePhrase,
  words: string[],
  startIndex: number,
  context: VoiceContext,
): VoicePhrase {
  const sameWords = findSameSpelling(phrase, words, startIndex);
  if (sameWords) return { ...phrase, words: sameWords };
  if (phrase.command.type !== 'rejected') return matchPhrase(words, startIndex, context);

  // The user heard the rejection and repeats the cell, so a better spelling must not count.
  const minLength = phrase.words.join('').length * RESPELLING_LENGTH_RATIO;
  const newWords: string[] = [];
  while (newWords.join('').length < minLength && startIndex + newWords.length < words.length) {
    newWords.push(...matchPhrase(words, startIndex + newWords.length, context).words);
  }
  return { ...phrase, words: newWords };
}

/**
 * The rest of a name can arrive after its start was rejected: "normal", then "blast". It joins
 * that rejection if by itself it would count another cell.
 */
function extendLastRejection(
  committedPhrases: VoicePhrase[],
  words: string[],
  context: VoiceContext,
): Alignment {
  const lastPhrase = committedPhrases.at(-1);
  if (!lastPhrase?.blocksNextCell) return { committedPhrases, revision: null };

  const endIndex = listWords(committedPhrases).length;
  const startIndex = endIndex - lastPhrase.words.length;
  const nextEffect = getEffect(matchPhrase(words, endIndex, context));
  for (let index = startIndex; index < endIndex; index++) {
    const name = matchPhrase(words, index, context);
    const nameEndIndex = index + name.words.length;
    if (nameEndIndex <= endIndex || getEffect(name) === nextEffect) continue;

    const extendedWords = words.slice(startIndex, nameEndIndex);
    return {
      committedPhrases: [...committedPhrases.slice(0, -1), { ...lastPhrase, words: extendedWords }],
      revision: { committedText: lastPhrase.words.join(' '), revisedText: extendedWords.join(' ') },
    };
  }
  return { committedPhrases, revision: null };
}

/**
 * Finds where `committedPhrases` end in `words`, the recognizer's latest version of the same
 * utterance. If a revision makes that uncertain, all of `words` is treated as committed.
 */
export function alignTranscript(
  committedPhrases: VoicePhrase[],
  words: string[],
  context: VoiceContext,
): Alignment {
  const replacements: VoicePhrase[] = [];
  const revisions: VoiceRevision[] = [];
  let wordCount = 0;
  for (const phrase of committedPhrases) {
    const replacement = findReplacement(phrase, words, wordCount, context);
    if (getEffect(replacement) !== getEffect(phrase)) {
      revisions.push({
        committedText: phrase.words.join(' '),
        revisedText: replacement.words.join(' '),
      });
    }
    if (replacement.words.length > 0) replacements.push(replacement);
    wordCount += replacement.words.length;
  }

  const [revision] = revisions;
  if (!revision) return extendLastRejection(replacements, words, context);

  // An inserted phrase shifts the others, so the last committed phrase would count again.
  const nextEffect = getEffect(matchPhrase(words, wordCount, context));
  const mayBeShifted =
    revisions.length > 1 || committedPhrases.slice(-1).map(getEffect).includes(nextEffect);
  return { committedPhrases: mayBeShifted ? parsePhrases(words, context) : replacements, revision };
}
