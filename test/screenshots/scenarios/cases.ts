import {
  buildCaseRecord,
  buildDraft,
  FIXTURE_TIME,
  MARROW_COUNTS,
  PUBLISHED_BLOOD_COUNTS,
} from '../../fixtures/cases';
import type { Scenario } from '../scenario';

const marrowCase = buildCaseRecord({
  panel: 'marrow',
  target: 500,
  counts: MARROW_COUNTS,
  identifier: 'BM-27-0114',
  specimenSource: 'Posterior iliac crest',
  notes: 'Particulate aspirate. Normocellular for age. No dysplasia seen.',
  amendedAt: FIXTURE_TIME + 86_400_000,
});
const longestCase = buildCaseRecord({
  panel: 'ext12',
  counts: PUBLISHED_BLOOD_COUNTS,
  identifier: 'H27-20931 REPEAT SMEAR FROM WARD 4B BED7',
  specimenSource: 'EDTA venous blood, second tube, smear made after six hours.',
  notes: 'Toxic granulation and Döhle bodies. '.repeat(12),
});
const unansweredWbcCase = buildCaseRecord({
  counts: { segmented_neutrophil: 62, lymphocyte: 31, monocyte: 7, nrbc: 12 },
  identifier: 'H27-20702',
  wbc: { perMicroliter: 18_000, excludesNrbc: null },
});
const cases = [
  marrowCase,
  longestCase,
  buildCaseRecord({ identifier: 'H27-20417' }),
  buildCaseRecord({ identifier: 'BM-27-0098', panel: 'marrow', counts: MARROW_COUNTS }),
  buildCaseRecord({ autoLabel: 'Case 2027-01-08-2' }),
  buildCaseRecord({ identifier: 'H27-20588' }),
];
const drafts = [
  buildDraft({
    panel: 'marrow',
    target: 500,
    identifier: 'BM-27-0121',
    counts: { myelocyte: 312 },
  }),
];

export const scenarios: Scenario[] = [
  { name: 'home-empty' },
  { name: 'home', device: { cases, drafts } },
  {
    name: 'home-unreadable-record',
    device: { cases },
    entries: [['case:99999999999999:damaged', '{']],
  },
  { name: 'setup', url: '/setup' },
  {
    name: 'setup-marrow',
    url: '/setup',
    prepare: (page) => page.getByTestId('mode-marrow').click(),
  },
  { name: 'list-empty', url: '/cases' },
  { name: 'list', url: '/cases', device: { cases, drafts } },
  {
    name: 'list-no-match',
    url: '/cases',
    device: { cases },
    async prepare(page) {
      await page.getByRole('checkbox', { name: 'Marrow' }).click();
      await page.getByTestId('case-search').fill('H27');
      await page.getByText('No matching cases').waitFor();
    },
  },
  { name: 'detail', url: `/cases/${marrowCase.content.id}`, device: { cases } },
  { name: 'detail-longest-text', url: `/cases/${longestCase.content.id}`, device: { cases } },
  {
    name: 'detail-nrbc-question',
    url: `/cases/${unansweredWbcCase.content.id}`,
    device: { cases: [unansweredWbcCase] },
  },
  {
    name: 'detail-delete',
    url: `/cases/${marrowCase.content.id}`,
    device: { cases },
    async prepare(page) {
      await page.getByRole('button', { name: 'Delete case' }).click();
      await page.getByRole('button', { name: 'Delete', exact: true }).click({ trial: true });
    },
  },
  { name: 'detail-not-found', url: '/cases/unknown' },
];
