import { act, fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { advanceTime, renderApp } from '@test/app/render-app';
import { createFakeBackend } from '@test/fakes/fake-backend';
import { createFakeNetwork } from '@test/fakes/fake-network';
import { buildCaseRecord } from '@test/fixtures/cases';
import { buildOwnedRecord } from '@test/fixtures/sync-cases';

const user = { id: 'resident', email: 'resident@lab.example' };

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(500);
}

function listServerNotes({ backend }) {
  return backend.cases.server.listDocuments(user.id).map(({ content }) => content.notes);
}

/** Starts with a pending edit that another device's edit, `gapMs` later, has beaten. */
async function renderLosingEdit(gapMs: number, onCommit?: () => void) {
  const record = buildOwnedRecord(user.id, 'pending', { identifier: 'H27-20931', notes: 'Mine' });
  const backend = createFakeBackend();
  const content = {
    ...record.content,
    notes: 'Theirs',
    updatedAt: record.content.updatedAt + gapMs,
  };
  backend.cases.server.putDocument(user.id, { content, revision: 1, editIds: ['theirs'] });
  const services = await renderApp({ user, cases: [record], services: { backend }, onCommit });
  await advanceTime();
  return services;
}

async function openConflict(onCommit?: () => void) {
  const services = await renderLosingEdit(1000, onCommit);
  await pressButton(/Conflict copy/);
  await pressButton('Compare versions');
  return services;
}

async function openOverwrittenVersion(onCommit?: () => void) {
  const services = await renderLosingEdit(60_000, onCommit);
  await pressButton(/Edit replaced/);
  await pressButton('Compare and restore');
  return services;
}

test('the pill says "On this device" when signed out, and leads to sign-in', async () => {
  await renderApp();
  await pressButton('Sync: On this device');
  await pressButton('Sign in');
  expect(screen).toHavePathname('/sign-in');
});

test('a row goes from "Pending" to "Synced" on reconnect', async () => {
  const network = createFakeNetwork();
  network.setOnline(false);
  const cases = [buildOwnedRecord(user.id, 'pending')];
  await renderApp({ user, cases, url: '/cases', services: { network } });
  expect(screen.getByTestId('case-row')).toHaveTextContent(/Pending/);

  act(() => network.setOnline(true));
  await advanceTime();

  expect(screen.getByTestId('case-row')).toHaveTextContent(/Synced/);
});

test.each(['/', '/cases'])('pull-to-refresh on %s downloads a new case', async (url) => {
  const { backend } = await renderApp({ user, url });
  const { content, editIds } = buildCaseRecord({ identifier: 'H27-20931' });
  backend.cases.server.putDocument(user.id, { content, editIds, revision: 1 });

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
  await advanceTime();

  expect(screen.getByText('H27-20931')).toBeOnTheScreen();
});

test('Case Detail shows why an upload was refused, until a retry succeeds', async () => {
  const record = buildOwnedRecord(user.id, 'pending');
  const backend = createFakeBackend();
  backend.cases.controls.rejectedCaseIds.add(record.content.id);
  await renderApp({
    user,
    cases: [record],
    url: `/cases/${record.content.id}`,
    services: { backend },
  });
  await advanceTime();
  expect(screen.getByText(/The server did not accept this version/)).toBeOnTheScreen();

  backend.cases.controls.rejectedCaseIds.clear();
  await pressButton('Try now');

  expect(screen.queryByText('Not uploaded')).toBeNull();
});

test('a case that was left out at sign-in can be added to the account', async () => {
  const record = buildCaseRecord({ notes: 'Left out' });
  const services = await renderApp({ user, cases: [record], url: `/cases/${record.content.id}` });
  await pressButton('Add to my account');
  await pressButton('Add case');
  expect(listServerNotes(services)).toEqual(['Left out']);
});

test('Sync counts the cases that are not in the account, and leads to Settings', async () => {
  const cases = [buildCaseRecord(), buildOwnedRecord(user.id, 'synced')];
  await renderApp({ user, cases, url: '/sync' });

  await pressButton(/1 case only on this device/);

  expect(screen).toHavePathname('/settings');
});

describe('a conflict', () => {
  test('the comparison shows both versions', async () => {
    await openConflict();
    expect(
      screen.getByLabelText('Morphology notes. Current: Theirs. Copy: Mine'),
    ).toBeOnTheScreen();
  });

  test('the comparison shows the time of each version with seconds', async () => {
    await openConflict();
    expect(screen.getAllByText(/, \d\d:\d\d:\d\d$/)).toHaveLength(2);
  });

  test('keeping both clears the mark', async () => {
    const services = await openConflict();
    await pressButton(/Keep both/);
    expect(screen.queryByText(/conflict/i, { includeHiddenElements: true })).toBeNull();
    expect(listServerNotes(services)).toEqual(['Theirs', 'Mine']);
  });

  test('deleting the copy clears the mark and shows the case that remains', async () => {
    await openConflict();
    await pressButton(/Delete the copy/);
    await pressButton('Delete copy');
    expect(screen.queryByText(/conflict/i, { includeHiddenElements: true })).toBeNull();
    expect(screen.getByText('Theirs')).toBeOnTheScreen();
  });
});

describe('an overwritten edit', () => {
  test('Home tells the user until the version has been opened', async () => {
    await renderLosingEdit(60_000);
    await pressButton('Review');
    await pressButton(/Can be restored/);
    await pressButton('Back');
    await pressButton('Back');
    expect(screen.queryByText('An edit was replaced')).toBeNull();
  });

  test('Case Detail offers to restore it', async () => {
    const services = await openOverwrittenVersion();
    await pressButton('Restore replaced version');
    expect(listServerNotes(services)).toEqual(['Mine']);
  });
});

test.each([
  ['keeping a copy', openConflict, [/Keep both/]],
  ['deleting a copy', openConflict, [/Delete the copy/, 'Delete copy']],
  ['discarding a version', openOverwrittenVersion, ['Discard', 'Discard version']],
])('%s leaves the screen without showing its empty state', async (_action, openScreen, buttons) => {
  const emptyStatePattern = /Nothing to compare|Case not found|no longer kept/;
  const onCommit = jest.fn();
  await openScreen(onCommit);
  onCommit
    .mockClear()
    .mockImplementation(() => screen.queryAllByText(emptyStatePattern).length > 0);

  for (const name of buttons) await pressButton(name);

  expect(onCommit).toHaveBeenCalled();
  expect(onCommit).not.toHaveReturnedWith(true);
});
