import type { CellCode } from '../catalog/cell-types';

export type InputSource = 'tap' | 'key' | 'voice';

/** A move is a `subtract` followed by a `moveIn`. Each `undo…` event reverses one earlier event. */
type EventKind = 'add' | 'subtract' | 'moveIn' | 'undoAdd' | 'undoSubtract';

export interface CountEvent {
  kind: EventKind;
  cellCode: CellCode;
  source: InputSource;
  /** Milliseconds since the Unix epoch. */
  at: number;
}

export const EVENT_DELTAS: Record<EventKind, 1 | -1> = {
  add: 1,
  subtract: -1,
  moveIn: 1,
  undoAdd: -1,
  undoSubtract: 1,
};

export const MAX_EVENT_COUNT = 20_000;

/** Three symbols, then a sign and nine base-36 digits at most. */
export const MAX_EVENT_LOG_LENGTH = MAX_EVENT_COUNT * 13;

// Stored format: changing a symbol needs a schema migration.
// prettier-ignore
const CELL_SYMBOLS: Record<CellCode, string> = {
  blast: 'A', promyelocyte: 'B', myelocyte: 'C', metamyelocyte: 'D', band: 'E',
  segmented_neutrophil: 'F', lymphocyte: 'G', reactive_lymphocyte: 'H', plasma_cell: 'I',
  monocyte: 'J', eosinophil: 'K', basophil: 'L', nrbc: 'M', proerythroblast: 'N',
  basophilic_normoblast: 'O', polychromatic_normoblast: 'P', orthochromatic_normoblast: 'Q',
  megakaryocyte: 'R',
};
const KIND_SYMBOLS: Record<EventKind, string> = {
  add: '+',
  subtract: '-',
  moveIn: '>',
  undoAdd: '~',
  undoSubtract: '^',
};
const SOURCE_SYMBOLS: Record<InputSource, string> = { tap: 't', key: 'k', voice: 'v' };

const EVENT_PATTERN = /[A-R][-+>~^][tkv]-?[0-9a-z]{1,9}/g;

const CELLS_BY_SYMBOL = invertSymbols(CELL_SYMBOLS);
const KINDS_BY_SYMBOL = invertSymbols(KIND_SYMBOLS);
const SOURCES_BY_SYMBOL = invertSymbols(SOURCE_SYMBOLS);

function invertSymbols<Name extends string>(symbols: Record<Name, string>): Map<string, Name> {
  const names = Object.keys(symbols) as Name[];
  return new Map(names.map((name) => [symbols[name], name]));
}

/** Encodes cell, kind, source and the base-36 milliseconds since `previousAt`, such as `F+trs`. */
export function encodeEvent(event: CountEvent, previousAt: number): string {
  const symbols =
    CELL_SYMBOLS[event.cellCode] + KIND_SYMBOLS[event.kind] + SOURCE_SYMBOLS[event.source];
  return symbols + (event.at - previousAt).toString(36);
}

export function isValidEventLog(eventLog: string): boolean {
  return eventLog.replace(EVENT_PATTERN, '') === '';
}

export function decodeEventLog(eventLog: string): CountEvent[] {
  let at = 0;
  return (eventLog.match(EVENT_PATTERN) ?? []).map((token) => {
    const cellCode = CELLS_BY_SYMBOL.get(token.charAt(0));
    const kind = KINDS_BY_SYMBOL.get(token.charAt(1));
    const source = SOURCES_BY_SYMBOL.get(token.charAt(2));
    if (!cellCode || !kind || !source) throw new Error(`Unknown symbol in event token "${token}"`);
    at += parseInt(token.slice(3), 36);
    return { kind, cellCode, source, at };
  });
}
