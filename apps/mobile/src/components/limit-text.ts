const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

/**
 * Cuts `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. An input method
 * can exceed a field's `maxLength` while it composes, and a longer value fails the draft schema.
 */
export function limitText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE_PATTERN, '');
}
