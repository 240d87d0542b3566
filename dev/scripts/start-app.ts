import { parseArgs } from 'node:util';
import { INBOX_URL, LOOPBACK_HOST, PORTS } from '../backend/addresses';
import { DEMO_EMAIL } from '../demo/demo-email';
import { assertServersCanStart } from './prerequisites';
import { buildPreview, servePreview } from './preview';
import { PREVIEW_PORT, PREVIEW_URL } from './preview-address';
import { runCommand } from './run-command';
import { runScript } from './run-script';
import { withBackend } from './with-backend';

const ALL_INTERFACES_HOST = '0.0.0.0';

function printAddresses(isOpenToLan: boolean) {
  console.log(`
  Preview    ${PREVIEW_URL}
  Inbox      ${INBOX_URL}
  Demo       sign in as ${DEMO_EMAIL}; the code arrives in the inbox
  Emulators  ${LOOPBACK_HOST}: Auth ${PORTS.auth}, Firestore ${PORTS.firestore}, Functions ${PORTS.functions}

  ${isOpenToLan ? 'These ports are open to everyone on your network.' : 'Only this computer can connect; --lan lets a phone in.'}
  Press Ctrl-C to stop.
`);
}

void runScript(async (signal) => {
  const { lan, optimized } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      optimized: { type: 'boolean', default: false },
    },
  }).values;
  const host = lan ? ALL_INTERFACES_HOST : LOOPBACK_HOST;

  await assertServersCanStart();
  if (optimized) await buildPreview(signal);
  return withBackend({ host, signal, onOutput: console.log }, () => {
    printAddresses(lan);
    if (optimized) return servePreview(signal, host);
    return runCommand(
      [
        'expo',
        'start',
        '--dev-client',
        '--port',
        String(PREVIEW_PORT),
        lan ? '--lan' : '--localhost',
      ],
      { directory: 'dev', signal },
    );
  });
});
