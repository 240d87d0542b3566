import { createPrivateKey } from 'node:crypto';
import * as z from 'zod';

function isPrivateKey(text: string): boolean {
  try {
    createPrivateKey(text);
    return true;
  } catch {
    return false;
  }
}

/** Checked with the settings, so that the app sells no pack through a store with an unusable key. */
export const privateKeySchema = z.string().refine(isPrivateKey, 'Expected a PEM private key');
