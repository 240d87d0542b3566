import { setTimeout as sleep } from 'node:timers/promises';
import { INSIGHT_TIMEOUTS_MS } from '@cytally/domain';
import { InsightModelError, type InsightModel } from '../../functions/src/insights/insight-model';
import { FAKE_MODEL_BASOPHIL_COUNTS as TRIGGERS } from '../credits/fake-model-triggers';
import { buildFakeAnswer } from './fake-insight-answer';

/** Long enough for the running state to be seen. */
const ANSWER_DELAY_MS = 1_000;
const SLOW_ANSWER_DELAY_MS = 20_000;

function getDelayMs(basophilCount: number | undefined): number {
  if (basophilCount === TRIGGERS.timeout) return 2 * INSIGHT_TIMEOUTS_MS.model;
  return basophilCount === TRIGGERS.slowAnswer ? SLOW_ANSWER_DELAY_MS : ANSWER_DELAY_MS;
}

export const fakeInsightModel: InsightModel = {
  name: 'fake-development-model',
  timeoutMs: INSIGHT_TIMEOUTS_MS.model,
  async generateAnswer(input, signal) {
    const basophilCount = input.cells.find(({ cellCode }) => cellCode === 'basophil')?.count;
    await sleep(getDelayMs(basophilCount), undefined, { signal });

    const cause = `The basophil count of ${basophilCount} triggers a fake failure`;
    if (basophilCount === TRIGGERS.error) throw new InsightModelError('model_error', cause);
    if (basophilCount === TRIGGERS.refusal) throw new InsightModelError('model_refusal', cause);
    if (basophilCount === TRIGGERS.malformedAnswer) return { summary: '' };
    return buildFakeAnswer(input);
  },
};
