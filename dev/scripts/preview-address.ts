export const LOOPBACK_HOST = '127.0.0.1';
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);
export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`;
