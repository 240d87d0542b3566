import { PUBLISHED_BLOOD_COUNTS } from '@test/fixtures/cases';
import type { CellCounts } from '../../catalog/cell-types';
import { getDifferential } from '../differential';
import { formatProgress } from '../totals';

const NRBC_COUNTS = { segmented_neutrophil: 60, lymphocyte: 40, nrbc: 80 };

function getWithWbc(
  counts: CellCounts,
  perMicroliter: number,
  excludesNrbc: boolean | null = null,
) {
  return getDifferential({ panel: 'std6', counts, wbc: { perMicroliter, excludesNrbc } });
}

describe('percentages', () => {
  test('the published 136-cell differential gives its published percentages', () => {
    const { rows } = getDifferential({ panel: 'ext12', counts: PUBLISHED_BLOOD_COUNTS });
    const countedRows = rows.filter((row) => row.count > 0);

    expect(Object.fromEntries(countedRows.map((row) => [row.cellCode, row.percent]))).toEqual({
      segmented_neutrophil: 83.1,
      lymphocyte: 1.5,
      monocyte: 2.9,
      promyelocyte: 1.5,
      myelocyte: 5.1,
      metamyelocyte: 5.9,
    });
  });

  test('percentages are not adjusted to sum to 100', () => {
    const counts = { segmented_neutrophil: 1, band: 1, lymphocyte: 1 };

    const { rows } = getDifferential({ panel: 'std6', counts });

    expect(rows.map((row) => row.percent)).toEqual([33.3, 33.3, 33.3, 0, 0, 0]);
  });

  test('the rows are the cells of the panel that are in the total', () => {
    const { rows } = getDifferential({ panel: 'std6', counts: NRBC_COUNTS });

    expect(rows.map((row) => row.cellCode)).toEqual([
      'segmented_neutrophil',
      'band',
      'lymphocyte',
      'monocyte',
      'eosinophil',
      'basophil',
    ]);
  });

  test('the neutrophil percentage is rounded from the sum of both counts', () => {
    const counts = { segmented_neutrophil: 1, band: 1, lymphocyte: 1 };

    expect(getDifferential({ panel: 'std6', counts }).neutrophilPercent).toBe(66.7);
  });

  test('NRBC are a rate outside the total', () => {
    expect(getDifferential({ panel: 'std6', counts: NRBC_COUNTS })).toMatchObject({
      total: 100,
      nrbc: { count: 80, rate: 80, unit: 'per 100 WBC' },
    });
  });

  test('a total of 0 has no NRBC rate', () => {
    expect(getDifferential({ panel: 'std6', counts: { nrbc: 3 } }).nrbc.rate).toBeNull();
  });

  test.each([
    [87, 100, '87 of 100'],
    [87, null, '87 cells'],
    [1, null, '1 cell'],
  ])('a total of %i with target %s reads "%s"', (total, target, expected) => {
    expect(formatProgress(total, target)).toBe(expected);
  });
});

describe('absolute counts', () => {
  test('a WBC of 9.2 with 33% segmented and 1% band neutrophils is an ANC of 3.13', () => {
    const counts = { segmented_neutrophil: 33, band: 1, lymphocyte: 66 };

    expect(getWithWbc(counts, 9200).concentrations).toEqual({
      anc: 3.13,
      ancPerMicroliter: 3128,
      correctedWbc: null,
    });
  });

  test('a WBC of 18.0 with 80 NRBC per 100 WBC is corrected to 10.00', () => {
    expect(getWithWbc(NRBC_COUNTS, 18_000, false).concentrations?.correctedWbc).toBe(10);
  });

  test('absolute counts use the corrected WBC', () => {
    const { rows } = getWithWbc(NRBC_COUNTS, 18_000, false);

    expect(rows.map((row) => row.concentration)).toEqual([6, 0, 4, 0, 0, 0]);
  });

  test('the correction uses the unrounded NRBC rate', () => {
    // The rounded rate of 33.3 would give 75.02.
    expect(getWithWbc({ band: 3, nrbc: 1 }, 100_000, false).concentrations?.correctedWbc).toBe(75);
  });

  test('a WBC that already excludes NRBC is not corrected', () => {
    expect(getWithWbc(NRBC_COUNTS, 18_000, true).concentrations).toMatchObject({
      anc: 10.8,
      correctedWbc: null,
    });
  });

  test('there are no absolute values until the NRBC question is answered', () => {
    const { concentrations, rows } = getWithWbc(NRBC_COUNTS, 18_000, null);

    expect(concentrations).toBeNull();
    expect(rows[0]?.concentration).toBeNull();
  });

  test('a total of 0 has no ANC', () => {
    expect(getWithWbc({ nrbc: 3 }, 18_000, false).concentrations?.anc).toBeNull();
  });
});
