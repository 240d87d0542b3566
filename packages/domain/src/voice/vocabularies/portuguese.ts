import { appendPluralS, combinePhrases, type Vocabulary } from './vocabulary';

const ERYTHROBLAST = ['eritroblasto', 'normoblasto'];
const IMMATURE_STAGES = [
  'promielócito',
  'promielo',
  'mielócito',
  'mielo',
  'metamielócito',
  'metamielo',
  'meta',
];

/** Model-labelled; no native speaker has checked it. */
export const PORTUGUESE_VOCABULARY: Vocabulary = {
  label: 'Português',
  cells: {
    blast: { names: ['blasto', 'mieloblasto'], variants: ['linfoblasto', 'monoblasto'] },
    promyelocyte: { names: ['promielócito', 'promielo'] },
    myelocyte: { names: ['mielócito', 'mielo'] },
    metamyelocyte: { names: ['metamielócito', 'meta'], variants: ['metamielo'] },
    band: {
      names: ['bastonete', 'bastão'],
      variants: [
        'bastões',
        'não segmentado',
        ...combinePhrases(['neutrófilo'], ['bastonete', 'bastão', 'em bastão', 'não segmentado']),
      ],
    },
    segmented_neutrophil: {
      names: ['segmentado', 'seg', 'neutrófilo'],
      variants: ['neutro', 'neutrófilo segmentado'],
    },
    lymphocyte: { names: ['linfócito', 'linfo'] },
    reactive_lymphocyte: {
      names: ['linfócito reativo', 'reativo', 'atípico'],
      variants: combinePhrases(['linfócito', 'linfo'], ['reativo', 'atípico']),
    },
    plasma_cell: { names: ['plasmócito', 'plasmo'], variants: ['célula plasmática'] },
    monocyte: { names: ['monócito', 'mono'] },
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
      variants: combinePhrases(ERYTHROBLAST, ['policromático', 'policromatófilo']),
    },
    orthochromatic_normoblast: {
      names: ['ortocromático', 'orto'],
      variants: combinePhrases(ERYTHROBLAST, ['ortocromático', 'orto']),
    },
    megakaryocyte: { names: ['megacariócito', 'mega'] },
  },
  undo: { names: ['desfazer'], variants: ['undo'] },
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
    'pontilhado basófilo',
    ...combinePhrases(IMMATURE_STAGES, ['neutrófilo', 'neutrofílico']),
  ],
  listAtypicalPhrases: (cellNames) => combinePhrases(cellNames, ['reativo', 'atípico']),
  inflectWord: appendPluralS,
  hasAgreement: true,
};
