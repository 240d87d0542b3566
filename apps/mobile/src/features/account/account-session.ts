import { createStore } from 'zustand';
import type { AuthService, User } from '@/services/auth-service';
import type { AccountStore } from '@/stores/account-store';
import type { RecordStorage } from '@/stores/record-storage';
import { readKnownUserId, removeKnownAccount, writeKnownAccount } from './known-accounts';

export interface AccountSessionDependencies {
  auth: AuthService;
  account: AccountStore;
  storage: RecordStorage;
  adoptCases(userId: string, caseIds: readonly string[]): Promise<void>;
  releaseCases(userId: string): Promise<void>;
  clearInsights(userId: string): Promise<void>;
  removeExportedFiles(): Promise<void>;
}

/** What the user has to be told about the account. */
export type AccountAlert = 'sessionExpired' | 'accountDeleted' | 'earlierAccountDeleted';

export interface SignInRequest {
  email: string;
  code: string;
  /** The cases without an owner that the user chose to upload. */
  caseIds: readonly string[];
}

export type AccountSession = ReturnType<typeof createAccountSession>;

/** Keeps the user stored on the device consistent with the Firebase session and the server. */
export function createAccountSession({
  auth,
  account,
  storage,
  ...device
}: AccountSessionDependencies) {
  const status = createStore<{ alert: AccountAlert | null }>(() => ({ alert: null }));
  /** Undefined until Firebase has restored its session. */
  let sessionUserId: string | null | undefined;

  const dismissAlert = () => status.setState({ alert: null });

  /**
   * An address has one account at a time, so a new user ID means that its earlier account was
   * deleted while signed out here. Only that address's sign-in may make those cases visible.
   */
  async function recordAccount(user: User): Promise<void> {
    const knownUserId = await readKnownUserId(storage, user.email);
    if (knownUserId !== null && knownUserId !== user.id) {
      await device.releaseCases(knownUserId);
      if (account.getUserId() === user.id) status.setState({ alert: 'earlierAccountDeleted' });
      await device.clearInsights(knownUserId);
    }
    if (knownUserId !== user.id) await writeKnownAccount(storage, user);
  }

  /** A failed or interrupted attempt leaves the earlier user ID stored, so the next launch repeats it. */
  function recordStoredUser(): void {
    const { user } = account.getState();
    if (!user) return;
    recordAccount(user).catch((error) => console.warn('recordAccount failed.', error));
  }

  /** Resolves when the user is stored, so that a confirmed sign-in survives an app kill. */
  async function signIn({ email, code, caseIds }: SignInRequest): Promise<void> {
    const user = await auth.signInWithCode(email, code);
    const previousUserId = account.getUserId();
    if (previousUserId !== null && previousUserId !== user.id) void device.removeExportedFiles();
    dismissAlert();
    const userWrite = account.setUser(user);
    // This can write thousands of cases, and sign-in does not wait for that.
    void device.adoptCases(user.id, caseIds);
    await userWrite;
    recordStoredUser();
  }

  async function signOut(): Promise<void> {
    dismissAlert();
    await Promise.all([account.setUser(null), auth.signOut(), device.removeExportedFiles()]);
  }

  /** The cases are released first, so an open count stays visible and a crash hides nothing. */
  async function closeDeletedAccount(userId: string): Promise<void> {
    await Promise.all([device.releaseCases(userId), device.clearInsights(userId)]);
    // The first pass can take seconds, in which the user may have started or saved a count.
    await device.releaseCases(userId);
    const { user } = account.getState();
    if (user?.id !== userId) return;
    await Promise.all([signOut(), removeKnownAccount(storage, user.email)]);
    status.setState({ alert: 'accountDeleted' });
  }

  /** Rejects unless the server confirms the deletion. */
  async function deleteAccount(userId: string): Promise<void> {
    try {
      await auth.requestDeletion();
    } catch (error) {
      // The response may have been lost after the server closed the account.
      if (!(await auth.isAccountDeleted(userId))) throw error;
    }
    await closeDeletedAccount(userId);
  }

  /**
   * Asks the server why the user lost access. Only a confirmed deletion releases the cases. After
   * an expired session the user stays, so that nothing disappears in the middle of a count.
   */
  async function verifyAccount(userId: string): Promise<void> {
    const isDeleted = await auth.isAccountDeleted(userId).catch(() => null);
    if (isDeleted === null || account.getUserId() !== userId) return;
    if (isDeleted) await closeDeletedAccount(userId);
    else if (sessionUserId !== userId) status.setState({ alert: 'sessionExpired' });
  }

  /** Contacts the server only when the stored user has no session. */
  async function reconcileSession(): Promise<void> {
    const userId = account.getUserId();
    if (userId === null || sessionUserId === undefined || sessionUserId === userId) return;
    await verifyAccount(userId);
  }

  /** Returns the unsubscriber. */
  function watchSession(): () => void {
    recordStoredUser();
    return auth.subscribe((userId) => {
      const isRestored = sessionUserId === undefined && userId !== null;
      sessionUserId = userId;
      // An app kill during sign-in or sign-out leaves a session that is not the stored user's.
      if (isRestored && userId !== account.getUserId()) void auth.signOut();
      else void reconcileSession();
    });
  }

  return {
    status,
    dismissAlert,
    signIn,
    signOut,
    deleteAccount,
    verifyAccount,
    reconcileSession,
    watchSession,
  };
}
