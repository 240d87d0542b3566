import { runScript, waitForAbort } from '../scripts/run-script';
import { withBackend } from '../scripts/with-backend';
import { INBOX_URL } from './addresses';

void runScript((signal) =>
  withBackend({ onOutput: console.log, signal }, async () => {
    console.log(`Backend ready. Inbox: ${INBOX_URL}`);
    await waitForAbort(signal);
    return true;
  }),
);
