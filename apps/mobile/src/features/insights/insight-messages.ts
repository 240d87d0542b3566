import {
  MIN_INSIGHT_TOTAL,
  type InsightFailureReason,
  type InsightRefusalReason,
} from '@cytally/domain';
import type { CASE_NOT_UPLOADED } from './insight-queue';

export const FAILURE_MESSAGES: Record<InsightFailureReason, string> = {
  model_error: 'The AI service returned an error.',
  model_timeout: 'The AI service took too long to answer.',
  model_refusal: 'The AI service declined to answer.',
  malformed_answer: 'The AI service sent an incomplete answer.',
  lease_expired: 'The request was interrupted.',
};

const DEFAULT_REFUSAL_MESSAGE = 'The server did not accept the request.';

const REFUSAL_MESSAGES: Partial<Record<string, string>> = {
  model_not_configured: 'AI insights were not set up on the server.',
  case_not_found: 'The case was not found in your account.',
  case_not_uploaded: 'The case could not be uploaded. Open the case to see why.',
  counts_changed: 'The count changed after you asked for the insight.',
  too_few_cells: `The count had fewer than ${MIN_INSIGHT_TOTAL} cells.`,
  no_credits: 'No credit was left when the request was sent.',
  request_id_used: DEFAULT_REFUSAL_MESSAGE,
} satisfies Record<InsightRefusalReason | typeof CASE_NOT_UPLOADED, string>;

export function getRefusalMessage(reason: string | null): string {
  return REFUSAL_MESSAGES[reason ?? ''] ?? DEFAULT_REFUSAL_MESSAGE;
}
