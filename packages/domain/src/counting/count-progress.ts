import { MAX_EVENT_COUNT } from './event-log';
import { applyStep, undoLastStep, type CountStep, type EventOrigin, type Tally } from './tally';

export const ADDITIONAL_CELL_COUNT = 100;

export interface CountProgress {
  tally: Tally;
  /** Null in a free count. */
  target: number | null;
  /** True once the user has chosen to count past the target. */
  hasContinued: boolean;
}

export type CountAction = CountStep | { type: 'undo' };
type RejectionReason = 'target' | 'eventLimit' | 'belowZero' | 'nothingToUndo';

type CountOutcome =
  | { type: 'counted' | 'undone' | 'hundred' | 'target' }
  | { type: 'rejected'; reason: RejectionReason };

interface CountTransition {
  progress: CountProgress;
  outcome: CountOutcome;
}

export function isAwaitingTargetChoice({ tally, target, hasContinued }: CountProgress): boolean {
  return target !== null && tally.total >= target && !hasContinued;
}

/** The target after "count 100 more". It is never lower than the current target. */
export function getRaisedTarget(total: number, target: number | null): number {
  return Math.max(total + ADDITIONAL_CELL_COUNT, target ?? 0);
}

function getOutcome(previous: Tally, next: CountProgress, action: CountAction): CountOutcome {
  const { total } = next.tally;
  const hasRisen = total > previous.total;
  if (hasRisen && total === next.target) return { type: 'target' };
  if (action.type === 'undo' || action.type === 'subtract') return { type: 'undone' };
  return { type: hasRisen && total % 100 === 0 ? 'hundred' : 'counted' };
}

export function applyCountAction(
  progress: CountProgress,
  action: CountAction,
  origin: EventOrigin,
): CountTransition {
  const rejectAction = (reason: RejectionReason): CountTransition => ({
    progress,
    outcome: { type: 'rejected', reason },
  });
  if (action.type === 'add' && isAwaitingTargetChoice(progress)) return rejectAction('target');

  const tally =
    action.type === 'undo'
      ? undoLastStep(progress.tally, origin)
      : applyStep(progress.tally, action, origin);
  if (!tally) return rejectAction(action.type === 'undo' ? 'nothingToUndo' : 'belowZero');
  if (tally.eventCount > MAX_EVENT_COUNT) return rejectAction('eventLimit');

  const { target } = progress;
  const hasContinued = progress.hasContinued && target !== null && tally.total >= target;
  const next = { tally, target, hasContinued };
  return { progress: next, outcome: getOutcome(progress.tally, next, action) };
}
