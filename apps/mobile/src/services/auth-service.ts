export interface User {
  id: string;
  email: string;
}

/** Each request rejects with a `RefusalError`, or with another error when its outcome is unknown. */
export interface AuthService {
  /** Sends the e-mail with the code and the link. */
  requestSignIn(email: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<User>;
  signOut(): Promise<void>;
  /** Deletes the signed-in user's account, and leaves the session to `signOut`. */
  requestDeletion(): Promise<void>;
  /** Needs no session. */
  isAccountDeleted(userId: string): Promise<boolean>;
  /**
   * Calls `listener` with the session's user ID once the session is restored, then on each change.
   * Returns the unsubscriber.
   */
  subscribe(listener: (userId: string | null) => void): () => void;
}
