import { createFakeAuth } from './fake-auth';

export function createFakeBackend() {
  return {
    auth: createFakeAuth(),
  };
}
