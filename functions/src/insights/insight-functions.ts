import { INSIGHT_TIMEOUTS_MS } from '@cytally/domain';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import type { CreditDependencies } from '../credits/balance';
import { generateInsight } from './generate-insight';
import { failExpiredInsights, removeCaseInsights } from './insight-cleanup';

export function createInsightFunctions(dependencies: CreditDependencies) {
  return {
    generateInsight: onCall({ timeoutSeconds: INSIGHT_TIMEOUTS_MS.function / 1000 }, (request) =>
      generateInsight(dependencies, request),
    ),
    failExpiredInsights: onSchedule('every 5 minutes', () => failExpiredInsights(dependencies)),
    // A deletion is an update to a tombstone. A case created as one never had an insight.
    removeCaseInsights: onDocumentUpdated(
      { document: 'users/{userId}/cases/{caseId}', retry: true },
      async ({ data, params }) => {
        if (data?.after.get('deleted')) await removeCaseInsights(dependencies, params);
      },
    ),
  };
}
