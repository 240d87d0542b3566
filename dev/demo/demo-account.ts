import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import {
  findOrCreateAccount,
  type AccountDependencies,
} from '../../functions/src/accounts/account-lifecycle';
import { getUserReference } from '../../functions/src/active-user';
import { DEMO_EMAIL } from './demo-email';
import { buildSampleCases } from './sample-cases';

/** Creates the account as a sign-in would, with cases as a device would have uploaded them. */
export async function createDemoAccount(dependencies: AccountDependencies): Promise<void> {
  const { firestore, getNow } = dependencies;
  const userId = await findOrCreateAccount(dependencies, DEMO_EMAIL);
  const cases = getUserReference(firestore, userId).collection('cases');
  const batch = firestore.batch();
  for (const savedCase of buildSampleCases(getNow())) {
    batch.create(cases.doc(savedCase.id), {
      ...savedCase,
      revision: 1,
      editIds: [randomUUID()],
      syncedAt: FieldValue.serverTimestamp(),
    });
  }
  await batch.commit();
}
