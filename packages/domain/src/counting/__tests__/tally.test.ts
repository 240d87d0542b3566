import fc from 'fast-check';
import { CELL_CODES } from '../../catalog/cell-types';
import { getTotal } from '../../statistics/totals';
import { decodeEventLog, isValidEventLog } from '../event-log';
import { applyStep, EMPTY_TALLY, getRecentSteps, replayEventLog, undoLastStep } from '../tally';

const ORIGIN = { source: 'tap', at: 1_800_000_000_000 };

const cellCode = fc.constantFrom(...CELL_CODES);
const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant('add'), cellCode }) },
  fc.record({ type: fc.constant('subtract'), cellCode }),
  fc.record({ type: fc.constant('move'), cellCode, fromCellCode: cellCode }),
);
// The times are unordered, because the device's clock can be set back during a count.
const origin = fc.record({
  source: fc.constantFrom('tap', 'key', 'voice'),
  at: fc.integer({ min: 0, max: 4_000_000_000_000 }),
});
const anyTally = fc
  .array(fc.tuple(fc.option(step), origin), { maxLength: 150, size: 'max' })
  .map((inputs) =>
    inputs.reduce(
      (tally, [input, inputOrigin]) =>
        (input ? applyStep(tally, input, inputOrigin) : undoLastStep(tally, inputOrigin)) ?? tally,
      EMPTY_TALLY,
    ),
  );

function applySteps(...steps) {
  return steps.reduce((tally, nextStep) => applyStep(tally, nextStep, ORIGIN), EMPTY_TALLY);
}

function listNonZeroCounts(tally) {
  return Object.entries(tally.counts).filter(([, count]) => count !== 0);
}

test('the stored format decodes to cell, kind, source and time', () => {
  expect(decodeEventLog('F+trsG+v1G~k-2')).toEqual([
    { kind: 'add', cellCode: 'segmented_neutrophil', source: 'tap', at: 1000 },
    { kind: 'add', cellCode: 'lymphocyte', source: 'voice', at: 1001 },
    { kind: 'undoAdd', cellCode: 'lymphocyte', source: 'key', at: 999 },
  ]);
});

test.each(['F+t', 'Z+t1', 'F*t1', 'F+t1 '])('%p is not a valid event log', (eventLog) => {
  expect(isValidEventLog(eventLog)).toBe(false);
});

test('a cell outside the total leaves the total unchanged', () => {
  expect(applySteps({ type: 'add', cellCode: 'nrbc' }).total).toBe(0);
});

test('a cell with a count of 0 cannot be subtracted', () => {
  expect(applyStep(EMPTY_TALLY, { type: 'subtract', cellCode: 'band' }, ORIGIN)).toBeNull();
});

test('one undo reverses both halves of a move', () => {
  const tally = applySteps(
    { type: 'add', cellCode: 'band' },
    { type: 'move', cellCode: 'blast', fromCellCode: 'band' },
  );

  expect(undoLastStep(tally, ORIGIN).counts).toEqual({ band: 1, blast: 0 });
});

test('recent steps are newest first and leave out undone ones', () => {
  const tally = applySteps(
    { type: 'add', cellCode: 'band' },
    { type: 'move', cellCode: 'blast', fromCellCode: 'band' },
    { type: 'add', cellCode: 'monocyte' },
  );

  expect(getRecentSteps(undoLastStep(tally, ORIGIN), 5)).toEqual([
    { type: 'move', cellCode: 'blast', fromCellCode: 'band' },
    { type: 'add', cellCode: 'band' },
  ]);
});

test('replaying any log restores the tally that wrote it', () => {
  fc.assert(
    fc.property(anyTally, (tally) => void expect(replayEventLog(tally.eventLog)).toEqual(tally)),
  );
});

test('any written log is valid', () => {
  fc.assert(fc.property(anyTally, (tally) => isValidEventLog(tally.eventLog)));
});

test('no count is ever negative', () => {
  fc.assert(
    fc.property(anyTally, (tally) => Object.values(tally.counts).every((count) => count >= 0)),
  );
});

test('the running total equals the sum of the counts in the total', () => {
  fc.assert(fc.property(anyTally, (tally) => tally.total === getTotal(tally.counts)));
});

test('undo restores the counts from before any step', () => {
  fc.assert(
    fc.property(anyTally, step, (tally, nextStep) => {
      const stepped = applyStep(tally, nextStep, ORIGIN);
      fc.pre(stepped !== null);
      expect(listNonZeroCounts(undoLastStep(stepped, ORIGIN))).toEqual(listNonZeroCounts(tally));
    }),
  );
});

test('undoing until nothing remains leaves every count at 0', () => {
  fc.assert(
    fc.property(anyTally, (initialTally) => {
      let tally = initialTally;
      while (tally.undoStack) tally = undoLastStep(tally, ORIGIN);
      expect(listNonZeroCounts(tally)).toEqual([]);
    }),
  );
});
