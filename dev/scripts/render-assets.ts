import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { REPOSITORY_DIRECTORY } from './run-command';

interface Bitmap {
  source: string;
  output: string;
  /** Width and height in pixels. */
  size: number;
  /** The share of `size` that the drawing covers. */
  coverage?: number;
  backgroundColor?: string;
}

const ASSET_DIRECTORY = 'apps/mobile/assets';
const CELL_SOURCE_DIRECTORY = 'artwork/cells';
const MARK = 'artwork/brand/mark.svg';
const DARK_MARK = 'artwork/brand/mark-dark.svg';
const MONOCHROME_MARK = 'artwork/brand/mark-monochrome.svg';
const TRANSPARENT = '#00000000';

// Every source is 100 units wide, which sharp renders as 100 pixels at 72 dpi.
const DPI_PER_PIXEL = 72 / 100;
// 128 points at 3x.
const CELL_SIZE = 384;
const IOS_ICON = { size: 1024, coverage: 0.8 };
// A launcher shows the central 72 of an adaptive icon's 108 dp.
const ANDROID_ICON = { size: 432, coverage: 0.8 * (72 / 108) };

const BRAND_BITMAPS: Bitmap[] = [
  {
    ...IOS_ICON,
    source: MARK,
    output: `${ASSET_DIRECTORY}/icons/icon.png`,
    backgroundColor: '#1CC7B5',
  },
  { ...IOS_ICON, source: DARK_MARK, output: `${ASSET_DIRECTORY}/icons/ios-dark.png` },
  {
    ...IOS_ICON,
    source: MONOCHROME_MARK,
    output: `${ASSET_DIRECTORY}/icons/ios-tinted.png`,
    backgroundColor: '#000000',
  },
  { ...ANDROID_ICON, source: MARK, output: `${ASSET_DIRECTORY}/icons/android-foreground.png` },
  {
    ...ANDROID_ICON,
    source: MONOCHROME_MARK,
    output: `${ASSET_DIRECTORY}/icons/android-monochrome.png`,
  },
  { size: 512, source: MARK, output: `${ASSET_DIRECTORY}/icons/splash-light.png` },
  { size: 512, source: DARK_MARK, output: `${ASSET_DIRECTORY}/icons/splash-dark.png` },
  { size: 216, source: MARK, output: 'hosting/logo.png' },
  { size: 48, source: MARK, output: 'dev/browser/favicon.png' },
];

async function listCellBitmaps(): Promise<Bitmap[]> {
  const fileNames = await readdir(path.join(REPOSITORY_DIRECTORY, CELL_SOURCE_DIRECTORY));
  return fileNames.map((fileName) => ({
    source: `${CELL_SOURCE_DIRECTORY}/${fileName}`,
    output: `${ASSET_DIRECTORY}/cells/${path.parse(fileName).name}.png`,
    size: CELL_SIZE,
  }));
}

async function renderBitmap({ source, output, size, coverage = 1, backgroundColor }: Bitmap) {
  const drawing = await sharp(path.join(REPOSITORY_DIRECTORY, source), {
    density: size * coverage * DPI_PER_PIXEL,
  }).toBuffer();
  const file = await sharp({
    create: { width: size, height: size, channels: 4, background: backgroundColor ?? TRANSPARENT },
  })
    .composite([{ input: drawing }])
    .png({ palette: true, effort: 10 })
    .toFile(path.join(REPOSITORY_DIRECTORY, output));
  console.log(`${output} (${Math.ceil(file.size / 1024)} kB)`);
}

async function renderAssets() {
  for (const bitmap of [...(await listCellBitmaps()), ...BRAND_BITMAPS]) await renderBitmap(bitmap);
}

void renderAssets();
