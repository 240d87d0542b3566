import { MARROW_GROUP_CELLS, type CellCode, type MarrowGroup, type Panel } from '@cytally/domain';

export interface TileRow {
  cellCodes: readonly CellCode[];
  /** Set on the first row of a marrow group, which has the group's subtotal above it. */
  group?: MarrowGroup;
}

const { myeloid, erythroid } = MARROW_GROUP_CELLS;
const OTHER_MARROW_CELLS: readonly CellCode[] = [...MARROW_GROUP_CELLS.other, 'megakaryocyte'];

/** In blood, the most frequent cells are in the bottom row, nearest the thumb. */
export const NARROW_ARRANGEMENTS: Record<Panel, readonly TileRow[]> = {
  std6: [
    { cellCodes: ['eosinophil', 'basophil'] },
    { cellCodes: ['monocyte', 'band'] },
    { cellCodes: ['lymphocyte', 'segmented_neutrophil'] },
  ],
  ext12: [
    { cellCodes: ['blast', 'promyelocyte', 'myelocyte'] },
    { cellCodes: ['plasma_cell', 'reactive_lymphocyte', 'metamyelocyte'] },
    { cellCodes: ['basophil', 'eosinophil', 'band'] },
    { cellCodes: ['monocyte', 'lymphocyte', 'segmented_neutrophil'] },
  ],
  marrow: [
    { group: 'myeloid', cellCodes: myeloid.slice(0, 3) },
    { cellCodes: myeloid.slice(3) },
    { group: 'erythroid', cellCodes: erythroid },
    { group: 'other', cellCodes: OTHER_MARROW_CELLS.slice(0, 3) },
    { cellCodes: OTHER_MARROW_CELLS.slice(3) },
  ],
};

export const WIDE_ARRANGEMENTS: Record<Panel, readonly TileRow[]> = {
  std6: [
    { cellCodes: ['basophil', 'eosinophil', 'band'] },
    { cellCodes: ['monocyte', 'lymphocyte', 'segmented_neutrophil'] },
  ],
  ext12: [
    {
      cellCodes: [
        'plasma_cell',
        'reactive_lymphocyte',
        'blast',
        'promyelocyte',
        'myelocyte',
        'metamyelocyte',
      ],
    },
    {
      cellCodes: [
        'basophil',
        'eosinophil',
        'monocyte',
        'lymphocyte',
        'band',
        'segmented_neutrophil',
      ],
    },
  ],
  marrow: [
    { group: 'myeloid', cellCodes: myeloid },
    { group: 'erythroid', cellCodes: erythroid },
    { group: 'other', cellCodes: OTHER_MARROW_CELLS },
  ],
};
