// The fixture is what version 1 left on devices. Never edit it: a failure here needs a migration.
import { balanceSchema, replayEventLog } from '@cytally/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hydrate, QueryClient } from '@tanstack/react-query';
import { readPendingSignIn } from '@/features/account/sign-in/pending-sign-in';
import { createRewardQueue } from '@/features/credits/reward-queue';
import { createInsightPull } from '@/features/insights/insight-pull';
import { createInsightStore } from '@/features/insights/insight-store';
import { readPullCursor } from '@/features/sync/engine/pull-cursor';
import { loadAutoLabelStore } from '@/stores/auto-label-store';
import { loadStores } from '@/stores/load-stores';
import { createMemoryStorage } from '@test/fakes/memory-storage';
import storedRecords from '@test/fixtures/stored-format-1.json';

const USER_ID = '0b7f6c1e-52a4-4d0c-9a57-3e1f8d2c6b90';

function getRecords(keyPrefix) {
  return Object.entries(storedRecords)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, record]) => record);
}

function createDeviceStorage() {
  return createMemoryStorage(
    Object.entries(storedRecords).map(([key, record]) => [key, JSON.stringify(record)]),
  );
}

function loadDevice() {
  return loadStores(createDeviceStorage(), { getNow: () => 0, createId: () => 'unused' });
}

async function runTaskOnce(task) {
  const stopTask = task.startTask();
  await task.requestRun();
  stopTask();
}

test('cases, a conflict copy and a tombstone open whole', async () => {
  const { cases } = await loadDevice();

  expect(new Set(cases.getState().records.values())).toEqual(new Set(getRecords('case:')));
});

test.each(['case:01799400000000:blood-case', 'case:01799403600000:marrow-case'])(
  'the event log of %s replays to its stored counts',
  (key) => {
    const { eventLog, counts } = storedRecords[key].content;

    expect(replayEventLog(eventLog).counts).toEqual(counts);
  },
);

test('a draft and a working copy open whole', async () => {
  const { drafts } = await loadDevice();

  expect(drafts.getState().drafts).toEqual(getRecords('draft:'));
});

test('an overwritten version opens whole', async () => {
  const { overwrittenVersions } = await loadDevice();

  expect(overwrittenVersions.getState().versions).toEqual([storedRecords['overwritten:edit-7']]);
});

test('the settings open whole', async () => {
  const { settings } = await loadDevice();

  expect(settings.getState()).toEqual(storedRecords.settings);
});

test('the user stays signed in', async () => {
  const { account } = await loadDevice();

  expect(account.getState().user).toEqual({ id: USER_ID, email: 'user@example.com' });
});

test('auto labels continue after the stored one', async () => {
  const autoLabels = await loadAutoLabelStore((await loadDevice()).storage);

  expect(autoLabels.assignAutoLabel(new Date(2027, 0, 8).getTime(), [])).toBe('Case 2027-01-08-8');
});

test('the sync cursor opens whole', async () => {
  const { storage } = await loadDevice();

  expect(await readPullCursor(storage, USER_ID)).toEqual({
    sinceMicros: 1_799_400_600_000_123,
    revisionSum: 3,
    unreadableCaseIds: ['newer-case'],
  });
});

test('insights and a queued request open whole', async () => {
  const { storage, cases } = await loadDevice();
  const insights = createInsightStore(storage, cases);

  await insights.loadRecords();

  expect(insights.getState()).toEqual({
    records: getRecords('insight:'),
    requests: getRecords('insight-request:'),
    isLoaded: true,
  });
});

test('the insight pull continues from the stored cursor', async () => {
  const { account, storage, cases } = await loadDevice();
  const service = { listChangedInsights: jest.fn().mockResolvedValue([]) };
  const store = createInsightStore(storage, cases);

  await runTaskOnce(createInsightPull({ account, storage, store, service }));

  expect(service.listChangedInsights).toHaveBeenCalledWith(USER_ID, 3, expect.any(Number));
});

test('a stored reward is claimed', async () => {
  const { account, storage } = await loadDevice();
  const service = { claimRewardedAd: jest.fn().mockRejectedValue(new Error('unreachable')) };

  await runTaskOnce(createRewardQueue({ account, storage, service }));

  expect(service.claimRewardedAd).toHaveBeenCalledWith(USER_ID, { rewardToken: 'reward-token' });
});

test('a pending sign-in opens whole', async () => {
  const { storage } = await loadDevice();

  expect(await readPendingSignIn(storage)).toEqual(storedRecords['pending-sign-in']);
});

test('the cached balance opens whole', async () => {
  const persister = createAsyncStoragePersister({
    storage: createDeviceStorage(),
    key: 'query-cache',
  });
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

  hydrate(queryClient, (await persister.restoreClient()).clientState);

  expect(balanceSchema.parse(queryClient.getQueryData([USER_ID, 'balance']))).toEqual(
    storedRecords['query-cache'].clientState.queries[0].state.data,
  );
});
