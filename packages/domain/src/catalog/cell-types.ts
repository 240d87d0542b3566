export const CELL_CODES = [
  'blast',
  'promyelocyte',
  'myelocyte',
  'metamyelocyte',
  'band',
  'segmented_neutrophil',
  'lymphocyte',
  'reactive_lymphocyte',
  'plasma_cell',
  'monocyte',
  'eosinophil',
  'basophil',
  'nrbc',
  'proerythroblast',
  'basophilic_normoblast',
  'polychromatic_normoblast',
  'orthochromatic_normoblast',
  'megakaryocyte',
] as const;

export type CellCode = (typeof CELL_CODES)[number];
export type Lineage = 'myeloid' | 'erythroid' | 'megakaryocytic' | 'lymphoid' | 'other';

/** A missing cell code means a count of 0. */
export type CellCounts = Partial<Record<CellCode, number>>;

interface CellType {
  label: string;
  /** At most 11 characters, for tiles and chart axes. */
  shortLabel: string;
  lineage: Lineage;
  countsInTotal: boolean;
  /** The default keys are under the left hand, which leaves the right hand on the stage control. */
  defaultKey: string;
}

// prettier-ignore
export const CELL_TYPES: Record<CellCode, CellType> = {
  blast:                     { label: 'Blast',                     shortLabel: 'Blast',       lineage: 'myeloid',        countsInTotal: true,  defaultKey: 'X' },
  promyelocyte:              { label: 'Promyelocyte',              shortLabel: 'Promyelo',    lineage: 'myeloid',        countsInTotal: true,  defaultKey: 'R' },
  myelocyte:                 { label: 'Myelocyte',                 shortLabel: 'Myelocyte',   lineage: 'myeloid',        countsInTotal: true,  defaultKey: 'V' },
  metamyelocyte:             { label: 'Metamyelocyte',             shortLabel: 'Metamyelo',   lineage: 'myeloid',        countsInTotal: true,  defaultKey: 'C' },
  band:                      { label: 'Band',                      shortLabel: 'Band',        lineage: 'myeloid',        countsInTotal: true,  defaultKey: 'D' },
  segmented_neutrophil:      { label: 'Segmented neutrophil',      shortLabel: 'Neutrophil',  lineage: 'myeloid',        countsInTotal: true,  defaultKey: 'F' },
  lymphocyte:                { label: 'Lymphocyte',                shortLabel: 'Lymph',       lineage: 'lymphoid',       countsInTotal: true,  defaultKey: 'S' },
  reactive_lymphocyte:       { label: 'Reactive lymphocyte',       shortLabel: 'Reactive',    lineage: 'lymphoid',       countsInTotal: true,  defaultKey: 'W' },
  plasma_cell:               { label: 'Plasma cell',               shortLabel: 'Plasma cell', lineage: 'lymphoid',       countsInTotal: true,  defaultKey: 'E' },
  monocyte:                  { label: 'Monocyte',                  shortLabel: 'Monocyte',    lineage: 'other',          countsInTotal: true,  defaultKey: 'A' },
  eosinophil:                { label: 'Eosinophil',                shortLabel: 'Eosinophil',  lineage: 'other',          countsInTotal: true,  defaultKey: 'G' },
  basophil:                  { label: 'Basophil',                  shortLabel: 'Basophil',    lineage: 'other',          countsInTotal: true,  defaultKey: 'Z' },
  nrbc:                      { label: 'NRBC',                      shortLabel: 'NRBC',        lineage: 'erythroid',      countsInTotal: false, defaultKey: 'B' },
  proerythroblast:           { label: 'Proerythroblast',           shortLabel: 'Proery',      lineage: 'erythroid',      countsInTotal: true,  defaultKey: '1' },
  basophilic_normoblast:     { label: 'Basophilic normoblast',     shortLabel: 'Baso N',      lineage: 'erythroid',      countsInTotal: true,  defaultKey: '2' },
  polychromatic_normoblast:  { label: 'Polychromatic normoblast',  shortLabel: 'Polychr',     lineage: 'erythroid',      countsInTotal: true,  defaultKey: '3' },
  orthochromatic_normoblast: { label: 'Orthochromatic normoblast', shortLabel: 'Ortho N',     lineage: 'erythroid',      countsInTotal: true,  defaultKey: '4' },
  megakaryocyte:             { label: 'Megakaryocyte',             shortLabel: 'Megakaryo',   lineage: 'megakaryocytic', countsInTotal: false, defaultKey: 'Q' },
};
