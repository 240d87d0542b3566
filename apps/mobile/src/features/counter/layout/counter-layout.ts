import type { CellCode, MarrowGroup, Panel } from '@cytally/domain';
import type { ViewStyle } from 'react-native';
import { sizes, spacing } from '@/theme';
import { NARROW_ARRANGEMENTS, WIDE_ARRANGEMENTS, type TileRow } from './tile-arrangements';

export const HEADER_HEIGHT = 72;
export const HEADER_ROW_HEIGHT = 56;
/** Each tile's frame holds half of the gap on every side, so the frames cover the whole grid. */
export const TILE_GAP = 6;

/** The width of the pause and Finish buttons with their padding. */
const HEADER_ACTIONS_WIDTH = 140;
/** The share of a short window's width that the controls take in the header. */
const HEADER_CONTROLS_WIDTH_RATIO = 0.44;
const GROUP_HEADER_HEIGHT = 18;
const SCREEN_PADDING = 10;
/** Dead space above the controls, so that a tap that misses a tile does not reach Undo. */
const CONTROLS_MARGIN = 14;
const SHORT_WINDOW_HEIGHT = 480;
const COMPACT_WINDOW_HEIGHT = 700;

export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Size {
  left: number;
  top: number;
}

/** The frames are relative to the grid. */
export interface GridLayout {
  tiles: { cellCode: CellCode; frame: Frame }[];
  groups: { group: MarrowGroup; frame: Frame }[];
}

/** The frames are relative to the safe area. */
export interface CounterLayout extends GridLayout {
  summary: Frame;
  grid: Frame;
  undo: Frame;
  voice: Frame;
}

/** A view with a fixed frame keeps a changed figure from laying out anything around it. */
export function getFrameStyle(frame: Frame): ViewStyle {
  return { position: 'absolute', overflow: 'hidden', ...frame };
}

/** `nrbcHeight` is 0 in marrow, which has no NRBC tile. */
function getGridLayout(
  rows: readonly TileRow[],
  { width, height }: Size,
  nrbcHeight: number,
): GridLayout {
  const layout: GridLayout = { tiles: [], groups: [] };
  if (nrbcHeight > 0) {
    layout.tiles.push({ cellCode: 'nrbc', frame: { left: 0, top: 0, width, height: nrbcHeight } });
  }
  const groupCount = rows.filter((row) => row.group).length;
  const rowHeight = (height - nrbcHeight - groupCount * GROUP_HEADER_HEIGHT) / rows.length;

  let top = nrbcHeight;
  for (const { group, cellCodes } of rows) {
    if (group) {
      layout.groups.push({ group, frame: { left: 0, top, width, height: GROUP_HEADER_HEIGHT } });
      top += GROUP_HEADER_HEIGHT;
    }
    const tileWidth = width / cellCodes.length;
    for (const [index, cellCode] of cellCodes.entries()) {
      const frame = { left: index * tileWidth, top, width: tileWidth, height: rowHeight };
      layout.tiles.push({ cellCode, frame });
    }
    top += rowHeight;
  }
  return layout;
}

function getBottomControlsFrame({ width, height }: Size): Frame {
  const controlHeight = height < COMPACT_WINDOW_HEIGHT ? sizes.touchTarget : sizes.control;
  const top = height - spacing.sm - controlHeight;
  return { left: SCREEN_PADDING, top, width: width - 2 * SCREEN_PADDING, height: controlHeight };
}

function getHeaderControlsFrame({ width }: Size): Frame {
  const controlsWidth = width * HEADER_CONTROLS_WIDTH_RATIO;
  return {
    left: width - HEADER_ACTIONS_WIDTH - spacing.sm - controlsWidth,
    top: (HEADER_ROW_HEIGHT - sizes.touchTarget) / 2,
    width: controlsWidth,
    height: sizes.touchTarget,
  };
}

/** Divides the safe area so that everything fits. It depends on no count, so tiles never move. */
export function getCounterLayout(panel: Panel, safeArea: Size): CounterLayout {
  const { width, height } = safeArea;
  const isWide = width > height || (panel === 'marrow' && width >= sizes.wideBreakpoint);
  const hasBottomRow = !isWide || height >= SHORT_WINDOW_HEIGHT;
  const controls = (hasBottomRow ? getBottomControlsFrame : getHeaderControlsFrame)(safeArea);
  const controlWidth = (controls.width - TILE_GAP) / 2;

  const summaryLeft = sizes.touchTarget + spacing.xs;
  const summaryRight = hasBottomRow ? width - HEADER_ACTIONS_WIDTH : controls.left;
  const gridLeft = SCREEN_PADDING - TILE_GAP / 2;
  const gridTop = HEADER_HEIGHT + TILE_GAP;
  const gridBottom =
    (hasBottomRow ? controls.top - CONTROLS_MARGIN : height - spacing.sm) + TILE_GAP / 2;
  const grid = {
    left: gridLeft,
    top: gridTop,
    width: width - 2 * gridLeft,
    height: gridBottom - gridTop,
  };
  const rows = (isWide ? WIDE_ARRANGEMENTS : NARROW_ARRANGEMENTS)[panel];
  const nrbcHeight = height < COMPACT_WINDOW_HEIGHT ? 58 : 70;

  return {
    ...getGridLayout(rows, grid, panel === 'marrow' ? 0 : nrbcHeight),
    grid,
    summary: {
      left: summaryLeft,
      top: 0,
      width: summaryRight - summaryLeft,
      height: HEADER_ROW_HEIGHT,
    },
    undo: { ...controls, width: controlWidth },
    voice: { ...controls, left: controls.left + controlWidth + TILE_GAP, width: controlWidth },
  };
}
