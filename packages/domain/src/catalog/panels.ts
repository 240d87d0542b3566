import type { CellCode } from './cell-types';

export const MODES = ['blood', 'marrow'] as const;
export type Mode = (typeof MODES)[number];

export const PANELS = ['std6', 'ext12', 'marrow'] as const;
export type Panel = (typeof PANELS)[number];

export const MARROW_GROUPS = ['myeloid', 'erythroid', 'other'] as const;
export type MarrowGroup = (typeof MARROW_GROUPS)[number];

/** The groups partition the cells in the marrow total. Both series are in maturation order. */
export const MARROW_GROUP_CELLS: Record<MarrowGroup, readonly CellCode[]> = {
  myeloid: ['blast', 'promyelocyte', 'myelocyte', 'metamyelocyte', 'band', 'segmented_neutrophil'],
  erythroid: [
    'proerythroblast',
    'basophilic_normoblast',
    'polychromatic_normoblast',
    'orthochromatic_normoblast',
  ],
  other: ['lymphocyte', 'plasma_cell', 'monocyte', 'eosinophil', 'basophil'],
};

/** Each panel's cells in report order, with the cell outside the total last. */
export const PANEL_CELLS: Record<Panel, readonly CellCode[]> = {
  std6: [
    'segmented_neutrophil',
    'band',
    'lymphocyte',
    'monocyte',
    'eosinophil',
    'basophil',
    'nrbc',
  ],
  ext12: [
    'segmented_neutrophil',
    'band',
    'lymphocyte',
    'reactive_lymphocyte',
    'monocyte',
    'eosinophil',
    'basophil',
    'metamyelocyte',
    'myelocyte',
    'promyelocyte',
    'blast',
    'plasma_cell',
    'nrbc',
  ],
  marrow: [...MARROW_GROUPS.flatMap((group) => MARROW_GROUP_CELLS[group]), 'megakaryocyte'],
};

export const MODE_LABELS: Record<Mode, string> = { blood: 'Blood', marrow: 'Marrow' };

export const SPECIMEN_LABELS: Record<Mode, string> = {
  blood: 'Peripheral blood',
  marrow: 'Bone marrow',
};

export const PANEL_LABELS: Record<Panel, string> = {
  std6: 'Blood · 6-cell',
  ext12: 'Blood · 12-cell',
  marrow: 'Bone marrow',
};

export const MARROW_GROUP_LABELS: Record<MarrowGroup, string> = {
  myeloid: 'Myeloid',
  erythroid: 'Erythroid',
  other: 'Other',
};

export function getPanelMode(panel: Panel): Mode {
  return panel === 'marrow' ? 'marrow' : 'blood';
}

export function isCellOnPanel(cellCode: CellCode, panel: Panel): boolean {
  return PANEL_CELLS[panel].includes(cellCode);
}
