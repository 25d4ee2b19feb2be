import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFileContentService } from '../dev/fakes/content';
import { loadMissingSources } from '../src/services/contentFiles';
import { buildContent } from './buildContent';
import { PINNED_SOURCES } from './manifest';

let directory;
const getContentPath = file => path.join(directory, 'build/assets/content', file);
const resolveAllButJawshan = async source => (source === PINNED_SOURCES.jawshan ? null : directory);

async function runBuild(options) {
  const messages = [];
  await buildContent({
    isRelease: false,
    buildDirectory: path.join(directory, 'build'),
    stepsDirectory: path.join(directory, 'steps'),
    resolveSource: async () => directory,
    log: message => messages.push(message),
    ...options,
  });
  return messages;
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'content-'));
  mkdirSync(path.join(directory, 'steps'));
  writeFileSync(path.join(directory, 'text.js'), "exports.text = 'first';");
  writeFileSync(
    path.join(directory, 'steps/example.ts'),
    `const { text } = require('../text');
     exports.step = { requiredSources: ['jawshan'], run: context => context.writeContent('example.txt', text) };`,
  );
});

afterEach(() => rmSync(directory, { recursive: true }));

test('skips a step whose inputs are unchanged', async () => {
  expect([await runBuild(), await runBuild()]).toEqual([['Built content step example.'], []]);
});

test('runs a step again when a file that it imports changes', async () => {
  await runBuild();
  writeFileSync(path.join(directory, 'text.js'), "exports.text = 'second';");
  expect(await runBuild()).toEqual(['Built content step example.']);
});

test('restores a deleted output', async () => {
  await runBuild();
  rmSync(getContentPath('example.txt'));
  await runBuild();
  expect(existsSync(getContentPath('example.txt'))).toBe(true);
});

test('removes the outputs of a step whose required source is missing', async () => {
  await runBuild();
  await runBuild({ resolveSource: resolveAllButJawshan });
  expect(existsSync(getContentPath('example.txt'))).toBe(false);
});

test('a development build lists a missing source for the developer and the app', async () => {
  const messages = await runBuild({ resolveSource: resolveAllButJawshan });
  expect(messages).toEqual([expect.stringContaining('jawshan (zekitazegul/cevsen_app)')]);
  expect(await loadMissingSources(createFileContentService(getContentPath('')))).toEqual([
    'jawshan',
  ]);
});

test('a release build fails and names a missing source', async () => {
  await expect(runBuild({ isRelease: true, resolveSource: resolveAllButJawshan })).rejects.toThrow(
    'jawshan (zekitazegul/cevsen_app)',
  );
});
