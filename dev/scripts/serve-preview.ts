import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { LOOPBACK_HOST, PREVIEW_PORT, PREVIEW_URL } from './preview-address';

const BUILD_DIRECTORY = path.join(__dirname, '../dist');

// With `dev`, sirv reads the directory on each request, so a rebuild needs no restart.
const handleRequest = sirv(BUILD_DIRECTORY, { single: true, dev: true, etag: true });

createServer(handleRequest).listen(PREVIEW_PORT, LOOPBACK_HOST, () => {
  console.log(`Preview: ${PREVIEW_URL}`);
});
