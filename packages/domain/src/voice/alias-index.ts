import { CELL_CODES, type CellCode } from '../catalog/cell-types';
import { MARROW_GROUP_CELLS } from '../catalog/panels';
import { splitWords } from './split-words';
import { getVocabulary } from './vocabularies';
import type { SpokenForms, Vocabulary } from './vocabularies/vocabulary';

export type AliasMeaning =
  /** It counts if exactly one of `cellCodes` is on the panel. */
  | { type: 'cells'; cellCodes: readonly CellCode[] }
  /** It never counts, because it may mean one of `cellCodes` or something else. */
  | { type: 'ambiguous'; cellCodes: readonly CellCode[] }
  | { type: 'undo' | 'stop' | 'excluded' };

/** A key is an alias's normalized words without spaces, because recognizers split long words. */
interface AliasIndex {
  meanings: Map<string, AliasMeaning>;
  /** Keys that a further word can turn into a longer alias. */
  extendableKeys: Set<string>;
  maxKeyLength: number;
}

/** "Pro" begins the same two names in every supported language. */
const PRO_MEANING: AliasMeaning = {
  type: 'ambiguous',
  cellCodes: ['promyelocyte', 'proerythroblast'],
};

/** With "atypical" or "reactive", a name of these cells is one cell, and no reactive lymphocyte. */
const CELLS_DESCRIBED_AS_ATYPICAL: readonly CellCode[] = [
  ...MARROW_GROUP_CELLS.myeloid,
  'eosinophil',
  'basophil',
  'monocyte',
  'plasma_cell',
  'megakaryocyte',
];

const aliasIndexes = new Map<Vocabulary, AliasIndex>();

export function listSpokenForms({ names, variants = [] }: SpokenForms): string[] {
  return [...names, ...variants];
}

/** Returns every spoken form of `cellCode`, its short forms in blood included. */
function listCellAliases(cellCode: CellCode, { cells, bloodShortForms }: Vocabulary): string[] {
  const shortForms = bloodShortForms.filter(({ cellCodes }) => cellCodes[0] === cellCode);
  return [...listSpokenForms(cells[cellCode]), ...shortForms.flatMap(({ aliases }) => aliases)];
}

function listExcludedPhrases(vocabulary: Vocabulary): string[] {
  const cellNames = CELLS_DESCRIBED_AS_ATYPICAL.flatMap((cellCode) =>
    listCellAliases(cellCode, vocabulary),
  );
  return [...vocabulary.excludedPhrases, ...vocabulary.listAtypicalPhrases(cellNames)];
}

/** Returns the words of each inflected form of `alias`, itself included. */
function inflectAlias(alias: string, { inflectWord, hasAgreement }: Vocabulary): string[][] {
  const words = splitWords(alias);
  let forms: string[][] = [[]];
  words.forEach((word, index) => {
    const isInflected = hasAgreement || index === words.length - 1;
    const wordForms = isInflected ? [word, ...inflectWord(word)] : [word];
    forms = forms.flatMap((form) => wordForms.map((wordForm) => [...form, wordForm]));
  });
  return forms;
}

function listAliases(vocabulary: Vocabulary): { words: string[]; meaning: AliasMeaning }[] {
  const listExact = (aliases: string[], meaning: AliasMeaning) =>
    aliases.map((alias) => ({ words: splitWords(alias), meaning }));
  const listInflected = (aliases: string[], meaning: AliasMeaning) =>
    aliases.flatMap((alias) =>
      inflectAlias(alias, vocabulary).map((words) => ({ words, meaning })),
    );

  return [
    ...CELL_CODES.flatMap((cellCode) =>
      listInflected(listSpokenForms(vocabulary.cells[cellCode]), {
        type: 'cells',
        // In marrow, the nucleated red cells are the four erythroid stages.
        cellCodes: cellCode === 'nrbc' ? [cellCode, ...MARROW_GROUP_CELLS.erythroid] : [cellCode],
      }),
    ),
    ...vocabulary.bloodShortForms.flatMap(({ aliases, cellCodes }) =>
      listInflected(aliases, { type: 'cells', cellCodes }),
    ),
    ...vocabulary.immatureForms.flatMap(({ aliases, matureCellCode }) =>
      listInflected(aliases, { type: 'ambiguous', cellCodes: [matureCellCode] }),
    ),
    ...listInflected(listExcludedPhrases(vocabulary), { type: 'excluded' }),
    ...listExact(['pro'], PRO_MEANING),
    ...listExact(listSpokenForms(vocabulary.undo), { type: 'undo' }),
    ...listExact(listSpokenForms(vocabulary.stop), { type: 'stop' }),
  ];
}

function buildAliasIndex(vocabulary: Vocabulary): AliasIndex {
  const aliases = listAliases(vocabulary);
  const meanings = new Map(aliases.map(({ words, meaning }) => [words.join(''), meaning]));
  const extendableKeys = new Set<string>();
  for (const { words } of aliases) {
    for (let wordCount = 1; wordCount < words.length; wordCount++) {
      extendableKeys.add(words.slice(0, wordCount).join(''));
    }
  }
  // One word can also end in another alias: "myelo" is extendable because of "myeloblast".
  for (const key of meanings.keys()) {
    for (let length = 1; length < key.length; length++) {
      if (meanings.has(key.slice(length))) extendableKeys.add(key.slice(0, length));
    }
  }
  const maxKeyLength = Math.max(...[...meanings.keys()].map((key) => key.length));
  return { meanings, extendableKeys, maxKeyLength };
}

/** The index of a language is built on first use. */
export function getAliasIndex(locale: string): AliasIndex {
  const vocabulary = getVocabulary(locale);
  const aliasIndex = aliasIndexes.get(vocabulary) ?? buildAliasIndex(vocabulary);
  aliasIndexes.set(vocabulary, aliasIndex);
  return aliasIndex;
}
