import fc from 'fast-check';
import {
  addPurchasedCredits,
  addRewardedCredit,
  applyMonthlyGrant,
  EMPTY_CREDIT_STATE,
  refundCredit,
  spendCredit,
} from '../credit-rules';

const HOUR_MS = 3_600_000;
const START_TIME = Date.parse('2027-01-31T22:00:00Z');

const operationArbitrary = fc.record({
  // Spends and rewards repeat so that sequences reach an empty balance and the daily limit.
  type: fc.constantFrom('grant', 'spend', 'spend', 'spend', 'refund', 'reward', 'reward', 'buy'),
  // A negative step is a server whose clock lags.
  elapsedHours: fc.oneof(
    { weight: 12, arbitrary: fc.constant(0) },
    { weight: 1, arbitrary: fc.constantFrom(-3, 1, 3, 24, 24 * 28, 24 * 100) },
  ),
  selector: fc.nat(),
});
const sequenceArbitrary = fc.array(operationArbitrary, {
  minLength: 1,
  maxLength: 60,
  size: 'max',
});

function selectUnrefundedSpend(ledger, selector) {
  const refundedRefs = ledger.filter((row) => row.kind === 'refund').map((row) => row.ref);
  const spendRows = ledger.filter((row) => row.kind === 'spend' && !refundedRefs.includes(row.ref));
  return spendRows[selector % spendRows.length];
}

function applyOperation({ type, selector }, { state, ledger, now, ref }) {
  if (type === 'grant') return applyMonthlyGrant(state, now);
  if (type === 'spend') return spendCredit(state, ref, now);
  if (type === 'reward') return addRewardedCredit(state, ref, now);
  if (type === 'buy') {
    const creditCount = [10, 30, 100][selector % 3];
    return addPurchasedCredits(state, { purchaseHash: ref, creditCount }, now);
  }
  const spendRow = selectUnrefundedSpend(ledger, selector);
  return spendRow ? refundCredit(state, spendRow, now) : null;
}

/** Returns the state and the whole ledger after each operation. */
function runOperations(operations) {
  let snapshot = { state: EMPTY_CREDIT_STATE, ledger: [], now: START_TIME };
  return operations.map((operation, index) => {
    const now = snapshot.now + operation.elapsedHours * HOUR_MS;
    const change = applyOperation(operation, { ...snapshot, now, ref: `operation${index}` });
    snapshot = change
      ? { state: change.state, ledger: [...snapshot.ledger, ...change.rows], now }
      : { ...snapshot, now };
    return snapshot;
  });
}

function sumDeltas(rows) {
  return rows.reduce((sum, row) => sum + row.delta, 0);
}

function assertForFinalLedger(assertLedger) {
  fc.assert(
    fc.property(sequenceArbitrary, (operations) => {
      assertLedger(runOperations(operations).at(-1).ledger);
    }),
    { numRuns: 1000 },
  );
}

it('keeps each bucket equal to its ledger sum and never negative, over 10,000 sequences', () => {
  const isBalanced = ({ state, ledger }) =>
    ['free', 'paid'].every(
      (bucket) =>
        state[bucket] >= 0 &&
        state[bucket] === sumDeltas(ledger.filter((row) => row.bucket === bucket)),
    );

  fc.assert(
    fc.property(sequenceArbitrary, (operations) => runOperations(operations).every(isBalanced)),
    { numRuns: 10_000 },
  );
});

it('never gives two rows the same ID, so no month is granted twice', () => {
  assertForFinalLedger((ledger) => {
    expect(new Set(ledger.map((row) => row.id)).size).toBe(ledger.length);
  });
});

it('numbers the rows from 1 without gaps', () => {
  assertForFinalLedger((ledger) => {
    expect(ledger.map((row) => row.sequence)).toEqual(ledger.map((_, index) => index + 1));
  });
});

it('takes purchased credits only for an insight, and only when no free credit is left', () => {
  assertForFinalLedger((ledger) => {
    ledger.forEach((row, index) => {
      if (row.bucket !== 'paid' || row.delta > 0) return;
      const free = sumDeltas(ledger.slice(0, index).filter(({ bucket }) => bucket === 'free'));
      expect([row.kind, free]).toEqual(['spend', 0]);
    });
  });
});

it('rewards at most 5 ads in any UTC day', () => {
  assertForFinalLedger((ledger) => {
    const days = ledger
      .filter((row) => row.kind === 'rewarded')
      .map((row) => Math.floor(row.at / (24 * HOUR_MS)));
    // A reward under a lagging clock counts against the latest day seen.
    const countedDays = days.map((_, index) => Math.max(...days.slice(0, index + 1)));
    for (const day of new Set(countedDays)) {
      expect(countedDays.filter((other) => other === day).length).toBeLessThanOrEqual(5);
    }
  });
});
