import { expect, openApp, test, type Page } from '../browser';
import { openSignedInApp } from '../browser/sign-in';
import { createUniqueEmail, getBackendAdmin } from '../emulator/support/admin';
import { buildCaseRecord } from '../fixtures/cases';
import { readSignInMail } from '../fixtures/inbox';

async function requestCode(page: Page, email: string) {
  await page.getByTestId('email-input').fill(email);
  await page.getByTestId('send-code').click();
  await page.getByTestId('code-input').waitFor();
  return readSignInMail(email);
}

async function listServerIdentifiers(userId: string) {
  const { docs } = await getBackendAdmin().firestore.collection(`users/${userId}/cases`).get();
  return docs.map((document) => document.get('identifier'));
}

test('the delivered code signs in at first run, and the session survives a restart', async ({
  page,
}) => {
  const email = createUniqueEmail();
  await openApp(page, { device: null });
  await page.getByTestId('accept-disclaimer').click();
  await page.getByRole('button', { name: 'Sign in' }).click();

  const { code } = await requestCode(page, email);
  await page.getByTestId('code-input').fill(code);
  await expect(page.getByTestId('new-count')).toBeVisible();
  await page.reload();

  await expect(page.getByTestId('sync-status')).toContainText('Synced');
});

test('the delivered link signs in and uploads the local cases', async ({ page }) => {
  const email = createUniqueEmail();
  const cases = [buildCaseRecord({ identifier: 'H27-20931' })];
  await openApp(page, { url: '/sign-in', device: { cases } });
  const { link } = await requestCode(page, email);

  await page.goto(link);
  const appLink = await page.getByRole('link', { name: 'Open Cytally' }).getAttribute('href');
  const { pathname, search } = new URL(String(appLink));
  await page.goto(pathname + search);

  await expect(page.getByTestId('new-count')).toBeVisible();
  const users = getBackendAdmin().firestore.collection('users');
  const [account] = (await users.where('email', '==', email).get()).docs;
  await expect.poll(() => listServerIdentifiers(account.id)).toEqual(['H27-20931']);
});

test('after a deletion, a second device keeps its cases and uploads nothing', async ({
  page,
  createDevice,
}) => {
  const secondPage = await createDevice();
  const buildPendingCase = (identifier: string, ownerId: string) =>
    buildCaseRecord({ identifier }, { ownerId, syncState: 'pending' });
  const user = await openSignedInApp(page, {
    url: '/settings',
    device: ({ id }) => ({ cases: [buildPendingCase('H27-20931', id)] }),
  });
  await expect.poll(() => listServerIdentifiers(user.id)).toEqual(['H27-20931']);

  // The second device has its session and a pending case, and is launched after the deletion.
  await openSignedInApp(secondPage, {
    email: user.email,
    async device({ id }) {
      await page.getByRole('button', { name: 'Request account deletion' }).click();
      await page.getByRole('button', { name: 'Delete account' }).click();
      // Home, which stays mounted below Settings, has the same notice.
      await expect(page.getByText('Your account has been deleted').last()).toBeVisible();
      return { cases: [buildPendingCase('H27-20932', id)] };
    },
  });

  await expect(secondPage.getByText('Your account has been deleted')).toBeVisible();
  await expect(secondPage.getByTestId('case-row')).toContainText('H27-20932');
  const account = getBackendAdmin().firestore.doc(`users/${user.id}`);
  expect([(await account.get()).exists, await account.listCollections()]).toEqual([false, []]);
});
