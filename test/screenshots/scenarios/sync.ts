import { createTombstone } from '@cytally/domain';
import type { Page } from '../../browser';
import { reportOffline } from '../../browser/network-stubs';
import { openSignedInApp } from '../../browser/sign-in';
import { getBackendAdmin } from '../../emulator/support/admin';
import { buildCaseRecord } from '../../fixtures/cases';
import { buildOwnedRecord, buildVersionEntry } from '../../fixtures/sync-cases';
import type { Scenario } from '../scenario';

const user = { id: 'resident', email: 'resident@lab.example' };

const original = buildOwnedRecord(user.id, 'synced', {
  identifier: 'H27-20931',
  notes: 'Toxic granulation and Döhle bodies.',
});
const copy = buildOwnedRecord(user.id, 'synced', {
  identifier: 'H27-20931',
  specimenSource: 'EDTA venous blood',
  notes:
    'Toxic granulation. Platelet clumps at the feathered edge, so the automated count may be low.',
  counts: { segmented_neutrophil: 57, band: 3, lymphocyte: 30, monocyte: 7, eosinophil: 3 },
  updatedAt: original.content.updatedAt - 40_000,
  conflictOf: original.content.id,
});
const overwritten = buildOwnedRecord(user.id, 'synced', {
  identifier: 'H27-20417',
  notes: 'Rouleaux.',
});
const deleted = buildOwnedRecord(user.id, 'synced');
const local = buildCaseRecord({ identifier: 'H27-19880' });

const device = {
  user,
  cases: [
    original,
    copy,
    overwritten,
    local,
    { ...deleted, content: createTombstone(deleted.content, deleted.content.updatedAt) },
    buildOwnedRecord(user.id, 'synced', { identifier: 'H27-20102' }),
    buildOwnedRecord(user.id, 'pending', { identifier: 'BM-27-0114', panel: 'marrow' }),
  ],
};
const entries = [
  buildVersionEntry(overwritten, {
    identifier: 'H27-20417',
    notes: 'Rouleaux. Reviewed with the consultant.',
    wbc: { perMicroliter: 11_200, excludesNrbc: null },
  }),
  buildVersionEntry(deleted, {
    identifier: 'H27-20033',
    notes: 'Smudge cells present. Small mature lymphocytes with clumped chromatin.',
  }),
];

const waitForText = (page: Page, text: string) => page.getByText(text).last().waitFor();

function createOfflineScenario(name: string, url: string, expectedText: string): Scenario {
  const prepare = (page: Page) => waitForText(page, expectedText);
  return { name, url, device, entries, beforeOpen: reportOffline, prepare };
}

const REFUSED_CASE_ID = '5f3a9c21';

/** The rules deny this case, since its mode is not its panel's. */
async function openWithRefusedCase(page: Page, url: string) {
  const fields = { id: REFUSED_CASE_ID, identifier: 'H27-21006', mode: 'marrow' } as const;
  await openSignedInApp(page, {
    url,
    async device({ id }) {
      const unreadableFields = { revision: 1, syncedAt: new Date() };
      await getBackendAdmin().firestore.doc(`users/${id}/cases/newer`).set(unreadableFields);
      return { cases: [buildOwnedRecord(id, 'pending', fields)] };
    },
  });
  await waitForText(page, 'did not accept');
}

export const scenarios: Scenario[] = [
  createOfflineScenario('home', '/', 'Offline · 1'),
  createOfflineScenario('offline', '/sync', 'You are offline'),
  createOfflineScenario('list', '/cases', 'Conflict copy'),
  createOfflineScenario('case-notices', `/cases/${overwritten.content.id}`, 'An edit was replaced'),
  createOfflineScenario('local-case', `/cases/${local.content.id}`, 'On this device only'),
  createOfflineScenario('conflict', `/cases/${copy.content.id}/conflict`, 'Keep both'),
  createOfflineScenario('version', `/sync/version-of-${overwritten.content.id}`, 'Replaced'),
  createOfflineScenario(
    'deleted-version',
    `/sync/version-of-${deleted.content.id}`,
    'been deleted',
  ),
  { name: 'signed-out', url: '/sync' },
  {
    name: 'synced',
    async launch(page) {
      await openSignedInApp(page, { url: '/sync' });
      await waitForText(page, 'Everything is synced');
    },
  },
  {
    name: 'refused',
    async launch(page) {
      await openWithRefusedCase(page, '/sync');
      await waitForText(page, 'could not be downloaded');
    },
  },
  {
    name: 'refused-case',
    launch: (page) => openWithRefusedCase(page, `/cases/${REFUSED_CASE_ID}`),
  },
];
