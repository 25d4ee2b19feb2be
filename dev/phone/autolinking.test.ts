import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { REACT_NATIVE_CLI_PATH } from './runReactNativeCli';

const runCli = (...commandArguments) =>
  execFileSync(process.execPath, [REACT_NATIVE_CLI_PATH, ...commandArguments], {
    encoding: 'utf8',
  });
const hasNativeCode = name =>
  readdirSync(`node_modules/${name}`).some(entry => /^android$|\.podspec$/.test(entry));
const nativeLibraries = Object.keys(dependencies).filter(
  name => name !== 'react-native' && hasNativeCode(name),
);

describe('react-native config', () => {
  let config;
  beforeAll(() => {
    config = JSON.parse(runCli('config'));
  });

  test.each(['android', 'ios'])('links exactly the native dependencies on %s', platform => {
    const linkedLibraries = Object.values(config.dependencies)
      .filter(({ platforms }) => platforms[platform])
      .map(({ name }) => name);
    expect(linkedLibraries.sort()).toEqual(nativeLibraries.sort());
  });
});

describe('react-native codegen', () => {
  const specNames = nativeLibraries.flatMap(
    name =>
      JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8')).codegenConfig?.name ??
      [],
  );
  let outputDirectory;
  beforeAll(() => {
    outputDirectory = mkdtempSync(join(tmpdir(), 'halqa-codegen-'));
    runCli('codegen', '--platform=all', `--outputPath=${outputDirectory}`);
  });
  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  test.each([
    ['android', name => `android/app/build/generated/source/codegen/jni/${name}.h`],
    ['ios', name => `build/generated/ios/ReactCodegen/${name}/${name}.h`],
  ])("generates each library's %s header", (_platform, getHeaderPath) => {
    const headerPaths = specNames.map(getHeaderPath);
    expect(headerPaths).not.toHaveLength(0);
    expect(headerPaths.filter(path => !existsSync(join(outputDirectory, path)))).toEqual([]);
  });
});
