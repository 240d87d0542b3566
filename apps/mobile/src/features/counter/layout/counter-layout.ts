import type { Panel } from '@cytally/domain';
import { sizes, spacing } from '@/theme';
import { NARROW_ARRANGEMENTS, WIDE_ARRANGEMENTS, type TileRow } from './tile-arrangements';

export const HEADER_HEIGHT = 72;
export const GROUP_HEADER_HEIGHT = 18;
export const GRID_PADDING = 10;
export const TILE_GAP = 6;
/** Dead space above the controls, so that a tap that misses a tile does not reach Undo. */
export const CONTROLS_MARGIN = 14;

const SHORT_WINDOW_HEIGHT = 480;
const COMPACT_WINDOW_HEIGHT = 700;

export interface Size {
  width: number;
  height: number;
}

export interface CounterLayout {
  rows: readonly (TileRow & { tileSize: Size })[];
  /** Null in marrow, which has no NRBC tile. */
  nrbcTileSize: Size | null;
  /** Null when the window is too short for a bottom row; the controls are then in the header. */
  controlsHeight: number | null;
}

/** Divides the safe area so that every tile fits. It depends on no count, so tiles never move. */
export function getCounterLayout(panel: Panel, { width, height }: Size): CounterLayout {
  const isWide = width > height || (panel === 'marrow' && width >= sizes.wideBreakpoint);
  const arrangement = (isWide ? WIDE_ARRANGEMENTS : NARROW_ARRANGEMENTS)[panel];
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  const hasBottomRow = !isWide || height >= SHORT_WINDOW_HEIGHT;
  const controlsHeight = hasBottomRow ? (isCompact ? sizes.touchTarget : sizes.control) : null;
  const gridWidth = width - 2 * GRID_PADDING;
  const nrbcTileSize =
    panel === 'marrow' ? null : { width: gridWidth, height: isCompact ? 52 : 64 };

  const groupCount = arrangement.filter((row) => row.group).length;
  const reservedHeight =
    HEADER_HEIGHT +
    2 * spacing.sm +
    (controlsHeight === null ? 0 : controlsHeight + CONTROLS_MARGIN) +
    (nrbcTileSize === null ? 0 : nrbcTileSize.height + TILE_GAP) +
    groupCount * GROUP_HEADER_HEIGHT +
    (arrangement.length - 1) * TILE_GAP;
  const tileHeight = (height - reservedHeight) / arrangement.length;

  const rows = arrangement.map((row) => {
    const columnCount = row.cellCodes.length;
    const tileWidth = (gridWidth - (columnCount - 1) * TILE_GAP) / columnCount;
    return { ...row, tileSize: { width: tileWidth, height: tileHeight } };
  });
  return { rows, nrbcTileSize, controlsHeight };
}
