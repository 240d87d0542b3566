import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  CELL_CODES,
  createTombstone,
  MAX_EDIT_ID_COUNT,
  MAX_EVENT_COUNT,
  MAX_EVENT_LOG_LENGTH,
  MAX_TARGET,
  MAX_WBC_PER_MICROLITER,
  parseCaseDocument,
  TEXT_LIMITS,
} from '@cytally/domain';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel, Timestamp } from 'firebase/firestore';
import { buildSavedCase } from '../fixtures/cases';
import { createActiveUser, createTestProject } from './support/admin';

const { projectId, firestore: admin } = createTestProject('rules');
const savedCase = buildSavedCase();
const CASE_ID = savedCase.id;

let environment: RulesTestEnvironment;
let ownerId: string;
let owner: ReturnType<typeof connectAs>;

function connectAs(userId: string | null) {
  const context = userId
    ? environment.authenticatedContext(userId)
    : environment.unauthenticatedContext();
  return context.firestore();
}

function buildFields(changes: object = {}, content: object = savedCase) {
  return { ...content, revision: 1, editIds: ['edit'], syncedAt: serverTimestamp(), ...changes };
}

function writeCase(fields: object, client = owner) {
  return client.doc(`users/${ownerId}/cases/${CASE_ID}`).set(fields);
}

function listCases(client = owner) {
  return client.collection(`users/${ownerId}/cases`).get();
}

beforeAll(async () => {
  setLogLevel('silent');
  const rules = readFileSync('firestore.rules', 'utf8');
  environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
});

beforeEach(async () => {
  ownerId = await createActiveUser(admin);
  owner = connectAs(ownerId);
});

describe('access to cases', () => {
  test('a signed-out client can neither write nor read', async () => {
    await assertFails(writeCase(buildFields(), connectAs(null)));
    await assertSucceeds(writeCase(buildFields()));
    await assertFails(listCases(connectAs(null)));
    await assertSucceeds(listCases());
  });

  test('another active user can neither write nor read', async () => {
    const otherUser = connectAs(await createActiveUser(admin));
    await assertFails(writeCase(buildFields(), otherUser));
    await assertSucceeds(writeCase(buildFields()));
    await assertFails(listCases(otherUser));
    await assertSucceeds(listCases());
  });

  test.each(['cases', 'ledger', 'insights'])(
    'a collection-group query of %s is denied',
    async (name) => {
      await assertFails(owner.collectionGroup(name).get());
      await assertSucceeds(owner.collection(`users/${ownerId}/${name}`).get());
    },
  );

  test('the live token of a deleted account can neither write nor read', async () => {
    await assertSucceeds(writeCase(buildFields()));
    await admin.doc(`users/${ownerId}`).delete();
    await assertFails(writeCase(buildFields({ revision: 2 })));
    await assertFails(listCases());
  });

  test('an account that is being deleted cannot write', async () => {
    await admin.doc(`users/${ownerId}`).update({ status: 'deleting' });
    await assertFails(writeCase(buildFields()));
    await admin.doc(`users/${ownerId}`).update({ status: 'active' });
    await assertSucceeds(writeCase(buildFields()));
  });

  test('a case is replaced by a tombstone, never removed', async () => {
    await writeCase(buildFields());
    await assertFails(owner.doc(`users/${ownerId}/cases/${CASE_ID}`).delete());
    await assertSucceeds(writeCase(buildFields({ revision: 2 }, createTombstone(savedCase, 1))));
  });
});

describe('documents that only the server writes', () => {
  const forgeries = [
    { name: 'balance', path: '', fields: { status: 'active', credits: { free: 5, paid: 999 } } },
    { name: 'ledger row', path: '/ledger/row', fields: { kind: 'purchase', delta: 100 } },
    { name: 'insight', path: '/insights/insight', fields: { status: 'done', summary: 'Normal' } },
  ];

  test.each(forgeries)(
    'the owner reads a $name but cannot forge or remove it',
    async ({ path, fields }) => {
      const reference = owner.doc(`users/${ownerId}${path}`);
      await assertFails(reference.set(fields));
      await admin.doc(reference.path).set(fields);
      await assertSucceeds(reference.get());
      await assertFails(reference.update(fields));
      await assertFails(reference.delete());
    },
  );

  test.each(forgeries)('another user cannot read a $name', async ({ path }) => {
    const otherUser = connectAs(await createActiveUser(admin));
    await assertFails(otherUser.doc(`users/${ownerId}${path}`).get());
    await assertSucceeds(owner.doc(`users/${ownerId}${path}`).get());
  });

  test.each(['ledger', 'insights'])('a valid case is denied in %s', async (name) => {
    await assertFails(owner.doc(`users/${ownerId}/${name}/${CASE_ID}`).set(buildFields()));
    await assertSucceeds(owner.doc(`users/${ownerId}/cases/${CASE_ID}`).set(buildFields()));
  });

  test('a deleted account cannot recreate itself', async () => {
    await admin.doc(`users/${ownerId}`).delete();
    await assertFails(owner.doc(`users/${ownerId}`).set({ status: 'active' }));
  });

  test.each(['users', 'signInRequests', 'redemptions', 'grantMarkers'])(
    '%s is closed',
    async (name) => {
      await assertFails(owner.collection(name).get());
      await assertFails(owner.doc(`${name}/other`).get());
      await assertFails(owner.doc(`${name}/other`).set({ status: 'active' }));
    },
  );
});

describe('the fields of a case', () => {
  test.each<[string, object, object]>([
    ['an extra field', { role: 'admin' }, {}],
    ['an ID other than its path', { id: 'other' }, { id: CASE_ID }],
    ['an unknown cell code', { counts: { platelet: 1 } }, { counts: { blast: 1 } }],
    ['a negative count', { counts: { blast: -1 } }, { counts: { blast: 0 } }],
    ['a fractional count', { counts: { blast: 1.5 } }, { counts: { blast: 1 } }],
    ['a count as text', { counts: { blast: '1' } }, { counts: { blast: 1 } }],
    ['an unknown panel', { panel: 'std7' }, { panel: 'ext12' }],
    ["a mode other than the panel's", { mode: 'marrow' }, { mode: 'blood' }],
    ['a draft', { status: 'draft' }, { status: 'completed' }],
    ['a target above the limit', { target: MAX_TARGET + 1 }, { target: null }],
    ['a time as text', { updatedAt: '2027' }, { updatedAt: 2027 }],
    [
      'a WBC without its answer',
      { wbc: { perMicroliter: 1 } },
      { wbc: { perMicroliter: 1, excludesNrbc: null } },
    ],
    [
      'an event log above the limit',
      { eventLog: 'F'.repeat(MAX_EVENT_LOG_LENGTH + 1) },
      { eventLog: '' },
    ],
    ['no edit ID', { editIds: [] }, { editIds: ['edit'] }],
    ["the device's time", { syncedAt: Timestamp.fromMillis(1) }, { syncedAt: serverTimestamp() }],
    ['a first revision other than 1', { revision: 2 }, { revision: 1 }],
  ])('%s is denied', async (_name, deniedChange, allowedChange) => {
    await assertFails(writeCase(buildFields(deniedChange)));
    await assertSucceeds(writeCase(buildFields(allowedChange)));
  });

  test('each field is required', async () => {
    const entries = Object.entries(buildFields());
    for (const [missingName] of entries) {
      await assertFails(
        writeCase(Object.fromEntries(entries.filter(([name]) => name !== missingName))),
      );
    }
    await assertSucceeds(writeCase(buildFields()));
  });

  test("each catalog code's count is bounded", async () => {
    for (const cellCode of CELL_CODES) {
      await assertFails(writeCase(buildFields({ counts: { [cellCode]: MAX_EVENT_COUNT + 1 } })));
    }
    await assertSucceeds(writeCase(buildFields({ counts: { blast: MAX_EVENT_COUNT } })));
  });

  test.each([
    ['stale', 1],
    ['skipped', 3],
  ])('a %s revision is denied', async (_name, revision) => {
    await writeCase(buildFields());
    await assertFails(writeCase(buildFields({ revision })));
    await assertSucceeds(writeCase(buildFields({ revision: 2 })));
  });

  test('the creation time cannot change', async () => {
    await writeCase(buildFields());
    await assertFails(writeCase(buildFields({ revision: 2, createdAt: 1 })));
    await assertSucceeds(writeCase(buildFields({ revision: 2 })));
  });

  test('a tombstone with an identifier is denied', async () => {
    const tombstone = createTombstone(savedCase, 1);
    await assertFails(writeCase(buildFields({ identifier: 'H27-20931' }, tombstone)));
    await assertSucceeds(writeCase(buildFields({}, tombstone)));
  });

  const textLimits = Object.entries(TEXT_LIMITS).flatMap(([field, limit]) =>
    ['a', 'é', '🩸'].map((character) => ({
      field,
      character,
      longestText: character.repeat(limit / character.length),
    })),
  );

  test.each(textLimits)(
    'the app and the rules accept the same $field of "$character"',
    async ({ field, longestText }) => {
      const longestFields = buildFields({ [field]: longestText });
      const overlongFields = buildFields({ [field]: `${longestText}a` });
      await assertFails(writeCase(overlongFields));
      await assertSucceeds(writeCase(longestFields));
      expect(parseCaseDocument(CASE_ID, overlongFields)).toBeNull();
      expect(parseCaseDocument(CASE_ID, longestFields)).not.toBeNull();
    },
  );

  test('the largest valid case is accepted, on creation and on update', async () => {
    const fields = buildFields({
      panel: 'marrow',
      mode: 'marrow',
      target: MAX_TARGET,
      identifier: '血'.repeat(TEXT_LIMITS.identifier),
      specimenSource: '血'.repeat(TEXT_LIMITS.specimenSource),
      notes: '血'.repeat(TEXT_LIMITS.notes),
      eventLog: 'F+t-zzzzzzzzz'.repeat(MAX_EVENT_COUNT),
      counts: Object.fromEntries(CELL_CODES.map((cellCode) => [cellCode, MAX_EVENT_COUNT])),
      wbc: { perMicroliter: MAX_WBC_PER_MICROLITER, excludesNrbc: true },
      amendedAt: savedCase.updatedAt,
      conflictOf: randomUUID(),
      editIds: Array.from({ length: MAX_EDIT_ID_COUNT }, () => randomUUID()),
    });
    expect(parseCaseDocument(CASE_ID, fields)).not.toBeNull();
    await assertSucceeds(writeCase(fields));
    await assertSucceeds(writeCase({ ...fields, revision: 2 }));
  });
});
