import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClient, type FirebaseClient } from '@/adapters/firebase/firebase-client';
import { PORTS, PROJECT_ID } from './addresses';

interface EmulatorClientOptions {
  host: string;
  persistence: Persistence;
  /** Distinguishes several clients in one process. */
  appName?: string;
}

/** The production client, connected to the emulators. */
export function createEmulatorClient({
  host,
  persistence,
  appName,
}: EmulatorClientOptions): FirebaseClient {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'demo-api-key' }, appName);
  const client = createFirebaseClient(app, persistence);
  connectAuthEmulator(client.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, PORTS.firestore);
  connectFunctionsEmulator(client.functions, host, PORTS.functions);
  return client;
}
