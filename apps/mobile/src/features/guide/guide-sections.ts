import { MARROW_GROUP_CELLS, type CellCode } from '@cytally/domain';

interface GuideSection {
  label: string;
  title: string;
  summary: string;
  /** True when `cellCodes` are the stages of one series, youngest first. */
  isSeries: boolean;
  cellCodes: readonly CellCode[];
}

const BLOOD_SECTION: GuideSection = {
  label: 'Blood',
  title: 'Cells of the blood',
  summary: 'Immature granulocytes and blasts are under Myeloid.',
  isSeries: false,
  cellCodes: [
    'segmented_neutrophil',
    'band',
    'lymphocyte',
    'reactive_lymphocyte',
    'monocyte',
    'eosinophil',
    'basophil',
    'plasma_cell',
    'nrbc',
  ],
};

const MYELOID_SECTION: GuideSection = {
  label: 'Myeloid',
  title: 'Myeloid series',
  summary:
    'As the cell matures, its nucleus condenses, indents and divides into lobes, and its cytoplasm turns from blue to pink.',
  isSeries: true,
  cellCodes: MARROW_GROUP_CELLS.myeloid,
};

export const GUIDE_SECTIONS: readonly GuideSection[] = [
  BLOOD_SECTION,
  MYELOID_SECTION,
  {
    label: 'Erythroid',
    title: 'Erythroid series',
    summary:
      'As the cell matures it shrinks. Its nucleus stays round and condenses, and hemoglobin turns its cytoplasm from blue to pink.',
    isSeries: true,
    cellCodes: MARROW_GROUP_CELLS.erythroid,
  },
  {
    label: 'Other',
    title: 'Other marrow cells',
    summary: 'Megakaryocytes are counted outside the total.',
    isSeries: false,
    cellCodes: [...MARROW_GROUP_CELLS.other, 'megakaryocyte'],
  },
];

/** `panel` is the route's parameter, which may be missing or unknown. */
export function getInitialSection(panel: string | undefined): GuideSection {
  return panel === 'marrow' ? MYELOID_SECTION : BLOOD_SECTION;
}
