import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import * as z from 'zod';

/** A client treats an error with `details.reason` as final, and any other as an unknown outcome. */
export function createRefusal(
  code: FunctionsErrorCode,
  reason: string,
  message: string,
  extraDetails: object = {},
): HttpsError {
  return new HttpsError(code, message, { ...extraDetails, reason });
}

export function parseRequest<Request>(schema: z.ZodType<Request>, data: unknown): Request {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw createRefusal('invalid-argument', 'invalid_request', z.prettifyError(result.error));
}
