import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

let launchedBrowser: Promise<Browser> | undefined;

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap(command =>
    directories.map(directory => path.join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Command "chromium" is not on PATH; install it or set CHROMIUM_PATH.');
  return executablePath;
}

/** The first call launches the browser, with `extraArguments` on its command line. */
export function getBrowser(extraArguments: string[] = []): Promise<Browser> {
  launchedBrowser ??= chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--font-render-hinting=none',
      '--autoplay-policy=no-user-gesture-required',
      ...extraArguments,
    ],
  });
  return launchedBrowser;
}

export async function closeBrowser(): Promise<void> {
  await (await launchedBrowser)?.close();
  launchedBrowser = undefined;
}
