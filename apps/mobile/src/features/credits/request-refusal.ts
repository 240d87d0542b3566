import { RefusalError } from '@/services/backend';

/** These concern the session and not the request, which may succeed after the next sign-in. */
const SESSION_REFUSAL_REASONS = ['signed_out', 'account_inactive'];

/** The reason why the server refused the request itself, or null when it should be repeated. */
export function getRequestRefusal(error: unknown): string | null {
  const isRefused =
    error instanceof RefusalError && !SESSION_REFUSAL_REASONS.includes(error.reason);
  return isRefused ? error.reason : null;
}
