import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { CELL_CODES, type CellCode } from '@cytally/domain';
import { WaveFile } from 'wavefile';
import type { SoundName } from '@/services/sound-service';

interface Note {
  startMs: number;
  durationMs: number;
  frequencyHz: number;
  /** The relative amplitude of the fundamental and of each harmonic above it. */
  harmonics: number[];
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../../apps/mobile/assets/sounds');
const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 0.7 * 0x7fff;
const ATTACK_MS = 2;

const SOFT_TIMBRE = [1, 0.25];
const BELL_TIMBRE = [1, 0.4, 0.15];
// A phone's speaker cannot play a low fundamental, so the buzz is carried by its harmonics.
const BUZZ_TIMBRE = [0.6, 0.5, 1, 0.5, 0.8, 0.3, 0.6, 0.2, 0.4];

/** Shorter than 100 ms, so that 10 cells a second are each heard whole. */
const PITCH_DURATION_MS = 80;
const LOWEST_PITCH_HZ = 392;

/**
 * Whole tones above the lowest pitch. Cells on neighboring tiles, in any arrangement, or on
 * neighboring default keys are at least two whole tones apart.
 */
const PITCH_STEPS: Record<CellCode, number> = {
  band: 0,
  reactive_lymphocyte: 1,
  proerythroblast: 2,
  monocyte: 3,
  segmented_neutrophil: 4,
  plasma_cell: 5,
  nrbc: 6,
  orthochromatic_normoblast: 7,
  basophilic_normoblast: 8,
  blast: 9,
  megakaryocyte: 10,
  polychromatic_normoblast: 11,
  myelocyte: 12,
  lymphocyte: 13,
  basophil: 14,
  metamyelocyte: 15,
  promyelocyte: 16,
  eosinophil: 17,
};

function createMelody(
  frequenciesHz: number[],
  {
    intervalMs = 0,
    durationMs,
    harmonics,
  }: { intervalMs?: number } & Pick<Note, 'durationMs' | 'harmonics'>,
): Note[] {
  return frequenciesHz.map((frequencyHz, index) => ({
    startMs: index * intervalMs,
    durationMs,
    frequencyHz,
    harmonics,
  }));
}

// prettier-ignore
const SIGNAL_NOTES: Record<Exclude<SoundName, CellCode>, Note[]> = {
  click:         createMelody([1400, 2300],            { durationMs: 28, harmonics: [1] }),
  undone:        createMelody([880, 587],              { intervalMs: 60,  durationMs: 70,  harmonics: SOFT_TIMBRE }),
  rejected:      createMelody([165, 156],              { intervalMs: 120, durationMs: 130, harmonics: BUZZ_TIMBRE }),
  hundred:       createMelody([1047, 1568],            { intervalMs: 90,  durationMs: 260, harmonics: BELL_TIMBRE }),
  target:        createMelody([784, 1047, 1319, 1568], { intervalMs: 130, durationMs: 800, harmonics: BELL_TIMBRE }),
  voice_started: createMelody([523, 659, 784],         { intervalMs: 50,  durationMs: 80,  harmonics: SOFT_TIMBRE }),
  voice_stopped: createMelody([784, 622, 392],         { intervalMs: 150, durationMs: 240, harmonics: SOFT_TIMBRE }),
};

function getNoteAmplitude({ startMs, durationMs, frequencyHz, harmonics }: Note, timeMs: number) {
  const elapsedMs = timeMs - startMs;
  if (elapsedMs < 0 || elapsedMs >= durationMs) return 0;
  const envelope = Math.min(elapsedMs / ATTACK_MS, 1) * (1 - elapsedMs / durationMs) ** 2;
  const phase = (2 * Math.PI * frequencyHz * elapsedMs) / 1000;
  return (
    envelope *
    harmonics.reduce((sum, weight, index) => sum + weight * Math.sin(phase * (index + 1)), 0)
  );
}

function renderSamples(notes: Note[]): number[] {
  const durationMs = Math.max(...notes.map((note) => note.startMs + note.durationMs));
  const sampleCount = Math.ceil((durationMs * SAMPLE_RATE_HZ) / 1000);
  const amplitudes = Array.from({ length: sampleCount }, (_, index) =>
    notes.reduce((sum, note) => sum + getNoteAmplitude(note, (index * 1000) / SAMPLE_RATE_HZ), 0),
  );
  const peak = Math.max(...amplitudes.map(Math.abs));
  return amplitudes.map((amplitude) => Math.round((amplitude / peak) * PEAK_AMPLITUDE));
}

function writeSound(name: string, notes: Note[]) {
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', renderSamples(notes));
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), waveFile.toBuffer());
  console.log(`${name}.wav`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, notes] of Object.entries(SIGNAL_NOTES)) writeSound(name, notes);
for (const cellCode of CELL_CODES) {
  const frequencyHz = LOWEST_PITCH_HZ * 2 ** (PITCH_STEPS[cellCode] / 6);
  writeSound(
    cellCode,
    createMelody([frequencyHz], { durationMs: PITCH_DURATION_MS, harmonics: SOFT_TIMBRE }),
  );
}
