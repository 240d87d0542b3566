import { createHmac } from 'node:crypto';

/** Hex HMAC-SHA-256. `purpose` makes the digests of one value unlinkable between uses. */
export function computeHmac(key: string, purpose: string, value: string): string {
  return createHmac('sha256', key).update(`${purpose}:${value}`).digest('hex');
}
