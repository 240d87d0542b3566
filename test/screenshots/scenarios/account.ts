import type { Page } from '../../browser';
import { buildCaseRecord } from '../../fixtures/cases';
import type { Scenario } from '../scenario';

const user = { id: 'resident', email: 'hematology.resident@pathology.hospital.example' };

const cases = [
  buildCaseRecord({ identifier: 'H27-20931' }),
  buildCaseRecord({ identifier: 'BM27-0412', panel: 'marrow' }),
  buildCaseRecord(),
];
const pendingCase = buildCaseRecord({}, { ownerId: user.id, syncState: 'pending' });
const signedInDevice = { user, cases: [...cases, pendingCase] };

/** Answers a callable, so that each state appears without waiting for a real limit or expiry. */
function stubFunction(page: Page, name: string, body: object) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return page.route(`**/us-central1/${name}`, (route) => route.fulfill({ headers, json: body }));
}

function stubRefusal(page: Page, name: string, details: object) {
  return stubFunction(page, name, { error: { status: 'PERMISSION_DENIED', details } });
}

async function pressButton(page: Page, name: string | RegExp, expectedText: string | RegExp) {
  await page.getByRole('button', { name }).last().click();
  await page.getByText(expectedText).last().waitFor();
}

async function sendCode(page: Page, expectedText: string) {
  await page.getByTestId('email-input').fill(user.email);
  await pressButton(page, 'Send code', expectedText);
}

function createCodeScenario(name: string, refusal?: { details: object; text: string }): Scenario {
  return {
    name,
    url: '/sign-in',
    userTexts: [user.email],
    async prepare(page) {
      await stubFunction(page, 'requestSignIn', { result: null });
      await stubRefusal(page, 'verifyCode', refusal?.details ?? {});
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
    beforeOpen: (page) => stubFunction(page, 'getAccountStatus', { result: { isDeleted } }),
    prepare: (page) => page.getByText(title).waitFor(),
  };
}

export const scenarios: Scenario[] = [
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
  {
    name: 'rate-limited',
    url: '/sign-in',
    userTexts: [user.email],
    async prepare(page) {
      await stubRefusal(page, 'requestSignIn', { reason: 'rate_limited', retryAfterMs: 3_300_000 });
      await sendCode(page, 'Too many codes requested');
    },
  },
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
  { name: 'already-signed-in', url: '/sign-in', device: { user } },
  {
    name: 'settings',
    url: '/settings',
    device: signedInDevice,
    prepare: (page) => page.getByText('Request account deletion').scrollIntoViewIfNeeded(),
  },
  createSheetScenario('sign-out', 'Sign out', 'Sign out?'),
  createSheetScenario('clear-local-data', 'Clear local data', 'Clear local data?'),
  createSheetScenario('delete', 'Request account deletion', 'Delete your account?'),
  createAlertScenario('session-expired', false, 'Sign in again to keep syncing'),
  createAlertScenario('deleted', true, 'Your account has been deleted'),
];
