import { startBackend } from '../backend/start-backend';

/** Runs `task` between the start and the stop of the emulators and the inbox. */
export async function withBackend<Result>(
  options: Parameters<typeof startBackend>[0],
  task: () => Promise<Result>,
): Promise<Result> {
  console.log('Starting the Firebase emulators and the inbox.');
  const stopBackend = await startBackend(options);
  try {
    return await task();
  } finally {
    await stopBackend();
  }
}
