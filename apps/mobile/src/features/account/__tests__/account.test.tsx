import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { RefusalError } from '@/services/backend';
import { advanceTime, renderApp, restartApp } from '@test/app/render-app';
import { FAKE_SIGN_IN_CODE } from '@test/fakes/fake-auth';
import { createFakeBackend } from '@test/fakes/fake-backend';
import { createFakeBilling } from '@test/fakes/fake-credits';
import { buildCaseRecord, buildDraft } from '@test/fixtures/cases';
import { formatEmail } from '../format-email';

const USER = { id: 'first', email: 'first@lab.example' };
const SHEET_ANIMATION_MS = 500;
const PERSIST_THROTTLE_MS = 2000;

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

async function pressButton(name: string | RegExp) {
  // A sheet's button comes after the Settings row of the same name.
  fireEvent.press(screen.getAllByRole('button', { name }).slice(-1)[0]);
  await advanceTime(SHEET_ANIMATION_MS);
}

async function navigateTo(url: string) {
  act(() => router.navigate(url));
  await advanceTime();
}

async function sendCode(email = USER.email) {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  fireEvent.press(screen.getByTestId('send-code'));
  await advanceTime();
}

async function enterCode(code = FAKE_SIGN_IN_CODE) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
  await advanceTime();
}

async function signOut() {
  await navigateTo('/settings');
  await pressButton('Sign out');
  await pressButton(/^Sign out/);
  await navigateTo('/');
}

describe('Sign In', () => {
  test('is offered at first run, and leads to Home', async () => {
    await renderApp({ settings: { disclaimerAcceptedAt: null } });
    fireEvent.press(screen.getByTestId('accept-disclaimer'));
    await pressButton('Sign in');

    await sendCode();
    await enterCode();

    expect(screen.getByText('Signed in')).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
  });

  test('survives a restart', async () => {
    const services = await renderApp({ url: '/sign-in' });
    await sendCode();
    await enterCode();

    await restartApp(services, '/settings');

    expect(screen.getByText(formatEmail(USER.email))).toBeOnTheScreen();
  });

  test('explains an incomplete address and sends nothing', async () => {
    const { backend } = await renderApp({ url: '/sign-in' });

    await sendCode('first@lab');

    expect(screen.getByText(/Enter one full address/)).toBeOnTheScreen();
    expect(backend.auth.requestSignIn).not.toHaveBeenCalled();
  });

  test('is busy while the code is being sent', async () => {
    const { backend } = await renderApp({ url: '/sign-in' });
    backend.auth.requestSignIn.mockReturnValue(new Promise(() => {}));

    await sendCode();

    expect(getButton('Sending…')).toBeDisabled();
  });

  test('accepts an earlier code while the rate limit applies', async () => {
    const { backend } = await renderApp({ url: '/sign-in' });
    const refusal = new RefusalError('rate_limited', { retryAfterMs: 60_000 });
    backend.auth.requestSignIn.mockRejectedValue(refusal);
    await sendCode();

    await pressButton('I have a code');
    await enterCode();

    expect(screen.getByText('Signed in')).toBeOnTheScreen();
  });

  test('offers a new code after a minute', async () => {
    await renderApp({ url: '/sign-in' });
    await sendCode();
    await advanceTime(15_000);
    expect(screen.getByText('Resend in 45 s')).toBeOnTheScreen();

    await advanceTime(45_000);

    expect(getButton('Send a new code')).toBeEnabled();
  });

  test.each([
    [new RefusalError('wrong_code', { attemptsLeft: 1 }), /1 attempt left/],
    [new RefusalError('code_expired'), /has expired/],
    [new RefusalError('too_many_attempts'), /Too many wrong attempts/],
    [new Error('functions/internal'), /Can’t reach the server/],
  ])('explains a failed code: %s', async (error, expectedText) => {
    const { backend } = await renderApp({ url: '/sign-in' });
    backend.auth.signInWithCode.mockRejectedValue(error);
    await sendCode();

    await enterCode();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says how long a rate limit lasts', async () => {
    const { backend } = await renderApp({ url: '/sign-in' });
    const refusal = new RefusalError('rate_limited', { retryAfterMs: 3_300_000 });
    backend.auth.requestSignIn.mockRejectedValue(refusal);

    await sendCode();

    expect(screen.getByText(/ask for a new one in 55 min/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send code' })).toBeNull();
  });

  test('says that the e-mail could not be sent', async () => {
    const { backend } = await renderApp({ url: '/sign-in' });
    backend.auth.requestSignIn.mockRejectedValue(new RefusalError('mail_failed'));

    await sendCode();

    expect(screen.getByText('The e-mail couldn’t be sent')).toBeOnTheScreen();
    expect(screen.getByText(/try again in 60 s/)).toBeOnTheScreen();
  });

  test('says that the device is offline', async () => {
    const { network } = await renderApp({ url: '/sign-in' });

    act(() => network.setOnline(false));

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(getButton('Send code')).toBeDisabled();
  });

  test('says when the app has no server', async () => {
    await renderApp({ url: '/sign-in', services: { backend: null } });

    expect(screen.getByText('Sign-in is not set up')).toBeOnTheScreen();
  });

  test('completes when the link arrives while the code is awaited', async () => {
    await renderApp();
    await navigateTo('/sign-in');
    await sendCode();

    await navigateTo(`/sign-in?code=${FAKE_SIGN_IN_CODE}`);

    expect(screen.getByText('Signed in')).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
  });

  test('asks for the address when a link has no pending request', async () => {
    const { backend } = await renderApp({ url: `/sign-in?code=${FAKE_SIGN_IN_CODE}` });

    await sendCode();

    expect(backend.auth.signInWithCode).toHaveBeenCalledWith(USER.email, FAKE_SIGN_IN_CODE);
    expect(backend.auth.requestSignIn).not.toHaveBeenCalled();
  });

  test('uploads only the cases that stay selected', async () => {
    const cases = [buildCaseRecord({ identifier: 'H1' }), buildCaseRecord({ identifier: 'H2' })];
    await renderApp({ url: '/sign-in', cases });
    await pressButton(/2 cases will upload/);
    fireEvent.press(screen.getByRole('checkbox', { name: /H2/ }));
    await pressButton('Done');
    await sendCode();
    await enterCode();

    await signOut();

    expect(screen.getByText('H2')).toBeOnTheScreen();
    expect(screen.queryByText('H1')).toBeNull();
  });
});

describe('Settings', () => {
  test('a case that was left out can be added later', async () => {
    const cases = [buildCaseRecord({ identifier: 'H1' })];
    await renderApp({ url: '/settings', user: USER, cases });
    await pressButton(/Add cases to your account/);

    fireEvent.press(screen.getByRole('checkbox', { name: /H1/ }));
    await pressButton('Add 1 case');

    expect(screen.queryByText('Add cases to your account')).toBeNull();
  });

  test('sign-out warns about pending cases', async () => {
    const cases = [buildCaseRecord({}, { ownerId: USER.id, syncState: 'pending' })];
    const backend = createFakeBackend();
    backend.cases.controls.failure = 'unreachable';
    await renderApp({ url: '/settings', user: USER, cases, services: { backend } });

    await pressButton('Sign out');

    expect(screen.getByText('1 case not synced yet')).toBeOnTheScreen();
  });

  test('sign-out hides a count that was started signed out and resumed signed in', async () => {
    await renderApp({ user: USER, drafts: [buildDraft({ counts: { lymphocyte: 3 } })] });
    fireEvent.press(screen.getByTestId('resume-draft'));
    await advanceTime();

    await signOut();

    expect(screen.queryByTestId('resume-draft')).toBeNull();
  });

  test('sign-out removes the user’s cached server data from storage', async () => {
    const { storage } = await renderApp({ user: USER });
    await advanceTime(PERSIST_THROTTLE_MS);
    expect(storage.values.get('query-cache')).toContain('["first","balance"]');

    await signOut();
    await advanceTime(PERSIST_THROTTLE_MS);

    expect(storage.values.get('query-cache')).not.toContain('first');
  });

  test('deletion is disabled offline', async () => {
    const { network } = await renderApp({ url: '/settings', user: USER });
    act(() => network.setOnline(false));

    await pressButton('Request account deletion');

    expect(getButton('Delete account')).toBeDisabled();
  });

  test('a deletion that the server does not confirm is reported', async () => {
    const { backend } = await renderApp({ url: '/settings', user: USER });
    backend.auth.requestDeletion.mockRejectedValue(new Error('functions/internal'));
    await pressButton('Request account deletion');

    await pressButton('Delete account');

    expect(screen.getByText(/didn’t confirm the deletion/)).toBeOnTheScreen();
  });

  test('deletion warns about a purchase that is not credited yet', async () => {
    const billing = createFakeBilling([{ productId: 'credits_30', receipt: '1', isPending: true }]);
    await renderApp({ url: '/settings', user: USER, services: { billing } });

    await pressButton('Request account deletion');

    expect(screen.getByText('30 credits not added yet')).toBeOnTheScreen();
  });

  test('clearing local data leaves only the records of other users', async () => {
    const { storage } = await renderApp({
      url: '/settings',
      cases: [buildCaseRecord(), buildCaseRecord({}, { ownerId: 'second', syncState: 'pending' })],
      drafts: [null, 'second'].map((ownerId) => buildDraft({ ownerId, counts: { band: 1 } })),
    });
    await pressButton('Clear local data');

    await pressButton('Clear local data');

    const records = [...storage.values].filter(([key]) => /^(case|draft):/.test(key));
    expect(records.map(([, json]) => JSON.parse(json).ownerId)).toEqual(['second', 'second']);
  });
});
