import { build } from 'esbuild';
import { dependencies } from './package.json';

/** Inlines the domain package, which a deployment cannot install from a registry. */
export async function bundleFunctions(entryPath: string, outputPath: string): Promise<void> {
  await build({
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  });
}
