import { buildInsightInput, getCountsHash } from '../insight-input';

const BLOOD = { panel: 'std6', counts: { segmented_neutrophil: 50, lymphocyte: 50, nrbc: 4 } };

describe('buildInsightInput', () => {
  it('gives each panel cell its count, percentage and interval', () => {
    const absent = { count: 0, percent: 0, interval: { lower: 0, upper: 3.6 } };
    const half = { count: 50, percent: 50, interval: { lower: 39.8, upper: 60.2 } };

    expect(buildInsightInput(BLOOD)).toEqual({
      mode: 'blood',
      total: 100,
      cells: [
        { cellCode: 'segmented_neutrophil', ...half },
        { cellCode: 'band', ...absent },
        { cellCode: 'lymphocyte', ...half },
        { cellCode: 'monocyte', ...absent },
        { cellCode: 'eosinophil', ...absent },
        { cellCode: 'basophil', ...absent },
      ],
      nrbc: { count: 4, rate: 4 },
      marrow: null,
    });
  });

  it('ignores the count of a cell that is not on the panel', () => {
    const input = buildInsightInput({ panel: 'std6', counts: { lymphocyte: 10, blast: 90 } });
    expect(input.total).toBe(10);
  });

  it('takes nothing from the text fields or the WBC of a case', () => {
    const savedCase = {
      ...BLOOD,
      identifier: 'H27-20931',
      notes: 'Auer rods',
      wbc: { perMicroliter: 4500, excludesNrbc: true },
    };
    expect(buildInsightInput(savedCase)).toEqual(buildInsightInput(BLOOD));
  });

  it('derives the marrow values', () => {
    const counts = { band: 60, orthochromatic_normoblast: 20, eosinophil: 20, megakaryocyte: 3 };

    expect(buildInsightInput({ panel: 'marrow', counts }).marrow).toMatchObject({
      groups: [
        { group: 'myeloid', percent: 60 },
        { group: 'erythroid', percent: 20 },
        { group: 'other', percent: 20 },
      ],
      meRatio: 3,
      icshMeRatio: 4,
      megakaryocyteCount: 3,
    });
  });
});

describe('getCountsHash', () => {
  it('lists the counts in panel order, with 0 for a missing one', () => {
    expect(getCountsHash(BLOOD)).toBe('std6:50,0,50,0,0,0,4');
  });

  it('changes when the panel is widened, since more cells are then assessed', () => {
    expect(getCountsHash({ ...BLOOD, panel: 'ext12' })).toBe('ext12:50,0,50,0,0,0,0,0,0,0,0,0,4');
  });
});
