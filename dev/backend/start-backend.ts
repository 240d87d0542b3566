import { LOOPBACK_HOST } from './addresses';
import { startEmulators, type EmulatorOptions } from './emulators';
import { startInboxServer } from './inbox-server';
import { startMailServer, type InboxMessage } from './mail-server';

/**
 * Starts the mail server, the inbox and the Firebase emulators, and resolves to a function that
 * stops them. With `host` 0.0.0.0, a phone on the LAN reaches the inbox and the emulators.
 */
export async function startBackend({
  host = LOOPBACK_HOST,
  onOutput = () => {},
  signal,
}: Partial<EmulatorOptions> = {}): Promise<() => Promise<void>> {
  /** Newest first. */
  const messages: InboxMessage[] = [];
  const stopFunctions: (() => Promise<void>)[] = [];

  async function stopBackend(): Promise<void> {
    await Promise.all(stopFunctions.splice(0).map((stopServer) => stopServer()));
  }

  try {
    stopFunctions.push(await startMailServer((message) => messages.unshift(message)));
    stopFunctions.push(await startInboxServer(host, messages));
    stopFunctions.push(await startEmulators({ host, onOutput, signal }));
  } catch (error) {
    await stopBackend();
    throw error;
  }
  return stopBackend;
}
