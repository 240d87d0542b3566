export const PROJECT_ID = 'demo-cytally';
export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 1025,
  inbox: 8025,
} as const;

export const INBOX_URL = `http://${LOOPBACK_HOST}:${PORTS.inbox}`;
