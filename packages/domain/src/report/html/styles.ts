import { PAGE_MARGINS, type PageSetup } from '../page-setup';
import { quoteCssString, type Markup } from './markup';

const FONT_FAMILY = '"Helvetica Neue", Roboto, Helvetica, Arial, sans-serif';

/**
 * Every length is in rem, and 1 rem prints as 10 pt. Chromium prints a CSS pixel as 0.75 pt and
 * WebKit as 0.8 pt (its minimum shrink factor of 1.25), so the root size differs by engine.
 */
const ROOT_FONT_SIZES_PX = { chromium: 10 / 0.75, webkit: 10 / 0.8 };

// Weight, rules and labels carry every distinction, so that nothing is lost in grayscale.
const DOCUMENT_RULES = `
:root { --ink: #0F172A; --muted: #475569; --rule: #CBD2DA; --tint: #F1F3F5; --accent: #0C6B61; }
.myeloid { --series: #A888D0; } .erythroid { --series: #DC8499; } .other { --series: #86A3DB; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 0.9rem/1.25rem ${FONT_FAMILY}; font-variant-numeric: tabular-nums; color: var(--ink); }
h2, dt, thead th { font-size: 0.75rem; font-weight: 400; color: var(--muted); }
h2 { margin-bottom: 0.3rem; font-weight: 700; letter-spacing: 0.05em; text-transform: uppercase; color: var(--accent); }
h2, h3 { break-after: avoid; }
h3 { margin-top: 0.5rem; font-size: inherit; }
section { margin-top: 1.1rem; }
.verbatim { white-space: pre-wrap; overflow-wrap: anywhere; unicode-bidi: plaintext; }

header { display: flex; justify-content: space-between; align-items: baseline; padding-bottom: 0.6rem; border-bottom: 0.15rem solid var(--accent); }
h1 { font-size: 1.8rem; line-height: 2.2rem; letter-spacing: -0.01em; }
.brand { font-size: 1.2rem; font-weight: 700; color: var(--accent); }
.identity { display: flex; flex-wrap: wrap; align-items: center; gap: 0.3rem 0.8rem; margin-top: 0.9rem; }
.label { margin-right: auto; font-size: 1.4rem; line-height: 1.8rem; font-weight: 700; }
.mark { padding: 0.15rem 0.6rem; border: 0.1rem solid var(--ink); border-radius: 0.3rem; font-size: 0.8rem; font-weight: 700; }
.details { display: flex; gap: 2.2rem; margin-top: 0.5rem; }
.details div { flex: none; max-width: 15rem; }
.details div:last-child { margin-left: auto; text-align: right; }

.figures { display: flex; margin-top: 1rem; padding: 0.6rem 0; border-radius: 0.4rem; background: var(--tint); }
.figures div { flex: 1; padding: 0 1rem; white-space: nowrap; }
.figures div + div { border-left: 0.05rem solid var(--rule); }
.figures .value { font-size: 1.6rem; line-height: 1.9rem; font-weight: 700; }
.figures .caption { font-size: 0.75rem; line-height: 1rem; color: var(--muted); }

.results { display: flex; gap: 2rem; break-inside: avoid; }
table { flex: 1; border-collapse: collapse; }
th, td { height: 2rem; padding: 0 0.5rem; border-bottom: 0.05rem solid var(--rule); text-align: right; font-weight: 400; white-space: nowrap; }
.marrow th, .marrow td { height: 1.42rem; }
th:first-child { text-align: left; }
thead th { border-bottom: 0.1rem solid var(--ink); }
td.percent, .group th, .group td.count, tfoot th, tfoot td { font-weight: 700; }
td.interval { color: var(--muted); }
.group { background: var(--tint); }
.marrow .cell th { padding-left: 1.2rem; }
tfoot th, tfoot td { border-top: 0.1rem solid var(--ink); border-bottom: 0; }
.notice { margin-top: 0.7rem; padding-left: 0.7rem; border-left: 0.25rem solid var(--ink); font-weight: 700; font-size: 0.85rem; }

.plot { width: 36%; padding: 0 1.2rem 0 2rem; }
.track { position: relative; height: 1.95rem; }
.track > *, .column .stack > * { position: absolute; }
.track .gridline { top: 0; bottom: 0; border-left: 0.05rem solid var(--rule); }
.track .tick { top: 0.35rem; transform: translateX(-50%); }
.track .bar { top: 0.4rem; bottom: 0.4rem; left: 0; background: #6CCFC4; }
.track .whisker { top: 0.7rem; bottom: 0.7rem; border: solid var(--ink); border-width: 0 0.075rem; }
.whisker::after { content: ""; position: absolute; border: 0 solid var(--ink); }
.track .whisker::after { top: 50%; left: 0; width: 100%; margin-top: -0.0375rem; border-top-width: 0.075rem; }

.charts { display: flex; flex-direction: column; justify-content: space-between; width: 21rem; }
figcaption { font-size: 0.8rem; line-height: 1.42rem; font-weight: 700; }
.columns { display: flex; }
.column { flex: 1; min-width: 0; text-align: center; font-size: 0.7rem; line-height: 1rem; }
.column .stack { position: relative; height: 5.1rem; margin-top: 1.1rem; border-bottom: 0.075rem solid var(--ink); }
.column .bar { bottom: 0; left: 50%; width: 2rem; margin-left: -1rem; background: var(--series); }
.column .whisker { left: 50%; width: 0.6rem; margin-left: -0.3rem; border: solid var(--ink); border-width: 0.075rem 0; }
.column .whisker::after { top: 0; left: 50%; height: 100%; margin-left: -0.0375rem; border-left-width: 0.075rem; }
.column .percent { width: 100%; }
.column .name { padding-top: 0.2rem; color: var(--muted); white-space: nowrap; }

.insight { padding-left: 0.9rem; border-left: 0.1rem dashed var(--muted); }
.insight .caveats { font-size: 0.8rem; line-height: 1.1rem; font-style: italic; }
.insight ul { padding-left: 1.2rem; }

footer { margin-top: 1.1rem; break-inside: avoid; }
.method, .closing { font-size: 0.7rem; line-height: 0.92rem; color: var(--muted); }
.method { padding-left: 1rem; }
.method li + li { margin-top: 0.1rem; }
.signatures { display: flex; gap: 2rem; margin-top: 3rem; font-size: 0.75rem; color: var(--muted); }
.signatures div { flex: 2; padding-top: 0.15rem; border-top: 0.075rem solid var(--ink); }
.signatures div:last-child { flex: 1; }
.closing { margin-top: 0.6rem; }
`;

/** WebKit takes the page size and margins from the print call, and has no margin boxes. */
function renderPageRule({ paperSize, engine }: PageSetup, runningFooter: string): string {
  if (engine === 'webkit') return '';
  const { top, right, bottom, left } = PAGE_MARGINS;
  const footerStyle = `font: 7pt ${FONT_FAMILY}; color: #475569; vertical-align: top; padding-top: 10pt;`;
  return `
@page {
  size: ${paperSize};
  margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
  @bottom-left { content: ${quoteCssString(runningFooter)}; ${footerStyle} }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); ${footerStyle} }
}`;
}

export function renderStyleSheet(pageSetup: PageSetup, runningFooter: string): Markup {
  const rootRule = `html { font-size: ${ROOT_FONT_SIZES_PX[pageSetup.engine]}px; }`;
  return { source: rootRule + renderPageRule(pageSetup, runningFooter) + DOCUMENT_RULES };
}
