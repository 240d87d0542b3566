import {
  CELL_TYPES,
  formatInterval,
  formatPercent,
  formatRate,
  formatTwoDecimals,
  getPercent,
  SPECIMEN_LABELS,
  type CellCode,
  type InsightInput,
  type InsightSections,
  type Mode,
} from '@cytally/domain';

interface Pattern {
  subject: string;
  cellCodes: CellCode[];
  /** The percentage from which the pattern is mentioned. Invented for the fake; not a reference range. */
  minimumPercent: Partial<Record<Mode, number>>;
  possibilities: string;
  followUp: string;
}

const PATTERNS: Pattern[] = [
  {
    subject: 'Blasts',
    cellCodes: ['blast'],
    minimumPercent: { blood: 0.1, marrow: 3 },
    possibilities: 'a hematologic neoplasm, marrow recovery or growth factor therapy',
    followUp: 'Consider prompt hematopathology review, with flow cytometry for blast lineage.',
  },
  {
    subject: 'Plasma cells',
    cellCodes: ['plasma_cell'],
    minimumPercent: { blood: 1, marrow: 4 },
    possibilities: 'reactive plasmacytosis or a plasma cell neoplasm',
    followUp: 'A count cannot show clonality. Consider protein studies and flow cytometry.',
  },
  {
    subject: 'Bands and earlier granulocytes',
    cellCodes: ['band', 'metamyelocyte', 'myelocyte', 'promyelocyte'],
    minimumPercent: { blood: 10 },
    possibilities: 'infection, inflammation, marrow stress or a myeloid neoplasm',
    followUp: 'Review the smear for toxic granulation, Döhle bodies and dysplasia.',
  },
  {
    subject: 'Lymphocytes',
    cellCodes: ['lymphocyte', 'reactive_lymphocyte'],
    minimumPercent: { blood: 45, marrow: 25 },
    possibilities: 'viral infection, early childhood or a lymphoproliferative disorder',
    followUp: 'Check whether the lymphocytes look varied or monotonous.',
  },
  {
    subject: 'Eosinophils',
    cellCodes: ['eosinophil'],
    minimumPercent: { blood: 7, marrow: 7 },
    possibilities: 'allergy, a drug reaction or parasitic infection',
    followUp: 'Correlate with the medication, allergy and travel history.',
  },
  {
    subject: 'Monocytes',
    cellCodes: ['monocyte'],
    minimumPercent: { blood: 12, marrow: 8 },
    possibilities: 'chronic inflammation, marrow recovery or a myelomonocytic neoplasm',
    followUp: 'Compare with earlier counts to see whether the monocyte proportion persists.',
  },
];

const CORRELATION_FOLLOW_UPS: Record<Mode, string> = {
  blood: 'Correlate with the WBC, since percentages do not show absolute changes.',
  marrow: 'Correlate with cellularity and megakaryocyte adequacy on the biopsy.',
};

function buildSummary({ mode, total, cells, nrbc, marrow }: InsightInput): string {
  const largest = cells.reduce((first, second) => (second.count > first.count ? second : first));
  return [
    'This is a fake answer from the development model, not for clinical use.',
    `${SPECIMEN_LABELS[mode]}, ${total} cells.`,
    `The most frequent cell is the ${CELL_TYPES[largest.cellCode].label.toLowerCase()}, at`,
    `${formatPercent(largest.percent)} (95% CI ${formatInterval(largest.interval)}).`,
    marrow
      ? `The M:E ratio is ${formatTwoDecimals(marrow.meRatio)}.`
      : `NRBC: ${formatRate(nrbc.rate)} per 100 WBC.`,
  ].join(' ');
}

export function buildFakeAnswer(input: InsightInput): InsightSections {
  const findings = PATTERNS.flatMap((pattern) => {
    const count = input.cells
      .filter(({ cellCode }) => pattern.cellCodes.includes(cellCode))
      .reduce((sum, cell) => sum + cell.count, 0);
    const percent = getPercent(count, input.total) ?? 0;
    return percent >= (pattern.minimumPercent[input.mode] ?? Infinity)
      ? { ...pattern, percent }
      : [];
  });
  const interpretations = findings.map(
    ({ subject, percent, possibilities }) =>
      `${subject} at ${formatPercent(percent)} may be seen with ${possibilities}.`,
  );
  return {
    summary: buildSummary(input),
    interpretations: [
      ...interpretations,
      'The proportions may read differently depending on age and history, which are unknown here.',
    ],
    followUps: [...findings.map(({ followUp }) => followUp), CORRELATION_FOLLOW_UPS[input.mode]],
  };
}
