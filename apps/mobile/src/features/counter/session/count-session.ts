import {
  applyCountAction,
  getRaisedTarget,
  isCellOnPanel,
  replayEventLog,
  type CellCode,
  type CountAction,
  type CountProgress,
  type CountStep,
  type Draft,
  type InputSource,
  type Panel,
} from '@cytally/domain';
import { createStore } from 'zustand';
import type { GiveFeedback } from '@/stores/feedback';

export interface CountSessionState extends CountProgress {
  panel: Panel;
  /** A finished session accepts no input while its screen animates away. */
  status: 'counting' | 'paused' | 'finished';
  isAtEventLimit: boolean;
}

interface CountSessionDependencies {
  giveFeedback: GiveFeedback;
  updateDraft(changes: Partial<Draft>): void;
  getNow(): number;
}

export type CountSession = ReturnType<typeof createCountSession>;

/** The state and the actions of one open Counter. */
export function createCountSession(
  draft: Draft,
  { giveFeedback, updateDraft, getNow }: CountSessionDependencies,
) {
  const store = createStore<CountSessionState>(() => ({
    tally: replayEventLog(draft.eventLog),
    target: draft.target,
    hasContinued: draft.hasContinued,
    panel: draft.panel,
    status: 'counting',
    isAtEventLimit: false,
  }));
  let flushPendingInput: (() => void) | null = null;

  /** Spoken words that are still pending were entered first, so they take effect first. */
  function resolveEarlierInput(source: InputSource = 'tap'): void {
    if (source !== 'voice') flushPendingInput?.();
  }

  function rejectInput(source: InputSource): void {
    giveFeedback({ intent: 'rejected', source });
  }

  /** Feedback comes first and the render last, so that the render delays neither it nor the write. */
  function applyAction(action: CountAction, source: InputSource): boolean {
    const { progress, outcome } = applyCountAction(store.getState(), action, {
      source,
      at: getNow(),
    });
    const cellCode = action.type === 'undo' ? undefined : action.cellCode;
    giveFeedback({ intent: outcome.type, source, cellCode });
    if (outcome.type === 'rejected') {
      if (outcome.reason === 'eventLimit') store.setState({ isAtEventLimit: true });
      return false;
    }
    updateDraft({ eventLog: progress.tally.eventLog, hasContinued: progress.hasContinued });
    store.setState(progress);
    return true;
  }

  function updateSetup(changes: Partial<Pick<Draft, 'panel' | 'target' | 'hasContinued'>>): void {
    updateDraft(changes);
    store.setState(changes);
  }

  /** Every tap, key and spoken cell ends here. Returns whether the cell was counted. */
  function recordCell(cellCode: CellCode, source: InputSource): boolean {
    resolveEarlierInput(source);
    const { status, panel } = store.getState();
    if (status === 'counting' && isCellOnPanel(cellCode, panel)) {
      return applyAction({ type: 'add', cellCode }, source);
    }
    rejectInput(source);
    return false;
  }

  function undoStep(source: InputSource): void {
    resolveEarlierInput(source);
    if (store.getState().status === 'finished') rejectInput(source);
    else applyAction({ type: 'undo' }, source);
  }

  function pauseCount(): void {
    resolveEarlierInput();
    if (store.getState().status === 'counting') store.setState({ status: 'paused' });
  }

  function togglePause(): void {
    if (store.getState().status === 'paused') store.setState({ status: 'counting' });
    else pauseCount();
  }

  function raiseTarget(): void {
    const { tally, target } = store.getState();
    updateSetup({ target: getRaisedTarget(tally.total, target), hasContinued: false });
  }

  /** Returns false when the total is 0 or the count is already finished. */
  function finishCount(): boolean {
    resolveEarlierInput();
    const { tally, status } = store.getState();
    if (tally.total < 1 || status === 'finished') return false;
    updateDraft({ stage: 'result' });
    store.setState({ status: 'finished' });
    return true;
  }

  return {
    ...store,
    recordCell,
    undoStep,
    rejectInput,
    pauseCount,
    togglePause,
    raiseTarget,
    finishCount,
    correctCount: (step: CountStep) => applyAction(step, 'tap'),
    continuePastTarget: () => updateSetup({ hasContinued: true }),
    widenPanel: () => updateSetup({ panel: 'ext12' }),
    dismissEventLimit: () => store.setState({ isAtEventLimit: false }),
    setPendingInputFlusher(flush: (() => void) | null): void {
      flushPendingInput = flush;
    },
  };
}
