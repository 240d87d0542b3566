import { Button } from '@/components';
import type { InsightEngine } from '../insight-engine';
import { useIsConnected } from '../insight-hooks';

/** Replaces the Generate button while a request is queued or running. */
export function ProgressButton({ queue }: { queue: InsightEngine['queue'] }) {
  return useIsConnected(queue) ? (
    <Button testID="generate-insight" label="Generating…" isBusy />
  ) : (
    <Button testID="generate-insight" label="Waiting for a connection" variant="outline" disabled />
  );
}
