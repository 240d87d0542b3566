import { RefusalError } from '@/services/backend';
import { advanceTimers, ANA, BEN, createDeferred } from '@test/fakes/fake-device';
import { toFailedInsight, toRunningInsight } from '@test/fixtures/credits';
import {
  buildResponse,
  firstCase,
  launchDevice,
  secondCase,
  setOnline,
  thirdCase,
} from './insight-device';

const DAY_MS = 86_400_000;

test('a request carries only the case ID, its own ID and the counts', async () => {
  const device = await launchDevice();

  await device.requestInsight();

  expect(device.listSentRequests()).toEqual([
    { caseId: firstCase.id, requestId: expect.any(String), countsHash: 'std6:60,0,30,7,3,0,0' },
  ]);
});

test('the response updates the cached balance', async () => {
  const device = await launchDevice();

  await device.requestInsight();

  expect(device.balanceCache.setBalance.mock.calls).toMatchObject([['ana', { free: 3 }]]);
});

test('nothing is sent until the request is stored', async () => {
  const device = await launchDevice();
  const write = jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  void device.engine.queue.requestInsight(ANA.id, firstCase);
  await setOnline(false);
  await setOnline(true);
  expect(device.listSentRequests()).toHaveLength(0);

  write.mockRestore();
  await advanceTimers(2000);
  expect(device.listSentRequests()).toHaveLength(1);
});

test('nothing is sent until the case is uploaded', async () => {
  const device = await launchDevice();
  device.uploadCase.mockResolvedValueOnce('unreachable');

  await device.requestInsight();
  expect(device.listSentRequests()).toHaveLength(0);

  await advanceTimers(2000);
  expect(device.listSentRequests()).toHaveLength(1);
});

test('a case that sync refuses does not block the next request', async () => {
  const device = await launchDevice();
  await setOnline(false);
  await device.requestInsight(firstCase);
  await device.requestInsight(secondCase);
  device.uploadCase.mockResolvedValueOnce('refused');

  await setOnline(true);

  expect(device.getInsights(firstCase).progress.request.refusalReason).toBe('case_not_uploaded');
  expect(device.getInsights(secondCase).doneInsights).toHaveLength(1);
});

test('a double tap requests once', async () => {
  const device = await launchDevice();

  await Promise.all([device.requestInsight(), device.requestInsight()]);

  expect(device.listSentRequests()).toHaveLength(1);
});

test('offline, a request stays queued and nothing is sent', async () => {
  const device = await launchDevice();
  await setOnline(false);

  await device.requestInsight();
  await advanceTimers(DAY_MS);

  expect(device.getInsights().progress.status).toBe('queued');
  expect(device.listSentRequests()).toEqual([]);
});

test('a request queued offline survives a restart days later, and runs once on reconnect', async () => {
  const firstLaunch = await launchDevice();
  await setOnline(false);
  await firstLaunch.requestInsight();
  const { requestId } = firstLaunch.getInsights().progress.request;
  await advanceTimers(9 * DAY_MS);
  const device = await launchDevice({ values: firstLaunch.storage.values });
  expect(device.getInsights().progress.status).toBe('queued');

  await setOnline(true);
  await advanceTimers(DAY_MS);

  expect(device.listSentRequests()).toMatchObject([{ requestId }]);
  expect(device.getInsights()).toMatchObject({ doneInsights: [{ id: requestId }], progress: null });
});

test('requests run in order after a restart, even if the clock was set back', async () => {
  const firstLaunch = await launchDevice();
  await setOnline(false);
  for (const savedCase of [thirdCase, firstCase, secondCase]) {
    await firstLaunch.requestInsight(savedCase);
    jest.setSystemTime(Date.now() - DAY_MS);
  }
  const device = await launchDevice({ values: new Map([...firstLaunch.storage.values].sort()) });

  await setOnline(true);

  expect(device.listSentRequests().map(({ caseId }) => caseId)).toEqual([
    thirdCase.id,
    firstCase.id,
    secondCase.id,
  ]);
});

test('a lost response is retried with the same request ID', async () => {
  const device = await launchDevice();
  device.service.generateInsight.mockRejectedValueOnce(new Error('functions/internal'));

  await device.requestInsight();
  await advanceTimers(2000);

  const [firstRequest, ...repeats] = device.listSentRequests();
  expect(repeats).toEqual([firstRequest]);
});

test('the server counts as reachable from its first response, while later requests run', async () => {
  const device = await launchDevice();
  await setOnline(false);
  await device.requestInsight(firstCase);
  await device.requestInsight(secondCase);
  device.service.generateInsight
    .mockRejectedValueOnce(new Error('functions/internal'))
    .mockImplementationOnce(async (_userId, request) => buildResponse(request))
    .mockReturnValueOnce(createDeferred().promise);
  await setOnline(true);
  expect(device.engine.queue.status.getState().isServerUnreachable).toBe(true);

  await advanceTimers(2000);

  expect(device.getInsights(secondCase).progress).toEqual({ status: 'running' });
  expect(device.engine.queue.status.getState().isServerUnreachable).toBe(false);
});

test('a request in flight at an app kill is repeated with the same ID', async () => {
  const firstLaunch = await launchDevice();
  firstLaunch.service.generateInsight.mockReturnValue(createDeferred().promise);
  await firstLaunch.requestInsight();

  const device = await launchDevice({ values: firstLaunch.storage.values });

  expect(device.listSentRequests()).toEqual(firstLaunch.listSentRequests());
  expect(device.getInsights().doneInsights).toHaveLength(1);
});

test('an insight that is still running is polled until it ends', async () => {
  const device = await launchDevice();
  device.service.generateInsight.mockImplementationOnce(async (_userId, request) => {
    const response = buildResponse(request);
    return { ...response, insight: toRunningInsight(response.insight) };
  });

  await device.requestInsight();
  expect(device.getInsights().progress).toEqual({ status: 'running' });

  await advanceTimers(2000);
  expect(device.getInsights()).toMatchObject({ doneInsights: [{}], progress: null });
});

test('a failed insight is not retried', async () => {
  const device = await launchDevice();
  device.service.generateInsight.mockImplementation(async (_userId, request) => {
    const response = buildResponse(request);
    return { ...response, insight: toFailedInsight(response.insight) };
  });

  await device.requestInsight();
  await advanceTimers(DAY_MS);

  expect(device.getInsights().progress.status).toBe('failed');
  expect(device.listSentRequests()).toHaveLength(1);
});

test('a refused request keeps its reason and is not retried', async () => {
  const device = await launchDevice();
  device.service.generateInsight.mockRejectedValue(new RefusalError('no_credits'));

  await device.requestInsight();
  await advanceTimers(DAY_MS);

  expect(device.getInsights().progress.request.refusalReason).toBe('no_credits');
  expect(device.listSentRequests()).toHaveLength(1);
});

test('a new request after a refusal has a new ID', async () => {
  const device = await launchDevice();
  device.service.generateInsight.mockRejectedValueOnce(new RefusalError('counts_changed'));
  await device.requestInsight();

  await device.requestInsight();

  expect(new Set(device.listSentRequests().map(({ requestId }) => requestId)).size).toBe(2);
});

test('an expired session does not end the request', async () => {
  const device = await launchDevice();
  device.service.generateInsight.mockRejectedValueOnce(new RefusalError('signed_out'));

  await device.requestInsight();
  await advanceTimers(2000);

  expect(device.getInsights().doneInsights).toHaveLength(1);
});

test('a request canceled during the upload of its case is never sent', async () => {
  const device = await launchDevice();
  const upload = createDeferred();
  device.uploadCase.mockReturnValue(upload.promise);
  await device.requestInsight();

  await device.engine.queue.discardRequest(device.getInsights().progress.request.requestId);
  upload.resolve('synced');
  await advanceTimers();

  expect(device.listSentRequests()).toEqual([]);
  expect(device.listInsightKeys()).toEqual([]);
});

test('a sent request cannot be canceled', async () => {
  const device = await launchDevice();
  device.service.generateInsight.mockReturnValue(createDeferred().promise);
  await device.requestInsight();

  await device.engine.queue.discardRequest(device.listSentRequests()[0].requestId);

  expect(device.getInsights().progress).toEqual({ status: 'running' });
});

test('a late response for an earlier user is dropped', async () => {
  const device = await launchDevice();
  const response = createDeferred();
  device.service.generateInsight.mockReturnValue(response.promise);
  await device.requestInsight();

  await device.stores.account.setUser(BEN);
  response.resolve(buildResponse(device.listSentRequests()[0]));
  await advanceTimers();

  expect(device.balanceCache.setBalance).not.toHaveBeenCalled();
  expect(device.listInsightKeys()).toEqual([`insight-request:ana:${firstCase.id}`]);
});

test('a queued request waits for its own user', async () => {
  const device = await launchDevice();
  await setOnline(false);
  await device.requestInsight();
  await device.stores.account.setUser(BEN);

  await setOnline(true);
  expect(device.listSentRequests()).toHaveLength(0);

  await device.stores.account.setUser(ANA);
  await advanceTimers();
  expect(device.service.generateInsight.mock.calls).toMatchObject([['ana', {}]]);
});
