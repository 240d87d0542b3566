import { randomUUID } from 'node:crypto';
import {
  applyStep,
  completeDraft,
  createDraft,
  EMPTY_TALLY,
  getNextAutoLabel,
  type CellCode,
  type CellCounts,
  type CountSetup,
  type SavedCase,
} from '@cytally/domain';

const HOUR_MS = 3_600_000;
const EVENT_INTERVAL_MS = 900;

interface Sample extends CountSetup {
  ageHours: number;
  counts: CellCounts;
  notes: string;
  wbcText?: string;
}

/** Invented counts, shaped like textbook patterns. None is from a patient. */
const SAMPLES: readonly Sample[] = [
  {
    ageHours: 1,
    identifier: 'DEMO-1048',
    specimenSource: 'Venous EDTA',
    panel: 'ext12',
    target: 200,
    wbcText: '18.4',
    notes: 'Toxic granulation and occasional Döhle bodies. Platelets adequate.',
    counts: {
      segmented_neutrophil: 128,
      band: 30,
      metamyelocyte: 8,
      myelocyte: 4,
      lymphocyte: 17,
      monocyte: 12,
      eosinophil: 1,
    },
  },
  {
    ageHours: 3,
    identifier: 'DEMO-M212',
    specimenSource: 'Posterior iliac crest aspirate',
    panel: 'marrow',
    target: 500,
    notes: 'Particulate, normocellular aspirate. Orderly trilineage maturation.',
    counts: {
      blast: 6,
      promyelocyte: 16,
      myelocyte: 58,
      metamyelocyte: 72,
      band: 70,
      segmented_neutrophil: 66,
      proerythroblast: 4,
      basophilic_normoblast: 10,
      polychromatic_normoblast: 72,
      orthochromatic_normoblast: 30,
      lymphocyte: 64,
      plasma_cell: 7,
      monocyte: 8,
      eosinophil: 16,
      basophil: 1,
      megakaryocyte: 5,
    },
  },
  {
    ageHours: 22,
    identifier: 'DEMO-1041',
    specimenSource: 'Venous EDTA',
    panel: 'ext12',
    target: 100,
    notes: 'Large blasts with fine chromatin and prominent nucleoli. No Auer rods seen.',
    counts: {
      blast: 18,
      promyelocyte: 2,
      myelocyte: 3,
      segmented_neutrophil: 24,
      band: 3,
      lymphocyte: 44,
      monocyte: 6,
      nrbc: 3,
    },
  },
  {
    ageHours: 27,
    identifier: 'DEMO-1037',
    specimenSource: 'Venous EDTA',
    panel: 'ext12',
    target: 100,
    wbcText: '12.6',
    notes: 'Pleomorphic reactive lymphocytes that indent around red cells.',
    counts: {
      segmented_neutrophil: 27,
      band: 2,
      lymphocyte: 41,
      reactive_lymphocyte: 22,
      monocyte: 7,
      eosinophil: 1,
    },
  },
  {
    ageHours: 75,
    identifier: 'DEMO-1019',
    specimenSource: 'Heel prick',
    panel: 'std6',
    target: 100,
    notes: 'Polychromasia. Macrocytosis in keeping with age.',
    counts: {
      segmented_neutrophil: 54,
      band: 6,
      lymphocyte: 29,
      monocyte: 8,
      eosinophil: 3,
      nrbc: 9,
    },
  },
  {
    ageHours: 170,
    specimenSource: 'Teaching slide',
    panel: 'std6',
    target: 100,
    wbcText: '6.8',
    notes: '',
    counts: {
      segmented_neutrophil: 58,
      band: 2,
      lymphocyte: 30,
      monocyte: 6,
      eosinophil: 3,
      basophil: 1,
    },
  },
];

/** Spreads each cell type evenly through the log, so that undo on a resumed case looks real. */
function buildEventLog(counts: CellCounts, startedAt: number): string {
  const cells = (Object.entries(counts) as [CellCode, number][])
    .flatMap(([cellCode, count]) =>
      Array.from({ length: count }, (_, index) => ({ cellCode, position: (index + 0.5) / count })),
    )
    .sort((first, second) => first.position - second.position);
  let tally = EMPTY_TALLY;
  for (const [index, { cellCode }] of cells.entries()) {
    const origin = { source: 'tap', at: startedAt + index * EVENT_INTERVAL_MS } as const;
    tally = applyStep(tally, { type: 'add', cellCode }, origin) ?? tally;
  }
  return tally.eventLog;
}

export function buildSampleCases(now: number): SavedCase[] {
  const autoLabels: string[] = [];
  return SAMPLES.map(({ ageHours, counts, notes, wbcText = '', ...setup }) => {
    const completedAt = now - ageHours * HOUR_MS;
    const createdAt = completedAt - HOUR_MS / 4;
    const autoLabel = getNextAutoLabel(completedAt, autoLabels);
    autoLabels.push(autoLabel);
    const draft = createDraft(setup, { id: randomUUID(), ownerId: null, createdAt });
    const eventLog = buildEventLog(counts, createdAt);
    return completeDraft({ ...draft, notes, wbcText, eventLog }, { now: completedAt, autoLabel });
  });
}
