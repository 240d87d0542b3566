import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');

// Keeps the Expo CLI from using the network: for version checks, telemetry and DevTools.
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface CommandOptions {
  /** Absolute, or relative to the repository. */
  directory?: string;
  /** Receives stdout and stderr. Without it, the command uses the terminal. */
  onOutput?: (text: string) => void;
  /** Aborting it interrupts the command. */
  signal?: AbortSignal;
}

/** Resolves to whether the command exited with code 0. npm puts the project's tools on PATH. */
export async function runCommand(
  [executable, ...commandArguments]: [string, ...string[]],
  { directory = '.', onOutput, signal }: CommandOptions = {},
): Promise<boolean> {
  signal?.throwIfAborted();
  const child = spawn(executable, commandArguments, {
    cwd: path.resolve(REPOSITORY_DIRECTORY, directory),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: onOutput ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text: string) => onOutput?.(text));
  }
  const interruptChild = () => child.kill('SIGINT');
  signal?.addEventListener('abort', interruptChild);
  const [exitCode] = await once(child, 'close');
  signal?.removeEventListener('abort', interruptChild);
  signal?.throwIfAborted();
  return exitCode === 0;
}

/** Prints nothing. If the command fails, the error holds its output. */
export async function runQuietly(
  command: [string, ...string[]],
  options: Omit<CommandOptions, 'onOutput'> = {},
): Promise<void> {
  let output = '';
  const isSuccessful = await runCommand(command, {
    ...options,
    onOutput: (text) => (output += text),
  });
  if (!isSuccessful) throw new Error(`"${command.join(' ')}" failed:\n${output}`);
}
