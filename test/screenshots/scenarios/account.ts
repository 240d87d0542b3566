import { SCHEMA_VERSION } from '@cytally/domain';
import { openApp, type Page } from '../../browser';
import {
  blockCallable,
  stubCallableRefusal,
  stubCallableResult,
} from '../../browser/network-stubs';
import { createActiveUser, getBackendAdmin } from '../../emulator/support/admin';
import { buildCaseRecord } from '../../fixtures/cases';
import { ACCOUNT_TOKEN, buildBalance } from '../../fixtures/credits';
import type { Scenario } from '../scenario';

const user = { id: 'resident', email: 'hematology.resident@pathology.hospital.example' };

const cases = [
  buildCaseRecord({ identifier: 'H27-20931' }),
  buildCaseRecord({ identifier: 'BM27-0412', panel: 'marrow' }),
  buildCaseRecord(),
];
const pendingCase = buildCaseRecord({}, { ownerId: user.id, syncState: 'pending' });
const PENDING_ORDER = {
  productId: 'credits_30',
  accountToken: ACCOUNT_TOKEN,
  transactionId: 'pending',
  paidAt: Date.now() + 3_600_000,
};
const signedInDevice = { user, cases: [...cases, pendingCase] };

async function pressButton(page: Page, name: string | RegExp, expectedText: string | RegExp) {
  await page.getByRole('button', { name }).last().click();
  await page.getByText(expectedText).last().waitFor();
}

async function sendCode(page: Page, expectedText: string) {
  await page.getByTestId('email-input').fill(user.email);
  await pressButton(page, 'Send code', expectedText);
}

function createEmailScenario(
  name: string,
  expectedText: string,
  beforeOpen: Scenario['beforeOpen'],
): Scenario {
  const prepare = (page: Page) => sendCode(page, expectedText);
  return { name, url: '/sign-in', userTexts: [user.email], beforeOpen, prepare };
}

function createCodeScenario(name: string, refusal?: { details: object; text: string }): Scenario {
  return {
    name,
    url: '/sign-in',
    userTexts: [user.email],
    async prepare(page) {
      await stubCallableResult(page, 'requestSignIn', null);
      await stubCallableRefusal(page, 'verifyCode', refusal?.details ?? {});
      await sendCode(page, 'Check your e-mail');
      await page.getByTestId('code-input').fill(refusal ? '482913' : '4829');
      if (refusal) await page.getByText(refusal.text).waitFor();
    },
  };
}

function createSheetScenario(name: string, rowName: string, title: string): Scenario {
  const prepare = (page: Page) => pressButton(page, rowName, title);
  return { name, url: '/settings', device: signedInDevice, prepare };
}

function createAlertScenario(name: string, isDeleted: boolean, title: string): Scenario {
  return {
    name,
    device: { user, cases },
    beforeOpen: (page) => stubCallableResult(page, 'getAccountStatus', { isDeleted }),
    prepare: (page) => page.getByText(title).waitFor(),
  };
}

/** The device has a case of `user`, whose address now belongs to a new account. */
async function signInAfterDeletion(page: Page) {
  const { auth, firestore } = getBackendAdmin();
  const token = await auth.createCustomToken(await createActiveUser(firestore));
  await stubCallableResult(page, 'verifyCode', { token });
  await stubCallableResult(page, 'getBalance', buildBalance());
  const knownAccount = { schemaVersion: SCHEMA_VERSION, ownerId: user.id };
  await openApp(page, {
    url: '/sign-in?code=482913',
    device: { cases: [pendingCase] },
    entries: [[`known-account:${user.email}`, JSON.stringify(knownAccount)]],
  });
  await page.getByTestId('email-input').fill(user.email);
  await pressButton(page, 'Sign in', 'Your earlier account was deleted');
}

export const scenarios: Scenario[] = [
  { name: 'not-set-up', url: '/sign-in?backend=none' },
  { name: 'not-set-up-settings', url: '/settings?backend=none' },
  {
    name: 'sign-in',
    url: '/sign-in',
    device: { cases },
    prepare: (page) => page.getByTestId('email-input').waitFor(),
  },
  {
    name: 'choose-cases',
    url: '/sign-in',
    device: { cases },
    prepare: (page) => pressButton(page, /will upload/, 'Choose cases to upload'),
  },
  createEmailScenario('sending', 'Sending…', (page) => blockCallable(page, 'requestSignIn')),
  createEmailScenario('mail-failed', 'The e-mail couldn’t be sent', (page) =>
    stubCallableRefusal(page, 'requestSignIn', { reason: 'mail_failed' }),
  ),
  createEmailScenario('rate-limited', 'Too many codes requested', (page) =>
    stubCallableRefusal(page, 'requestSignIn', { reason: 'rate_limited', retryAfterMs: 3_300_000 }),
  ),
  {
    name: 'link-offline',
    url: '/sign-in?code=482913',
    async prepare(page) {
      await page.getByTestId('email-input').waitFor();
      await page.context().setOffline(true);
      await page.getByText('You’re offline').waitFor();
    },
  },
  createCodeScenario('code'),
  createCodeScenario('wrong-code', {
    details: { reason: 'wrong_code', attemptsLeft: 4 },
    text: '4 attempts left',
  }),
  createCodeScenario('expired-code', { details: { reason: 'code_expired' }, text: 'has expired' }),
  createCodeScenario('too-many-attempts', {
    details: { reason: 'too_many_attempts' },
    text: 'Too many wrong attempts',
  }),
  { name: 'already-signed-in', url: '/sign-in', device: { user } },
  {
    name: 'settings',
    url: '/settings',
    device: signedInDevice,
    prepare: (page) => page.getByText('Request account deletion').scrollIntoViewIfNeeded(),
  },
  createSheetScenario('add-cases', 'Add cases to your account', 'Choose cases to upload'),
  createSheetScenario('sign-out', 'Sign out', 'Sign out?'),
  createSheetScenario('clear-local-data', 'Clear local data', 'Clear local data?'),
  createSheetScenario('delete', 'Request account deletion', 'Delete your account?'),
  {
    name: 'delete-with-uncredited-purchase',
    url: '/settings',
    device: { user },
    entries: [['fake-store-orders', JSON.stringify([PENDING_ORDER])]],
    prepare: (page) => pressButton(page, 'Request account deletion', '30 credits not added yet'),
  },
  createAlertScenario('session-expired', false, 'Sign in again to keep syncing'),
  createAlertScenario('deleted', true, 'Your account has been deleted'),
  { name: 'earlier-account-deleted', launch: signInAfterDeletion },
];
