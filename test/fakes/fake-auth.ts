import { RefusalError } from '@/services/backend';

export const FAKE_SIGN_IN_CODE = '123456';

/** The user ID of an address is its local part. A session is restored only by `emitSession`. */
export function createFakeAuth() {
  const listeners = new Set<(userId: string | null) => void>();
  const emitSession = (userId: string | null) => listeners.forEach((listener) => listener(userId));
  return {
    emitSession,
    requestSignIn: jest.fn(async (_email: string) => {}),
    signInWithCode: jest.fn(async (email: string, code: string) => {
      if (code !== FAKE_SIGN_IN_CODE) throw new RefusalError('wrong_code', { attemptsLeft: 4 });
      const id = email.slice(0, email.indexOf('@'));
      emitSession(id);
      return { id, email };
    }),
    signOut: jest.fn(async () => emitSession(null)),
    requestDeletion: jest.fn(async () => {}),
    isAccountDeleted: jest.fn(async (_userId: string) => false),
    subscribe(listener: (userId: string | null) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
