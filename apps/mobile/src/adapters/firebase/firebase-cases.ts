import { flattenCaseDocument, type CaseDocument } from '@cytally/domain';
import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  documentId,
  getAggregate,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  setLogLevel,
  startAfter,
  sum,
  Timestamp,
  where,
  writeBatch,
  type CollectionReference,
  type DocumentSnapshot,
} from 'firebase/firestore/lite';
import {
  CaseRemoteError,
  type CaseRemote,
  type CaseRemoteFailure,
  type RemoteCase,
} from '@/services/case-remote';
import type { FirebaseClient } from './firebase-client';

const MICROS_PER_SECOND = 1_000_000;

/** The SDK also retries while offline, with a delay of seconds. The engine has its own backoff. */
const TRANSACTION_OPTIONS = { maxAttempts: 3 };

/** Any other error code leaves the outcome unknown. */
const FAILURES_BY_CODE: Record<string, CaseRemoteFailure> = {
  unauthenticated: 'signedOut',
  'permission-denied': 'accountRefused',
  'invalid-argument': 'rejected',
  'failed-precondition': 'rejected',
};

function toRemoteError(error: unknown): CaseRemoteError {
  if (error instanceof CaseRemoteError) return error;
  const failure = error instanceof FirebaseError ? FAILURES_BY_CODE[error.code] : undefined;
  return new CaseRemoteError(failure ?? 'unreachable', { cause: error });
}

function toTimestamp(micros: number): Timestamp {
  return new Timestamp(Math.floor(micros / MICROS_PER_SECOND), (micros % MICROS_PER_SECOND) * 1000);
}

function toRemoteCase(snapshot: DocumentSnapshot): RemoteCase {
  const syncedAt: unknown = snapshot.get('syncedAt');
  const syncedAtMicros =
    syncedAt instanceof Timestamp
      ? syncedAt.seconds * MICROS_PER_SECOND + syncedAt.nanoseconds / 1000
      : 0;
  return { caseId: snapshot.id, syncedAtMicros, fields: snapshot.data() };
}

function toFields(document: CaseDocument) {
  return { ...flattenCaseDocument(document), syncedAt: serverTimestamp() };
}

function queryWrittenSince(cases: CollectionReference, sinceMicros: number) {
  return query(cases, where('syncedAt', '>=', toTimestamp(sinceMicros)));
}

export function createFirebaseCases({ auth, firestore }: FirebaseClient): CaseRemote {
  // The SDK's warning for a failed request includes its body, which holds patient identifiers.
  setLogLevel('error');

  async function sendRequest<Result>(
    userId: string,
    request: (cases: CollectionReference) => Promise<Result>,
  ): Promise<Result> {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== userId) throw new CaseRemoteError('signedOut');
    try {
      return await request(collection(firestore, 'users', userId, 'cases'));
    } catch (error) {
      throw toRemoteError(error);
    }
  }

  return {
    async runTransaction(userId, update) {
      let isCommitting = false;
      try {
        return await sendRequest(userId, (cases) =>
          runTransaction(
            firestore,
            async (transaction) => {
              isCommitting = false;
              const result = await update({
                async getCase(caseId) {
                  const snapshot = await transaction.get(doc(cases, caseId));
                  return snapshot.exists() ? toRemoteCase(snapshot) : null;
                },
                setCase(document) {
                  transaction.set(doc(cases, document.content.id), toFields(document));
                },
              });
              isCommitting = true;
              return result;
            },
            TRANSACTION_OPTIONS,
          ),
        );
      } catch (error) {
        // The rules allowed this user's read, so what they denied is this write.
        const isWriteDenied = isCommitting && toRemoteError(error).reason === 'accountRefused';
        throw isWriteDenied ? new CaseRemoteError('rejected', { cause: error }) : error;
      }
    },
    createCases: (userId, documents) =>
      sendRequest(userId, (cases) => {
        const batch = writeBatch(firestore);
        for (const document of documents)
          batch.set(doc(cases, document.content.id), toFields(document));
        return batch.commit();
      }),
    getCase: (userId, caseId) =>
      sendRequest(userId, async (cases) => {
        const snapshot = await getDoc(doc(cases, caseId));
        return snapshot.exists() ? toRemoteCase(snapshot) : null;
      }),
    getLatestCase: (userId) =>
      sendRequest(userId, async (cases) => {
        const latestQuery = query(
          queryWrittenSince(cases, 0),
          orderBy('syncedAt', 'desc'),
          limit(1),
        );
        return (await getDocs(latestQuery)).docs.map(toRemoteCase)[0] ?? null;
      }),
    listCases: (userId, { sinceMicros, after, pageSize }) =>
      sendRequest(userId, async (cases) => {
        const pageQuery = query(
          queryWrittenSince(cases, sinceMicros),
          orderBy('syncedAt'),
          orderBy(documentId()),
          ...(after ? [startAfter(toTimestamp(after.syncedAtMicros), after.caseId)] : []),
          limit(pageSize),
        );
        return (await getDocs(pageQuery)).docs.map(toRemoteCase);
      }),
    sumRevisions: (userId, sinceMicros) =>
      sendRequest(userId, async (cases) => {
        const fields = { revisionSum: sum('revision') };
        return (await getAggregate(queryWrittenSince(cases, sinceMicros), fields)).data()
          .revisionSum;
      }),
  };
}
