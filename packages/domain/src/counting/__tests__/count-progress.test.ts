import { buildEventLog } from '@test/fixtures/cases';
import { applyCountAction, getRaisedTarget, isAwaitingTargetChoice } from '../count-progress';
import { replayEventLog } from '../tally';

const ORIGIN = { source: 'key', at: 1_800_000_000_000 };
const ADD_BAND = { type: 'add', cellCode: 'band' };
const UNDO = { type: 'undo' };

function runActions({ total, target, hasContinued = false }, ...actions) {
  const progress = { tally: replayEventLog(buildEventLog({ band: total })), target, hasContinued };
  return actions.reduce((previous, action) => applyCountAction(previous.progress, action, ORIGIN), {
    progress,
  });
}

test.each([
  { total: 98, target: 100, expected: 'counted' },
  { total: 99, target: 100, expected: 'target' },
  { total: 99, target: 200, expected: 'hundred' },
  { total: 199, target: null, expected: 'hundred' },
])('a cell after $total of $target signals $expected', ({ expected, ...setup }) => {
  expect(runActions(setup, ADD_BAND).outcome).toEqual({ type: expected });
});

test('a cell is rejected while the target awaits a choice', () => {
  expect(runActions({ total: 100, target: 100 }, ADD_BAND).outcome).toEqual({
    type: 'rejected',
    reason: 'target',
  });
});

test('an NRBC at a multiple of 100 gives no second signal', () => {
  const { outcome } = runActions({ total: 100, target: 200 }, { type: 'add', cellCode: 'nrbc' });

  expect(outcome).toEqual({ type: 'counted' });
});

test('falling back to the target neither signals it nor asks again', () => {
  const { progress, outcome } = runActions({ total: 101, target: 100, hasContinued: true }, UNDO);

  expect([outcome.type, isAwaitingTargetChoice(progress)]).toEqual(['undone', false]);
});

test('going below the target clears the choice to continue', () => {
  const { progress } = runActions({ total: 100, target: 100, hasContinued: true }, UNDO, ADD_BAND);

  expect(isAwaitingTargetChoice(progress)).toBe(true);
});

test('an undo that raises the total to the target signals it', () => {
  const { outcome } = runActions(
    { total: 100, target: 100 },
    { type: 'subtract', cellCode: 'band' },
    UNDO,
  );

  expect(outcome).toEqual({ type: 'target' });
});

test('event 20,001 is rejected and the count is kept', () => {
  const { progress, outcome } = runActions({ total: 19_999, target: null }, ADD_BAND, ADD_BAND);

  expect([progress.tally.total, outcome.reason]).toEqual([20_000, 'eventLimit']);
});

test.each([
  [100, 100, 200],
  [87, 100, 187],
  [87, 500, 500],
  [136, null, 236],
])('100 more cells after %d of %p make the target %d', (total, target, expected) => {
  expect(getRaisedTarget(total, target)).toBe(expected);
});
