import {
  buildInsightInput,
  generateInsightRequestSchema,
  getCountsHash,
  getLedgerRowId,
  INSIGHT_TIMEOUTS_MS,
  MIN_INSIGHT_TOTAL,
  spendCredit,
  type GenerateInsightRequest,
  type GenerateInsightResponse,
  type Insight,
  type RunningInsight,
} from '@cytally/domain';
import { requireUserId, type Caller } from '../active-user';
import { parseRequest } from '../callable';
import { runAccountTransaction, type AccountTransaction } from '../credits/account-transaction';
import { getCurrentBalance, type CreditDependencies } from '../credits/balance';
import { createCreditRefusal } from '../credits/refusals';
import {
  enforceLease,
  getInsightReference,
  readCaseCounts,
  readInsight,
  settleInsight,
} from './insight-documents';
import { runModel, type InsightModel, type InsightOutcome } from './insight-model';

/** Spends the credit and takes the lease. Returns null if the request is a repeat. */
async function startRun(
  transaction: AccountTransaction,
  { caseId, requestId, countsHash }: GenerateInsightRequest,
  model: InsightModel | null,
) {
  const creditLedgerId = getLedgerRowId('spend', requestId);
  if (await transaction.getLedgerRow(creditLedgerId)) return null;

  if (!model) throw createCreditRefusal('model_not_configured');
  const caseCounts = await readCaseCounts(transaction, caseId);
  if (!caseCounts) throw createCreditRefusal('case_not_found');
  if (getCountsHash(caseCounts) !== countsHash) throw createCreditRefusal('counts_changed');
  const input = buildInsightInput(caseCounts);
  if (input.total < MIN_INSIGHT_TOTAL) throw createCreditRefusal('too_few_cells');
  const change = spendCredit(transaction.credits, requestId, transaction.now);
  if (!change) throw createCreditRefusal('no_credits');

  const insight: RunningInsight = {
    id: requestId,
    caseId,
    countsHash,
    input,
    model: model.name,
    creditLedgerId,
    createdAt: transaction.now,
    revision: transaction.allocateInsightRevision(),
    status: 'running',
    leaseExpiresAt: transaction.now + INSIGHT_TIMEOUTS_MS.lease,
  };
  transaction.applyCreditChange(change);
  transaction.createDocument(getInsightReference(transaction, requestId), insight);
  return { model, input };
}

/** Stores `outcome` if there is one and the lease still holds. Returns null if the case is deleted. */
async function finishRun(
  transaction: AccountTransaction,
  { caseId, requestId }: GenerateInsightRequest,
  outcome: InsightOutcome | null,
): Promise<Insight | null> {
  const stored = await readInsight(transaction, requestId);
  if (!stored) return null;
  if (stored.caseId !== caseId) throw createCreditRefusal('request_id_used');
  const insight = await enforceLease(transaction, stored);
  if (insight?.status !== 'running' || !outcome) return insight;
  return settleInsight(transaction, insight, outcome);
}

export async function generateInsight(
  dependencies: CreditDependencies,
  call: Caller & { data: unknown },
): Promise<GenerateInsightResponse> {
  const userId = requireUserId(call);
  const request = parseRequest(generateInsightRequestSchema, call.data);

  const run = await runAccountTransaction(dependencies, userId, (transaction) =>
    startRun(transaction, request, dependencies.getInsightModel()),
  );
  const outcome = run && (await runModel(run.model, run.input));
  const { insight, balance } = await runAccountTransaction(
    dependencies,
    userId,
    async (transaction) => ({
      insight: await finishRun(transaction, request, outcome),
      balance: getCurrentBalance(dependencies, transaction),
    }),
  );

  if (!insight) throw createCreditRefusal('case_not_found');
  return { insight, balance };
}
