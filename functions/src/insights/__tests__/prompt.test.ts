import { buildInsightInput } from '@cytally/domain';
import { buildInstructions } from '../prompt';

function getInstructions(panel) {
  return buildInstructions(buildInsightInput({ panel, counts: { band: 120, lymphocyte: 80 } }));
}

it.each([
  ['ext12', '200 cells on a peripheral blood smear'],
  ['marrow', '200 cells on a bone marrow aspirate'],
])('names the total and the specimen of the %s panel', (panel, expected) => {
  expect(getInstructions(panel)).toContain(expected);
});

it('lists the cells that the 6-cell panel does not assess', () => {
  expect(getInstructions('std6')).toContain(
    'not assessed, including: reactive lymphocyte, metamyelocyte, myelocyte, promyelocyte, blast, plasma cell.',
  );
});

it.each(['ext12', 'marrow'])('lists no cell of the %s panel as not assessed', (panel) => {
  expect(getInstructions(panel)).toContain('not in the data was not assessed. ');
});

it.each([
  ['ext12', '2%, 5%, 10%, 20% for blasts and 5% for plasma cells'],
  ['marrow', '5%, 10%, 20% for blasts and 10%, 60% for plasma cells'],
])('gives the thresholds of the %s specimen', (panel, expected) => {
  expect(getInstructions(panel)).toContain(expected);
});

it.each([
  ['std6', /The WBC is unknown/],
  ['std6', /patient's age.* unknown/],
  ['ext12', /Blast lineage is unknown/],
  ['marrow', /Megakaryocyte adequacy .* unknown/],
  ['marrow', /Neither state nor exclude a diagnosis/],
])('states for the %s panel: %s', (panel, expected) => {
  expect(getInstructions(panel)).toMatch(expected);
});
