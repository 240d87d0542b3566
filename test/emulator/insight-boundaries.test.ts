import { spendCredit } from '@cytally/domain';
import * as logger from 'firebase-functions/logger';
import { createChatCompletionsModel } from '../../functions/src/adapters/chat-completions-model';
import { runAccountTransaction } from '../../functions/src/credits/account-transaction';
import {
  failExpiredInsights,
  removeCaseInsights,
} from '../../functions/src/insights/insight-cleanup';
import { startLoopbackServer } from '../fakes/loopback-server';
import { buildCompletionReply, buildErrorReply } from '../fixtures/chat-completions';
import { getRefusalReason } from './support/credit-server';
import {
  createInsightFixture,
  REFUNDED_LEDGER,
  SPENT_LEDGER,
  UNSPENT_LEDGER,
} from './support/insight-fixture';

jest.mock('firebase-functions/logger');

let server, user, request, startBlockedRun;

beforeEach(async () => {
  ({ server, user, request, startBlockedRun } = await createInsightFixture());
});

describe('a run in flight at the month boundary', () => {
  async function startRunBeforeMidnight() {
    server.setTime('2027-01-31T23:59:50Z');
    const run = await startBlockedRun();
    server.advanceSeconds(20);
    return run;
  }

  test('is paid by the old month when it succeeds', async () => {
    await (await startRunBeforeMidnight()).resolveModel();

    expect(await user.readLedger()).toEqual([...SPENT_LEDGER, 'monthly free -4', 'monthly free 5']);
  });

  test('is refunded after the grant when it fails, so the refund does not expire', async () => {
    await (await startRunBeforeMidnight()).rejectModel();

    expect(await user.readLedger()).toEqual([
      ...SPENT_LEDGER,
      'monthly free -4',
      'monthly free 5',
      'refund free 1',
    ]);
  });

  test('returns a purchased credit to the paid bucket', async () => {
    await user.spendCredits(5);
    await user.verifyReceipt(user.createReceipt());

    await (await startRunBeforeMidnight()).rejectModel();

    expect(await user.readBuckets()).toEqual({ free: 5, paid: 10 });
  });
});

describe('the deletion of a case', () => {
  const runTrigger = () => removeCaseInsights(server, { userId: user.id, caseId: request.caseId });

  test('removes its insights and no others, without a refund', async () => {
    const otherRequest = await user.uploadCase();
    await user.generateInsight(request);
    await user.generateInsight(otherRequest);
    await user.deleteCase(request.caseId);

    await runTrigger();

    expect(await user.readInsights()).toMatchObject([{ id: otherRequest.requestId }]);
    expect(await user.readBuckets()).toEqual({ free: 3, paid: 0 });
  });

  test('refunds a running insight once, although the event is delivered twice', async () => {
    await startBlockedRun();
    await user.deleteCase(request.caseId);

    await Promise.all([runTrigger(), runTrigger()]);

    expect(await user.readLedger()).toEqual(REFUNDED_LEDGER);
  });

  test.each([
    ['after the trigger', runTrigger],
    ['before the trigger', async () => {}],
  ])('drops and refunds an answer that arrives %s', async (_, beforeAnswer) => {
    const run = await startBlockedRun();
    await user.deleteCase(request.caseId);
    await beforeAnswer();

    expect(await getRefusalReason(run.resolveModel())).toBe('case_not_found');
    expect(await user.readInsights()).toEqual([]);
    expect(await user.readLedger()).toEqual(REFUNDED_LEDGER);
  });

  test('keeps the insights of a case that was restored before the event arrived', async () => {
    await user.generateInsight(request);

    await runTrigger();

    expect(await user.readInsights()).toHaveLength(1);
  });
});

describe('the deletion of an account', () => {
  test.each(['resolveModel', 'rejectModel'] as const)(
    'is not undone by a run that ends with %s',
    async (methodName) => {
      const run = await startBlockedRun();
      await server.firestore.recursiveDelete(user.reference);

      expect(await getRefusalReason(run[methodName]())).toBe('account_inactive');
      expect(await server.firestore.collection('users').listDocuments()).toEqual([]);
    },
  );

  test('stops a spend that has read the account but not yet committed', async () => {
    const response = runAccountTransaction(server, user.id, async (transaction) => {
      transaction.applyCreditChange(spendCredit(transaction.credits, 'insight', transaction.now));
      await user.reference.update({ status: 'deleting' });
    });

    expect(await getRefusalReason(response)).toBe('account_inactive');
    expect(await user.readLedger()).toEqual(UNSPENT_LEDGER);
  });

  test('is left alone by the lease cleanup', async () => {
    await startBlockedRun();
    await user.reference.update({ status: 'deleting' });
    server.advanceSeconds(120);

    await failExpiredInsights(server);

    expect(await user.readLedger()).toEqual(SPENT_LEDGER);
  });
});

describe('marker strings in every client field', () => {
  const MARKED_FIELDS = {
    id: 'MARKER-case',
    identifier: 'MARKER-identifier',
    specimenSource: 'MARKER-source',
    notes: 'MARKER-notes',
    autoLabel: 'MARKER-label',
    wbc: { perMicroliter: 987_654, excludesNrbc: true },
  };

  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['an answer', buildCompletionReply(), 0],
    ['an error', buildErrorReply(500, 'server_error'), 1],
  ])('reach neither the model request nor the logs after %s', async (_, reply, logCount) => {
    jest.clearAllMocks();
    const levels = ['debug', 'info', 'log', 'warn', 'error'] as const;
    const logFunctions = levels.flatMap((level) => [
      jest.mocked(logger[level]),
      jest.spyOn(console, level),
    ]);
    const modelServer = await startLoopbackServer(() => reply);
    server.getInsightModel.mockReturnValue(
      createChatCompletionsModel({ baseUrl: modelServer.url, model: 'model', apiKey: 'key' }),
    );
    const markedRequest = {
      ...(await user.uploadCase(MARKED_FIELDS)),
      requestId: 'MARKER-request',
    };

    await user.generateInsight(markedRequest).finally(modelServer.stopServer);

    const logEntries = logFunctions.flatMap((logFunction) => logFunction.mock.calls);
    expect([modelServer.requests.length, logEntries.length]).toEqual([1, logCount]);
    expect(JSON.stringify([modelServer.requests, logEntries])).not.toMatch(
      new RegExp(`MARKER|987\\.?654|${user.id}`),
    );
  });
});
