import { INBOX_URL } from './addresses';
import { startBackend } from './start-backend';

const shutdown = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signalName, () => shutdown.abort());
}

startBackend({ onOutput: console.log, signal: shutdown.signal }).then(
  (stopBackend) => {
    console.log(`Backend ready. Inbox: ${INBOX_URL}`);
    shutdown.signal.addEventListener('abort', () => void stopBackend());
  },
  (error: unknown) => {
    if (shutdown.signal.aborted) return;
    console.error(error);
    process.exitCode = 1;
  },
);
