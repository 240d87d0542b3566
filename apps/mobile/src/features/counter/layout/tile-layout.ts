import { TILE_GAP, type Frame, type Size } from './counter-layout';

const KEY_CAP_HEIGHT = 18;
const KEY_CAP_WIDTH = 21;
/** The mean width of a semibold character, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.57;
const STACKED_MIN_HEIGHT = 166;
/** The gap and the border on both sides of a tile's content. */
const TILE_INSET = TILE_GAP + 2;

export interface TextFrame extends Frame {
  fontSize: number;
  lineHeight: number;
  textAlign: 'left' | 'right';
}

export interface TileLayout {
  image: { left: number; top: number; size: number };
  keyCap: { right: number; top: number };
  label: TextFrame;
  count: TextFrame;
  percent: TextFrame;
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.round(Math.min(Math.max(value, minimum), maximum));
}

function getLine(fontSize: number): Pick<TextFrame, 'fontSize' | 'lineHeight' | 'height'> {
  const lineHeight = Math.round(fontSize * 1.2);
  return { fontSize, lineHeight, height: lineHeight };
}

/** Artwork above the name, and the figures in the bottom corners. */
function getStackedLayout({ width, height }: Size): TileLayout {
  const extent = Math.min(width, height * 0.9);
  const padding = clampValue(extent / 13, 8, 16);
  const innerWidth = width - 2 * padding;
  const label = getLine(clampValue(extent / 10.5, 12, 18));
  const count = getLine(clampValue(extent / 5, 22, 44));
  const percent = getLine(clampValue(extent / 11.5, 12, 17));
  const countTop = height - padding / 2 - count.height;
  const labelTop = countTop - label.height;
  const imageSize = Math.floor(Math.min(labelTop - padding, innerWidth * 0.9, 160));
  const countWidth = innerWidth * 0.55;
  // The offset puts both figures on one baseline.
  const percentTop = countTop + 0.94 * (count.fontSize - percent.fontSize);
  return {
    image: {
      left: (width - imageSize) / 2,
      top: (labelTop + padding / 2 - imageSize) / 2,
      size: imageSize,
    },
    keyCap: { right: padding - 2, top: padding - 2 },
    label: { ...label, left: padding, top: labelTop, width: innerWidth, textAlign: 'left' },
    count: { ...count, left: padding, top: countTop, width: countWidth, textAlign: 'left' },
    percent: {
      ...percent,
      left: padding + countWidth,
      top: percentTop,
      width: innerWidth - countWidth,
      textAlign: 'right',
    },
  };
}

/** Artwork beside the figures, and the name and key below them. */
function getSideBySideLayout({ width, height }: Size): TileLayout {
  const padding = clampValue(Math.min(width / 18, height / 15), 3, 11);
  const keyCapTop = height - padding - KEY_CAP_HEIGHT;
  const upperHeight = keyCapTop - padding;
  const label = getLine(clampValue(Math.min(width / 10.5, height / 7), 12, 16));
  const count = getLine(clampValue(Math.min(width / 4.7, upperHeight * 0.5), 18, 36));
  const percent = getLine(clampValue(count.fontSize * 0.48, 12, 15));
  const figureWidth = Math.ceil(3 * count.fontSize * CHARACTER_WIDTH_RATIO) + 4;
  const figure = {
    left: width - padding - figureWidth - 1,
    width: figureWidth,
    textAlign: 'right',
  } as const;
  const percentTop = padding + (upperHeight + count.height - percent.height) / 2 - 1;
  const imageSize = Math.floor(Math.min(upperHeight, figure.left - padding));
  return {
    image: { left: padding, top: padding + (upperHeight - imageSize) / 2, size: imageSize },
    keyCap: { right: padding, top: keyCapTop },
    label: {
      ...label,
      left: padding + 2,
      top: keyCapTop + (KEY_CAP_HEIGHT - label.height) / 2,
      width: width - 2 * padding - KEY_CAP_WIDTH,
      textAlign: 'left',
    },
    count: { ...count, ...figure, top: percentTop - count.height + 1 },
    percent: { ...percent, ...figure, top: percentTop },
  };
}

export function getTileLayout({ width, height }: Size): TileLayout {
  const innerSize = { width: width - TILE_INSET, height: height - TILE_INSET };
  return height >= STACKED_MIN_HEIGHT
    ? getStackedLayout(innerSize)
    : getSideBySideLayout(innerSize);
}

/** The frame's font size, reduced until `characterCount` characters fit its width. */
export function getFittedFontSize(characterCount: number, frame: TextFrame): number {
  return Math.min(
    frame.fontSize,
    Math.floor(frame.width / (characterCount * CHARACTER_WIDTH_RATIO)),
  );
}

/** Adds room on the free side, so that a figure never wraps in a system font with wider digits. */
export function widenTextFrame(frame: TextFrame): TextFrame {
  const extraWidth = Math.round(frame.width / 3);
  const left = frame.textAlign === 'right' ? frame.left - extraWidth : frame.left;
  return { ...frame, left, width: frame.width + extraWidth };
}
