import { CELL_TYPES, type CellCode, type CountStep, type Panel } from '@cytally/domain';
import { getFittedFontSize, type TextFrame } from './layout/tile-layout';

/** Under a marrow series' heading, the stage alone names the cell. */
function getFullLabel(cellCode: CellCode, panel: Panel): string {
  const { label } = CELL_TYPES[cellCode];
  return panel === 'marrow' ? label.replace(/ (neutrophil|normoblast)$/, '') : label;
}

function getShortLabel(cellCode: CellCode, panel: Panel): string {
  const isMarrowNeutrophil = panel === 'marrow' && cellCode === 'segmented_neutrophil';
  return isMarrowNeutrophil ? getFullLabel(cellCode, panel) : CELL_TYPES[cellCode].shortLabel;
}

/** The full name where it fits `frame`, and the short one otherwise. */
export function getTileLabel(cellCode: CellCode, panel: Panel, frame: TextFrame): string {
  const label = getFullLabel(cellCode, panel);
  const isFitting = getFittedFontSize(label.length, frame) === frame.fontSize;
  return isFitting ? label : getShortLabel(cellCode, panel);
}

export function getStepLabel(step: CountStep, panel: Panel): string {
  const label = getShortLabel(step.cellCode, panel);
  if (step.type === 'add') return label;
  return step.type === 'subtract' ? `−1 ${label}` : `→ ${label}`;
}
