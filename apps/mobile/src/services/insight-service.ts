import type { GenerateInsightRequest, GenerateInsightResponse, Insight } from '@cytally/domain';

/** Each call rejects without reaching the server unless `userId` is the signed-in user. */
export interface InsightService {
  generateInsight(
    userId: string,
    request: GenerateInsightRequest,
  ): Promise<GenerateInsightResponse>;
  listCaseInsights(userId: string, caseId: string): Promise<Insight[]>;
  /** Up to `maxCount` insights with a revision above `afterRevision`, lowest revision first. */
  listChangedInsights(userId: string, afterRevision: number, maxCount: number): Promise<Insight[]>;
}
