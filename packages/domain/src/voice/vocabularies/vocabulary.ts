import type { CellCode } from '../../catalog/cell-types';

export interface SpokenForms {
  /** Listed in Settings and sent to the recognizer as hints. Banners suggest the first. */
  names: [string, ...string[]];
  /** Also accepted: longer compounds, and the homophones that recognizers write. */
  variants?: string[];
}

/**
 * Matching ignores case, accents and spaces, so 'myeloblast' also matches "myelo blast". A space
 * marks a point at which the words so far could be mistaken for a complete phrase.
 */
export interface Vocabulary {
  /** The language's name in that language. */
  label: string;
  cells: Record<CellCode, SpokenForms>;
  undo: SpokenForms;
  stop: SpokenForms;
  /** Short forms that count the first cell in blood, and are ambiguous in marrow. */
  bloodShortForms: { aliases: string[]; cellCodes: [CellCode, CellCode] }[];
  /**
   * Names such as "basophilic myelocyte", which are one immature cell or a run of two cells. They
   * count nothing. The banner suggests a pause, or the mature cell, as which the immature one counts.
   */
  immatureForms: { aliases: string[]; matureCellCode: CellCode }[];
  /** Phrases that contain a cell name but are not a cell with a tile. */
  excludedPhrases: string[];
  /** Returns each of `cellNames` with each adjective for "atypical", in the language's word order. */
  listAtypicalPhrases(cellNames: string[]): string[];
  /** Returns the other forms of a normalized word, such as its plural. */
  inflectWord(word: string): string[];
  /** True if every word of a name is inflected, false if only its last word is. */
  hasAgreement: boolean;
}

/** Returns each of `firstPhrases` followed by each of `secondPhrases`. */
export function combinePhrases(firstPhrases: string[], secondPhrases: string[]): string[] {
  return firstPhrases.flatMap((first) => secondPhrases.map((second) => `${first} ${second}`));
}

export function appendPluralS(word: string): string[] {
  return word.endsWith('s') ? [] : [`${word}s`];
}
