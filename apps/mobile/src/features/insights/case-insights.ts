import { getCountsHash, type DoneInsight, type Insight, type SavedCase } from '@cytally/domain';
import type { InsightRequest, InsightState } from './insight-store';

/** What has happened to the latest request for a case, unless it ended in a finished insight. */
export type InsightProgress =
  | { status: 'queued'; request: InsightRequest }
  | { status: 'running' }
  | { status: 'refused'; request: InsightRequest }
  | { status: 'failed'; insight: Extract<Insight, { status: 'failed' }> };

export interface CaseInsights {
  /** Newest first. */
  doneInsights: DoneInsight[];
  progress: InsightProgress | null;
}

function getProgress(
  request: InsightRequest | undefined,
  insights: readonly Insight[],
): InsightProgress | null {
  const [latestInsight] = insights;
  if (request?.status === 'queued') return { status: 'queued', request };
  if (request?.status === 'sent' || insights.some(({ status }) => status === 'running'))
    return { status: 'running' };
  if (request) return { status: 'refused', request };
  return latestInsight?.status === 'failed' ? { status: 'failed', insight: latestInsight } : null;
}

export function selectCaseInsights(
  { requests, records }: InsightState,
  userId: string | undefined,
  caseId: string,
): CaseInsights {
  const insights = records
    .filter(({ ownerId, insight }) => ownerId === userId && insight.caseId === caseId)
    .map(({ insight }) => insight)
    .sort((first, second) => second.createdAt - first.createdAt);
  const request = requests.find((other) => other.ownerId === userId && other.caseId === caseId);
  // A pull can deliver the insight before the queue has repeated its request.
  const isAnswered = insights.some((insight) => insight.id === request?.requestId);
  return {
    doneInsights: insights.filter((insight) => insight.status === 'done'),
    progress: getProgress(isAnswered ? undefined : request, insights),
  };
}

export function isInProgress(progress: InsightProgress | null): boolean {
  return progress?.status === 'queued' || progress?.status === 'running';
}

export function isBasedOnEarlierCount(insight: Insight, savedCase: SavedCase): boolean {
  return insight.countsHash !== getCountsHash(savedCase);
}
