import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { DEMO_EMAIL } from '../demo/demo-email';
import { PREVIEW_URL } from '../scripts/preview-address';
import { PORTS } from './addresses';
import type { InboxMessage } from './mail-server';

/** A phone opens the development build, and a computer the browser preview. */
function getAppUrl({ headers }: IncomingMessage): string {
  const isPhone = /Android|iPhone|iPad/.test(headers['user-agent'] ?? '');
  return isPhone ? 'cytally://sign-in' : `${PREVIEW_URL}/sign-in`;
}

function sendJson(response: ServerResponse, value: unknown) {
  return response.setHeader('Content-Type', 'application/json').end(JSON.stringify(value));
}

/**
 * Serves the inbox page, `GET /messages` and the page that the e-mail links to. Resolves to a
 * function that stops the server.
 */
export async function startInboxServer(host: string, messages: readonly InboxMessage[]) {
  const serveInboxPage = sirv(path.join(__dirname, 'inbox'), { dev: true });
  const serveHostedPage = sirv(path.join(__dirname, '../../hosting'), { dev: true });

  const server = createServer((request, response) => {
    switch (request.url) {
      case '/messages':
        return sendJson(response, messages);
      case '/settings':
        return sendJson(response, { appUrl: getAppUrl(request), demoEmail: DEMO_EMAIL });
      case '/sign-in/app-url.js':
        return response
          .setHeader('Content-Type', 'text/javascript')
          .end(`export const APP_URL = ${JSON.stringify(getAppUrl(request))};`);
      default:
        return serveInboxPage(request, response, () => serveHostedPage(request, response));
    }
  });
  await once(server.listen(PORTS.inbox, host), 'listening');

  return async function stopInboxServer(): Promise<void> {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
}
