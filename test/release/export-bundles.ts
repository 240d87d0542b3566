import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runQuietly } from '../../dev/scripts/run-command';

export const PLATFORMS = ['ios', 'android'] as const;

export interface Bundle {
  byteCount: number;
  /** The bundled modules' paths from the repository root, such as `/apps/mobile/index.tsx`. */
  modulePaths: string[];
}

async function readBundle(outputDirectory: string, platform: string): Promise<Bundle> {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const [bundleName] = (await readdir(directory)).filter((name) => !name.endsWith('.map'));
  const bundlePath = path.join(directory, bundleName);
  const sourceMap = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  return { byteCount: (await stat(bundlePath)).size, modulePaths: sourceMap.sources };
}

/** Builds the production entry for both platforms, as bytecode or as unminified JavaScript. */
export async function exportBundles(
  format: 'bytecode' | 'javascript',
): Promise<Record<(typeof PLATFORMS)[number], Bundle>> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'cytally-bundles-'));
  try {
    const formatOptions = format === 'bytecode' ? [] : ['--no-bytecode', '--no-minify'];
    await runQuietly(
      ['expo', 'export', '--source-maps', '--output-dir', outputDirectory, ...formatOptions],
      { directory: 'apps/mobile' },
    );
    return {
      ios: await readBundle(outputDirectory, 'ios'),
      android: await readBundle(outputDirectory, 'android'),
    };
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
