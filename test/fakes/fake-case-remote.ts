import { flattenCaseDocument, parseCaseDocument, type CaseDocument } from '@cytally/domain';
import {
  CaseRemoteError,
  type CaseRemote,
  type CaseRemoteFailure,
  type PagePosition,
  type RemoteCase,
} from '@/services/case-remote';

export type RequestStep = 'read' | 'commit' | 'response';

export type FakeCaseServer = ReturnType<typeof createFakeCaseServer>;

function comparePositions(first: PagePosition, second: PagePosition): number {
  return first.syncedAtMicros - second.syncedAtMicros || first.caseId.localeCompare(second.caseId);
}

function getRevision(remoteCase: RemoteCase | undefined): number {
  return (remoteCase?.fields as { revision?: number } | undefined)?.revision ?? 0;
}

/** The `cases` collections of Firestore, in memory. */
export function createFakeCaseServer(getNow = () => Date.now()) {
  const casesByUser = new Map<string, Map<string, RemoteCase>>();

  function getCases(userId: string): Map<string, RemoteCase> {
    const cases = casesByUser.get(userId) ?? new Map<string, RemoteCase>();
    casesByUser.set(userId, cases);
    return cases;
  }

  function putFields(userId: string, caseId: string, fields: object, syncedAt = getNow()): void {
    getCases(userId).set(caseId, { caseId, syncedAtMicros: syncedAt * 1000, fields });
  }

  return {
    getNow,
    getCases,
    putFields,
    putDocument: (userId: string, document: CaseDocument, syncedAt?: number) =>
      putFields(userId, document.content.id, flattenCaseDocument(document), syncedAt),
    listDocuments: (userId: string) =>
      [...getCases(userId).values()].flatMap(
        ({ caseId, fields }) => parseCaseDocument(caseId, fields) ?? [],
      ),
    listSince: (userId: string, sinceMicros: number) =>
      [...getCases(userId).values()]
        .filter(({ syncedAtMicros }) => syncedAtMicros >= sinceMicros)
        .sort(comparePositions),
  };
}

/** One client of `server`, with Firestore's optimistic transactions. */
export function createFakeCaseRemote(server = createFakeCaseServer()) {
  const controls = {
    /** Fails every request while it is set. */
    failure: null as CaseRemoteFailure | null,
    /** The rules deny a write of these cases. */
    rejectedCaseIds: new Set<string>(),
    /** Awaited before each step, so that a test can delay or fail it. */
    beforeStep: async (_step: RequestStep): Promise<void> => {},
    /** As Firestore bills them: one per document, and at least one per query. */
    readCount: 0,
  };

  async function passStep(step: RequestStep): Promise<void> {
    await controls.beforeStep(step);
    if (controls.failure) throw new CaseRemoteError(controls.failure);
  }

  async function readServer<Result>(getResult: () => Result): Promise<Result> {
    await passStep('read');
    const result = getResult();
    controls.readCount += Array.isArray(result) ? Math.max(result.length, 1) : 1;
    return result;
  }

  const remote: CaseRemote = {
    async runTransaction(userId, update) {
      const cases = server.getCases(userId);
      const reads = new Map<string, RemoteCase | null>();
      const writes: CaseDocument[] = [];
      const result = await update({
        async getCase(caseId) {
          const remoteCase = await remote.getCase(userId, caseId);
          reads.set(caseId, remoteCase);
          return remoteCase;
        },
        setCase: (document) => void writes.push(document),
      });
      const requestTime = server.getNow();
      await passStep('commit');
      if ([...reads].some(([caseId, remoteCase]) => (cases.get(caseId) ?? null) !== remoteCase)) {
        return remote.runTransaction(userId, update);
      }
      const isDenied = writes.some(
        ({ content, revision }) =>
          controls.rejectedCaseIds.has(content.id) ||
          revision !== getRevision(cases.get(content.id)) + 1,
      );
      if (isDenied) throw new CaseRemoteError('rejected');
      for (const document of writes) server.putDocument(userId, document, requestTime);
      await passStep('response');
      return result;
    },
    createCases: (userId, documents) =>
      remote.runTransaction(userId, async ({ setCase }) => documents.forEach(setCase)),
    getCase: (userId, caseId) => readServer(() => server.getCases(userId).get(caseId) ?? null),
    getLatestCase: (userId) => readServer(() => server.listSince(userId, 0).at(-1) ?? null),
    listCases: (userId, { sinceMicros, after, pageSize }) =>
      readServer(() =>
        server
          .listSince(userId, sinceMicros)
          .filter((remoteCase) => !after || comparePositions(remoteCase, after) > 0)
          .slice(0, pageSize),
      ),
    sumRevisions: (userId, sinceMicros) =>
      readServer(() =>
        server
          .listSince(userId, sinceMicros)
          .reduce((sum, remoteCase) => sum + getRevision(remoteCase), 0),
      ),
  };

  return { ...remote, server, controls };
}
