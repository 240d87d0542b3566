import { appendPluralS, combinePhrases, type Vocabulary } from './vocabulary';

const ERYTHROBLAST = ['eritroblasto', 'normoblasto'];
const POLYCHROMATIC = ['policromático', 'policromatófilo'];
const ORTHOCHROMATIC = ['ortocromático', 'acidófilo'];
const IMMATURE_STAGES = [
  'promielocito',
  'promielo',
  'mielocito',
  'mielo',
  'metamielocito',
  'metamielo',
  'meta',
];

/** Model-labelled; no native speaker has checked it. */
export const SPANISH_VOCABULARY: Vocabulary = {
  label: 'Español',
  cells: {
    blast: { names: ['blasto', 'mieloblasto'], variants: ['linfoblasto', 'monoblasto'] },
    promyelocyte: { names: ['promielocito', 'promielo'] },
    myelocyte: { names: ['mielocito', 'mielo'] },
    metamyelocyte: { names: ['metamielocito', 'meta'], variants: ['metamielo'] },
    band: {
      names: ['cayado', 'banda'],
      variants: [
        'callado',
        'no segmentado',
        ...combinePhrases(['neutrófilo'], ['en banda', 'en cayado', 'cayado', 'no segmentado']),
      ],
    },
    segmented_neutrophil: {
      names: ['segmentado', 'neutro', 'neutrófilo'],
      variants: ['neutrófilo segmentado', 'PMN'],
    },
    lymphocyte: { names: ['linfocito', 'linfo'] },
    reactive_lymphocyte: {
      names: ['linfocito reactivo', 'reactivo', 'atípico'],
      variants: combinePhrases(['linfocito', 'linfo'], ['reactivo', 'atípico', 'activado']),
    },
    plasma_cell: { names: ['plasmática', 'célula plasmática', 'plasmocito'] },
    monocyte: { names: ['monocito', 'mono'] },
    eosinophil: { names: ['eosino', 'eosinófilo', 'eo'] },
    basophil: { names: ['basófilo'] },
    nrbc: { names: ['eritroblasto', 'normoblasto'] },
    proerythroblast: { names: ['proeritroblasto', 'pronormoblasto'] },
    basophilic_normoblast: {
      names: ['eritroblasto basófilo', 'basofílico'],
      variants: combinePhrases(ERYTHROBLAST, ['basófilo', 'basofílico', 'baso']),
    },
    polychromatic_normoblast: {
      names: ['policromático', 'policromatófilo'],
      variants: combinePhrases(ERYTHROBLAST, POLYCHROMATIC),
    },
    orthochromatic_normoblast: {
      names: ['ortocromático', 'acidófilo'],
      variants: combinePhrases(ERYTHROBLAST, ORTHOCHROMATIC),
    },
    megakaryocyte: { names: ['megacariocito', 'mega'] },
  },
  undo: { names: ['deshacer'], variants: ['undo'] },
  stop: { names: ['parar'], variants: ['stop'] },
  bloodShortForms: [{ aliases: ['baso'], cellCodes: ['basophil', 'basophilic_normoblast'] }],
  immatureForms: [
    {
      aliases: combinePhrases(IMMATURE_STAGES, ['eosinófilo', 'eosinofílico', 'eosino', 'eo']),
      matureCellCode: 'eosinophil',
    },
    {
      aliases: combinePhrases(IMMATURE_STAGES, ['basófilo', 'basofílico', 'baso']),
      matureCellCode: 'basophil',
    },
  ],
  excludedPhrases: [
    'punteado basófilo',
    ...combinePhrases(IMMATURE_STAGES, ['neutrófilo', 'neutrofílico']),
  ],
  listAtypicalPhrases: (cellNames) => combinePhrases(cellNames, ['reactivo', 'atípico', 'atípica']),
  inflectWord: appendPluralS,
  hasAgreement: true,
};
