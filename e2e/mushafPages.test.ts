import { build } from 'esbuild';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { BUILD_DIRECTORY } from '../content/directories';
import { createFileContentService } from '../dev/fakes/content';
import { PAGE_COUNT } from '../src/features/quran/juzPages';
import { MUSHAF_FONT_FAMILY } from '../src/features/quran/mushafPage';
import { loadMushafPage } from '../src/services/quranContent';
import { getBrowser } from './support/browser';

const TIMEOUT_MS = 300_000;

let pages;
let browserPage;

/** A production bundle of the page's components; turning pages in the whole app takes minutes. */
async function bundleAudit() {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'support/mushafAudit.tsx')],
    bundle: true,
    write: false,
    globalName: 'mushafAudit',
    jsx: 'automatic',
    tsconfigRaw: {},
    alias: { 'react-native': 'react-native-web' },
    define: { 'process.env.NODE_ENV': '"production"', global: 'globalThis' },
  });
  return outputFiles[0].text;
}

function getPageText({ lines }) {
  const words = lines.flatMap(line => (line.type === 'words' ? line.words : []));
  return words.map(word => word.text).join(' ');
}

beforeAll(async () => {
  const content = createFileContentService();
  pages = await Promise.all(
    Array.from({ length: PAGE_COUNT }, (_, index) => loadMushafPage(content, index + 1)),
  );
  const fontPath = path.join(BUILD_DIRECTORY, 'assets/fonts', `${MUSHAF_FONT_FAMILY}.ttf`);
  browserPage = await (await getBrowser()).newPage();
  await browserPage.evaluate(
    async ([family, data]) =>
      void document.fonts.add(
        await new FontFace(family, `url(data:font/ttf;base64,${data})`).load(),
      ),
    [MUSHAF_FONT_FAMILY, await readFile(fontPath, 'base64')],
  );
  await browserPage.addScriptTag({ content: await bundleAudit() });
});

// The heights are what the header and the toolbar leave on screens of 568 and 932 points.
test.each([
  [320, 436],
  [430, 727],
])(
  'at %i points, all 604 pages show their words with none clipped, wrapped or overlapping',
  async (width, height) => {
    const audits = await browserPage.evaluate(
      ([json, ...size]) => window.mushafAudit.auditPages(JSON.parse(json), ...size),
      [JSON.stringify(pages), width, height],
    );

    const faults = audits.flatMap((audit, index) =>
      audit.faults.map(fault => `page ${index + 1}, ${fault}`),
    );
    expect(faults).toEqual([]);
    expect(audits.map(audit => audit.text)).toEqual(pages.map(getPageText));
  },
  TIMEOUT_MS,
);
