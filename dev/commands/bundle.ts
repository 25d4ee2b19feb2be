import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { relative, sep } from 'node:path';
import { findBundleViolations, type ReleaseBundle } from '../phone/bundleChecks';
import { runReactNativeCli } from '../phone/runReactNativeCli';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../ports';
import { TEST_PASSWORD } from '../testing/createTestUser';

const OUTPUT_DIRECTORY = 'build/bundle';
const DEV_VALUES = [EMULATOR_PROJECT_ID, TEST_PASSWORD, LOOPBACK_HOST];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

type SourceMap = { sources: string[]; sourcesContent: string[] };

function readModules(sourceMapPath: string): ReleaseBundle['modules'] {
  const { sources, sourcesContent } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as SourceMap;
  return sources.map((path, index) => ({
    path: relative('.', path).split(sep).join('/'),
    source: sourcesContent[index] ?? '',
  }));
}

/** Uses the Metro and hermesc options of the Gradle and Xcode release builds. */
function buildBundle(platform: string): ReleaseBundle {
  const codePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${codePath}`,
    `--sourcemap-output=${codePath}.map`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  ]);
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ['-w', '-O', '-output-source-map', '-emit-binary', '-out', bytecodePath, codePath],
    { stdio: 'inherit' },
  );
  return {
    bytecode: readFileSync(bytecodePath),
    modules: readModules(`${codePath}.map`),
  };
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundle = buildBundle(platform);
  const megabytes = (bundle.bytecode.length / 1_000_000).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode, ${bundle.modules.length} modules`);
  for (const violation of findBundleViolations(bundle, DEV_VALUES)) {
    console.error(`The ${platform} release bundle ${violation}.`);
    process.exitCode = 1;
  }
}
