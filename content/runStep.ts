import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import type { ContentSourceId } from '../src/features/content/contentSources';
import type { ContentStep, StepContext } from './contentStep';
import { CONTENT_SUBDIRECTORY, PROJECT_DIRECTORY } from './directories';
import { PINNED_SOURCES } from './manifest';

/** The cache directory of each source that was obtained. */
export type SourceDirectories = ReadonlyMap<ContentSourceId, string>;

export type StepOutcome = 'built' | 'unchanged' | 'missingSource';

/** What a step's last successful run depended on and wrote. */
type StepRecord = { fingerprint: string; outputs: string[] };

async function computeFingerprint(
  stepPath: string,
  sourceIds: readonly ContentSourceId[],
): Promise<string> {
  // The bundle covers every project file that the step imports; the lock file covers packages.
  const { outputFiles } = await build({
    entryPoints: [stepPath],
    absWorkingDir: PROJECT_DIRECTORY,
    bundle: true,
    packages: 'external',
    platform: 'node',
    write: false,
  });
  return createHash('sha256')
    .update(outputFiles.map(file => file.text).join())
    .update(readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json')))
    .update(sourceIds.map(id => PINNED_SOURCES[id].sha256).join())
    .digest('hex');
}

function createContext(
  buildDirectory: string,
  sourceDirectories: SourceDirectories,
  outputs: string[],
): StepContext {
  function createOutputPath(buildPath: string): string {
    const outputPath = path.join(buildDirectory, buildPath);
    mkdirSync(path.dirname(outputPath), { recursive: true });
    outputs.push(buildPath);
    return outputPath;
  }
  return {
    createOutputPath,
    hasSource: id => sourceDirectories.has(id),
    getSourcePath(id, file = PINNED_SOURCES[id].files[0]) {
      const directory = sourceDirectories.get(id);
      if (!directory || !file) {
        throw new Error(`Source "${id}" is missing or is not declared by the step.`);
      }
      return path.join(directory, file);
    },
    writeContent(contentPath, text) {
      writeFileSync(createOutputPath(`${CONTENT_SUBDIRECTORY}/${contentPath}`), text);
    },
  };
}

/** Runs the step exported by `stepPath` unless its inputs are unchanged and its outputs exist. */
export async function runStep(
  stepPath: string,
  buildDirectory: string,
  sourceDirectories: SourceDirectories,
): Promise<StepOutcome> {
  const { step }: { step: ContentStep } = await import(stepPath);
  const { requiredSources = [], optionalSources = [] } = step;
  const declaredIds = [...requiredSources, ...optionalSources];
  const stepSources = new Map([...sourceDirectories].filter(([id]) => declaredIds.includes(id)));
  const fingerprint = await computeFingerprint(stepPath, [...stepSources.keys()]);

  const recordPath = path.join(buildDirectory, 'steps', `${path.parse(stepPath).name}.json`);
  if (existsSync(recordPath)) {
    const record: StepRecord = JSON.parse(readFileSync(recordPath, 'utf8'));
    const outputPaths = record.outputs.map(output => path.join(buildDirectory, output));
    if (record.fingerprint === fingerprint && outputPaths.every(existsSync)) {
      return 'unchanged';
    }
    for (const stalePath of [recordPath, ...outputPaths]) {
      rmSync(stalePath, { force: true, recursive: true });
    }
  }
  if (!requiredSources.every(id => stepSources.has(id))) {
    return 'missingSource';
  }

  const outputs: string[] = [];
  await step.run(createContext(buildDirectory, stepSources, outputs));
  mkdirSync(path.dirname(recordPath), { recursive: true });
  writeFileSync(recordPath, JSON.stringify({ fingerprint, outputs } satisfies StepRecord));
  return 'built';
}
