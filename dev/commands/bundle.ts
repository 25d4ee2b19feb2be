import { execFile } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, relative, sep } from 'node:path';
import { promisify } from 'node:util';
import { buildContent } from '../../content/buildContent';
import { findBundleViolations, type ReleaseBundle } from '../phone/bundleChecks';
import { REACT_NATIVE_CLI_PATH } from '../phone/runReactNativeCli';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../ports';
import { TEST_PASSWORD } from '../testing/createTestUser';
import { runCommand } from './runCommand';

const PLATFORMS = ['android', 'ios'];
/** The platforms build at the same time, because hermesc uses one core, as Metro does on two. */
const WORKERS_PER_PLATFORM = Math.ceil(availableParallelism() / PLATFORMS.length);
const OUTPUT_DIRECTORY = 'build/bundle';
const DEV_VALUES = [EMULATOR_PROJECT_ID, TEST_PASSWORD, LOOPBACK_HOST];
const HERMESC_OPTIONS = ['-w', '-O', '-output-source-map', '-emit-binary'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runProgram = promisify(execFile);

type SourceMap = { sources: string[]; sourcesContent: string[] };

function readModules(sourceMapPath: string): ReleaseBundle['modules'] {
  const { sources, sourcesContent } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as SourceMap;
  return sources.map((path, index) => ({
    path: relative('.', path).split(sep).join('/'),
    source: sourcesContent[index] ?? '',
  }));
}

function sumFileBytes(directory: string): number {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(path => statSync(join(directory, path)))
    .reduce((total, stats) => total + (stats.isFile() ? stats.size : 0), 0);
}

function formatMegabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

/** Uses the Metro and hermesc options of the Gradle and Xcode release builds. */
async function buildBundle(platform: string): Promise<ReleaseBundle> {
  const codePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  await runProgram(process.execPath, [
    REACT_NATIVE_CLI_PATH,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--max-workers=${WORKERS_PER_PLATFORM}`,
    `--bundle-output=${codePath}`,
    `--sourcemap-output=${codePath}.map`,
  ]);
  await runProgram(`node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`, [
    ...HERMESC_OPTIONS,
    `-out=${bytecodePath}`,
    codePath,
  ]);
  return {
    bytecode: readFileSync(bytecodePath),
    modules: readModules(`${codePath}.map`),
    assetBytes: sumFileBytes('build/assets') + sumFileBytes(`build/sounds/${platform}`),
  };
}

async function checkBundle(platform: string): Promise<void> {
  const bundle = await buildBundle(platform);
  const bytecodeSize = formatMegabytes(bundle.bytecode.length);
  const assetSize = formatMegabytes(bundle.assetBytes);
  console.log(`${platform}: ${bytecodeSize} of Hermes bytecode, ${assetSize} of assets`);
  for (const violation of findBundleViolations(bundle, DEV_VALUES)) {
    console.error(`The ${platform} release bundle ${violation}.`);
    process.exitCode = 1;
  }
}

runCommand(async () => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await buildContent();
  console.log('Building the release bundles; this takes a few minutes.');
  await Promise.all(PLATFORMS.map(checkBundle));
});
