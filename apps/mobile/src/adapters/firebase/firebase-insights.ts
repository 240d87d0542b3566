import { generateInsightResponseSchema, INSIGHT_TIMEOUTS_MS, insightSchema } from '@cytally/domain';
import { limit, orderBy, where } from 'firebase/firestore/lite';
import type { InsightService } from '@/services/insight-service';
import type { FirebaseClient } from './firebase-client';
import { getUserClient } from './user-client';

export function createFirebaseInsights(client: FirebaseClient): InsightService {
  return {
    async generateInsight(userId, request) {
      const { callFunction } = await getUserClient(client, userId);
      return callFunction(
        'generateInsight',
        request,
        generateInsightResponseSchema,
        INSIGHT_TIMEOUTS_MS.client,
      );
    },
    async listCaseInsights(userId, caseId) {
      const { listDocuments } = await getUserClient(client, userId);
      return listDocuments('insights', insightSchema, [where('caseId', '==', caseId)]);
    },
    async listChangedInsights(userId, afterRevision, maxCount) {
      const { listDocuments } = await getUserClient(client, userId);
      return listDocuments('insights', insightSchema, [
        where('revision', '>', afterRevision),
        orderBy('revision'),
        limit(maxCount),
      ]);
    },
  };
}
