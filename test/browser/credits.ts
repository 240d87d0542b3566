import {
  applyMonthlyGrant,
  EMPTY_CREDIT_STATE,
  spendCredit,
  type CreditChange,
  type CreditState,
} from '@cytally/domain';
import type { Page } from '@playwright/test';
import { getBackendAdmin } from '../emulator/support/admin';

export type CreditStep = (state: CreditState, now: number) => CreditChange | null;

export function createSpendSteps(stepCount: number): CreditStep[] {
  return Array.from(
    { length: stepCount },
    () => (state, now) => spendCredit(state, `earlier-${state.ledgerSequence}`, now),
  );
}

/** Gives a new account its monthly grant and then `steps`, with the ledger rows of each. */
export async function seedCredits(userId: string, steps: CreditStep[]): Promise<void> {
  const { firestore } = getBackendAdmin();
  const batch = firestore.batch();
  let state = EMPTY_CREDIT_STATE;
  for (const step of [applyMonthlyGrant, ...steps]) {
    const change = step(state, Date.now());
    if (!change)
      throw new Error(`The credit rules refused a step after row ${state.ledgerSequence}`);
    state = change.state;
    for (const row of change.rows)
      batch.set(firestore.doc(`users/${userId}/ledger/${row.id}`), { ...row, userId });
  }
  await batch.update(firestore.doc(`users/${userId}`), { credits: state }).commit();
}

/** The account's ledger as "kind delta", oldest first. */
export async function listLedgerEntries(userId: string): Promise<string[]> {
  const ledger = getBackendAdmin().firestore.collection(`users/${userId}/ledger`);
  const { docs } = await ledger.orderBy('sequence').get();
  return docs.map((row) => `${row.get('kind')} ${row.get('delta')}`);
}

export function getCallableUrl(name: string): string {
  return `**/us-central1/${name}`;
}

/** Lets the next call of the function run on the server, and drops its response. */
export function dropNextResponse(page: Page, name: string) {
  return page.route(
    getCallableUrl(name),
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
