import { LOOPBACK_HOST } from '../backend/addresses';

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);
export const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`;
