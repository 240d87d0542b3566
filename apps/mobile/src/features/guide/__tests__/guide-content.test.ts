import { CELL_CODES } from '@cytally/domain';
import { getArtworkSizes } from '../artwork-scale';
import { getInitialSection, GUIDE_SECTIONS } from '../guide-sections';

test('every cell type is in a section', () => {
  const listedCodes = new Set(GUIDE_SECTIONS.flatMap((section) => section.cellCodes));

  expect(listedCodes).toEqual(new Set(CELL_CODES));
});

test.each([
  ['marrow', 'Myeloid'],
  ['std6', 'Blood'],
  ['ext12', 'Blood'],
  [undefined, 'Blood'],
])('panel %s opens the %s section', (panel, expectedLabel) => {
  expect(getInitialSection(panel).label).toBe(expectedLabel);
});

test('cells within the size limit share one scale', () => {
  expect(getArtworkSizes('blast', 7, 182).redCellSize).toBe(
    getArtworkSizes('lymphocyte', 7, 182).redCellSize,
  );
});

test('the red cell shrinks with a cell that exceeds the size limit', () => {
  expect(getArtworkSizes('megakaryocyte', 7, 182)).toEqual({ cellSize: 182, redCellSize: 17 });
});
