import { createFileContentService } from '../dev/fakes/content';
import { PAGE_COUNT } from '../src/features/quran/juzPages';
import { loadMushafPage } from '../src/services/quranContent';
import { auditMushafPages } from './support/mushafAudit';
import { chooseSettings, openReaderAt, waitForMushafPage } from './support/readerSteps';

const TIMEOUT_MS = 400_000;
const content = createFileContentService();

async function loadPageText(page) {
  const { lines } = await loadMushafPage(content, page);
  return lines.flatMap(line => (line.type === 'words' ? line.words.map(word => word.text) : [])).join(' ');
}

async function auditAllPages(viewport) {
  const phone = await openReaderAt('page 1', /^Page 1/);
  await phone.page.setViewportSize(viewport);
  await chooseSettings(phone, 'Mushaf pages');
  await waitForMushafPage(phone, 1);
  return auditMushafPages(phone.page, 1, PAGE_COUNT);
}

test(
  'all 604 pages show their words, none clipped, wrapped or overlapping, at 320 and 430 points',
  async () => {
    const pages = Array.from({ length: PAGE_COUNT }, (_, index) => index + 1);
    const expectedTexts = await Promise.all(pages.map(loadPageText));

    const passes = await Promise.all([
      auditAllPages({ width: 320, height: 568 }),
      auditAllPages({ width: 430, height: 932 }),
    ]);

    for (const audits of passes) {
      expect(audits.flatMap(({ faults }, index) => faults.map(fault => `page ${index + 1}, ${fault}`))).toEqual([]);
      expect(audits.map(audit => audit.text)).toEqual(expectedTexts);
    }
  },
  TIMEOUT_MS,
);
