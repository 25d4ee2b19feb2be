import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  CONTENT_SOURCE_IDS,
  type ContentSourceId,
  MISSING_SOURCES_PATH,
} from '../src/features/content/contentSources';
import { BUILD_DIRECTORY, CONTENT_SUBDIRECTORY, SOURCE_CACHE_DIRECTORY } from './directories';
import { PINNED_SOURCES } from './manifest';
import { runStep } from './runStep';
import { createSourceResolver, type SourceResolver } from './sourceResolver';

export type BuildOptions = {
  /** Fail if a pinned source is missing. */
  isRelease?: boolean;
  buildDirectory?: string;
  stepsDirectory?: string;
  resolveSource?: SourceResolver;
  log?: (message: string) => void;
};

export function createDefaultResolver(): SourceResolver {
  return createSourceResolver({
    cacheDirectory: SOURCE_CACHE_DIRECTORY,
    mirrorDirectory: process.env.CONTENT_MIRROR_DIRECTORY,
    downloadBaseUrl: 'https://raw.githubusercontent.com',
    responseTimeoutMs: 5_000,
  });
}

function listStepPaths(stepsDirectory: string): string[] {
  return readdirSync(stepsDirectory)
    .filter(name => name.endsWith('.ts') && !name.endsWith('.test.ts'))
    .map(name => path.join(stepsDirectory, name));
}

/** Generates the app's assets under build/ and returns the pinned sources that were missing. */
export async function buildContent({
  isRelease = false,
  buildDirectory = BUILD_DIRECTORY,
  stepsDirectory = path.join(__dirname, 'steps'),
  resolveSource = createDefaultResolver(),
  log = console.log,
}: BuildOptions = {}): Promise<ContentSourceId[]> {
  const sourceDirectories = new Map<ContentSourceId, string>();
  for (const id of CONTENT_SOURCE_IDS) {
    const directory = await resolveSource(PINNED_SOURCES[id]);
    if (directory) {
      sourceDirectories.set(id, directory);
    }
  }

  const missingIds = CONTENT_SOURCE_IDS.filter(id => !sourceDirectories.has(id));
  if (missingIds.length > 0) {
    const names = missingIds.map(id => `${id} (${PINNED_SOURCES[id].repository})`).join(', ');
    const message = `Missing content sources: ${names}. Connect to the network or set CONTENT_MIRROR_DIRECTORY.`;
    if (isRelease) {
      throw new Error(message);
    }
    log(message);
  }

  const contentDirectory = path.join(buildDirectory, CONTENT_SUBDIRECTORY);
  mkdirSync(contentDirectory, { recursive: true });
  writeFileSync(path.join(contentDirectory, MISSING_SOURCES_PATH), JSON.stringify(missingIds));

  await Promise.all(
    listStepPaths(stepsDirectory).map(async stepPath => {
      if ((await runStep(stepPath, buildDirectory, sourceDirectories)) === 'built') {
        log(`Built content step ${path.parse(stepPath).name}.`);
      }
    }),
  );
  return missingIds;
}
