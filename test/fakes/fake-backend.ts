import { createFakeAuth } from './fake-auth';
import { createFakeCaseRemote } from './fake-case-remote';

export function createFakeBackend() {
  return {
    auth: createFakeAuth(),
    cases: createFakeCaseRemote(),
  };
}
