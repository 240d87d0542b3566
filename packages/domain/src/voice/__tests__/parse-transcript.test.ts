import type { Panel } from '../../catalog/panels';
import { parseVoiceTranscript } from '../parse-transcript';

/** Returns a cell's code, a rejection's reason or a reserved command's type for each command. */
function parseEffects(transcript: string, panel: Panel = 'ext12', locale = 'en-US') {
  return parseVoiceTranscript({ transcript, panel, locale }).map((command) => {
    if (command.type === 'cell') return command.cellCode;
    return command.type === 'rejected' ? command.reason : command.type;
  });
}

test('returns cells, reserved commands and rejections in spoken order', () => {
  const transcript = 'eosinophil undo banana stop';

  expect(parseVoiceTranscript({ transcript, panel: 'std6', locale: 'en' })).toStrictEqual([
    { type: 'cell', cellCode: 'eosinophil' },
    { type: 'undo' },
    { type: 'rejected', text: 'banana', reason: 'unrecognized' },
    { type: 'stop' },
  ]);
});

test('a run counts each cell', () => {
  expect(parseEffects('seg seg lymph')).toEqual([
    'segmented_neutrophil',
    'segmented_neutrophil',
    'lymphocyte',
  ]);
});

test.each(['', '  ', '…?!'])('the transcript "%s" has no commands', (transcript) => {
  expect(parseEffects(transcript)).toEqual([]);
});

test.each([
  ['  Lymphocyte. ', 'lymphocyte'],
  ['SEGS!', 'segmented_neutrophil'],
  ['seg’s', 'segmented_neutrophil'],
  ['N.R.B.C.', 'nrbc'],
  ['plasma cells', 'plasma_cell'],
  ['meta-myelocyte', 'metamyelocyte'],
  ['eosino phil', 'eosinophil'],
  ['undue', 'undo'],
])('"%s" is %s, whatever its case, punctuation, number or splitting', (transcript, effect) => {
  expect(parseEffects(transcript)).toEqual([effect]);
});

test.each([
  ['band neutrophil', 'en', 'band'],
  ['atypical lymphocyte', 'en', 'reactive_lymphocyte'],
  ['a typical lymphocyte', 'en', 'reactive_lymphocyte'],
  ['myelo blast', 'en', 'blast'],
  ['polynucléaire éosinophile', 'fr', 'eosinophil'],
  ['non segmenté', 'fr', 'band'],
  ['linfocitos reactivos', 'es', 'reactive_lymphocyte'],
  ['stabkerniger neutrophiler Granulozyt', 'de', 'band'],
  ['neutrófilo bastonete', 'pt', 'band'],
])('the compound name "%s" in %s is one %s', (transcript, locale, cellCode) => {
  expect(parseEffects(transcript, 'ext12', locale)).toEqual([cellCode]);
});

test.each(['two segs', '2 segs', 'a blast', 'not a lymph', 'a myelo blast', 'два seg'])(
  'the cell name in "%s" follows an unmatched word and counts nothing',
  (transcript) => {
    expect(parseEffects(transcript)).toEqual(['unrecognized']);
  },
);

test('"pro monocyte" counts nothing', () => {
  expect(parseEffects('pro monocyte')).toEqual(['ambiguous']);
});

test('only the first cell name after an unmatched word is rejected', () => {
  expect(parseEffects('two segs lymph')).toEqual(['unrecognized', 'lymphocyte']);
});

test('"Basophilic stippling" counts nothing', () => {
  expect(parseEffects('Basophilic stippling', 'marrow')).toEqual(['unrecognized']);
});

test.each([
  ['basophilic myelocyte', 'en'],
  ['basophilic meta myelocyte', 'en'],
  ['basophilic band', 'en'],
  ['eosinophilic myelocyte', 'en'],
  ['eosinophil promyelocytes', 'en'],
  ['eo myelo', 'en'],
  ['mielocito basófilo', 'es'],
  ['mielocito eosinófilo', 'es'],
  ['myélocyte basophile', 'fr'],
  ['métamyélocytes éosinophiles', 'fr'],
  ['basophile Myelozyten', 'de'],
  ['eosinophiler Myelozyt', 'de'],
  ['mielócito basofílico', 'pt'],
  ['mielócito eosinofílico', 'pt'],
])('"%s" in %s is one immature cell or two cells, so it counts nothing', (name, locale) => {
  expect(parseEffects(name, 'marrow', locale)).toEqual(['ambiguous']);
});

test.each([
  ['atypical monocyte', 'en'],
  ['reactive plasma cells', 'en'],
  ['atypical eosinophil', 'en'],
  ['atypical myeloblast', 'en'],
  ['atypical monoblast', 'en'],
  ['atypical lympho blast', 'en'],
  ['atypical promyelo', 'en'],
  ['a typical myelocyte', 'en'],
  ['atypical metamyelocytes', 'en'],
  ['reactive band neutrophil', 'en'],
  ['reactive poly', 'en'],
  ['variant monocyte', 'en'],
  ['blasto atípico', 'es'],
  ['mono atípico', 'es'],
  ['mieloblasto atípico', 'es'],
  ['células plasmáticas atípicas', 'es'],
  ['monocyte réactionnel', 'fr'],
  ['myéloblaste hyperbasophile', 'fr'],
  ['plasmo réactionnel', 'fr'],
  ['atypischer Promyelozyt', 'de'],
  ['atypischer Myeloblast', 'de'],
  ['reaktive Monos', 'de'],
  ['plasmócito atípico', 'pt'],
  ['mieloblasto atípico', 'pt'],
  ['mono reativo', 'pt'],
])('"%s" in %s counts no reactive lymphocyte', (name, locale) => {
  expect(parseEffects(name, 'ext12', locale)).toEqual(['unrecognized']);
});

test.each([
  ['atypical lymph myeloblast', 'en', ['reactive_lymphocyte', 'blast']],
  ['mono linfo atípico', 'es', ['monocyte', 'reactive_lymphocyte']],
])('"%s" in %s names the lymphocyte, so it counts both cells', (transcript, locale, cellCodes) => {
  expect(parseEffects(transcript, 'ext12', locale)).toEqual(cellCodes);
});

test.each(['and', 'second', 'live', 'bandage', 'segment', 'monotone', 'blaster', 'constructor'])(
  'the similar or common word "%s" counts nothing',
  (transcript) => {
    expect(parseEffects(transcript)).toEqual(['unrecognized']);
  },
);

test.each([
  ['normal blast', 'std6', 'nrbc'],
  ['normal blast', 'ext12', 'nrbc'],
  ['normal blast', 'marrow', 'ambiguous'],
  ['pro erythroblast', 'ext12', 'not_on_panel'],
  ['pro erythroblast', 'marrow', 'proerythroblast'],
  ['pro erythro blast', 'marrow', 'proerythroblast'],
  ['basophilic normal blast', 'marrow', 'basophilic_normoblast'],
] as const)('"%s" on %s is %s, never a blast', (transcript, panel, effect) => {
  expect(parseEffects(transcript, panel)).toEqual([effect]);
});

test.each(['reactive lymph', 'mono blast', 'poly normo'])(
  '"%s" is rejected on the 6-cell panel, though it contains the name of a cell on that panel',
  (transcript) => {
    expect(parseEffects(transcript, 'std6')).toEqual(['not_on_panel']);
  },
);

test.each([
  ['poly', 'segmented_neutrophil'],
  ['baso', 'basophil'],
  ['normoblast', 'nrbc'],
])('"%s" is %s in blood and ambiguous in marrow', (transcript, cellCode) => {
  expect(parseEffects(transcript, 'ext12')).toEqual([cellCode]);
  expect(parseEffects(transcript, 'marrow')).toEqual(['ambiguous']);
});

test.each(['ext12', 'marrow'] as const)('"pro" alone is ambiguous on %s', (panel) => {
  expect(parseEffects('pro', panel)).toEqual(['ambiguous']);
});

test.each([
  ['es-ES', 'segmentado cayado linfo deshacer parar'],
  ['fr-FR', 'PNN non segmenté lympho annuler stop'],
  ['de-DE', 'Segmentkernige Stab Lymphozyten zurück stopp'],
  ['pt_BR', 'seg bastao linfócito desfazer parar'],
])('%s has its own cell names and reserved commands', (locale, transcript) => {
  expect(parseEffects(transcript, 'std6', locale)).toEqual([
    'segmented_neutrophil',
    'band',
    'lymphocyte',
    'undo',
    'stop',
  ]);
});

test('a locale without a vocabulary is an error that names the supported languages', () => {
  expect(() => parseEffects('seg', 'std6', 'it-IT')).toThrow(
    'locale "it-IT" has no vocabulary; expected one of en, es, fr, de, pt.',
  );
});
