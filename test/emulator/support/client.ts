import { randomUUID } from 'node:crypto';
import { createFirebaseBackend } from '@/adapters/firebase/firebase-backend';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { LOOPBACK_HOST } from '../../../dev/backend/addresses';
import { createEmulatorClient } from '../../../dev/backend/emulator-client';
import { createActiveUser, getBackendAdmin } from './admin';

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@lab.example`;
}

/** The app's own client and backend, signed out, as on a new device. */
export function createClient() {
  const client = createEmulatorClient({
    host: LOOPBACK_HOST,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  return { client, backend: createFirebaseBackend(client) };
}

async function createAccount(email: string): Promise<string> {
  const { auth, firestore } = getBackendAdmin();
  const userId = await createActiveUser(firestore);
  await auth.createUser({ uid: userId, email });
  return userId;
}

/** Signs in without the e-mail. A second call with the same `email` is a second device. */
export async function createSignedInClient(email = createUniqueEmail()) {
  const { auth } = getBackendAdmin();
  const { users } = await auth.getUsers([{ email }]);
  const userId = users[0]?.uid ?? (await createAccount(email));
  const device = createClient();
  await signInWithCustomToken(device.client.auth, await auth.createCustomToken(userId));
  return { ...device, user: { id: userId, email } };
}
