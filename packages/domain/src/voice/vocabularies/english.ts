import { appendPluralS, combinePhrases, type Vocabulary } from './vocabulary';

const NORMOBLAST = ['normoblast', 'normal blast', 'erythroblast', 'normo'];
const LYMPHOCYTE = ['lymph', 'lymphocyte', 'lympho', 'limp', 'lympho site'];
const MYELOCYTE = ['myelocyte', 'myelo', 'milo', 'myelo site', 'milo site'];
const PROMYELOCYTE = combinePhrases(['pro'], MYELOCYTE);
const METAMYELOCYTE = ['meta', ...combinePhrases(['meta'], MYELOCYTE)];
const IMMATURE_STAGES = [...PROMYELOCYTE, ...MYELOCYTE, ...METAMYELOCYTE];
const REACTIVE = ['reactive', 'atypical', 'a typical', 'variant'];
const POLYCHROMATIC = ['polychromatic', 'polychrome', 'polychromatophilic'];
const ORTHOCHROMATIC = ['ortho', 'orthochromatic', 'orthochromic'];

export const ENGLISH_VOCABULARY: Vocabulary = {
  label: 'English',
  cells: {
    blast: {
      names: ['blast', 'myeloblast'],
      variants: [
        'blast cell',
        ...combinePhrases(['myelo', 'milo', 'lympho', 'mono', 'mano'], ['blast']),
      ],
    },
    promyelocyte: { names: ['promyelo', 'promyelocyte'], variants: PROMYELOCYTE },
    myelocyte: { names: ['myelocyte', 'myelo'], variants: MYELOCYTE },
    metamyelocyte: { names: ['metamyelo', 'meta', 'metamyelocyte'], variants: METAMYELOCYTE },
    band: {
      names: ['band', 'stab'],
      variants: [
        'banned',
        ...combinePhrases(['band', 'banned', 'stab'], ['neutrophil', 'form', 'cell']),
      ],
    },
    segmented_neutrophil: {
      names: ['seg', 'neutrophil', 'segmented', 'PMN'],
      variants: ['segmented neutrophil', 'neutrophile', 'neut', 'newt'],
    },
    lymphocyte: { names: ['lymph', 'lympho', 'lymphocyte'], variants: LYMPHOCYTE },
    reactive_lymphocyte: {
      names: ['reactive lymph', 'reactive', 'atypical', 'variant'],
      variants: [...REACTIVE, ...combinePhrases(REACTIVE, LYMPHOCYTE)],
    },
    plasma_cell: { names: ['plasma cell', 'plasma'], variants: ['plasmacyte'] },
    monocyte: {
      names: ['monocyte', 'mono'],
      variants: ['mano', ...combinePhrases(['mono', 'mano'], ['site', 'sight'])],
    },
    eosinophil: { names: ['eosinophil', 'eos', 'eo'], variants: ['eosino'] },
    basophil: { names: ['basophil'], variants: ['baso fill', 'basso fill'] },
    nrbc: {
      names: ['NRBC', 'nucleated red', 'normoblast'],
      variants: [
        ...combinePhrases(['nucleated'], ['red cell', 'red blood cell', 'RBC']),
        'normal blast',
        'erythroblast',
      ],
    },
    proerythroblast: {
      names: ['proery', 'pronormo', 'proerythroblast'],
      variants: combinePhrases(['pro'], NORMOBLAST),
    },
    basophilic_normoblast: {
      names: ['basophilic', 'baso normo', 'early normoblast'],
      variants: combinePhrases(['basophilic', 'baso', 'basso', 'early'], NORMOBLAST),
    },
    polychromatic_normoblast: {
      names: ['polychrome', 'polychromatic', 'poly normo'],
      variants: [
        ...POLYCHROMATIC,
        ...combinePhrases([...POLYCHROMATIC, 'poly', 'polly', 'intermediate'], NORMOBLAST),
      ],
    },
    orthochromatic_normoblast: {
      names: ['ortho', 'orthochromatic', 'late normoblast'],
      variants: [...ORTHOCHROMATIC, ...combinePhrases([...ORTHOCHROMATIC, 'late'], NORMOBLAST)],
    },
    megakaryocyte: { names: ['megakaryocyte', 'mega'] },
  },
  undo: { names: ['undo'], variants: ['undue'] },
  stop: { names: ['stop'] },
  bloodShortForms: [
    { aliases: ['poly', 'polly'], cellCodes: ['segmented_neutrophil', 'polychromatic_normoblast'] },
    { aliases: ['baso', 'basso'], cellCodes: ['basophil', 'basophilic_normoblast'] },
  ],
  immatureForms: [
    {
      aliases: combinePhrases(
        ['eosinophilic', 'eosinophil', 'eosino', 'eos', 'eo'],
        IMMATURE_STAGES,
      ),
      matureCellCode: 'eosinophil',
    },
    {
      aliases: [
        'basophilic band',
        ...combinePhrases(['basophilic', 'basophil', 'baso', 'basso'], IMMATURE_STAGES),
      ],
      matureCellCode: 'basophil',
    },
  ],
  excludedPhrases: [
    ...combinePhrases(['basophilic'], ['stippling', 'granule', 'cytoplasm']),
    ...combinePhrases(['polychromatic'], ['red', 'red cell', 'erythrocyte']),
    'plasma blast',
    'mega karyoblast',
  ],
  listAtypicalPhrases: (cellNames) => combinePhrases(REACTIVE, cellNames),
  inflectWord: appendPluralS,
  hasAgreement: false,
};
