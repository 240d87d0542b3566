import { TEXT_LIMITS, type Mode } from '@cytally/domain';

export interface PhraseCategory {
  label: string;
  /** Letters, spaces and hyphens only, because each is used as a regular expression. */
  phrases: readonly string[];
}

export const PHRASE_CATEGORIES: Record<Mode, readonly [PhraseCategory, ...PhraseCategory[]]> = {
  blood: [
    {
      label: 'White cells',
      phrases: [
        'Toxic granulation',
        'Döhle bodies',
        'Left shift',
        'Hypersegmentation',
        'Hypogranular neutrophils',
        'Smudge cells',
        'Auer rods',
      ],
    },
    {
      label: 'Red cells',
      phrases: [
        'Normocytic normochromic',
        'Anisocytosis',
        'Microcytosis',
        'Macrocytosis',
        'Hypochromia',
        'Polychromasia',
        'Schistocytes',
        'Spherocytes',
        'Target cells',
        'Teardrop cells',
        'Rouleaux',
      ],
    },
    {
      label: 'Platelets',
      phrases: [
        'Platelets adequate',
        'Platelets decreased',
        'Platelets increased',
        'Platelet clumps',
        'Giant platelets',
      ],
    },
  ],
  marrow: [
    {
      label: 'Aspirate',
      phrases: [
        'Adequate particles',
        'Few particles',
        'Aparticulate',
        'Hemodiluted',
        'Clotted',
        'Crush artifact',
        'Touch imprint',
      ],
    },
    {
      label: 'Cellularity',
      phrases: [
        'Normocellular',
        'Hypercellular',
        'Hypocellular',
        'Megakaryocytes adequate',
        'Megakaryocytes increased',
        'Megakaryocytes decreased',
      ],
    },
    {
      label: 'Dysplasia',
      phrases: [
        'No significant dysplasia',
        'Dyserythropoiesis',
        'Dysgranulopoiesis',
        'Dysmegakaryopoiesis',
        'Megaloblastic change',
        'Pseudo-Pelger forms',
        'Micromegakaryocytes',
        'Auer rods',
      ],
    },
  ],
};

/** The start of the text, of a line or of a sentence. */
const SENTENCE_START = '(^|\\n *|[.!?] +)';

/** Matches `phrase` only as a whole sentence, so "No Auer rods." does not hold "Auer rods". */
function createSentencePattern(phrase: string): RegExp {
  return new RegExp(`${SENTENCE_START}${phrase}\\.(?: |(?=\\n)|$)`);
}

export function hasPhrase(notes: string, phrase: string): boolean {
  return createSentencePattern(phrase).test(notes);
}

/** An unfinished sentence stays as typed, and the phrase starts a new line. */
function getSeparator(notes: string): string {
  if (new RegExp(`${SENTENCE_START}$`).test(notes)) return '';
  return /[.!?]$/.test(notes) ? ' ' : '\n';
}

/** Appends `phrase` as a sentence. Returns null when the result would exceed the length limit. */
export function appendPhrase(notes: string, phrase: string): string | null {
  const extendedNotes = `${notes}${getSeparator(notes)}${phrase}.`;
  return extendedNotes.length <= TEXT_LIMITS.notes ? extendedNotes : null;
}

export function removePhrase(notes: string, phrase: string): string {
  return notes.replace(createSentencePattern(phrase), '$1');
}
