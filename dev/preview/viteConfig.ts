import { transformAsync } from '@babel/core';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { InlineConfig, Plugin } from 'vite';
import { BUILD_DIRECTORY, PROJECT_DIRECTORY } from '../../content/directories';
import { LEGAL_PAGES } from '../../src/features/accounts/legalPages';
import { EMULATOR_REGION } from '../emulators/runDirectory';
import { EMULATOR_PROJECT_ID, LOOPBACK_HOST, type Ports } from '../ports';
import { createSampleHostPlugin } from '../recitation/sampleHost';

export type PreviewMode = 'development' | 'production';

/** Libraries ship their browser code in `.web` files; the app has none. */
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

const WORKLET_SOURCE = /['"]worklet['"]|from ['"]react-native-reanimated['"]/;

/** Without this transform, Reanimated's animations silently do nothing. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: /\.[jt]sx?$/, code: WORKLET_SOURCE },
      handler: async (code, filename) => {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

/** Call it after the content build, whose output the preview serves as it is. */
export function createViteConfig(ports: Ports, mode: PreviewMode): InlineConfig {
  const cacheDirectory = path.join(PROJECT_DIRECTORY, '.cache', `preview-${ports.preview}`);
  const fontFiles = readdirSync(path.join(BUILD_DIRECTORY, 'assets/fonts'));
  // The preview is also the invite host, so it forwards the legal pages to their function.
  const pagesUrl = `http://${LOOPBACK_HOST}:${ports.functions}/${EMULATOR_PROJECT_ID}/${EMULATOR_REGION}/invitePages`;
  const proxy = Object.fromEntries(LEGAL_PAGES.map(page => [`/${page}`, pagesUrl]));
  const server = { host: LOOPBACK_HOST, port: ports.preview, strictPort: true, proxy };
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
    'process.env.NODE_ENV': JSON.stringify(mode),
    PREVIEW_PORTS: JSON.stringify(ports),
    PREVIEW_FONT_FAMILIES: JSON.stringify(fontFiles.map(file => path.parse(file).name)),
  };
  return {
    configFile: false,
    root: __dirname,
    mode,
    logLevel: 'error',
    publicDir: BUILD_DIRECTORY,
    cacheDir: path.join(cacheDirectory, 'dependencies'),
    define,
    plugins: [createWorkletsPlugin(), createSampleHostPlugin()],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { '.js': 'jsx' },
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    server,
    preview: server,
    build: {
      outDir: path.join(cacheDirectory, 'output'),
      assetsDir: 'preview',
      emptyOutDir: true,
      copyPublicDir: false,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { input: path.join(__dirname, 'app.html'), moduleTypes: { '.js': 'jsx' } },
    },
  };
}
