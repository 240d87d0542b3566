import { getNextAutoLabel, SCHEMA_VERSION, storedRecordSchema } from '@cytally/domain';
import * as z from 'zod';
import type { RecordStorage } from './record-storage';

const AUTO_LABEL_KEY = 'auto-label';

const autoLabelRecordSchema = storedRecordSchema.extend({ lastLabel: z.string() });

export type AutoLabelStore = Awaited<ReturnType<typeof loadAutoLabelStore>>;

/** Stores the last label, so that a deleted or not yet loaded case keeps its number to itself. */
export async function loadAutoLabelStore(storage: RecordStorage) {
  let lastLabel =
    (await storage.readRecord(AUTO_LABEL_KEY, autoLabelRecordSchema))?.lastLabel ?? '';

  function assignAutoLabel(now: number, usedLabels: readonly string[]): string {
    lastLabel = getNextAutoLabel(now, [...usedLabels, lastLabel]);
    void storage.writeRecord(AUTO_LABEL_KEY, {
      schemaVersion: SCHEMA_VERSION,
      ownerId: null,
      lastLabel,
    });
    return lastLabel;
  }

  return { assignAutoLabel };
}
