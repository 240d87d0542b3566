import type { Insight, SavedCase } from '@cytally/domain';
import type { Page } from '../../browser';
import { createSpendSteps, seedCredits } from '../../browser/credits';
import {
  abortCallable,
  blockCallable,
  stubCallableRefusal,
  stubCallableResult,
} from '../../browser/network-stubs';
import { openSignedInApp } from '../../browser/sign-in';
import { getBackendAdmin } from '../../emulator/support/admin';
import { buildCaseRecord, MARROW_COUNTS, PUBLISHED_BLOOD_COUNTS } from '../../fixtures/cases';
import { buildBalance, buildInsight, toFailedInsight } from '../../fixtures/credits';
import type { Scenario } from '../scenario';

const bloodRecord = buildCaseRecord({
  identifier: 'H27-20931',
  panel: 'ext12',
  counts: PUBLISHED_BLOOD_COUNTS,
});
const marrowRecord = buildCaseRecord({
  identifier: 'BM-27-0114 left posterior iliac crest #2',
  panel: 'marrow',
  counts: MARROW_COUNTS,
});
const shortRecord = buildCaseRecord({ counts: { segmented_neutrophil: 60, lymphocyte: 27 } });

const bloodCase = bloodRecord.content as SavedCase;
const insight = buildInsight(bloodCase, { revision: 4 });
const earlierInsight = buildInsight(
  { ...bloodCase, counts: { ...PUBLISHED_BLOOD_COUNTS, segmented_neutrophil: 77 } },
  { id: 'earlier', createdAt: insight.createdAt - 3_600_000 },
);

interface InsightOptions {
  record?: typeof bloodRecord;
  insights?: Insight[];
  spentCount?: number;
  isOwned?: boolean;
  path?: string;
}

function openInsight(
  page: Page,
  {
    record = bloodRecord,
    insights = [],
    spentCount = 1,
    isOwned = true,
    path = '/insight',
  }: InsightOptions = {},
) {
  return openSignedInApp(page, {
    url: `/cases/${record.content.id}${path}`,
    async device(user) {
      await seedCredits(user.id, createSpendSteps(spentCount));
      const collection = getBackendAdmin().firestore.collection(`users/${user.id}/insights`);
      await Promise.all(insights.map((document) => collection.doc(document.id).set(document)));
      return { cases: [isOwned ? { ...record, ownerId: user.id, syncState: 'pending' } : record] };
    },
  });
}

function createScenario(name: string, expectedText: string, options?: InsightOptions): Scenario {
  return {
    name,
    async launch(page) {
      await openInsight(page, options);
      await page.getByText(expectedText).waitFor();
    },
  };
}

function createRequestScenario(
  name: string,
  expectedText: string,
  beforeOpen: Scenario['beforeOpen'],
): Scenario {
  return {
    name,
    beforeOpen,
    async launch(page) {
      await openInsight(page);
      await page.getByTestId('generate-insight').click();
      await page.getByText(expectedText).waitFor();
    },
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'ready',
    async launch(page) {
      await openInsight(page, { record: marrowRecord });
      await page.getByText('Your balance: 4 credits').waitFor();
      await page.getByRole('button', { name: /What the AI receives/ }).click();
    },
  },
  { name: 'signed-out', device: { cases: [bloodRecord] }, url: `/cases/${bloodCase.id}/insight` },
  {
    name: 'too-few-cells',
    device: { cases: [shortRecord] },
    url: `/cases/${shortRecord.content.id}/insight`,
  },
  createScenario('case-not-owned', 'Add to my account', { isOwned: false }),
  createScenario('no-credits', 'No credits left', { spentCount: 5 }),
  createScenario('done', 'Earlier insight', { insights: [insight, earlierInsight] }),
  createScenario('earlier-count', 'Based on an earlier count', { insights: [earlierInsight] }),
  createScenario('failed', 'Insight failed', { insights: [toFailedInsight(insight)] }),
  {
    name: 'case-detail',
    async launch(page) {
      await openInsight(page, { insights: [insight], path: '' });
      await page.getByTestId('insight-summary').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'not-configured',
    async launch(page) {
      const availability = { insights: false, rewardedAds: false, stores: [] };
      await stubCallableResult(page, 'getBalance', buildBalance({ availability }));
      await openInsight(page);
      await page.getByText('AI insights are not set up').waitFor();
    },
  },
  {
    name: 'pending',
    async launch(page) {
      await openInsight(page);
      await page.getByText('Your balance: 4 credits').waitFor();
      await page.context().setOffline(true);
      await page.getByTestId('generate-insight').click();
      await page.getByRole('button', { name: 'Cancel request' }).waitFor();
    },
  },
  createRequestScenario('running', 'Reviewing the count', (page) =>
    blockCallable(page, 'generateInsight'),
  ),
  createRequestScenario('waiting', 'Waiting for the result', (page) =>
    abortCallable(page, 'generateInsight'),
  ),
  createRequestScenario('refused', 'Not generated', (page) =>
    stubCallableRefusal(page, 'generateInsight', { reason: 'counts_changed' }),
  ),
];
