import type { CellCode } from '@cytally/domain';
import { MORPHOLOGY } from './morphology';

/** The red cell fills its bitmap. */
const RED_CELL_DIAMETER_UM = 7.5;

/** The share of its bitmap's width that each cell body fills. Update it when a drawing changes. */
// prettier-ignore
const BODY_FRACTIONS: Record<CellCode, number> = {
  blast: 0.89, promyelocyte: 0.95, myelocyte: 0.86, metamyelocyte: 0.83, band: 0.8,
  segmented_neutrophil: 0.81, lymphocyte: 0.65, reactive_lymphocyte: 0.87, plasma_cell: 0.78,
  monocyte: 0.9, eosinophil: 0.85, basophil: 0.77, nrbc: 0.57, proerythroblast: 0.91,
  basophilic_normoblast: 0.77, polychromatic_normoblast: 0.67, orthochromatic_normoblast: 0.57,
  megakaryocyte: 0.89,
};

interface ArtworkSizes {
  cellSize: number;
  redCellSize: number;
}

/**
 * The bitmap sizes in points that draw a cell of mid-range diameter and a red cell at
 * `pointsPerMicrometer`. Both shrink together when the cell's bitmap would exceed `maxSize`.
 */
export function getArtworkSizes(
  cellCode: CellCode,
  pointsPerMicrometer: number,
  maxSize: number,
): ArtworkSizes {
  const [minDiameter, maxDiameter] = MORPHOLOGY[cellCode].diameter;
  const bitmapWidthUm = (minDiameter + maxDiameter) / 2 / BODY_FRACTIONS[cellCode];
  const scale = Math.min(pointsPerMicrometer, maxSize / bitmapWidthUm);
  return {
    cellSize: Math.round(bitmapWidthUm * scale),
    redCellSize: Math.round(RED_CELL_DIAMETER_UM * scale),
  };
}
