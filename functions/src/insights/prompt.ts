import {
  CELL_TYPES,
  METHOD_NOTES,
  PANEL_CELLS,
  THRESHOLDS,
  type InsightInput,
  type Mode,
} from '@cytally/domain';

const SPECIMEN_NAMES: Record<Mode, string> = {
  blood: 'peripheral blood smear',
  marrow: 'bone marrow aspirate',
};

const SPECIMEN_NOTES: Record<Mode, string[]> = {
  blood: [
    `${METHOD_NOTES.bloodNrbc} That value is nrbc.rate.`,
    'The WBC is unknown, so every finding is relative. A high percentage of one cell type may reflect a fall in another. Never infer an absolute increase or decrease.',
    'Red cell and platelet counts and morphology are unknown.',
  ],
  marrow: [
    `${METHOD_NOTES.marrowNrbc} That value is nrbc.rate.`,
    `${METHOD_NOTES.meRatio} That value is marrow.meRatio. ${METHOD_NOTES.icshMeRatio} That value is marrow.icshMeRatio. Both are null without erythroid cells. Say which ratio you quote.`,
    'marrow.megakaryocyteCount is the number seen during the count. Megakaryocyte adequacy is judged at low power or on the biopsy and is unknown: never infer it from this number, even 0.',
    'Cellularity and aspirate quality are unknown. A hemodiluted or patchy aspirate understates blasts and plasma cells. An M:E ratio alone cannot tell an increase in one series from a decrease in the other.',
  ],
};

const SHARED_UNKNOWNS = [
  "The patient's age, sex, history, medication and other results are unknown. Expected values depend on age and laboratory: quote no reference range, and say when a finding would read differently in a child.",
  'Blast lineage is unknown. Do not call blasts myeloid or lymphoid.',
  'Morphology, dysplasia and clonality cannot be read from a count.',
];

const RULES = [
  'Neither state nor exclude a diagnosis, and never call the specimen normal. Offer possibilities, in wording such as "may be seen in".',
  'Use only the numbers given. Where an interval changes the reading, quote it. A count of 0 does not show that a cell type is absent.',
  'Acute leukemia can present with under 20% blasts, so a lower percentage is no reassurance.',
  'If a finding could need same-day attention, such as circulating blasts or an excess of promyelocytes, put it first and suggest prompt review by a hematologist or hematopathologist.',
  'Recommend no treatment. Cite no literature.',
  'If nothing stands out, say so briefly. Do not invent findings to fill a section.',
];

const ANSWER_FORMAT = [
  'summary: two to four sentences with the specimen, the number of cells and the main findings.',
  'interpretations: one to five possibilities, each tied to a finding, the most clinically important first. Include reactive and technical explanations where they apply.',
  'followUps: one to five considerations for the reader, such as smear review, correlation with the blood count and history, a longer count or ancillary studies.',
  'Write plain English text without Markdown, one or two sentences an item. Add no disclaimer: the app shows one.',
];

function describeUnassessedCells({ mode, cells }: InsightInput): string {
  const labels = PANEL_CELLS[mode === 'blood' ? 'ext12' : 'marrow']
    .filter((code) => CELL_TYPES[code].countsInTotal)
    .filter((code) => !cells.some(({ cellCode }) => cellCode === code))
    .map((code) => CELL_TYPES[code].label.toLowerCase());
  const examples = labels.length > 0 ? `, including: ${labels.join(', ')}` : '';
  return `Any cell type that is not in the data was not assessed${examples}. Not assessed does not mean absent.`;
}

function describeThresholds(mode: Mode): string {
  const { blast, plasma_cell: plasmaCell } = THRESHOLDS[mode];
  const formatList = (thresholds: readonly number[]) => `${thresholds.join('%, ')}%`;
  return `Classifications use thresholds for this specimen at ${formatList(blast)} for blasts and ${formatList(plasmaCell)} for plasma cells. If such cells were counted and their interval includes a threshold, say that this count cannot place them on either side of it.`;
}

function formatSection(heading: string, items: string[]): string {
  return [`${heading}:`, ...items.map((item) => `- ${item}`)].join('\n');
}

/** The system message. Beyond fixed text, it holds only what `input` already says. */
export function buildInstructions(input: InsightInput): string {
  return [
    'You support a qualified laboratory professional who has performed a manual differential count. Your answer is decision support; the reader makes every judgment.',
    formatSection('The data', [
      `The user message is JSON for a count of ${input.total} cells on a ${SPECIMEN_NAMES[input.mode]}.`,
      `Each entry has a count, a percentage of the total and a 95% CI in percent (interval). ${METHOD_NOTES.interval}`,
      describeUnassessedCells(input),
      describeThresholds(input.mode),
    ]),
    formatSection('Limits', [...SPECIMEN_NOTES[input.mode], ...SHARED_UNKNOWNS]),
    formatSection('Rules', RULES),
    formatSection('Answer with one JSON object', ANSWER_FORMAT),
  ].join('\n\n');
}
