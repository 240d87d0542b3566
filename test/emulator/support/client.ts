import { randomUUID } from 'node:crypto';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { createFirebaseBackend } from '@/adapters/firebase/firebase-backend';
import { LOOPBACK_HOST } from '../../../dev/backend/addresses';
import { createEmulatorClient } from '../../../dev/backend/emulator-client';
import { createActiveUser, createUniqueEmail, getBackendAdmin } from './admin';

/** The app's own client and backend, signed out, as on a new device. */
export function createClient() {
  const client = createEmulatorClient({
    host: LOOPBACK_HOST,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  return { client, backend: createFirebaseBackend(client) };
}

/** Signs in without the e-mail. A second call with the same `email` is a second device. */
export async function createSignedInClient(email = createUniqueEmail()) {
  const { auth, firestore } = getBackendAdmin();
  const { docs } = await firestore.collection('users').where('email', '==', email).get();
  const userId = docs[0]?.id ?? (await createActiveUser(firestore, { email }));
  const device = createClient();
  await signInWithCustomToken(device.client.auth, await auth.createCustomToken(userId));
  return { ...device, user: { id: userId, email } };
}
