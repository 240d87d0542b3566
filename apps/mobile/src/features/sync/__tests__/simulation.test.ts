import { createSyncedRecord } from '@cytally/domain';
import fc from 'fast-check';
import { createSimulation, DEVICE_COUNT, type Operation } from './simulation';
import { USER } from './sync-setup';

const OPERATION_WEIGHTS: Record<Operation['type'], number> = {
  create: 1,
  edit: 6,
  startEdit: 2,
  saveEdit: 2,
  delete: 1,
  sync: 8,
  deliver: 16,
  drop: 4,
  toggleOutage: 1,
  restart: 1,
  skewClock: 1,
  wait: 2,
};

const operationTypes = Object.entries(OPERATION_WEIGHTS).flatMap(([type, weight]) =>
  Array(weight).fill(type),
);

const operation: fc.Arbitrary<Operation> = fc.noBias(
  fc.record({
    type: fc.constantFrom(...operationTypes),
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    choice: fc.nat(59),
    durationMs: fc.constantFrom(1, 1000, 31_000, 59_999, 60_000, 3_600_000),
  }),
);

const schedule = fc.array(operation, { minLength: 30, maxLength: 90, size: 'max' });

async function runSimulation(operations: readonly Operation[]) {
  const simulation = await createSimulation();
  await simulation.runSchedule(operations);
  const documents = simulation.listDocuments();
  const savedCases = documents.flatMap(({ content }) => (content.deleted ? [] : [content]));
  return {
    ...simulation,
    documents,
    savedCases,
    conflictCopies: savedCases.filter(({ conflictOf }) => conflictOf !== null),
    restorableNotes: simulation.devices.flatMap((device) => device.listOverwrittenNotes()),
  };
}

beforeEach(() =>
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 8), doNotFake: ['setImmediate', 'nextTick'] }),
);

test('three devices converge through 1,000 schedules, with no edit lost or duplicated', async () => {
  const scheduleCounts = { withCopy: 0, withRestorable: 0 };

  await fc.assert(
    fc.asyncProperty(schedule, async (operations) => {
      const {
        devices,
        documents,
        savedCases,
        conflictCopies,
        restorableNotes,
        expectedNotes,
        createdCaseIds,
      } = await runSimulation(operations);

      const serverRecords = Object.fromEntries(
        documents.map((document) => [document.content.id, createSyncedRecord(document, USER.id)]),
      );
      for (const device of devices) {
        expect(Object.fromEntries(device.stores.cases.getState().records)).toEqual(serverRecords);
      }

      const currentNotes = savedCases.map(({ notes }) => notes);
      expect([...new Set(currentNotes)]).toEqual(currentNotes);
      expect(
        savedCases.filter(({ id, conflictOf }) => !conflictOf && !createdCaseIds.includes(id)),
      ).toEqual([]);

      const keptNotes = [...currentNotes, ...restorableNotes];
      expect([...expectedNotes].filter((notes) => !keptNotes.includes(notes))).toEqual([]);

      if (conflictCopies.length > 0) scheduleCounts.withCopy++;
      if (restorableNotes.length > 0) scheduleCounts.withRestorable++;
    }),
    { numRuns: 1000 },
  );

  // Guards the simulation itself: schedules without conflicts would prove nothing.
  expect(scheduleCounts.withCopy).toBeGreaterThan(200);
  expect(scheduleCounts.withRestorable).toBeGreaterThan(200);
});

test('a device never conflicts with itself, whatever the network and its clock do', async () => {
  await fc.assert(
    fc.asyncProperty(schedule, async (operations) => {
      const { conflictCopies, restorableNotes } = await runSimulation(
        operations.map((step) => ({ ...step, deviceIndex: 0 })),
      );
      expect([...conflictCopies, ...restorableNotes]).toEqual([]);
    }),
    { numRuns: 200 },
  );
});
