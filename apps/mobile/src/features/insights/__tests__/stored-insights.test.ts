import { advanceTimers, ANA, BEN, createDeferred } from '@test/fakes/fake-device';
import { buildInsight, toRunningInsight } from '@test/fixtures/credits';
import {
  buildResponse,
  firstCase,
  launchDevice,
  records,
  secondCase,
  setOnline,
} from './insight-device';

const insight = buildInsight(firstCase);

test('an insight from another device can be read offline after a restart', async () => {
  const firstLaunch = await launchDevice({ serverInsights: [insight] });
  await setOnline(false);

  const device = await launchDevice({ values: firstLaunch.storage.values });

  expect(device.getInsights().doneInsights).toEqual([insight]);
});

test('the pull reads every page', async () => {
  const serverInsights = Array.from({ length: 120 }, (_, index) =>
    buildInsight(firstCase, { id: `insight-${index}`, revision: index + 1 }),
  );

  const device = await launchDevice({ serverInsights });

  expect(device.getInsights().doneInsights).toHaveLength(120);
});

test('a later pull starts after the last stored revision', async () => {
  const firstLaunch = await launchDevice({ serverInsights: [insight] });

  const device = await launchDevice({ values: firstLaunch.storage.values });

  expect(device.service.listChangedInsights.mock.calls).toEqual([['ana', 2, 50]]);
});

test('an insight that another device left running is followed to its end', async () => {
  const device = await launchDevice({ serverInsights: [toRunningInsight(insight)] });

  expect(device.getInsights()).toEqual({ doneInsights: [insight], progress: null });
});

test('a stale running state does not replace a finished insight', async () => {
  const device = await launchDevice({ serverInsights: [insight] });
  device.service.listCaseInsights.mockResolvedValue([toRunningInsight(insight)]);

  await device.engine.pull.pullCaseInsights(ANA.id, firstCase.id);

  expect(device.getInsights()).toEqual({ doneInsights: [insight], progress: null });
});

test('another user on the device sees no insight', async () => {
  const device = await launchDevice({ serverInsights: [insight] });

  expect(device.getInsights(firstCase, BEN.id).doneInsights).toEqual([]);
});

test('deleting a case removes its insights and its request, and no others', async () => {
  const otherInsight = buildInsight(secondCase, { id: 'other', revision: 4 });
  const device = await launchDevice({ serverInsights: [insight, otherInsight] });
  await setOnline(false);
  await device.requestInsight();

  await device.stores.caseActions.deleteCase(records[0]);
  await advanceTimers();

  expect(device.listInsightKeys()).toEqual(['insight:ana:other', 'insight-cursor:ana']);
});

test('an answer that arrives after the deletion of its case is not stored', async () => {
  const device = await launchDevice();
  const response = createDeferred();
  device.service.generateInsight.mockReturnValue(response.promise);
  await device.requestInsight();

  await device.stores.caseActions.deleteCase(records[0]);
  response.resolve(buildResponse(device.listSentRequests()[0]));
  await advanceTimers();

  expect(device.listInsightKeys()).toEqual([]);
});

test('a case whose deletion was overruled gets its insights back when opened', async () => {
  const device = await launchDevice({ serverInsights: [insight] });
  await device.stores.caseActions.deleteCase(records[0]);
  await device.stores.cases.putRecords([records[0]]);

  await device.engine.pull.pullCaseInsights(ANA.id, firstCase.id);

  expect(device.getInsights().doneInsights).toEqual([insight]);
});

test('clearing removes the insights, the requests and the cursor', async () => {
  const device = await launchDevice({ serverInsights: [insight] });
  await setOnline(false);
  await device.requestInsight(secondCase);

  await device.engine.clearUserData(ANA.id);

  expect(device.listInsightKeys()).toEqual([]);
});

test('a pull in flight during clearing stores nothing', async () => {
  const device = await launchDevice();
  const response = createDeferred();
  device.service.listChangedInsights.mockReturnValueOnce(response.promise);
  void device.engine.pull.requestRun();
  await advanceTimers();

  await device.engine.clearUserData(ANA.id);
  response.resolve([insight]);
  await advanceTimers();

  expect(device.listInsightKeys()).toEqual([]);
});
