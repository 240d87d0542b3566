import type { Page } from '@playwright/test';
import { pressKey } from '../../browser/keyboard';
import { failStorageWrites } from '../../browser/storage';
import { buildDraft } from '../../fixtures/cases';
import type { Scenario } from '../scenario';

const SIX_CELL_COUNTS = {
  eosinophil: 3,
  basophil: 1,
  monocyte: 6,
  band: 3,
  nrbc: 2,
  segmented_neutrophil: 48,
  lymphocyte: 26,
};
const TWELVE_CELL_COUNTS = {
  ...SIX_CELL_COUNTS,
  band: 14,
  promyelocyte: 3,
  myelocyte: 12,
  metamyelocyte: 8,
  reactive_lymphocyte: 4,
  blast: 9,
};
const MARROW_COUNTS = {
  blast: 5,
  promyelocyte: 11,
  metamyelocyte: 47,
  band: 42,
  segmented_neutrophil: 37,
  proerythroblast: 2,
  basophilic_normoblast: 6,
  polychromatic_normoblast: 43,
  orthochromatic_normoblast: 21,
  lymphocyte: 36,
  plasma_cell: 5,
  monocyte: 7,
  eosinophil: 11,
  basophil: 1,
  megakaryocyte: 3,
  myelocyte: 38,
};
const EVENT_LIMIT_COUNTS = { segmented_neutrophil: 12_400, lymphocyte: 6200, monocyte: 1400 };

function buildScenario(name: string, draftFields: object, prepare?: Scenario['prepare']): Scenario {
  const draft = buildDraft(draftFields);
  return { name, device: { drafts: [draft] }, url: `/count/${draft.id}`, prepare };
}

async function pauseCount(page: Page) {
  await page.getByRole('button', { name: 'Pause' }).click();
  await page.getByText('Paused').waitFor();
}

async function countWithoutStorage(page: Page) {
  await failStorageWrites(page);
  await page.getByTestId('cell-tile-band').tap();
  await page.getByRole('alert').last().waitFor();
}

export const scenarios: Scenario[] = [
  buildScenario('6-cell', { counts: SIX_CELL_COUNTS }),
  buildScenario('12-cell', { panel: 'ext12', target: 200, counts: TWELVE_CELL_COUNTS }),
  buildScenario('marrow', { panel: 'marrow', target: 500, counts: MARROW_COUNTS }),
  buildScenario('marrow-extremes', {
    panel: 'marrow',
    target: null,
    identifier: 'BM-2027-0114-POSTERIOR-ILIAC-CREST-LEFT2',
    counts: { proerythroblast: 488, megakaryocyte: 1024 },
  }),
  buildScenario('paused', { counts: { ...SIX_CELL_COUNTS, lymphocyte: 2 } }, pauseCount),
  buildScenario('correction', { counts: SIX_CELL_COUNTS }, async (page) => {
    await pauseCount(page);
    await page.getByRole('button', { name: 'Lymph', exact: true }).first().click();
    await page.getByRole('button', { name: 'Subtract one' }).click({ trial: true });
  }),
  buildScenario('target', { panel: 'ext12', target: 134, counts: TWELVE_CELL_COUNTS }, (page) =>
    page.getByTestId('continue-count').click({ trial: true }),
  ),
  buildScenario('event-limit', { target: null, counts: EVENT_LIMIT_COUNTS }, async (page) => {
    await pressKey(page, 'd');
    await page.getByRole('button', { name: 'Finish this count' }).click({ trial: true });
  }),
  buildScenario('write-failure', { counts: SIX_CELL_COUNTS }, countWithoutStorage),
  buildScenario('write-failure-result', { counts: SIX_CELL_COUNTS }, async (page) => {
    await countWithoutStorage(page);
    await page.getByTestId('finish-count').click();
    await page.getByText('free some storage').last().waitFor();
  }),
];
