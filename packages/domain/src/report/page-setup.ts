export type PaperSize = 'A4' | 'Letter';

export interface PageSetup {
  paperSize: PaperSize;
  /** iOS prints with WebKit, and Android with Chromium. */
  engine: 'webkit' | 'chromium';
}

/** In points (1/72 inch). */
export const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

/** In points. The left margin leaves room for a hole punch. */
export const PAGE_MARGINS = { top: 40, right: 42, bottom: 44, left: 54 } as const;

/** The regions whose paper size is US-Letter in the Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'Letter' : 'A4';
}
