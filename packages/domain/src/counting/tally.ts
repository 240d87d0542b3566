import { CELL_TYPES, type CellCode, type CellCounts } from '../catalog/cell-types';
import {
  decodeEventLog,
  encodeEvent,
  EVENT_DELTAS,
  type CountEvent,
  type InputSource,
} from './event-log';

/** An immutable stack, so that a push or a pop costs the same at any log length. */
interface EventStack {
  event: CountEvent;
  rest: EventStack | null;
}

/** The state that an event log replays to. */
export interface Tally {
  eventLog: string;
  eventCount: number;
  lastEventAt: number;
  counts: CellCounts;
  total: number;
  /** The events that no undo has reversed, newest first. */
  undoStack: EventStack | null;
}

/** One user action, which one undo reverses. */
export type CountStep =
  | { type: 'add'; cellCode: CellCode }
  | { type: 'subtract'; cellCode: CellCode }
  | { type: 'move'; cellCode: CellCode; fromCellCode: CellCode };

export interface EventOrigin {
  source: InputSource;
  at: number;
}

export const EMPTY_TALLY: Tally = {
  eventLog: '',
  eventCount: 0,
  lastEventAt: 0,
  counts: {},
  total: 0,
  undoStack: null,
};

function appendEvent(tally: Tally, event: CountEvent): Tally {
  const delta = EVENT_DELTAS[event.kind];
  const isUndo = event.kind === 'undoAdd' || event.kind === 'undoSubtract';
  return {
    eventLog: tally.eventLog + encodeEvent(event, tally.lastEventAt),
    eventCount: tally.eventCount + 1,
    lastEventAt: event.at,
    counts: { ...tally.counts, [event.cellCode]: (tally.counts[event.cellCode] ?? 0) + delta },
    total: tally.total + (CELL_TYPES[event.cellCode].countsInTotal ? delta : 0),
    undoStack: isUndo ? (tally.undoStack?.rest ?? null) : { event, rest: tally.undoStack },
  };
}

export function replayEventLog(eventLog: string): Tally {
  return { ...decodeEventLog(eventLog).reduce(appendEvent, EMPTY_TALLY), eventLog };
}

/** Returns null when the step would take a count below 0. */
export function applyStep(tally: Tally, step: CountStep, origin: EventOrigin): Tally | null {
  const { cellCode } = step;
  if (step.type === 'add') return appendEvent(tally, { kind: 'add', cellCode, ...origin });

  const subtractedCode = step.type === 'move' ? step.fromCellCode : cellCode;
  if (!tally.counts[subtractedCode]) return null;
  const subtracted = appendEvent(tally, { kind: 'subtract', cellCode: subtractedCode, ...origin });
  return step.type === 'move'
    ? appendEvent(subtracted, { kind: 'moveIn', cellCode, ...origin })
    : subtracted;
}

/** Appends the reverse of the latest step that is not yet reversed. Returns null when none is left. */
export function undoLastStep(tally: Tally, origin: EventOrigin): Tally | null {
  if (!tally.undoStack) return null;
  const { kind, cellCode } = tally.undoStack.event;
  const undoKind = kind === 'subtract' ? 'undoSubtract' : 'undoAdd';
  const reversed = appendEvent(tally, { kind: undoKind, cellCode, ...origin });
  return kind === 'moveIn' ? undoLastStep(reversed, origin) : reversed;
}

/** The latest steps that are not reversed, newest first. */
export function getRecentSteps(tally: Tally, maxStepCount: number): CountStep[] {
  const steps: CountStep[] = [];
  let stack = tally.undoStack;
  while (stack && steps.length < maxStepCount) {
    const { kind, cellCode } = stack.event;
    if (kind === 'moveIn' && stack.rest) {
      steps.push({ type: 'move', cellCode, fromCellCode: stack.rest.event.cellCode });
      stack = stack.rest.rest;
    } else {
      steps.push({ type: kind === 'subtract' ? 'subtract' : 'add', cellCode });
      stack = stack.rest;
    }
  }
  return steps;
}
