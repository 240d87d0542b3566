import fc from 'fast-check';
import type { CellCounts } from '../../catalog/cell-types';
import { PANEL_CELLS } from '../../catalog/panels';
import { getDifferential } from '../differential';

/** Royal Marsden and St Mary's teaching case 28. It gives no erythroid stages, so one stands for all. */
const PUBLISHED_COUNTS = {
  blast: 97,
  promyelocyte: 19,
  myelocyte: 3,
  segmented_neutrophil: 6,
  lymphocyte: 38,
  monocyte: 17,
  eosinophil: 4,
  plasma_cell: 2,
  polychromatic_normoblast: 14,
};

const marrowCounts = fc.dictionary(fc.constantFrom(...PANEL_CELLS.marrow), fc.nat(500));

const getMarrowDifferential = (counts: CellCounts) => getDifferential({ panel: 'marrow', counts });
const getMarrowValues = (counts: CellCounts) => getMarrowDifferential(counts).marrow;

test('the published 200-cell marrow has 48.5% blasts', () => {
  const { total, rows } = getMarrowDifferential(PUBLISHED_COUNTS);

  expect(total).toBe(200);
  expect(rows[0]).toMatchObject({ cellCode: 'blast', percent: 48.5 });
});

test('the published marrow has an M:E ratio of 8.93, and 10.43 by the ICSH method', () => {
  expect(getMarrowValues(PUBLISHED_COUNTS)).toMatchObject({ meRatio: 8.93, icshMeRatio: 10.43 });
});

test.each([
  [60, 20, 3],
  [23, 40, 0.58],
  [201, 200, 1.01],
  [0, 20, 0],
])('%i myeloid to %i erythroid cells is an M:E ratio of %d', (band, proerythroblast, expected) => {
  expect(getMarrowValues({ band, proerythroblast }).meRatio).toBe(expected);
});

test('neither ratio exists without erythroid cells', () => {
  expect(getMarrowValues({ band: 60 })).toMatchObject({ meRatio: null, icshMeRatio: null });
});

test('only the ICSH ratio includes basophils', () => {
  expect(getMarrowValues({ band: 10, basophil: 5, proerythroblast: 10 })).toMatchObject({
    meRatio: 1,
    icshMeRatio: 1.5,
  });
});

test('the NRBC line is the erythroid series per 100 cells', () => {
  const counts = { band: 150, proerythroblast: 5, orthochromatic_normoblast: 45 };

  expect(getMarrowDifferential(counts).nrbc).toEqual({
    count: 50,
    rate: 25,
    unit: 'per 100 cells',
  });
});

test('a stage has its share of its own series', () => {
  const { groups } = getMarrowValues({ band: 60, proerythroblast: 10, basophilic_normoblast: 30 });

  expect(groups[1].rows.map((row) => row.groupPercent)).toEqual([25, 75, 0, 0]);
});

test('the stages of an empty series have no share', () => {
  const { groups } = getMarrowValues({ band: 60 });

  expect(groups[1].rows.map((row) => row.groupPercent)).toEqual([null, null, null, null]);
});

test('a WBC is ignored in marrow mode', () => {
  const wbc = { perMicroliter: 4500, excludesNrbc: true };

  expect(getDifferential({ panel: 'marrow', counts: { band: 1 }, wbc })).toMatchObject({
    wbc: null,
    concentrations: null,
  });
});

test('the lineage subtotals sum to the total', () => {
  fc.assert(
    fc.property(marrowCounts, (counts) => {
      const { marrow, total } = getMarrowDifferential(counts);

      expect(marrow.groups.reduce((sum, group) => sum + group.count, 0)).toBe(total);
    }),
  );
});

test('megakaryocytes change nothing but their own count', () => {
  fc.assert(
    fc.property(marrowCounts, fc.nat(500), (counts, megakaryocyte) => {
      const baseline = getMarrowDifferential({ ...counts, megakaryocyte: 0 });

      expect(getMarrowDifferential({ ...counts, megakaryocyte })).toEqual({
        ...baseline,
        marrow: { ...baseline.marrow, megakaryocyteCount: megakaryocyte },
      });
    }),
  );
});
