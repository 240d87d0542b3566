import jwt from 'jsonwebtoken';
import * as z from 'zod';
import type { ReceiptVerifier, StorePurchase } from '../credits/verifiers';
import { privateKeySchema } from './private-key';
import { createStatusError, sendStoreRequest, type StoreResponse } from './store-request';

const API_NAME = 'App Store Server API';
const INVALID_TRANSACTION_ID = 4000006;
const TRANSACTION_ID_NOT_FOUND = 4040010;

export const APP_STORE_URLS = {
  production: 'https://api.storekit.apple.com',
  sandbox: 'https://api.storekit-sandbox.apple.com',
};

export const appStoreSettingsSchema = z.object({
  bundleId: z.string().min(1),
  issuerId: z.string().min(1),
  keyId: z.string().min(1),
  /** The text of the In-App Purchase key's .p8 file. */
  privateKey: privateKeySchema,
  sandboxUserIds: z.array(z.string()).default([]),
});
type AppStoreSettings = z.infer<typeof appStoreSettingsSchema>;

const unknownTransactionSchema = z.object({
  errorCode: z.literal([INVALID_TRANSACTION_ID, TRANSACTION_ID_NOT_FOUND]),
});
const transactionResponseSchema = z.object({ signedTransactionInfo: z.string() });
const transactionSchema = z.object({
  transactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  quantity: z.int().positive(),
  environment: z.string(),
  appAccountToken: z.string().optional(),
  revocationDate: z.number().optional(),
});

function signBearerToken({ bundleId, issuerId, keyId, privateKey }: AppStoreSettings): string {
  return jwt.sign({ bid: bundleId }, privateKey, {
    algorithm: 'ES256',
    keyid: keyId,
    issuer: issuerId,
    audience: 'appstoreconnect-v1',
    expiresIn: '5m',
  });
}

function isUnknownTransaction({ data }: StoreResponse): boolean {
  return unknownTransactionSchema.safeParse(data).success;
}

function parsePurchase(response: StoreResponse, bundleId: string): StorePurchase | null {
  if (isUnknownTransaction(response)) return null;
  if (response.status !== 200) throw createStatusError(API_NAME, response);
  // The payload came from Apple over TLS, never from the client, so its signature adds nothing.
  const { signedTransactionInfo } = transactionResponseSchema.parse(response.data);
  const transaction = transactionSchema.parse(jwt.decode(signedTransactionInfo));
  if (transaction.bundleId !== bundleId) return null;
  return {
    // The two environments number their transactions independently.
    transactionId: `${transaction.environment}:${transaction.transactionId}`,
    productId: transaction.productId,
    quantity: transaction.quantity,
    accountToken: transaction.appAccountToken ?? null,
    state: transaction.revocationDate === undefined ? 'purchased' : 'refunded',
    isSandbox: transaction.environment !== 'Production',
  };
}

export function createAppStoreVerifier(
  settings: AppStoreSettings,
  urls: typeof APP_STORE_URLS,
): ReceiptVerifier {
  function requestTransaction(baseUrl: string, transactionId: string) {
    return sendStoreRequest(API_NAME, {
      url: `${baseUrl}/inApps/v1/transactions/${transactionId}`,
      headers: { Authorization: `Bearer ${signBearerToken(settings)}` },
    });
  }

  return {
    sandboxUserIds: settings.sandboxUserIds,
    async getPurchase({ receipt }) {
      if (!/^\d+$/.test(receipt)) return null;
      const production = await requestTransaction(urls.production, receipt);
      // Production answers 401 until the app's first release, which includes its first review.
      if (isUnknownTransaction(production) || production.status === 401) {
        const sandbox = await requestTransaction(urls.sandbox, receipt);
        if (!isUnknownTransaction(sandbox)) return parsePurchase(sandbox, settings.bundleId);
      }
      return parsePurchase(production, settings.bundleId);
    },
  };
}
