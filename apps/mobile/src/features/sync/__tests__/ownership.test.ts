import {
  connectDevice,
  connectTwoDevices,
  interceptStep,
  OTHER_USER,
  syncInOrder,
  USER,
} from './sync-setup';

const listServerNotes = ({ server }, user) =>
  server
    .listDocuments(user.id)
    .map(({ content }) => content.notes)
    .sort();

describe('a shared device', () => {
  async function switchToOtherUser() {
    const tablet = await connectDevice();
    await tablet.createCase('Synced by A');
    await syncInOrder(tablet);
    await tablet.createCase('Pending for A');
    await tablet.stores.account.setUser(null);
    await tablet.stores.account.setUser(OTHER_USER);
    await tablet.engine.adoptCases(OTHER_USER.id, [
      ...tablet.stores.cases.getState().records.keys(),
    ]);
    await tablet.createCase('Saved by B');
    await syncInOrder(tablet);
    return tablet;
  }

  test("after A signs out and B signs in, B sees and uploads none of A's cases", async () => {
    const tablet = await switchToOtherUser();
    expect(tablet.listNotes()).toEqual(['Saved by B']);
    expect(listServerNotes(tablet, OTHER_USER)).toEqual(['Saved by B']);
  });

  test('A gets every case back, and the pending one is uploaded', async () => {
    const tablet = await switchToOtherUser();
    await tablet.stores.account.setUser(USER);
    await syncInOrder(tablet);
    expect(tablet.listNotes()).toEqual(['Pending for A', 'Synced by A']);
    expect(listServerNotes(tablet, USER)).toEqual(['Pending for A', 'Synced by A']);
  });

  test('a pull that is answered after a change of user is dropped', async () => {
    const { server } = await connectTwoDevices();
    const tablet = await connectDevice(server);
    interceptStep(tablet, 'read', () =>
      interceptStep(tablet, 'read', () => tablet.stores.account.setUser(OTHER_USER)),
    );
    await syncInOrder(tablet);
    expect([...tablet.storage.values.keys()]).toEqual(['settings', 'account']);
  });

  test("a refusal of the earlier user is not reported as the next user's", async () => {
    const tablet = await connectDevice();
    const onRefused = jest.fn();
    tablet.engine.onAccountRefused(onRefused);
    tablet.controls.failure = 'accountRefused';
    interceptStep(tablet, 'read', () => tablet.stores.account.setUser(OTHER_USER));
    await syncInOrder(tablet);
    expect(onRefused).not.toHaveBeenCalled();
    expect(tablet.engine.status.getState().pullFailure).toBeNull();
  });

  test("clearing local data keeps another user's cases and the server's", async () => {
    const tablet = await switchToOtherUser();
    tablet.controls.failure = 'unreachable';
    await tablet.engine.clearLocalData();
    expect([tablet.listNotes(), listServerNotes(tablet, OTHER_USER)]).toEqual([[], ['Saved by B']]);
    await tablet.stores.account.setUser(USER);
    expect(tablet.listNotes()).toEqual(['Pending for A', 'Synced by A']);
  });

  test("after clearing local data, the account's cases can be downloaded again", async () => {
    const { phone } = await connectTwoDevices();
    await phone.engine.clearLocalData();
    await syncInOrder(phone);
    expect(phone.listNotes()).toEqual(['Original']);
  });
});

describe('adoption', () => {
  test('only the selected cases are uploaded, with their working copies', async () => {
    const phone = await connectDevice(undefined, { user: undefined });
    const ownCaseId = await phone.createCase('Mine');
    await phone.createCase("A colleague's");
    phone.startEdit(ownCaseId, 'Unsaved');

    await phone.stores.account.setUser(USER);
    await phone.engine.adoptCases(USER.id, [ownCaseId]);
    await syncInOrder(phone);

    expect(listServerNotes(phone, USER)).toEqual(['Mine']);
    expect(phone.stores.drafts.getDraft(ownCaseId)?.ownerId).toBe('user-a');
  });
});

describe('a deleted account', () => {
  async function releaseCases(device) {
    await device.stores.account.setUser(null);
    await device.engine.releaseCases(USER.id);
  }

  async function adoptAsOtherUser(device, caseId: string) {
    await device.stores.account.setUser(OTHER_USER);
    await device.engine.adoptCases(OTHER_USER.id, [caseId]);
    await syncInOrder(device);
  }

  test('its cases and drafts stay, and nothing stored names the user', async () => {
    const { phone, caseId } = await connectTwoDevices();
    await phone.deleteCase(await phone.createCase('Deleted'));
    phone.startEdit(caseId, 'Unsaved');
    await releaseCases(phone);
    expect([phone.listNotes(), phone.stores.drafts.getDraft(caseId)?.notes]).toEqual([
      ['Original'],
      'Unsaved',
    ]);
    expect([...phone.storage.values].join()).not.toContain(USER.id);
  });

  test('its cases are not uploaded to a later account without adoption', async () => {
    const { phone } = await connectTwoDevices();
    await releaseCases(phone);
    await phone.stores.account.setUser(OTHER_USER);
    await syncInOrder(phone);
    expect(listServerNotes(phone, OTHER_USER)).toEqual([]);
  });

  test('its cases stay marked as released after an edit', async () => {
    const { phone, caseId } = await connectTwoDevices();
    await releaseCases(phone);
    await phone.editCase(caseId, 'Edited');
    expect(phone.stores.cases.getState().records.get(caseId).isReleased).toBe(true);
  });

  test('a case that two devices adopt into a new account exists once', async () => {
    const { phone, tablet, caseId } = await connectTwoDevices();
    for (const device of [phone, tablet]) {
      await releaseCases(device);
      await adoptAsOtherUser(device, caseId);
    }
    expect(listServerNotes(phone, OTHER_USER)).toEqual(['Original']);
  });

  test("an edit stays restorable when the new account's pull replaces its case", async () => {
    const { phone, tablet, caseId } = await connectTwoDevices();
    await tablet.editCase(caseId, 'Never uploaded');
    await releaseCases(tablet);
    await releaseCases(phone);
    await adoptAsOtherUser(phone, caseId);

    await tablet.stores.account.setUser(OTHER_USER);
    await syncInOrder(tablet);

    expect([tablet.listNotes(), tablet.listOverwrittenNotes()]).toEqual([
      ['Original'],
      ['Never uploaded'],
    ]);
  });
});
