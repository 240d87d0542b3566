import { buildCaseRecord } from '@test/fixtures/cases';
import { createTombstone } from '../../cases/case';
import { isRetryDue } from '../backoff';
import { mergeEditIds } from '../case-edit';
import { planUpload } from '../plan-upload';

const TIME = 1_800_000_000_000;
const { content: original, ...recordFields } = buildCaseRecord({ id: 'case' });

function buildLocalEdit(updatedAt: number, fields: object = {}) {
  const content = { ...original, notes: 'local', updatedAt };
  return { ...recordFields, content, baseRevision: 1, editIds: ['first', 'local'], ...fields };
}

function buildServerEdit(updatedAt: number, fields: object = {}) {
  const content = { ...original, notes: 'server', updatedAt };
  return { content, revision: 2, editIds: ['first', 'server'], ...fields };
}

describe('planUpload', () => {
  test('a case that is not on the server becomes revision 1', () => {
    expect(planUpload(buildLocalEdit(TIME), null)).toMatchObject({
      isWriteNeeded: true,
      document: { revision: 1 },
    });
  });

  test('an edit of the current revision wins although its clock is behind', () => {
    const plan = planUpload(buildLocalEdit(0, { baseRevision: 2 }), buildServerEdit(TIME));
    expect(plan).toMatchObject({
      document: { revision: 3, content: { notes: 'local' } },
      conflictCopy: null,
      overwritten: null,
    });
  });

  test('a local loser 59,999 ms older becomes a conflict copy', () => {
    expect(planUpload(buildLocalEdit(TIME - 59_999), buildServerEdit(TIME))).toMatchObject({
      isWriteNeeded: false,
      conflictCopy: { revision: 1, content: { id: 'local', conflictOf: 'case', notes: 'local' } },
      overwritten: null,
    });
  });

  test('a local loser 60,000 ms older is overwritten', () => {
    expect(planUpload(buildLocalEdit(TIME - 60_000), buildServerEdit(TIME))).toMatchObject({
      isWriteNeeded: false,
      conflictCopy: null,
      overwritten: { editId: 'local', savedCase: { notes: 'local' } },
    });
  });

  test("the server's version becomes the conflict copy when it is 1 ms older", () => {
    expect(planUpload(buildLocalEdit(TIME + 1), buildServerEdit(TIME))).toMatchObject({
      document: { revision: 3, content: { notes: 'local' } },
      conflictCopy: { content: { id: 'server', notes: 'server' } },
    });
  });

  test("the server's version wins a tie", () => {
    expect(planUpload(buildLocalEdit(TIME), buildServerEdit(TIME)).document.content).toMatchObject({
      notes: 'server',
    });
  });

  test('a loser with the same findings leaves nothing behind', () => {
    const serverEdit = buildServerEdit(TIME, {
      content: { ...original, notes: 'local', updatedAt: TIME },
    });
    expect(planUpload(buildLocalEdit(TIME - 1), serverEdit)).toMatchObject({
      conflictCopy: null,
      overwritten: null,
    });
  });

  test('a losing tombstone makes no copy', () => {
    const deletion = buildLocalEdit(0, { content: createTombstone(original, TIME - 1) });
    expect(planUpload(deletion, buildServerEdit(TIME))).toMatchObject({
      isWriteNeeded: false,
      conflictCopy: null,
      overwritten: null,
    });
  });

  test('an edit that loses to a tombstone becomes a conflict copy', () => {
    const deletion = buildServerEdit(0, { content: createTombstone(original, TIME) });
    expect(planUpload(buildLocalEdit(TIME - 1), deletion).conflictCopy?.content).toMatchObject({
      notes: 'local',
    });
  });

  test('an edit that the server applied, and another device superseded, is not written again', () => {
    const laterEdit = buildServerEdit(0, { revision: 3, editIds: ['first', 'local', 'server'] });
    expect(planUpload(buildLocalEdit(TIME), laterEdit)).toEqual({
      document: laterEdit,
      isWriteNeeded: false,
      conflictCopy: null,
      overwritten: null,
    });
  });

  test("an edit after a lost response does not conflict with the device's own write", () => {
    const secondEdit = buildLocalEdit(TIME + 1, { editIds: ['first', 'server', 'local'] });
    expect(planUpload(secondEdit, buildServerEdit(TIME))).toMatchObject({
      isWriteNeeded: true,
      conflictCopy: null,
      overwritten: null,
    });
  });
});

test('mergeEditIds keeps the latest 50 IDs', () => {
  const editIds = mergeEditIds(
    Array.from({ length: 50 }, (_, index) => `${index}`),
    ['new'],
  );
  expect([editIds.length, editIds[0], editIds[49]]).toEqual([50, '1', 'new']);
});

describe('isRetryDue', () => {
  test.each([
    [1, 15_000],
    [2, 30_000],
    [3, 60_000],
    [40, 900_000],
  ])('failure %i is retried after %i ms', (failureCount, delayMs) => {
    expect(isRetryDue({ failureCount, failedAt: TIME }, TIME + delayMs - 1)).toBe(false);
    expect(isRetryDue({ failureCount, failedAt: TIME }, TIME + delayMs)).toBe(true);
  });

  test('a clock that was set back does not postpone the retry', () => {
    expect(isRetryDue({ failureCount: 1, failedAt: TIME }, TIME - 1)).toBe(true);
  });
});
