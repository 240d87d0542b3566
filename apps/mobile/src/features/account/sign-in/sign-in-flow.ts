import {
  emailSchema,
  extractCodeDigits,
  RESEND_INTERVAL_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  signInCodeSchema,
  signInRefusalSchema,
  type SignInRefusal,
} from '@cytally/domain';
import { createStore } from 'zustand';
import { RefusalError } from '@/services/backend';
import type { Stores } from '@/stores/load-stores';
import type { SignInRequest } from '../account-session';
import { listUnownedEntries } from '../unowned-cases';
import { readPendingSignIn, removePendingSignIn, writePendingSignIn } from './pending-sign-in';

export type SignInProblem = SignInRefusal | { reason: 'invalid_email' | 'unreachable' };

export interface SignInState {
  /** `link`: the link supplied a code, and this device has no request to supply the address. */
  step: 'loading' | 'email' | 'link' | 'code' | 'done';
  email: string;
  code: string;
  caseIds: readonly string[];
  activity: 'sending' | 'verifying' | null;
  problem: SignInProblem | null;
  /** Null unless this device has requested a code for `email`. */
  requestedAt: number | null;
  /** No code can be requested for `email` before this time. */
  sendableAt: number;
}

export interface SignInFlowDependencies {
  stores: Pick<Stores, 'storage' | 'cases' | 'account' | 'environment'>;
  requestSignIn(email: string): Promise<void>;
  signIn(request: SignInRequest): Promise<void>;
}

export type SignInFlow = ReturnType<typeof createSignInFlow>;

function getProblem(error: unknown): SignInProblem {
  const details = error instanceof RefusalError && { ...error.details, reason: error.reason };
  return signInRefusalSchema.safeParse(details).data ?? { reason: 'unreachable' };
}

function getResendDelayMs(problem: SignInProblem): number {
  if (problem.reason === 'rate_limited') return problem.retryAfterMs;
  // The server counts the request against the rate limit before it sends the mail.
  return problem.reason === 'mail_failed' ? RESEND_INTERVAL_MS : 0;
}

export function createSignInFlow({ stores, requestSignIn, signIn }: SignInFlowDependencies) {
  const { storage, cases, account, environment } = stores;
  const store = createStore<SignInState>(() => ({
    step: 'loading',
    email: account.getState().user?.email ?? '',
    code: '',
    caseIds: [],
    activity: null,
    problem: null,
    requestedAt: null,
    sendableAt: 0,
  }));
  const { getState, setState } = store;

  /** The address never comes from the link: a stranger's link would receive the user's cases. */
  async function loadInitialState(linkCode: string | undefined): Promise<void> {
    const [request] = await Promise.all([readPendingSignIn(storage), cases.loadAllCases()]);
    const code = signInCodeSchema.safeParse(linkCode).data ?? '';
    const unownedEntries = listUnownedEntries(cases.getState().entries);
    const unownedIds = unownedEntries.map((entry) => entry.savedCase.id);
    if (!request || request.requestedAt + SIGN_IN_CODE_LIFETIME_MS <= environment.getNow()) {
      if (request) removePendingSignIn(storage);
      const caseIds = unownedEntries
        .filter((entry) => !entry.record.isReleased)
        .map((entry) => entry.savedCase.id);
      return setState({ step: code ? 'link' : 'email', code, caseIds });
    }

    const { email, requestedAt } = request;
    const agreedIds = new Set(request.caseIds);
    const caseIds = unownedIds.filter((caseId) => agreedIds.has(caseId));
    const sendableAt = requestedAt + RESEND_INTERVAL_MS;
    setState({ step: 'code', email, code, caseIds, requestedAt, sendableAt });
    await submitCode();
  }

  function storeRequest(): void {
    const { email, requestedAt, caseIds } = getState();
    if (requestedAt !== null) writePendingSignIn(storage, { email, requestedAt, caseIds });
  }

  /** Returns the normalized address, or null after showing the error. */
  function validateEmail(): string | null {
    const email = emailSchema.safeParse(getState().email).data ?? null;
    if (email === null) setState({ problem: { reason: 'invalid_email' } });
    return email;
  }

  /** Resolves to whether a code was sent. */
  async function sendCode(): Promise<boolean> {
    const email = validateEmail();
    if (email === null || getState().activity) return false;
    // The keyboard's send key works while the button is disabled.
    if (environment.getNow() < getState().sendableAt) return false;
    setState({ activity: 'sending', problem: null });
    try {
      await requestSignIn(email);
    } catch (error) {
      const problem = getProblem(error);
      const sendableAt = environment.getNow() + getResendDelayMs(problem);
      setState({ activity: null, problem, sendableAt });
      return false;
    }
    const requestedAt = environment.getNow();
    const sendableAt = requestedAt + RESEND_INTERVAL_MS;
    setState({ step: 'code', activity: null, email, code: '', requestedAt, sendableAt });
    storeRequest();
    return true;
  }

  /** Does nothing while the code is incomplete. */
  async function submitCode(): Promise<void> {
    const { email, code, caseIds, activity } = getState();
    if (code.length < SIGN_IN_CODE_LENGTH || activity) return;
    setState({ activity: 'verifying', problem: null });
    try {
      await signIn({ email, code, caseIds });
    } catch (error) {
      return setState({ activity: null, problem: getProblem(error) });
    }
    removePendingSignIn(storage);
    setState({ step: 'done', activity: null });
  }

  /** Goes on with a code that the user already has: the link's, or one in an earlier e-mail. */
  async function continueWithoutSending(): Promise<void> {
    const email = validateEmail();
    if (email === null) return;
    setState({ step: 'code', email, problem: null });
    await submitCode();
  }

  /** Submits at the last digit. A further digit changes nothing, so it costs no attempt. */
  async function enterCode(text: string): Promise<void> {
    const code = extractCodeDigits(text);
    if (code === getState().code || getState().activity) return;
    setState({ code, problem: null });
    await submitCode();
  }

  function enterEmail(email: string): void {
    setState({ email, problem: null, sendableAt: 0 });
  }

  function returnToEmail(): void {
    removePendingSignIn(storage);
    setState({ step: 'email', code: '', problem: null, requestedAt: null, sendableAt: 0 });
  }

  function selectCases(caseIds: readonly string[]): void {
    setState({ caseIds });
    storeRequest();
  }

  return {
    store,
    loadInitialState,
    enterEmail,
    sendCode,
    continueWithoutSending,
    enterCode,
    submitCode,
    returnToEmail,
    selectCases,
  };
}
