/** Joins `details` with dots. No-break spaces let the line wrap only between two of them. */
export function formatDetails(details: readonly string[]): string {
  return details.map((detail) => detail.replaceAll(' ', '\u00A0')).join(' · ');
}
