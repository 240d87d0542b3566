import { initializeApp } from 'firebase/app';
import type { Backend } from '@/services/backend';
import { createFirebaseBackend } from './firebase-backend';
import { createFirebaseClient } from './firebase-client';
import { nativePersistence } from './native-persistence';

/** The Firebase project named in `.env`, or null when none is. */
export function createConfiguredBackend(): Backend | null {
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  if (!projectId || !apiKey) return null;
  const app = initializeApp({ projectId, apiKey });
  return createFirebaseBackend(createFirebaseClient(app, nativePersistence));
}
