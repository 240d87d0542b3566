import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './addresses';
import { startEmulators, type EmulatorOptions } from './emulators';
import { startInboxServer } from './inbox-server';
import { startMailServer, type InboxMessage } from './mail-server';

async function requestDemoAccount(signal?: AbortSignal): Promise<void> {
  const url = `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1/createDemoAccount`;
  const response = await fetch(url, { method: 'POST', signal });
  if (!response.ok) throw new Error(`POST ${url} answered with status ${response.status}`);
}

/**
 * Starts the mail server, the inbox and the Firebase emulators, which hold only the demo account.
 * Resolves to a function that stops them. With `host` 0.0.0.0, a phone on the LAN reaches them.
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
    await requestDemoAccount(signal);
  } catch (error) {
    await stopBackend();
    throw error;
  }
  return stopBackend;
}
