import type { Backend } from '@/services/backend';
import { createFirebaseAuth } from './firebase-auth';
import { createFirebaseCases } from './firebase-cases';
import type { FirebaseClient } from './firebase-client';
import { createFirebaseCredits } from './firebase-credits';
import { createFirebaseInsights } from './firebase-insights';

export function createFirebaseBackend(client: FirebaseClient): Backend {
  return {
    auth: createFirebaseAuth(client),
    cases: createFirebaseCases(client),
    credits: createFirebaseCredits(client),
    insights: createFirebaseInsights(client),
  };
}
