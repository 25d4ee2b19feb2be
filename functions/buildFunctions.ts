import path from 'node:path';
import { build } from 'esbuild';
import manifest from './package.json';

/** Bundles the functions and the shared src/features/ code into the package at `packageDirectory`. */
export async function buildFunctions(packageDirectory: string): Promise<void> {
  await build({
    entryPoints: [path.join(__dirname, 'src/index.ts')],
    outfile: path.join(packageDirectory, manifest.main),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
  });
}
