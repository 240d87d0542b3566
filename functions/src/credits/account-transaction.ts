import { setTimeout as sleep } from 'node:timers/promises';
import {
  creditStateSchema,
  EMPTY_CREDIT_STATE,
  ledgerRowSchema,
  type CreditChange,
  type CreditState,
  type LedgerRow,
} from '@cytally/domain';
import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type WriteBatch,
} from 'firebase-admin/firestore';
import * as z from 'zod';
import { assertActiveUser, getUserReference } from '../active-user';
import type { Dependencies } from '../dependencies';
import { getMarkedGrantMonth } from './grant-marker';

const MAX_ATTEMPT_COUNT = 25;
const MAX_RETRY_DELAY_MS = 200;

/** The errors of a commit that lost a race, after which nothing has been written. */
const conflictErrorSchema = z.object({
  code: z.literal([
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.NOT_FOUND,
    GrpcStatus.ABORTED,
  ]),
});

export type LedgerDependencies = Pick<Dependencies, 'firestore' | 'getNow'>;

/** One account's credits as they were read, and the writes to commit against that read. */
export class AccountTransaction {
  readonly userReference: DocumentReference;
  readonly now: number;
  credits: CreditState;
  /** The highest `revision` of the account's insights; 0 before the first. */
  private insightRevision: number;
  private readonly userSnapshot: DocumentSnapshot;
  private readonly batch: WriteBatch;
  private hasWrites = false;

  constructor(userSnapshot: DocumentSnapshot, credits: CreditState, now: number) {
    this.userSnapshot = userSnapshot;
    this.userReference = userSnapshot.ref;
    this.now = now;
    this.credits = credits;
    this.insightRevision = userSnapshot.get('insightRevision') ?? 0;
    this.batch = userSnapshot.ref.firestore.batch();
  }

  async getLedgerRow(rowId: string): Promise<LedgerRow | null> {
    const snapshot = await this.userReference.collection('ledger').doc(rowId).get();
    return snapshot.exists ? ledgerRowSchema.parse(snapshot.data()) : null;
  }

  applyCreditChange({ state, rows }: CreditChange): void {
    this.credits = state;
    for (const row of rows) {
      const reference = this.userReference.collection('ledger').doc(row.id);
      this.createDocument(reference, { ...row, userId: this.userReference.id });
    }
  }

  allocateInsightRevision(): number {
    this.insightRevision += 1;
    return this.insightRevision;
  }

  /** The commit fails if the document exists. */
  createDocument(reference: DocumentReference, data: DocumentData): void {
    this.batch.create(reference, data);
    this.hasWrites = true;
  }

  setDocument(reference: DocumentReference, data: DocumentData): void {
    this.batch.set(reference, data);
    this.hasWrites = true;
  }

  deleteDocument(reference: DocumentReference): void {
    this.batch.delete(reference);
    this.hasWrites = true;
  }

  /** Returns false, with nothing written, if the account document has changed since the read. */
  async commit(): Promise<boolean> {
    if (!this.hasWrites) return true;
    this.batch.update(
      this.userReference,
      { credits: this.credits, insightRevision: this.insightRevision },
      { lastUpdateTime: this.userSnapshot.updateTime },
    );
    try {
      await this.batch.commit();
      return true;
    } catch (error) {
      if (conflictErrorSchema.safeParse(error).success) return false;
      throw error;
    }
  }
}

async function readCreditState(firestore: Firestore, userSnapshot: DocumentSnapshot) {
  const storedState: unknown = userSnapshot.get('credits');
  if (storedState !== undefined) return creditStateSchema.parse(storedState);
  return { ...EMPTY_CREDIT_STATE, grantMonth: await getMarkedGrantMonth(firestore, userSnapshot) };
}

/**
 * Runs `operation` and commits its writes atomically, again from the start after a conflict.
 * Refuses an account that is deleted or being deleted.
 *
 * Every write to a ledger or an insight goes through here and changes the account document under
 * a precondition. That serializes them, and none can follow the start of a deletion. Firestore's
 * own transactions would take locks, on which simultaneous requests time out.
 */
export async function runAccountTransaction<Result>(
  { firestore, getNow }: LedgerDependencies,
  userId: string,
  operation: (transaction: AccountTransaction) => Result | Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    const userSnapshot = await getUserReference(firestore, userId).get();
    assertActiveUser(userSnapshot);
    const credits = await readCreditState(firestore, userSnapshot);
    const transaction = new AccountTransaction(userSnapshot, credits, getNow());
    const result = await operation(transaction);
    if (await transaction.commit()) return result;
    await sleep(Math.random() * MAX_RETRY_DELAY_MS);
  }
  throw new Error(`users/${userId} changed during each of ${MAX_ATTEMPT_COUNT} attempts`);
}
