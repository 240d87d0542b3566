import type { GenerateInsightRequest, Insight, SavedCase } from '@cytally/domain';
import { onlineManager } from '@tanstack/react-query';
import { createFakeInsights } from '@test/fakes/fake-credits';
import { advanceTimers, ANA, loadFakeDevice } from '@test/fakes/fake-device';
import { buildCaseRecord } from '@test/fixtures/cases';
import { buildBalance, buildInsight } from '@test/fixtures/credits';
import { selectCaseInsights } from '../case-insights';
import { createInsightEngine } from '../insight-engine';
import { createInsightStore } from '../insight-store';

export const records = [1, 2, 3].map(() =>
  buildCaseRecord({}, { ownerId: ANA.id, syncState: 'synced' }),
);
export const [firstCase, secondCase, thirdCase] = records.map(
  (record) => record.content as SavedCase,
);

let stopEngine = () => {};

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});
afterEach(() => stopEngine());

export function buildResponse({ requestId, caseId }: GenerateInsightRequest) {
  const insight = buildInsight(firstCase, { id: requestId, caseId });
  return { insight, balance: buildBalance({ free: 3 }) };
}

interface DeviceOptions {
  /** The storage of an earlier launch. */
  values?: Map<string, string>;
  serverInsights?: Insight[];
}

/** Launches Ana's device, and ends the previous launch. */
export async function launchDevice({ values, serverInsights }: DeviceOptions = {}) {
  stopEngine();
  const { storage, stores } = await loadFakeDevice(values ?? { user: ANA, cases: records });
  const service = {
    ...createFakeInsights(serverInsights),
    generateInsight: jest.fn(async (_userId, request) => buildResponse(request)),
  };
  const uploadCase = jest.fn(async () => 'synced');
  const balanceCache = { setBalance: jest.fn(), invalidateBalance: jest.fn() };
  const store = createInsightStore(stores.storage, stores.cases);
  const engine = createInsightEngine({ stores, store, service, balanceCache, uploadCase });
  stopEngine = engine.startEngine();
  await advanceTimers();

  return {
    storage,
    stores,
    service,
    uploadCase,
    balanceCache,
    engine,
    async requestInsight(savedCase = firstCase) {
      await engine.queue.requestInsight(ANA.id, savedCase);
      await advanceTimers();
    },
    getInsights: (savedCase = firstCase, userId = ANA.id) =>
      selectCaseInsights(store.getState(), userId, savedCase.id),
    listSentRequests: () => service.generateInsight.mock.calls.map(([, request]) => request),
    listInsightKeys: () => [...storage.values.keys()].filter((key) => key.startsWith('insight')),
  };
}

export async function setOnline(isOnline: boolean) {
  onlineManager.setOnline(isOnline);
  await advanceTimers();
}
