import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { LOOPBACK_HOST } from '../backend/addresses';
import { PREVIEW_PORT } from './preview-address';
import { runQuietly } from './run-command';
import { waitForAbort } from './run-script';

const BUILD_DIRECTORY = path.join(__dirname, '../dist');

export function buildPreview(signal: AbortSignal): Promise<void> {
  console.log('Building the preview. With a cold cache, this takes a few minutes.');
  return runQuietly(['expo', 'export', '--platform', 'web'], { directory: 'dev', signal });
}

/** Serves the built preview until `signal` is aborted. */
export async function servePreview(signal: AbortSignal, host = LOOPBACK_HOST): Promise<boolean> {
  // With `dev`, sirv reads the directory on each request, so a rebuild needs no restart.
  const server = createServer(sirv(BUILD_DIRECTORY, { single: true, dev: true, etag: true }));
  await once(server.listen(PREVIEW_PORT, host), 'listening');
  await waitForAbort(signal);
  server.close().closeAllConnections();
  return true;
}
