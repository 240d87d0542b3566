import { getBackendAdmin } from './support/admin';
import { createClient, createSignedInClient } from './support/client';

test('an active account is not reported as deleted', async () => {
  const { user } = await createSignedInClient();

  expect(await createClient().backend.auth.isAccountDeleted(user.id)).toBe(false);
});

test('an account whose deletion has begun is reported as deleted', async () => {
  const { user } = await createSignedInClient();
  await getBackendAdmin().firestore.doc(`users/${user.id}`).update({ status: 'deleting' });

  expect(await createClient().backend.auth.isAccountDeleted(user.id)).toBe(true);
});

test('a refusal reaches the client with its reason', async () => {
  await expect(createClient().backend.auth.isAccountDeleted('a/b')).rejects.toMatchObject({
    name: 'RefusalError',
    reason: 'invalid_request',
  });
});
