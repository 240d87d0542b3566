import * as logger from 'firebase-functions/logger';
import * as z from 'zod';

/** A deployment needs a value for every secret, so this one stands for "not configured". */
const DISABLED_VALUE = 'none';

interface Secret {
  name: string;
  value(): string;
}

/**
 * Reads the JSON settings of an optional service. Invalid settings turn off only that service,
 * and the log names the field without quoting the secret.
 */
export function readOptionalSettings<Settings>(
  secret: Secret,
  schema: z.ZodType<Settings>,
): Settings | null {
  const text = secret.value().trim();
  if (text === DISABLED_VALUE) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : 'Malformed JSON';
    logger.error(`${secret.name} must be "${DISABLED_VALUE}" or valid settings`, { cause });
    return null;
  }
}
