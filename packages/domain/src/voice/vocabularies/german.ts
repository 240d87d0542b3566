import { combinePhrases, type Vocabulary } from './vocabulary';

const ERYTHROBLAST = ['Erythroblast', 'Normoblast', 'Normo'];
const NEUTROPHIL = ['Neutrophile', 'Granulozyt', 'neutrophile Granulozyt'];
const REACTIVE = ['reaktive', 'atypische'];
const IMMATURE_STAGES = [
  'Promyelozyt',
  'Promyelo',
  'Myelozyt',
  'Myelo',
  'Metamyelozyt',
  'Metamyelo',
  'Meta',
];

/** An adjective that is listed with the ending -e also matches its -er and -en forms. */
function inflectGermanWord(word: string): string[] {
  if (word.endsWith('e')) return [`${word}r`, `${word}n`];
  if (word.endsWith('zyt') || word.endsWith('blast')) return [`${word}en`];
  return [`${word}s`];
}

/** Model-labelled; no native speaker has checked it. */
export const GERMAN_VOCABULARY: Vocabulary = {
  label: 'Deutsch',
  cells: {
    blast: { names: ['Blast', 'Myeloblast'], variants: ['Lymphoblast', 'Monoblast'] },
    promyelocyte: { names: ['Promyelozyt', 'Promyelo'] },
    myelocyte: { names: ['Myelozyt', 'Myelo'] },
    metamyelocyte: { names: ['Metamyelozyt', 'Meta'], variants: ['Metamyelo'] },
    band: {
      names: ['Stab', 'Stabkernige'],
      variants: ['Stäbe', 'stabkernig', ...combinePhrases(['stabkernige'], NEUTROPHIL)],
    },
    segmented_neutrophil: {
      names: ['Seg', 'Segmentkernige', 'Neutrophile'],
      variants: [
        'segmentkernig',
        'neutrophil',
        'Neutro',
        'neutrophile Granulozyt',
        ...combinePhrases(['segmentkernige'], NEUTROPHIL),
      ],
    },
    lymphocyte: { names: ['Lymphozyt', 'Lympho'] },
    reactive_lymphocyte: {
      names: ['reaktiver Lymphozyt', 'reaktiv', 'atypisch'],
      variants: [...REACTIVE, ...combinePhrases(REACTIVE, ['Lymphozyt', 'Lympho'])],
    },
    plasma_cell: { names: ['Plasmazelle', 'Plasma'] },
    monocyte: { names: ['Monozyt', 'Mono'] },
    eosinophil: {
      names: ['Eo', 'Eosinophile'],
      variants: ['eosinophil', 'eosinophile Granulozyt'],
    },
    basophil: { names: ['Basophile'], variants: ['basophil', 'basophile Granulozyt'] },
    nrbc: { names: ['Erythroblast', 'Normoblast', 'Normo'] },
    proerythroblast: { names: ['Proerythroblast', 'Proery'], variants: ['Pronormoblast'] },
    basophilic_normoblast: {
      names: ['basophiler Erythroblast', 'Baso Normo'],
      variants: combinePhrases(['basophile', 'Baso'], ERYTHROBLAST),
    },
    polychromatic_normoblast: {
      names: ['polychromatisch'],
      variants: ['polychromatische', ...combinePhrases(['polychromatische'], ERYTHROBLAST)],
    },
    orthochromatic_normoblast: {
      names: ['oxyphil', 'orthochromatisch'],
      variants: [
        'oxyphile',
        'orthochromatische',
        ...combinePhrases(['oxyphile', 'orthochromatische'], ERYTHROBLAST),
      ],
    },
    megakaryocyte: { names: ['Megakaryozyt', 'Mega'] },
  },
  undo: { names: ['zurück'], variants: ['rückgängig', 'undo'] },
  stop: { names: ['stopp'], variants: ['stop'] },
  bloodShortForms: [{ aliases: ['Baso'], cellCodes: ['basophil', 'basophilic_normoblast'] }],
  immatureForms: [
    {
      aliases: combinePhrases(['eosinophile', 'Eo'], IMMATURE_STAGES),
      matureCellCode: 'eosinophil',
    },
    { aliases: combinePhrases(['basophile', 'Baso'], IMMATURE_STAGES), matureCellCode: 'basophil' },
  ],
  excludedPhrases: [
    'basophile Tüpfelung',
    'Plasma Blast',
    ...combinePhrases(['neutrophile'], IMMATURE_STAGES),
  ],
  listAtypicalPhrases: (cellNames) => combinePhrases(REACTIVE, cellNames),
  inflectWord: inflectGermanWord,
  hasAgreement: true,
};
