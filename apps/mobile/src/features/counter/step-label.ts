import type { CountStep, Panel } from '@cytally/domain';
import { getShortCellLabel } from './layout/tile-metrics';

export function getStepLabel(step: CountStep, panel: Panel): string {
  const label = getShortCellLabel(step.cellCode, panel);
  if (step.type === 'add') return label;
  return step.type === 'subtract' ? `−1 ${label}` : `→ ${label}`;
}
