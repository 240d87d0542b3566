import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions, httpsCallable } from 'firebase/functions';
import * as z from 'zod';
import { RefusalError } from '@/services/backend';

const DEFAULT_TIMEOUT_MS = 30_000;

const refusalSchema = z.object({ details: z.looseObject({ reason: z.string() }) });

export type FirebaseClient = ReturnType<typeof createFirebaseClient>;

/** Firestore is the Lite SDK: the full SDK queues offline writes and applies them unchecked. */
export function createFirebaseClient(app: FirebaseApp, persistence: Persistence) {
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app);

  /** A timeout does not cancel the function, so it is an unknown outcome. */
  async function callFunction<Response>(
    name: string,
    data: unknown,
    responseSchema: z.ZodType<Response>,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ): Promise<Response> {
    try {
      const result = await httpsCallable(functions, name, { timeout: timeoutMs })(data);
      return responseSchema.parse(result.data);
    } catch (error) {
      const details = refusalSchema.safeParse(error).data?.details;
      throw details ? new RefusalError(details.reason, details) : error;
    }
  }

  return { auth, firestore: getFirestore(app), functions, callFunction };
}
