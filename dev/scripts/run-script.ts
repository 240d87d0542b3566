import { once } from 'node:events';

const INTERRUPTED_EXIT_CODE = 130;

/**
 * Runs a command-line script, which resolves to whether it succeeded. Ctrl-C aborts `signal`, so
 * that the script stops its servers before the process exits.
 */
export async function runScript(script: (signal: AbortSignal) => Promise<boolean>): Promise<void> {
  const shutdown = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => shutdown.abort());
  }
  try {
    process.exitCode = (await script(shutdown.signal)) ? 0 : 1;
  } catch (error) {
    if (!shutdown.signal.aborted) console.error(error instanceof Error ? error.message : error);
    process.exitCode = shutdown.signal.aborted ? INTERRUPTED_EXIT_CODE : 1;
  }
}

export async function waitForAbort(signal: AbortSignal): Promise<void> {
  if (!signal.aborted) await once(signal, 'abort');
}
