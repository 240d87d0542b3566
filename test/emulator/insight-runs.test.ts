import { once } from 'node:events';
import { generateInsightResponseSchema } from '@cytally/domain';
import { generateInsight } from '../../functions/src/insights/generate-insight';
import { failExpiredInsights } from '../../functions/src/insights/insight-cleanup';
import { InsightModelError } from '../../functions/src/insights/insight-model';
import { MODEL_ANSWER } from '../fixtures/chat-completions';
import { addCreditUser, getRefusalReason } from './support/credit-server';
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

describe('a successful run', () => {
  test('spends one credit and stores the sections with their input', async () => {
    const response = generateInsightResponseSchema.parse(await user.generateInsight(request));

    expect(response.insight).toEqual({
      id: request.requestId,
      caseId: request.caseId,
      countsHash: 'std6:60,0,30,7,3,0,0',
      input: server.model.generateAnswer.mock.calls[0][0],
      model: 'test-model',
      creditLedgerId: `spend-${request.requestId}`,
      createdAt: Date.parse('2027-01-08T09:30:00Z'),
      revision: 2,
      status: 'done',
      ...MODEL_ANSWER,
    });
    expect(response.balance).toMatchObject({ free: 4 });
    expect(await user.readInsights()).toEqual([response.insight]);
  });

  test('20 simultaneous requests on 1 credit spend exactly 1', async () => {
    await user.spendCredits(4);

    const reasons = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        getRefusalReason(user.generateInsight({ ...request, requestId: `request-${index}` })),
      ),
    );

    expect(reasons.sort()).toEqual(['accepted', ...Array(19).fill('no_credits')]);
    expect(await user.readBuckets()).toEqual({ free: 0, paid: 0 });
    expect(server.model.generateAnswer).toHaveBeenCalledTimes(1);
  });
});

describe('a repeated request', () => {
  test('spends once when the copies arrive at once', async () => {
    await Promise.all(Array.from({ length: 5 }, () => user.generateInsight(request)));

    expect(await user.readLedger()).toEqual(SPENT_LEDGER);
    expect(server.model.generateAnswer).toHaveBeenCalledTimes(1);
  });

  test('returns the stored insight, even after the last credit and a recount', async () => {
    await user.spendCredits(4);
    const firstResponse = await user.generateInsight(request);
    await user.uploadCase({ id: request.caseId, counts: { band: 100 } });

    expect(await user.generateInsight(request)).toEqual(firstResponse);
  });

  test('reports a run that is in flight', async () => {
    await startBlockedRun();

    expect((await user.generateInsight(request)).insight.status).toBe('running');
  });

  test('does not run or refund a failed insight again', async () => {
    await (await startBlockedRun()).rejectModel();

    expect((await user.generateInsight(request)).insight.status).toBe('failed');
    expect(await user.readLedger()).toEqual(REFUNDED_LEDGER);
  });

  test('is refused for another case', async () => {
    await user.generateInsight(request);
    const otherRequest = { ...(await user.uploadCase()), requestId: request.requestId };

    expect(await getRefusalReason(user.generateInsight(otherRequest))).toBe('request_id_used');
  });
});

describe('a refusal before any spend', () => {
  async function expectRefusal(data: unknown, reason: string) {
    expect(await getRefusalReason(user.generateInsight(data))).toBe(reason);
    expect(await user.readLedger()).toEqual(UNSPENT_LEDGER);
  }

  test('answers a signed-out caller', async () => {
    expect(await getRefusalReason(generateInsight(server, { data: request }))).toBe('signed_out');
  });

  test.each([
    [{ caseId: 'missing' }, 'case_not_found'],
    [{ countsHash: 'std6:100,0,0,0,0,0,0' }, 'counts_changed'],
    [{ requestId: 'a/b/c' }, 'invalid_request'],
  ])('answers %j with %s', async (fields, reason) => {
    await expectRefusal({ ...request, ...fields }, reason);
  });

  test("answers a request for another user's case", async () => {
    await expectRefusal(await (await addCreditUser(server)).uploadCase(), 'case_not_found');
  });

  test('answers a deleted case', async () => {
    await user.deleteCase(request.caseId);
    await expectRefusal(request, 'case_not_found');
  });

  test('answers 99 cells, however many NRBC were seen', async () => {
    await expectRefusal(await user.uploadCase({ counts: { band: 99, nrbc: 5 } }), 'too_few_cells');
  });

  test('answers when no model is configured', async () => {
    server.getInsightModel.mockReturnValue(null);
    await expectRefusal(request, 'model_not_configured');
  });
});

describe('a failed run', () => {
  const waitForAbort = (_: unknown, signal: AbortSignal) =>
    once(signal, 'abort').then(() => Promise.reject(signal.reason));

  test.each([
    ['model_error', () => Promise.reject(new Error('Unexpected'))],
    ['model_refusal', () => Promise.reject(new InsightModelError('model_refusal', 'Refused'))],
    ['malformed_answer', async () => ({ ...MODEL_ANSWER, interpretations: [] })],
    ['model_timeout', waitForAbort],
  ])('is refunded after %s', async (failureReason, generateAnswer) => {
    server.getInsightModel.mockReturnValue({ name: 'test-model', timeoutMs: 10, generateAnswer });

    expect(await user.generateInsight(request)).toMatchObject({
      insight: { status: 'failed', failureReason },
      balance: { free: 5 },
    });
    expect(await user.readLedger()).toEqual(REFUNDED_LEDGER);
  });
});

describe('a function that dies after the spend', () => {
  test('keeps its lease for 120 s', async () => {
    await startBlockedRun();
    server.advanceSeconds(119);

    await failExpiredInsights(server);

    expect(await user.readInsights()).toMatchObject([{ status: 'running' }]);
  });

  test('is refunded once when two cleanups and a repeat race', async () => {
    await startBlockedRun();
    server.advanceSeconds(120);

    await Promise.all([
      failExpiredInsights(server),
      failExpiredInsights(server),
      user.generateInsight(request),
    ]);

    expect(await user.readLedger()).toEqual(REFUNDED_LEDGER);
  });

  test.each([
    ['the cleanup', () => failExpiredInsights(server)],
    ['a repeat', () => user.generateInsight(request)],
  ])('is marked as failed by %s', async (_, settleLease) => {
    await startBlockedRun();
    server.advanceSeconds(120);

    await settleLease();

    expect(await user.readInsights()).toMatchObject([{ failureReason: 'lease_expired' }]);
  });

  test('has its late answer dropped', async () => {
    const run = await startBlockedRun();
    server.advanceSeconds(120);
    await failExpiredInsights(server);

    expect(await run.resolveModel()).toMatchObject({ insight: { status: 'failed' } });
    expect(await user.readLedger()).toEqual(REFUNDED_LEDGER);
  });
});
