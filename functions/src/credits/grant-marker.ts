import { getNextUtcMonthStart, getUtcMonth } from '@cytally/domain';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { processQueryPages } from './background-jobs';

// A marker is all that remains of a deleted account's address. It keeps a new account with the
// same address from receiving the month's free credits again.

const HOUR_MS = 3_600_000;
/** An hour short of the 30 days that deletion promises, which leaves time for the purge. */
const MAX_RETENTION_MS = (30 * 24 - 1) * HOUR_MS;

function getMarkerReference(firestore: Firestore, userSnapshot: DocumentSnapshot) {
  return firestore.collection('grantMarkers').doc(userSnapshot.get('emailHmac'));
}

/** The month last granted to a deleted account with the address of `userSnapshot`. */
export async function getMarkedGrantMonth(
  firestore: Firestore,
  userSnapshot: DocumentSnapshot,
): Promise<string | null> {
  return (await getMarkerReference(firestore, userSnapshot).get()).get('month') ?? null;
}

export async function retainGrantMarker(
  { firestore, getNow }: Pick<Dependencies, 'firestore' | 'getNow'>,
  userSnapshot: DocumentSnapshot,
): Promise<void> {
  const now = getNow();
  const month = getUtcMonth(now);
  if (userSnapshot.get('credits.grantMonth') !== month) return;
  const expiresAt = Math.min(getNextUtcMonthStart(now), now + MAX_RETENTION_MS);
  await getMarkerReference(firestore, userSnapshot).set({ month, expiresAt });
}

export async function purgeGrantMarkers({
  firestore,
  getNow,
}: Pick<Dependencies, 'firestore' | 'getNow'>): Promise<void> {
  await processQueryPages(
    firestore.collection('grantMarkers').where('expiresAt', '<=', getNow()),
    // The precondition protects a marker that a deletion in the new month has just rewritten.
    (marker) => marker.ref.delete({ lastUpdateTime: marker.updateTime }),
  );
}
