import { TEXT_LIMITS, type Draft } from '@cytally/domain';
import type { Page } from '../../browser';
import {
  buildCaseRecord,
  buildDraft,
  MARROW_COUNTS,
  PUBLISHED_BLOOD_COUNTS,
} from '../../fixtures/cases';
import type { Scenario } from '../scenario';

type DraftFields = Parameters<typeof buildDraft>[0];

const BLOOD_COUNTS = {
  segmented_neutrophil: 58,
  band: 4,
  lymphocyte: 28,
  monocyte: 7,
  eosinophil: 3,
};
const NRBC_COUNTS = { ...BLOOD_COUNTS, nrbc: 12 };

const LONGEST_TEXT: Partial<Draft> = {
  identifier: 'W'.repeat(TEXT_LIMITS.identifier),
  specimenSource: 'Right posterior superior iliac spine, second pull, EDTA tube',
  notes: 'Toxic granulation. '.padEnd(TEXT_LIMITS.notes, 'Occasional vacuolated neutrophils. '),
};

const scrollToTestId = (testID: string) => (page: Page) =>
  page.getByTestId(testID).evaluate((element) => element.scrollIntoView({ block: 'center' }));

function createScenario(
  name: string,
  fields: DraftFields,
  prepare?: Scenario['prepare'],
): Scenario {
  const draft = buildDraft({ stage: 'result', ...fields });
  return { name, device: { drafts: [draft] }, url: `/count/${draft.id}/result`, prepare };
}

function createEditScenario(name: string, prepare?: Scenario['prepare']): Scenario {
  const record = buildCaseRecord({
    counts: NRBC_COUNTS,
    identifier: 'H27-20931',
    notes: 'Left shift.',
    wbc: { perMicroliter: 18_000, excludesNrbc: false },
  });
  return { name, device: { cases: [record] }, url: `/cases/${record.content.id}/edit`, prepare };
}

export const scenarios: Scenario[] = [
  createScenario('marrow', { panel: 'marrow', target: 500, counts: MARROW_COUNTS }),
  createScenario('marrow-one-cell-type', { panel: 'marrow', target: null, counts: { blast: 500 } }),
  createScenario(
    'marrow-table',
    {
      panel: 'marrow',
      target: 500,
      counts: { myelocyte: 214, band: 130, orthochromatic_normoblast: 156 },
    },
    scrollToTestId('result-row-proerythroblast'),
  ),
  createScenario('blood', { counts: BLOOD_COUNTS }),
  createScenario('blood-12-cell', {
    panel: 'ext12',
    target: 200,
    counts: { ...PUBLISHED_BLOOD_COUNTS, blast: 6, plasma_cell: 3, nrbc: 5 },
  }),
  createScenario('blood-one-cell-type', { counts: { lymphocyte: 100 } }),
  createScenario('no-cells', { counts: { nrbc: 1 } }),
  createScenario(
    'longest-text',
    { counts: BLOOD_COUNTS, ...LONGEST_TEXT },
    scrollToTestId('source-input'),
  ),
  createScenario(
    'wbc-corrected',
    { counts: NRBC_COUNTS, wbcText: '18,0', wbcExcludesNrbc: false },
    scrollToTestId('anc-value'),
  ),
  createScenario(
    'wbc-nrbc-question',
    { counts: NRBC_COUNTS, wbcText: '18' },
    scrollToTestId('wbc-input'),
  ),
  createScenario(
    'wbc-unit-message',
    { counts: BLOOD_COUNTS, wbcText: '4,500' },
    scrollToTestId('wbc-input'),
  ),
  createScenario('wbc-unconfirmed', { counts: BLOOD_COUNTS, wbcText: '450' }, async (page) => {
    await page.getByTestId('save-case').click();
    await page.getByText('Confirm or change this WBC').waitFor();
    await scrollToTestId('wbc-input')(page);
  }),
  createScenario(
    'calculation-sheet',
    { panel: 'marrow', target: 500, counts: MARROW_COUNTS },
    async (page) => {
      await page.getByRole('button', { name: 'How this is calculated' }).click();
      await page.getByRole('button', { name: 'Done' }).waitFor();
    },
  ),
  createEditScenario('edit'),
  createEditScenario('edit-discard', async (page) => {
    await page.getByTestId('identifier-input').fill('H27-20932');
    await page.getByRole('button', { name: 'Cancel' }).click();
    await page.getByRole('button', { name: 'Discard changes' }).waitFor();
  }),
];
