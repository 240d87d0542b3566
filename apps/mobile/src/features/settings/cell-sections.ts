import { CELL_CODES, isCellOnPanel, PANEL_CELLS, type CellCode } from '@cytally/domain';

/** Every cell type once, under the first panel that has it. */
export const CELL_SECTIONS: { title: string; cellCodes: readonly CellCode[] }[] = [
  { title: '6-cell panel', cellCodes: PANEL_CELLS.std6 },
  {
    title: 'Also on the 12-cell panel',
    cellCodes: PANEL_CELLS.ext12.filter((cellCode) => !isCellOnPanel(cellCode, 'std6')),
  },
  {
    title: 'Marrow only',
    cellCodes: CELL_CODES.filter((cellCode) => !isCellOnPanel(cellCode, 'ext12')),
  },
];
