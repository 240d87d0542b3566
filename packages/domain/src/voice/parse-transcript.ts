import type { CellCode } from '../catalog/cell-types';
import { isCellOnPanel, type Panel } from '../catalog/panels';
import { getAliasIndex, type AliasMeaning } from './alias-index';
import { splitWords } from './split-words';

export type VoiceRejectionReason = 'unrecognized' | 'ambiguous' | 'not_on_panel';

export type VoiceCommand =
  | { type: 'cell'; cellCode: CellCode }
  | { type: 'undo' }
  | { type: 'stop' }
  | { type: 'rejected'; text: string; reason: VoiceRejectionReason };

export interface VoiceContext {
  panel: Panel;
  /** A language code or tag, such as 'en' or 'en-US'. */
  locale: string;
}

export interface VoicePhrase {
  words: string[];
  command: VoiceCommand;
  /** The cells that an ambiguous phrase could mean. */
  candidates?: readonly CellCode[];
  /** True if a cell name directly after this phrase counts nothing. */
  blocksNextCell?: boolean;
  /** True if the next word could change what this phrase means, or be blocked by it. */
  isExtendable?: boolean;
}

function rejectWords(words: string[], reason: VoiceRejectionReason): VoicePhrase {
  return { words, command: { type: 'rejected', text: words.join(' '), reason } };
}

function resolveMeaning(words: string[], meaning: AliasMeaning | null, panel: Panel): VoicePhrase {
  if (meaning === null) return { ...rejectWords(words, 'unrecognized'), blocksNextCell: true };
  if (meaning.type === 'undo' || meaning.type === 'stop') {
    return { words, command: { type: meaning.type } };
  }
  if (!('cellCodes' in meaning)) return rejectWords(words, 'unrecognized');

  const candidates = meaning.cellCodes.filter((cellCode) => isCellOnPanel(cellCode, panel));
  const [cellCode] = candidates;
  const isAmbiguous = meaning.type === 'ambiguous';
  if (!cellCode) return { ...rejectWords(words, 'not_on_panel'), blocksNextCell: isAmbiguous };
  if (candidates.length === 1 && !isAmbiguous)
    return { words, command: { type: 'cell', cellCode } };
  return { ...rejectWords(words, 'ambiguous'), candidates, blocksNextCell: true };
}

/** Returns the longest alias of any panel that begins at `startIndex`, or else one unmatched word. */
export function matchPhrase(
  words: string[],
  startIndex: number,
  { panel, locale }: VoiceContext,
): VoicePhrase {
  const { meanings, extendableKeys, maxKeyLength } = getAliasIndex(locale);
  let longestMeaning: AliasMeaning | null = null;
  let endIndex = startIndex + 1;
  let key = '';
  for (let index = startIndex; index < words.length && key.length < maxKeyLength; index++) {
    key += words[index];
    const meaning = meanings.get(key);
    if (!meaning) continue;
    longestMeaning = meaning;
    endIndex = index + 1;
  }
  const phrase = resolveMeaning(words.slice(startIndex, endIndex), longestMeaning, panel);
  const isExtendable = phrase.blocksNextCell || extendableKeys.has(phrase.words.join(''));
  return { ...phrase, isExtendable };
}

/** Joins `phrase` to the blocking phrase before it, so that the two make one rejection. */
function mergeIntoRejection(blockingPhrase: VoicePhrase, phrase: VoicePhrase): VoicePhrase {
  const words = [...blockingPhrase.words, ...phrase.words];
  const { candidates } = blockingPhrase;
  return {
    ...rejectWords(words, candidates ? 'ambiguous' : 'unrecognized'),
    candidates,
    blocksNextCell: phrase.blocksNextCell,
    isExtendable: phrase.isExtendable,
  };
}

/** Divides `words`, which were said without a pause, into phrases. Each word is in exactly one. */
export function parsePhrases(words: string[], context: VoiceContext): VoicePhrase[] {
  const phrases: VoicePhrase[] = [];
  let startIndex = 0;
  while (startIndex < words.length) {
    const phrase = matchPhrase(words, startIndex, context);
    const previousPhrase = phrases.at(-1);
    const isReservedCommand = phrase.command.type === 'undo' || phrase.command.type === 'stop';
    if (previousPhrase?.blocksNextCell && !isReservedCommand) {
      phrases[phrases.length - 1] = mergeIntoRejection(previousPhrase, phrase);
    } else {
      phrases.push(phrase);
    }
    startIndex += phrase.words.length;
  }
  return phrases;
}

/** Returns the commands in `transcript`, which is treated as said without a pause. */
export function parseVoiceTranscript({
  transcript,
  ...context
}: VoiceContext & { transcript: string }): VoiceCommand[] {
  return parsePhrases(splitWords(transcript), context).map((phrase) => phrase.command);
}
