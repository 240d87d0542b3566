import fc from 'fast-check';
import { CELL_CODES, CELL_TYPES, type CellCode } from '../../catalog/cell-types';
import { isCellOnPanel, PANEL_CELLS, PANELS, type Panel } from '../../catalog/panels';
import { VOICE_LOCALES } from '../../settings/settings';
import { listSpokenForms } from '../alias-index';
import { parseVoiceTranscript } from '../parse-transcript';
import { getRecognitionHints, getVocabulary } from '../vocabularies';

function parseCells(transcript: string, panel: Panel, locale: string): CellCode[] {
  return parseVoiceTranscript({ transcript, panel, locale }).flatMap((command) =>
    command.type === 'cell' ? [command.cellCode] : [],
  );
}

function listAliases(locale: string) {
  return CELL_CODES.flatMap((cellCode) =>
    listSpokenForms(getVocabulary(locale).cells[cellCode]).map((alias) => ({ alias, cellCode })),
  );
}

describe.each(VOICE_LOCALES)('%s', (locale) => {
  test.each(PANELS)('on %s, each alias counts its own cell or, off the panel, nothing', (panel) => {
    for (const { alias, cellCode } of listAliases(locale)) {
      const expectedCells = isCellOnPanel(cellCode, panel) ? [cellCode] : [];
      expect([alias, parseCells(alias, panel, locale)]).toEqual([alias, expectedCells]);
    }
  });

  test('an alias counts the same cell wherever a recognizer splits it', () => {
    const aliasArbitrary = fc.constantFrom(...listAliases(locale));
    fc.assert(
      fc.property(
        aliasArbitrary,
        fc.nat(),
        fc.constantFrom(...PANELS),
        ({ alias }, seed, panel) => {
          const index = seed % alias.length;
          const splitAlias = `${alias.slice(0, index)} ${alias.slice(index)}`;
          expect(parseCells(splitAlias, panel, locale)).toEqual(parseCells(alias, panel, locale));
        },
      ),
      { numRuns: 1000 },
    );
  });

  test.each(PANELS)('on %s, two first names in a row are those cells or a rejection', (panel) => {
    const { cells } = getVocabulary(locale);
    for (const first of PANEL_CELLS[panel]) {
      for (const second of PANEL_CELLS[panel]) {
        const transcript = `${cells[first].names[0]} ${cells[second].names[0]}`;
        const countedCells = parseCells(transcript, panel, locale);
        const expectedCells = countedCells.length === 0 ? [] : [first, second];
        expect([transcript, countedCells]).toEqual([transcript, expectedCells]);
      }
    }
  });

  test('the recognition hints stay within the limit of 100 phrases', () => {
    expect(getRecognitionHints(locale).length).toBeLessThanOrEqual(100);
  });
});

test.each(CELL_CODES)('the full English name of %s and its plural count it', (cellCode) => {
  const { label } = CELL_TYPES[cellCode];
  const panel = isCellOnPanel(cellCode, 'ext12') ? 'ext12' : 'marrow';

  expect(parseCells(`${label}, ${label}s`, panel, 'en')).toEqual([cellCode, cellCode]);
});

test.each([
  ['blast', 'myeloblast, lymphoblast, lympho blast, monoblast, mono blast'],
  ['promyelocyte', 'promyelo, pro myelo, pro myelocyte'],
  ['myelocyte', 'myelo, milo'],
  ['metamyelocyte', 'meta, metamyelo, meta myelocyte'],
  ['band', 'stab, banned, band form'],
  ['segmented_neutrophil', 'seg, segmented, neutrophil, neut, newt, PMN, poly, polly'],
  ['lymphocyte', 'lymph, lympho, limp'],
  ['reactive_lymphocyte', 'reactive, atypical, variant, variant lymph, atypical lymph'],
  ['plasma_cell', 'plasma'],
  ['monocyte', 'mono, mano, mono site'],
  ['eosinophil', 'eo, eos, eosino'],
  ['basophil', 'baso, basso'],
  ['nrbc', 'nucleated red, nucleated red cell, normoblast, erythroblast'],
  ['proerythroblast', 'proery, pronormoblast, pronormo, pro normoblast'],
  ['basophilic_normoblast', 'basophilic, baso normo, early normoblast'],
  ['polychromatic_normoblast', 'polychromatic, polychrome, poly normo, intermediate normoblast'],
  ['orthochromatic_normoblast', 'ortho, orthochromatic, late normoblast'],
  ['megakaryocyte', 'mega'],
] as const)('%s is counted by each of: %s', (cellCode, aliases) => {
  const panel = isCellOnPanel(cellCode, 'ext12') ? 'ext12' : 'marrow';

  for (const alias of aliases.split(', ')) {
    expect([alias, parseCells(alias, panel, 'en')]).toEqual([alias, [cellCode]]);
  }
});
