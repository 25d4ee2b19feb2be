import { transformSync } from '@babel/core';

test('importing a secret from @env fails the build', () => {
  const source = "import { HALQA_ANDROID_KEY_PASSWORD } from '@env';";
  expect(() => transformSync(source, { filename: 'src/example.js' })).toThrow('allowlist');
});
