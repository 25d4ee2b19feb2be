import { buildContent } from '../../content/buildContent';
import { assertPortsFree } from '../../dev/emulators/prerequisites';
import { startEmulators } from '../../dev/emulators/startEmulators';
import { getPorts } from '../../dev/ports';
import { startBundledPreview } from '../../dev/preview/startPreview';
import type { PreviewMode } from '../../dev/preview/viteConfig';
import { findChromium } from './browser';

/** Runs `task` with the content built, the emulators running and the preview served. */
export async function withBrowserStack(
  mode: PreviewMode,
  task: () => Promise<void>,
): Promise<void> {
  const ports = getPorts(process.env.HALQA_PORT_OFFSET);
  findChromium();
  await assertPortsFree({ preview: ports.preview });
  const servers = await Promise.all([
    startEmulators(ports),
    buildContent().then(() => startBundledPreview(ports, mode)),
  ]);
  try {
    await task();
  } finally {
    await Promise.all(servers.map(server => server.stop()));
  }
}
