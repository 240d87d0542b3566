import { getVocabulary, type CellCode } from '@cytally/domain';
import type { HeardPhrase, VoiceState, VoiceStatus } from './voice-state';

export interface VoiceBanner {
  title: string;
  detail?: string;
  tone: 'neutral' | 'accent' | 'warning';
}

// prettier-ignore
const STATUS_BANNERS: Record<VoiceStatus, VoiceBanner> = {
  off:                { tone: 'neutral', title: 'Voice off' },
  starting:           { tone: 'accent',  title: 'Starting…' },
  listening:          { tone: 'accent',  title: 'Listening' },
  denied:             { tone: 'neutral', title: 'No mic access', detail: 'Open Settings' },
  recognition_denied: { tone: 'neutral', title: 'Not allowed',   detail: 'Open Settings' },
  interrupted:        { tone: 'warning', title: 'Interrupted',   detail: 'Tap to resume' },
  language_missing:   { tone: 'warning', title: 'Voice off',     detail: 'Language missing' },
  offline:            { tone: 'warning', title: 'Voice off',     detail: 'No connection' },
  unavailable:        { tone: 'warning', title: 'Voice off',     detail: 'Not available' },
};

function quoteText(text: string): string {
  return `“${text}”`;
}

function getAmbiguityBanner(text: string, candidates: readonly CellCode[], locale: string) {
  const { cells, immatureForms } = getVocabulary(locale);
  const names = candidates.map((cellCode) => quoteText(cells[cellCode].names[0]));
  if (names.length > 2) return { title: 'Say the stage', detail: `such as ${names.at(-1)}` };
  if (names.length === 2) return { title: `Say ${names[0]}`, detail: `or ${names[1]}` };
  const isImmatureForm = immatureForms.some((form) => form.matureCellCode === candidates[0]);
  if (isImmatureForm) return { title: 'Pause between', detail: `or say ${names[0]}` };
  return { title: quoteText(text), detail: `say ${names[0]}` };
}

function getWarningTexts(heard: HeardPhrase, locale: string): Omit<VoiceBanner, 'tone'> {
  if (heard.type === 'revised') {
    const detail = heard.revisedText ? `may be ${quoteText(heard.revisedText)}` : 'may be wrong';
    return { title: `Check ${quoteText(heard.committedText)}`, detail };
  }
  if (heard.type === 'ambiguous') {
    return getAmbiguityBanner(heard.text, heard.candidates ?? [], locale);
  }
  const title = quoteText(heard.text);
  if (heard.type === 'not_on_panel') return { title, detail: 'not on this panel' };
  return { title, detail: heard.type === 'not_counted' ? 'not counted' : 'not recognized' };
}

export function getVoiceBanner({ status, heard }: VoiceState, locale: string): VoiceBanner {
  if (!heard) return STATUS_BANNERS[status];
  if (heard.type === 'accepted') return { tone: 'accent', title: quoteText(heard.text) };
  return { tone: 'warning', ...getWarningTexts(heard, locale) };
}
