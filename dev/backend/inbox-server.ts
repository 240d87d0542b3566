import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { PORTS } from './addresses';
import type { InboxMessage } from './mail-server';

/** Serves the inbox page and `GET /messages`. Resolves to a function that stops the server. */
export async function startInboxServer(host: string, messages: readonly InboxMessage[]) {
  const serveInboxPage = sirv(path.join(__dirname, 'inbox'), { dev: true });
  const server = createServer((request, response) => {
    if (request.url !== '/messages') return serveInboxPage(request, response);
    response.setHeader('Content-Type', 'application/json').end(JSON.stringify(messages));
  });
  await once(server.listen(PORTS.inbox, host), 'listening');

  return async function stopInboxServer(): Promise<void> {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
}
