import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import * as z from 'zod';
import type { AuthService } from '@/services/auth-service';
import type { FirebaseClient } from './firebase-client';

const verificationSchema = z.object({ token: z.string() });
const accountStatusSchema = z.object({ isDeleted: z.boolean() });

export function createFirebaseAuth({ auth, callFunction }: FirebaseClient): AuthService {
  return {
    async requestSignIn(email) {
      await callFunction('requestSignIn', { email }, z.null());
    },
    async signInWithCode(email, code) {
      const { token } = await callFunction('verifyCode', { email, code }, verificationSchema);
      const { user } = await signInWithCustomToken(auth, token);
      return { id: user.uid, email };
    },
    signOut: () => signOut(auth),
    async requestDeletion() {
      await callFunction('requestDeletion', null, z.null());
    },
    async isAccountDeleted(userId) {
      return (await callFunction('getAccountStatus', { userId }, accountStatusSchema)).isDeleted;
    },
    subscribe: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
