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
  labelFontSize: number;
  countFontSize: number;
  percentFontSize: number;
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.round(Math.min(Math.max(value, minimum), maximum));
}

function getStackedMetrics({ width, height }: Size): TileMetrics {
  const padding = clampValue(width / 13, 8, 16);
  const labelFontSize = clampValue(width / 11, 12, 18);
  const countFontSize = clampValue(width / 5.2, 22, 44);
  const textHeight = labelFontSize * 1.3 + countFontSize * 1.15;
  const innerWidth = width - 2 * padding;
  return {
    isStacked: true,
    padding,
    imageSize: Math.floor(Math.min(height - 2 * padding - textHeight, innerWidth, 160)),
    labelWidth: innerWidth,
    labelFontSize,
    countFontSize,
    percentFontSize: clampValue(width / 12, 12, 17),
  };
}

function getSideBySideMetrics({ width, height }: Size): TileMetrics {
  const padding = clampValue(Math.min(width / 16, height / 13), 4, 12);
  const innerWidth = width - 2 * padding;
  const innerHeight = height - 2 * padding - KEY_CAP_HEIGHT;
  const countFontSize = clampValue(Math.min(width / 4.7, innerHeight * 0.5), 18, 36);
  const figuresWidth = 3 * countFontSize * CHARACTER_WIDTH_RATIO + 2;
  return {
    isStacked: false,
    padding,
    imageSize: Math.floor(Math.min(innerHeight, innerWidth - figuresWidth)),
    labelWidth: innerWidth - KEY_CAP_WIDTH,
    labelFontSize: clampValue(Math.min(width / 10.5, height / 7), 12, 16),
    countFontSize,
    percentFontSize: clampValue(countFontSize * 0.48, 12, 15),
  };
}

export function getTileMetrics(size: Size): TileMetrics {
  return size.height >= STACKED_MIN_HEIGHT ? getStackedMetrics(size) : getSideBySideMetrics(size);
}

export function getShortCellLabel(cellCode: CellCode, panel: Panel): string {
  // In marrow every stage of the series is a neutrophil, so the stage names the tile.
  const isMarrowNeutrophil = panel === 'marrow' && cellCode === 'segmented_neutrophil';
  return isMarrowNeutrophil ? 'Segmented' : CELL_TYPES[cellCode].shortLabel;
}

/** The full name where it fits, and the short one otherwise. */
export function getTileLabel(cellCode: CellCode, panel: Panel, metrics: TileMetrics): string {
  const { label } = CELL_TYPES[cellCode];
  const width = label.length * metrics.labelFontSize * CHARACTER_WIDTH_RATIO;
  return width <= metrics.labelWidth ? label : getShortCellLabel(cellCode, panel);
}

/** A tile has room for three digits; longer counts shrink to the same width. */
export function getCountFontSize(count: number, metrics: TileMetrics): number {
  return Math.floor(metrics.countFontSize * Math.min(1, 3 / String(count).length));
}
