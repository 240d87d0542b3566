import { SCHEMA_VERSION, type OverwrittenVersion } from '@cytally/domain';
import type { Stores } from '@/stores/load-stores';

/** Keeps a version that is about to be overwritten. Resolves when it is stored. */
export function keepVersion(
  { overwrittenVersions, environment }: Stores,
  version: Omit<OverwrittenVersion, 'schemaVersion' | 'overwrittenAt'>,
): Promise<void> {
  const overwrittenAt = environment.getNow();
  return overwrittenVersions.putVersion({
    ...version,
    schemaVersion: SCHEMA_VERSION,
    overwrittenAt,
  });
}
