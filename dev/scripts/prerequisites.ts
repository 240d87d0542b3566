import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK_HOST, PORTS } from '../backend/addresses';
import { PREVIEW_PORT } from './preview-address';

const BACKEND_INSTRUCTIONS_BY_EXECUTABLE = {
  java: 'The Firestore emulator needs Java 17 or later.',
  firebase: 'Install the Firebase CLI with "npm install --global firebase-tools@14".',
};

export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found (tried ${candidates.join(', ')}). Install it, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

export async function assertPortAvailable(serviceName: string, port: number): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, LOOPBACK_HOST), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} (${serviceName}) is in use. Stop the process that listens on it, such as another "npm run dev".`,
    );
  }
  await once(server.close(), 'close');
}

export async function assertServersCanStart(): Promise<void> {
  for (const [executable, instruction] of Object.entries(BACKEND_INSTRUCTIONS_BY_EXECUTABLE)) {
    if (!which.sync(executable, { nothrow: true })) {
      throw new Error(`"${executable}" was not found on PATH. ${instruction}`);
    }
  }
  for (const [serviceName, port] of Object.entries({ preview: PREVIEW_PORT, ...PORTS })) {
    await assertPortAvailable(serviceName, port);
  }
}
