import { readdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY } from '../../content/directories';
import type { Ports } from '../ports';
import { createViteConfig, type PreviewMode } from './viteConfig';

type RunningPreview = { stop: () => Promise<void> };

/** Serves the preview from source, with a reload on each change. */
export async function startLivePreview(ports: Ports): Promise<RunningPreview> {
  const { createServer } = await import('vite');
  const server = await createServer(createViteConfig(ports, 'development'));
  await server.listen();
  return { stop: () => server.close() };
}

/** Bundles the preview once and serves it, so that each automated page loads quickly. */
export async function startBundledPreview(
  ports: Ports,
  mode: PreviewMode,
): Promise<RunningPreview> {
  const { build, preview } = await import('vite');
  const config = createViteConfig(ports, mode);
  await build(config);
  for (const name of readdirSync(BUILD_DIRECTORY)) {
    symlinkSync(path.join(BUILD_DIRECTORY, name), path.join(config.build?.outDir ?? '', name));
  }
  const server = await preview({ ...config, appType: 'mpa' });
  return { stop: () => server.close() };
}
