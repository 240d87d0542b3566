import { request, type GaxiosOptions } from 'gaxios';

/** Two requests in a row fit in the 60 s of `verifyPurchase`. */
const TIMEOUT_MS = 15_000;

export interface StoreResponse {
  status: number;
  data: unknown;
}

/** Resolves for any HTTP status. Its error omits the URL, which contains the receipt. */
export async function sendStoreRequest(
  apiName: string,
  options: GaxiosOptions,
): Promise<StoreResponse> {
  try {
    return await request({
      ...options,
      timeout: TIMEOUT_MS,
      validateStatus: () => true,
      fetchImplementation: fetch,
    });
  } catch {
    throw new Error(`The connection to the ${apiName} failed or timed out after ${TIMEOUT_MS} ms`);
  }
}

export function createStatusError(apiName: string, { status }: StoreResponse): Error {
  return new Error(`The ${apiName} answered HTTP ${status}`);
}
