import { buildInsightInput, insightSectionsSchema, PANEL_CELLS, PANELS } from '@cytally/domain';
import fc from 'fast-check';
import { buildFakeAnswer } from '../fake-insight-answer';

const INPUT = buildInsightInput({
  panel: 'ext12',
  counts: { segmented_neutrophil: 50, lymphocyte: 38, blast: 12, nrbc: 4 },
});

it('says that it is a fake, then describes the count', () => {
  expect(buildFakeAnswer(INPUT).summary).toBe(
    'This is a fake answer from the development model, not for clinical use. Peripheral blood, 100 cells. The most frequent cell is the segmented neutrophil, at 50.0% (95% CI 39.8–60.2). NRBC: 4 per 100 WBC.',
  );
});

it('bases its interpretations on the counts', () => {
  expect(buildFakeAnswer(INPUT).interpretations[0]).toMatch(/^Blasts at 12\.0% may be seen with/);
});

it('gives a valid answer for any count', () => {
  const countsArbitrary = fc.array(fc.nat(100), { minLength: 16, maxLength: 16 });
  fc.assert(
    fc.property(fc.constantFrom(...PANELS), countsArbitrary, (panel, values) => {
      const counts = Object.fromEntries(
        PANEL_CELLS[panel].map((code, index) => [code, values[index]]),
      );
      const answer = buildFakeAnswer(buildInsightInput({ panel, counts }));
      return insightSectionsSchema.safeParse(answer).success;
    }),
  );
});
