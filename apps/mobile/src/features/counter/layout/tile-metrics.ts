import { CELL_TYPES, type CellCode, type Panel } from '@cytally/domain';
import type { Size } from './counter-layout';

const KEY_CAP_HEIGHT = 18;
const KEY_CAP_WIDTH = 21;
/** The mean width of a semibold character, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.57;
const STACKED_MIN_HEIGHT = 160;

export interface TileMetrics {
  /** A stacked tile has its figures below the artwork; any other has them beside it. */
  isStacked: boolean;
  padding: number;
  imageSize: number;
  labelWidth: number;
  figureWidth: number;
  labelFontSize: number;
  countFontSize: number;
  percentFontSize: number;
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.round(Math.min(Math.max(value, minimum), maximum));
}

function getStackedMetrics({ width, height }: Size): TileMetrics {
  const extent = Math.min(width, height * 0.9);
  const padding = clampValue(extent / 13, 8, 16);
  const labelFontSize = clampValue(extent / 10.5, 12, 18);
  const countFontSize = clampValue(extent / 5, 22, 44);
  const textHeight = labelFontSize * 1.3 + countFontSize * 1.15;
  const innerWidth = width - 2 * padding;
  return {
    isStacked: true,
    padding,
    imageSize: Math.floor(Math.min(height - 2 * padding - textHeight, innerWidth * 0.9, 160)),
    labelWidth: innerWidth,
    figureWidth: innerWidth * 0.55,
    labelFontSize,
    countFontSize,
    percentFontSize: clampValue(extent / 11.5, 12, 17),
  };
}

function getSideBySideMetrics({ width, height }: Size): TileMetrics {
  const padding = clampValue(Math.min(width / 16, height / 13), 4, 12);
  const innerWidth = width - 2 * padding;
  const innerHeight = height - 2 * padding - KEY_CAP_HEIGHT;
  const countFontSize = clampValue(Math.min(width / 4.7, innerHeight * 0.5), 18, 36);
  const figureWidth = 3 * countFontSize * CHARACTER_WIDTH_RATIO + 4;
  return {
    isStacked: false,
    padding,
    imageSize: Math.floor(Math.min(innerHeight, innerWidth - figureWidth)),
    labelWidth: innerWidth - KEY_CAP_WIDTH,
    figureWidth,
    labelFontSize: clampValue(Math.min(width / 10.5, height / 7), 12, 16),
    countFontSize,
    percentFontSize: clampValue(countFontSize * 0.48, 12, 15),
  };
}

export function getTileMetrics(size: Size): TileMetrics {
  return size.height >= STACKED_MIN_HEIGHT ? getStackedMetrics(size) : getSideBySideMetrics(size);
}

export function getShortCellLabel(cellCode: CellCode, panel: Panel): string {
  const isMarrowNeutrophil = panel === 'marrow' && cellCode === 'segmented_neutrophil';
  return isMarrowNeutrophil ? getFullLabel(cellCode, panel) : CELL_TYPES[cellCode].shortLabel;
}

/** Under a marrow series' heading, the stage alone names the cell. */
function getFullLabel(cellCode: CellCode, panel: Panel): string {
  const { label } = CELL_TYPES[cellCode];
  return panel === 'marrow' ? label.replace(/ (neutrophil|normoblast)$/, '') : label;
}

/** The full name where it fits, and the short one otherwise. */
export function getTileLabel(cellCode: CellCode, panel: Panel, metrics: TileMetrics): string {
  const label = getFullLabel(cellCode, panel);
  const width = label.length * metrics.labelFontSize * CHARACTER_WIDTH_RATIO;
  return width <= metrics.labelWidth ? label : getShortCellLabel(cellCode, panel);
}

/** Shrinks a figure, such as a four-digit count, that would run into the artwork. */
export function getFittedFontSize(text: string, fontSize: number, metrics: TileMetrics): number {
  const fittedSize = metrics.figureWidth / (text.length * CHARACTER_WIDTH_RATIO);
  return Math.min(fontSize, Math.floor(fittedSize));
}
