import type { CaseDocument } from '@cytally/domain';

export type CaseRemoteFailure =
  /** No answer arrived. A write may have been applied nevertheless. */
  | 'unreachable'
  /** The server session is missing, expired or another user's. */
  | 'signedOut'
  /** The rules deny the user a read, as they do once the account is deleted. */
  | 'accountRefused'
  /** The server refused this one request. */
  | 'rejected';

export class CaseRemoteError extends Error {
  constructor(
    readonly reason: CaseRemoteFailure,
    options?: ErrorOptions,
  ) {
    super(`Case request failed with reason "${reason}"`, options);
  }
}

/** A position in the order of server writes. */
export interface PagePosition {
  /** The server's time of the write request, in microseconds since the Unix epoch. */
  syncedAtMicros: number;
  caseId: string;
}

export interface RemoteCase extends PagePosition {
  /** Not yet validated. */
  fields: unknown;
}

export interface PageRequest {
  /** The earliest `syncedAtMicros` to include. */
  sinceMicros: number;
  /** The last case of the previous page. */
  after: PagePosition | null;
  pageSize: number;
}

export interface CaseTransaction {
  /** Null when the case is not on the server. Every read comes before the first write. */
  getCase(caseId: string): Promise<RemoteCase | null>;
  setCase(document: CaseDocument): void;
}

/** A user's cases on the server. Every method rejects with a `CaseRemoteError`. */
export interface CaseRemote {
  /** `update` runs again after contention, and also after a commit whose response was lost. */
  runTransaction<Result>(
    userId: string,
    update: (transaction: CaseTransaction) => Promise<Result>,
  ): Promise<Result>;
  /** Writes all of the documents or none. The rules deny it if one of the cases exists already. */
  createCases(userId: string, documents: readonly CaseDocument[]): Promise<void>;
  getCase(userId: string, caseId: string): Promise<RemoteCase | null>;
  /** The case that was written last. */
  getLatestCase(userId: string): Promise<RemoteCase | null>;
  /** Ordered by `syncedAtMicros`, then by `caseId`. */
  listCases(userId: string, request: PageRequest): Promise<RemoteCase[]>;
  /** The sum of `revision` over the cases written since then, computed by the server. */
  sumRevisions(userId: string, sinceMicros: number): Promise<number>;
}
