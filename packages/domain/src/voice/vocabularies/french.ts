import { appendPluralS, combinePhrases, type Vocabulary } from './vocabulary';

const GRANULOCYTE = ['polynucléaire', 'poly', 'granulocyte'];
const ERYTHROBLAST = ['érythroblaste', 'érythro', 'normoblaste'];
const IMMATURE_STAGES = [
  'promyélocyte',
  'promyélo',
  'myélocyte',
  'myélo',
  'métamyélocyte',
  'métamyélo',
  'méta',
];

/** Model-labelled; no native speaker has checked it. */
export const FRENCH_VOCABULARY: Vocabulary = {
  label: 'Français',
  cells: {
    blast: {
      names: ['blaste', 'myéloblaste'],
      variants: ['blast', ...combinePhrases(['myélo', 'lympho', 'mono'], ['blaste', 'blast'])],
    },
    promyelocyte: { names: ['promyélocyte', 'promyélo'] },
    myelocyte: { names: ['myélocyte', 'myélo'] },
    metamyelocyte: { names: ['métamyélocyte', 'méta'], variants: ['métamyélo'] },
    band: {
      names: ['non segmenté'],
      variants: [
        'non segmenter',
        ...combinePhrases(
          ['neutrophile', 'polynucléaire', 'polynucléaire neutrophile'],
          ['non segmenté'],
        ),
      ],
    },
    segmented_neutrophil: {
      names: ['neutro', 'neutrophile', 'polynucléaire', 'PNN'],
      variants: [
        'segmenté',
        'neutrophile segmenté',
        ...combinePhrases(GRANULOCYTE, ['neutrophile', 'neutro']),
      ],
    },
    lymphocyte: { names: ['lymphocyte', 'lympho'] },
    reactive_lymphocyte: {
      names: ['lymphocyte activé', 'réactionnel', 'hyperbasophile'],
      variants: combinePhrases(
        ['lymphocyte', 'lympho'],
        ['activé', 'réactionnel', 'réactif', 'atypique', 'hyperbasophile'],
      ),
    },
    plasma_cell: { names: ['plasmocyte', 'plasmo'] },
    monocyte: { names: ['monocyte', 'mono'] },
    eosinophil: {
      names: ['éosino', 'éosinophile', 'éo'],
      variants: ['PNE', ...combinePhrases(GRANULOCYTE, ['éosinophile', 'éosino', 'éo'])],
    },
    basophil: {
      names: ['basophile'],
      variants: ['PNB', ...combinePhrases(GRANULOCYTE, ['basophile', 'baso'])],
    },
    nrbc: { names: ['érythroblaste', 'normoblaste'], variants: ['érythro'] },
    proerythroblast: { names: ['proérythroblaste', 'proérythro'] },
    basophilic_normoblast: {
      names: ['érythro baso', 'érythroblaste basophile'],
      variants: combinePhrases(ERYTHROBLAST, ['basophile', 'baso']),
    },
    polychromatic_normoblast: {
      names: ['polychromato', 'polychromatophile'],
      variants: combinePhrases(ERYTHROBLAST, ['polychromatophile', 'polychromato', 'poly']),
    },
    orthochromatic_normoblast: {
      names: ['acidophile', 'acido'],
      variants: combinePhrases(ERYTHROBLAST, ['acidophile', 'acido']),
    },
    megakaryocyte: { names: ['mégacaryocyte', 'méga'] },
  },
  undo: { names: ['annuler'], variants: ['annulé', 'annulez', 'undo'] },
  stop: { names: ['stop'], variants: ['stoppe'] },
  bloodShortForms: [
    { aliases: ['poly'], cellCodes: ['segmented_neutrophil', 'polychromatic_normoblast'] },
    { aliases: ['baso'], cellCodes: ['basophil', 'basophilic_normoblast'] },
  ],
  immatureForms: [
    {
      aliases: combinePhrases(IMMATURE_STAGES, ['éosinophile', 'éosino', 'éo']),
      matureCellCode: 'eosinophil',
    },
    { aliases: combinePhrases(IMMATURE_STAGES, ['basophile', 'baso']), matureCellCode: 'basophil' },
  ],
  excludedPhrases: ['ponctuation basophile', ...combinePhrases(IMMATURE_STAGES, ['neutrophile'])],
  listAtypicalPhrases: (cellNames) => combinePhrases(cellNames, ['réactionnel', 'hyperbasophile']),
  inflectWord: appendPluralS,
  hasAgreement: true,
};
