import { findBundleViolations, MAX_ASSET_BYTES, MAX_BYTECODE_BYTES } from './bundleChecks';

const cleanBundle = {
  modules: [{ path: 'src/app/App.tsx', source: 'start()' }],
  bytecode: Buffer.alloc(MAX_BYTECODE_BYTES),
  assetBytes: MAX_ASSET_BYTES,
};

test('accepts a clean bundle at the size limits', () => {
  expect(findBundleViolations(cleanBundle, ['demo-halqa'])).toEqual([]);
});

test('refuses a module of dev/', () => {
  const modules = [{ path: 'dev/fakes/storage.ts', source: '' }];
  expect(findBundleViolations({ ...cleanBundle, modules }, [])).toEqual([
    'contains the dev module dev/fakes/storage.ts',
  ]);
});

test.each(['127.0.0.1', '10.0.2.2', 'localhost'])('refuses the host %s in our source', host => {
  const modules = [{ path: 'src/client.ts', source: `connect('${host}')` }];
  expect(findBundleViolations({ ...cleanBundle, modules }, [])).toEqual([
    'contains a local address in src/client.ts',
  ]);
});

test('accepts a local host in a library', () => {
  const modules = [{ path: 'node_modules/library/dev/index.js', source: "'localhost'" }];
  expect(findBundleViolations({ ...cleanBundle, modules }, [])).toEqual([]);
});

test('refuses a dev value that was inlined from the environment', () => {
  const bytecode = Buffer.from('demo-halqa');
  expect(findBundleViolations({ ...cleanBundle, bytecode }, ['demo-halqa'])).toEqual([
    'contains the dev value "demo-halqa"',
  ]);
});

test('refuses bytecode one byte over the limit', () => {
  const bundle = { ...cleanBundle, bytecode: Buffer.alloc(MAX_BYTECODE_BYTES + 1) };
  expect(findBundleViolations(bundle, [])).toEqual([expect.stringContaining('7000001 bytes')]);
});

test('refuses assets one byte over the limit', () => {
  const bundle = { ...cleanBundle, assetBytes: MAX_ASSET_BYTES + 1 };
  expect(findBundleViolations(bundle, [])).toEqual([expect.stringContaining('50000001 bytes')]);
});
