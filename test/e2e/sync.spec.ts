import { expect, test } from '../browser';
import { openSignedInApp } from '../browser/sign-in';
import { buildDraft } from '../fixtures/cases';

test('acceptance check 6: a case saved offline is pending, then synced, then on a second device', async ({
  page,
  createDevice,
}) => {
  const draft = buildDraft({ identifier: 'H27-20931', counts: { band: 100 }, stage: 'result' });
  const user = await openSignedInApp(page, { device: { drafts: [draft] } });
  await expect(page.getByTestId('sync-status')).toHaveText('Synced');

  await page.context().setOffline(true);
  await page.getByTestId('resume-draft').click();
  await page.getByTestId('save-case').click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'All cases' }).click();
  const row = page.getByTestId('case-row').filter({ visible: true });
  await expect(row).toContainText('Pending');

  await page.context().setOffline(false);
  await expect(row).toContainText('Synced');

  const tablet = await createDevice();
  await openSignedInApp(tablet, { email: user.email });
  await expect(tablet.getByTestId('case-row')).toContainText('H27-20931');
});
