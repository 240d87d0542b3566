import jwt from 'jsonwebtoken';
import * as z from 'zod';
import type { ReceiptVerifier } from '../credits/verifiers';
import { privateKeySchema } from './private-key';
import { createStatusError, sendStoreRequest, type StoreResponse } from './store-request';

const API_NAME = 'Google Play Developer API';
const TOKEN_API_NAME = 'Google OAuth token endpoint';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** Indexed by `purchaseState`. Google calls a refunded purchase canceled. */
const PURCHASE_STATES = ['purchased', 'refunded', 'pending'] as const;
const TEST_PURCHASE_TYPE = 0;
/** One URL path segment that cannot be "." or "..". */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;

export const GOOGLE_PLAY_URLS = {
  token: 'https://oauth2.googleapis.com/token',
  api: 'https://androidpublisher.googleapis.com',
};

export const googlePlaySettingsSchema = z.object({
  packageName: z.string().min(1),
  /** `client_email` and `private_key` of the service account's key file. */
  clientEmail: z.email(),
  privateKey: privateKeySchema,
  sandboxUserIds: z.array(z.string()).default([]),
});
type GooglePlaySettings = z.infer<typeof googlePlaySettingsSchema>;

const tokenResponseSchema = z.object({ access_token: z.string() });
const errorResponseSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});
const purchaseSchema = z.object({
  purchaseState: z.literal([0, 1, 2]),
  /** Absent for an ordinary paid purchase. */
  purchaseType: z.int().optional(),
  productId: z.string().optional(),
  quantity: z.int().positive().default(1),
  obfuscatedExternalAccountId: z.string().optional(),
});

/** The JWT bearer grant. google-auth-library is not used because its token endpoint is fixed. */
async function requestAccessToken(settings: GooglePlaySettings, tokenUrl: string) {
  const assertion = jwt.sign({ scope: SCOPE }, settings.privateKey, {
    algorithm: 'RS256',
    issuer: settings.clientEmail,
    audience: tokenUrl,
    expiresIn: '5m',
  });
  const response = await sendStoreRequest(TOKEN_API_NAME, {
    method: 'POST',
    url: tokenUrl,
    data: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  if (response.status !== 200) throw createStatusError(TOKEN_API_NAME, response);
  return tokenResponseSchema.parse(response.data).access_token;
}

/** A 404 can also mean a wrong `packageName`, which is the server's fault and must be logged. */
function isUnknownPurchase({ status, data }: StoreResponse): boolean {
  const reason = errorResponseSchema.safeParse(data).data?.error.errors[0]?.reason;
  return status === 400 || status === 410 || reason === 'purchaseTokenNotFound';
}

export function createGooglePlayVerifier(
  settings: GooglePlaySettings,
  urls: typeof GOOGLE_PLAY_URLS,
): ReceiptVerifier {
  const applicationUrl = `${urls.api}/androidpublisher/v3/applications/${settings.packageName}`;
  return {
    sandboxUserIds: settings.sandboxUserIds,
    async getPurchase({ productId, receipt }) {
      if (!PURCHASE_TOKEN_PATTERN.test(receipt)) return null;
      const response = await sendStoreRequest(API_NAME, {
        url: `${applicationUrl}/purchases/products/${productId}/tokens/${receipt}`,
        headers: { Authorization: `Bearer ${await requestAccessToken(settings, urls.token)}` },
      });
      if (isUnknownPurchase(response)) return null;
      if (response.status !== 200) throw createStatusError(API_NAME, response);

      const purchase = purchaseSchema.parse(response.data);
      return {
        // Not `orderId`, which some purchases lack.
        transactionId: receipt,
        // The field is optional. Without it, the answer is about the product in the URL.
        productId: purchase.productId ?? productId,
        quantity: purchase.quantity,
        accountToken: purchase.obfuscatedExternalAccountId ?? null,
        state: PURCHASE_STATES[purchase.purchaseState],
        isSandbox: purchase.purchaseType === TEST_PURCHASE_TYPE,
      };
    },
  };
}
