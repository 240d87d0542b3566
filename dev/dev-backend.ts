import Constants from 'expo-constants';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { createFirebaseBackend } from '@/adapters/firebase/firebase-backend';
import type { Backend } from '@/services/backend';
import { LOOPBACK_HOST } from './backend/addresses';
import { createEmulatorClient } from './backend/emulator-client';

/** The emulators run on the host that served the bundle. */
async function loadClientOptions() {
  if (Platform.OS === 'web') {
    return { host: window.location.hostname, persistence: browserLocalPersistence };
  }
  const { nativePersistence } = await import('@/adapters/firebase/native-persistence');
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
  return { host, persistence: nativePersistence };
}

/** With `?backend=none`, the preview behaves as a build without a Firebase project. */
export async function loadDevBackend(): Promise<Backend | null> {
  if (Platform.OS === 'web' && window.location.search.includes('backend=none')) return null;
  return createFirebaseBackend(createEmulatorClient(await loadClientOptions()));
}
