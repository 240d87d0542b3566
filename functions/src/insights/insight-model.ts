import {
  insightSectionsSchema,
  type InsightFailureReason,
  type InsightInput,
  type InsightSections,
} from '@cytally/domain';
import * as logger from 'firebase-functions/logger';

export interface InsightModel {
  /** Stored with each insight. */
  name: string;
  timeoutMs: number;
  /** Resolves with the parsed answer, which the caller validates. Rejects once `signal` aborts. */
  generateAnswer(input: InsightInput, signal: AbortSignal): Promise<unknown>;
}

/** The message is logged, so it must not quote a response body, which can echo the API key. */
export class InsightModelError extends Error {
  readonly reason: InsightFailureReason;

  constructor(reason: InsightFailureReason, message: string) {
    super(message);
    this.name = 'InsightModelError';
    this.reason = reason;
  }
}

export type InsightOutcome =
  | ({ status: 'done' } & InsightSections)
  | { status: 'failed'; failureReason: InsightFailureReason };

function reportFailure(failureReason: InsightFailureReason, cause: string): InsightOutcome {
  logger.error('Insight generation failed', { failureReason, cause });
  return { status: 'failed', failureReason };
}

/** Never rejects: every failure is an outcome, so that the caller refunds it. */
export async function runModel(model: InsightModel, input: InsightInput): Promise<InsightOutcome> {
  const signal = AbortSignal.timeout(model.timeoutMs);
  try {
    const sections = insightSectionsSchema.safeParse(await model.generateAnswer(input, signal));
    if (sections.success) return { status: 'done', ...sections.data };
    return reportFailure('malformed_answer', 'The answer does not match insightSectionsSchema');
  } catch (error) {
    if (signal.aborted) return reportFailure('model_timeout', `No answer in ${model.timeoutMs} ms`);
    if (error instanceof InsightModelError) return reportFailure(error.reason, error.message);
    return reportFailure('model_error', 'generateAnswer threw an unexpected error');
  }
}
