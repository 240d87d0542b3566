import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { PROJECT_ID } from './addresses';
import { writeFirebaseProject } from './firebase-config';

const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';
const DISCOVERY_TIMEOUT_SECONDS = 120;
/** Java's optimizing compiler would use about half of the Firestore emulator's CPU time. */
const JAVA_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

export interface EmulatorOptions {
  host: string;
  /** Receives each line that the Firebase CLI prints. */
  onOutput(line: string): void;
  /** Aborting it ends a start that is still in progress. */
  signal?: AbortSignal;
}

/** Resolves, once the emulators accept requests, to a function that stops them. */
export async function startEmulators({ host, onOutput, signal }: EmulatorOptions) {
  const projectDirectory = await writeFirebaseProject(host);
  signal?.throwIfAborted();
  const cliProcess = spawn(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    {
      cwd: projectDirectory,
      env: {
        JAVA_TOOL_OPTIONS: JAVA_OPTIONS,
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        FUNCTIONS_DISCOVERY_TIMEOUT: String(DISCOVERY_TIMEOUT_SECONDS),
      },
      stdio: ['ignore', 'pipe', 'pipe'],
      // Its own process group keeps Ctrl-C from it: a second SIGINT would skip its clean shutdown.
      detached: true,
    },
  );
  const exitPromise = new Promise<void>((resolve) => {
    cliProcess.once('exit', () => resolve()).once('error', () => resolve());
  });

  async function stopEmulators(): Promise<void> {
    if (!cliProcess.killed) cliProcess.kill('SIGINT');
    await exitPromise;
  }

  const startupLines: string[] = [];
  let isStarting = true;
  try {
    await new Promise<void>((resolve, reject) => {
      const rejectStart = (cause: string) => reject(new Error([cause, ...startupLines].join('\n')));
      for (const input of [cliProcess.stdout, cliProcess.stderr]) {
        createInterface({ input }).on('line', (line) => {
          onOutput(line);
          if (isStarting) startupLines.push(line);
          if (line.includes(LOAD_FAILURE_MESSAGE)) rejectStart('The functions failed to load:');
          if (line.includes(READY_MESSAGE)) resolve();
        });
      }
      cliProcess.once('error', ({ message }) =>
        rejectStart(`Cannot run "firebase"; is the Firebase CLI on PATH? ${message}`),
      );
      cliProcess.once('close', (code) => rejectStart(`The Firebase CLI exited with code ${code}:`));
      signal?.addEventListener('abort', () => reject(signal.reason));
    });
  } catch (error) {
    await stopEmulators();
    throw error;
  }
  isStarting = false;
  return stopEmulators;
}
