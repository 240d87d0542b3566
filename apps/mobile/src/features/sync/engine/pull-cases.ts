import * as z from 'zod';
import type { PagePosition, PageRequest, RemoteCase } from '@/services/case-remote';
import { readPullCursor, writePullCursor, type PullCursor } from './pull-cursor';
import { limitRequestTime } from './request-timeout';
import { storePulledCases } from './store-pulled-cases';
import type { SyncSession } from './sync-session';

export const PAGE_SIZE = 50;

/** `syncedAt` is the time of the request, so a write can become visible after a later one. */
export const OVERLAP_MICROS = 60_000_000;

// The server's sum ignores a revision that is not a number.
const revisionSchema = z.object({ revision: z.number() }).catch({ revision: 0 });

/** Requests cases and stores them. A closed session gets an empty page. */
function pullPage(
  session: SyncSession,
  earlierUnreadableIds: string[],
  requestPage: () => Promise<RemoteCase[]>,
) {
  return session.runExclusively(async () => {
    const page = session.isOpen() ? await limitRequestTime(requestPage()) : [];
    if (!session.isOpen()) return { page: [], unreadableCaseIds: earlierUnreadableIds };
    const unreadableCaseIds = await storePulledCases(session, page, earlierUnreadableIds);
    return { page, unreadableCaseIds };
  });
}

async function saveCursor(session: SyncSession, cursor: PullCursor): Promise<void> {
  if (session.isOpen()) await writePullCursor(session.stores.storage, session.userId, cursor);
}

/** Reads every case that was written from `startCursor.sinceMicros` on. */
async function pullChanges(session: SyncSession, startCursor: PullCursor): Promise<PullCursor> {
  const { userId, remote } = session;
  const { sinceMicros } = startCursor;
  // Read before the pages, so that a write that commits during a long pull stays in the overlap.
  const latestCase = await limitRequestTime(remote.getLatestCase(userId));
  const overlapStart = Math.max(sinceMicros, (latestCase?.syncedAtMicros ?? 0) - OVERLAP_MICROS);
  const overlapRevisions = new Map<string, number>();
  let cursor = startCursor;
  let after: PagePosition | null = null;

  do {
    const request: PageRequest = { sinceMicros, after, pageSize: PAGE_SIZE };
    const { page, unreadableCaseIds } = await pullPage(session, cursor.unreadableCaseIds, () =>
      remote.listCases(userId, request),
    );
    for (const { caseId, syncedAtMicros, fields } of page) {
      if (syncedAtMicros >= overlapStart) {
        overlapRevisions.set(caseId, revisionSchema.parse(fields).revision);
      }
    }
    after = page[PAGE_SIZE - 1] ?? null;
    const revisionSum = [...overlapRevisions.values()].reduce((sum, value) => sum + value, 0);
    cursor = after
      ? {
          sinceMicros: Math.min(after.syncedAtMicros, overlapStart),
          revisionSum: null,
          unreadableCaseIds,
        }
      : { sinceMicros: overlapStart, revisionSum, unreadableCaseIds };
    await saveCursor(session, cursor);
  } while (after);
  return cursor;
}

async function retryUnreadableCases(session: SyncSession, startCursor: PullCursor) {
  let cursor = startCursor;
  for (const caseId of startCursor.unreadableCaseIds) {
    const otherCaseIds = cursor.unreadableCaseIds.filter((otherId) => otherId !== caseId);
    const { unreadableCaseIds } = await pullPage(session, otherCaseIds, async () => {
      const remoteCase = await session.remote.getCase(session.userId, caseId);
      return remoteCase ? [remoteCase] : [];
    });
    cursor = { ...cursor, unreadableCaseIds };
    await saveCursor(session, cursor);
  }
  return cursor;
}

/**
 * Every write raises a revision, so the overlap is unchanged while the sum of its revisions is.
 * An idle pull is therefore one aggregation query, however many cases the overlap holds.
 */
export async function pullCases(session: SyncSession): Promise<void> {
  const { userId, stores, remote, status } = session;
  let cursor = await readPullCursor(stores.storage, userId);
  if (status.getState().pulledAt === null) cursor = await retryUnreadableCases(session, cursor);

  const isUpToDate =
    cursor.revisionSum !== null &&
    cursor.revisionSum ===
      (await limitRequestTime(remote.sumRevisions(userId, cursor.sinceMicros)));
  if (!isUpToDate) cursor = await pullChanges(session, cursor);

  if (!session.isOpen()) return;
  status.setState({
    pulledAt: stores.environment.getNow(),
    pullFailure: null,
    unreadableCount: cursor.unreadableCaseIds.length,
  });
}
