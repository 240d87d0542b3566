import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { requestDeletion } from '../../functions/src/accounts/account-lifecycle';
import { cleanUpAccounts } from '../../functions/src/accounts/clean-up-accounts';
import { createAccountServer, EMAIL } from './support/account-server';

let server: ReturnType<typeof createAccountServer>;

beforeEach(() => {
  server = createAccountServer();
});

async function listDocumentPaths(parent: Pick<Firestore, 'listCollections'>): Promise<string[]> {
  const paths: string[] = [];
  for (const collection of (await parent.listCollections()) as CollectionReference[]) {
    for (const document of await collection.listDocuments()) {
      paths.push(document.path, ...(await listDocumentPaths(document)));
    }
  }
  return paths;
}

/** The grant marker is the one record that outlives an account for the rest of the month. */
async function listRetainedPaths() {
  const paths = await listDocumentPaths(server.firestore);
  return paths.filter((path) => !path.startsWith('grantMarkers/'));
}

async function createUserWithData(email = EMAIL): Promise<string> {
  const userId = await server.signIn(email);
  await server.auth.createUser({ uid: userId });
  for (const collectionName of ['cases', 'insights', 'ledger']) {
    await server.firestore.doc(`users/${userId}/${collectionName}/first`).set({ notes: 'text' });
  }
  return userId;
}

const deleteAccount = (userId: string) => requestDeletion(server, { auth: { uid: userId } });

async function interruptDeletion(userId: string) {
  jest.spyOn(server.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('unavailable'));
  await expect(deleteAccount(userId)).rejects.toThrow('unavailable');
}

test('deletion leaves no document and no Auth user', async () => {
  await deleteAccount(await createUserWithData());

  expect(await listRetainedPaths()).toEqual([]);
  expect((await server.auth.listUsers()).users).toEqual([]);
});

test('deletion leaves the data of other users', async () => {
  await createUserWithData('colleague@lab.example');
  const colleaguePaths = await listRetainedPaths();

  await deleteAccount(await createUserWithData());

  expect(await listRetainedPaths()).toEqual(colleaguePaths);
});

test('a signed-out caller cannot request a deletion', async () => {
  await expect(requestDeletion(server, {})).rejects.toMatchObject({
    details: { reason: 'signed_out' },
  });
});

test('a repeated request succeeds', async () => {
  const userId = await createUserWithData();
  await deleteAccount(userId);

  await expect(deleteAccount(userId)).resolves.toBeNull();
});

test('an interrupted deletion has already closed the account', async () => {
  const userId = await createUserWithData();

  await interruptDeletion(userId);

  expect((await server.firestore.doc(`users/${userId}`).get()).get('status')).toBe('deleting');
});

test('the cleanup completes an interrupted deletion', async () => {
  await interruptDeletion(await createUserWithData());

  await cleanUpAccounts(server);

  expect(await listRetainedPaths()).toEqual([]);
});

test('a sign-in after an interrupted deletion gets a new account without the old data', async () => {
  const deletedUserId = await createUserWithData();
  await interruptDeletion(deletedUserId);
  server.advanceMinutes(1);

  const userId = await server.signIn();

  expect(userId).not.toBe(deletedUserId);
  expect((await listRetainedPaths()).join()).not.toContain(deletedUserId);
});

test('the cleanup removes a sign-in record once no rate limit needs it', async () => {
  await server.requestCode(EMAIL, '192.0.2.7');

  const recordCounts = [];
  for (const minutes of [59, 1, 23 * 60]) {
    server.advanceMinutes(minutes);
    await cleanUpAccounts(server);
    recordCounts.push((await listRetainedPaths()).length);
  }

  expect(recordCounts).toEqual([2, 1, 0]);
});
