const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Lowercases `text` and removes its accents. */
export function normalizeText(text: string): string {
  return text.toLowerCase().normalize('NFKD').replace(COMBINING_MARK_PATTERN, '');
}
