import type { AuthService } from './auth-service';
import type { CaseRemote } from './case-remote';
import type { CreditService } from './credit-service';
import type { InsightService } from './insight-service';

/** The server, with one member for each area. */
export interface Backend {
  auth: AuthService;
  cases: CaseRemote;
  credits: CreditService;
  insights: InsightService;
}

/** The server declined a request. After any other error, the request may or may not have run. */
export class RefusalError extends Error {
  constructor(
    readonly reason: string,
    readonly details: Readonly<Record<string, unknown>> = {},
  ) {
    super(`The server refused the request with reason "${reason}"`);
    this.name = 'RefusalError';
  }
}
