import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as z from 'zod';

const PAGE_SIZE = 100;

const inactiveAccountErrorSchema = z.object({
  details: z.object({ reason: z.literal('account_inactive') }),
});

/** For background work, which has nothing left to do once the account's deletion has begun. */
export function ignoreInactiveAccount(error: unknown): void {
  if (!inactiveAccountErrorSchema.safeParse(error).success) throw error;
}

/**
 * Processes the results of `query` a page at a time. A failure does not stop the other documents;
 * the failures are thrown at the end, so that the run is reported and retried.
 */
export async function processQueryPages(
  query: Query,
  processDocument: (document: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    const results = await Promise.allSettled(page.docs.map(processDocument));
    errors.push(
      ...results.flatMap((result) => (result.status === 'rejected' ? result.reason : [])),
    );
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
  if (errors.length > 0) {
    throw new Error(`Processing failed for ${errors.length} documents`, { cause: errors[0] });
  }
}
