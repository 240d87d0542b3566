import { createFakeAuth } from './fake-auth';
import { createFakeCaseRemote } from './fake-case-remote';
import { createFakeCredits, createFakeInsights } from './fake-credits';

export function createFakeBackend() {
  return {
    auth: createFakeAuth(),
    cases: createFakeCaseRemote(),
    credits: createFakeCredits(),
    insights: createFakeInsights(),
  };
}
