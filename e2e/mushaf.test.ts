import { describeWithSources } from '../content/describeWithSources';
import { createFileContentService } from '../dev/fakes/content';
import { splitVerseWords } from '../src/features/quran/verseText';
import { loadSurahText } from '../src/services/quranContent';
import { createFamilyWithJuz5, openGroupAs } from './support/groupSteps';
import { pinchPage, recordMushafHighlight } from './support/mushafSteps';
import { chooseSettings, openReaderAt, waitForMushafPage } from './support/readerSteps';

async function openPage595() {
  const phone = await openReaderAt('92:14', / 92:14/);
  await chooseSettings(phone, 'Mushaf pages');
  await waitForMushafPage(phone, 595);
  return phone;
}

describeWithSources(['wordTimings'], 'during a recitation', () => {
  test('the highlight covers each word in turn, across a page turn', async () => {
    const { verses } = await loadSurahText(createFileContentService(), 92, 'hafs');
    // 92:14 ends page 595 and has three words.
    const expectedWords = verses.slice(13).flatMap(splitVerseWords).slice(0, 5);
    const phone = await openPage595();
    await phone.page.getByTestId('mushaf-verse-92:14').first().click();
    const recording = recordMushafHighlight(phone, expectedWords.length);

    await phone.press('Listen: 92:14');

    expect(await recording).toEqual(expectedWords.map(({ text }) => text));
    await waitForMushafPage(phone, 596);
  });
});

test('a pinch enlarges the page, and the opposite one restores the pager', async () => {
  const phone = await openPage595();
  const pager = phone.page.getByTestId('mushaf-pager');
  const page = phone.page.getByTestId('mushaf-page-595');
  const getPageWidth = () => page.evaluate(element => element.offsetWidth);
  const fittedWidth = await getPageWidth();

  await pinchPage(phone, 120, 300);
  await pager.waitFor({ state: 'detached' });
  expect(await getPageWidth()).toBeGreaterThan(1.5 * fittedWidth);
  await pinchPage(phone, 400, 80);

  await pager.waitFor();
  await waitForMushafPage(phone, 595);
  expect(await getPageWidth()).toBe(fittedWidth);
});

test('at 200% text size, the page keeps its size as a part is logged to its end offline', async () => {
  const phone = await openGroupAs((await createFamilyWithJuz5(18)).member);
  await phone.setState({ fontScale: 2 });
  await phone.press(/page 100$/);
  await chooseSettings(phone, 'Mushaf pages');
  await waitForMushafPage(phone, 100);
  const getPagerHeight = async () =>
    (await phone.page.getByTestId('mushaf-pager').boundingBox()).height;
  const heights = [await getPagerHeight()];
  await phone.setOffline(true);

  for (const progress of ['19 of 20', '20 of 20']) {
    await phone.press('Page read');
    await phone.waitForText(progress);
    heights.push(await getPagerHeight());
  }

  await phone.waitForText('Pending');
  expect(new Set(heights).size).toBe(1);
});

test('the page stays the same when the window widens', async () => {
  const phone = await openReaderAt('page 1', /^Page 1/);
  await chooseSettings(phone, 'Mushaf pages');
  await waitForMushafPage(phone, 1);
  await phone.page.clock.install();

  await phone.page.setViewportSize({ width: 430, height: 932 });
  await phone.page.waitForFunction(
    () => document.querySelector('[data-testid=mushaf-page-1]')?.offsetWidth > 390,
  );
  // Delivers the scroll-end event of the replaced pager.
  await phone.page.clock.runFor(1_000);

  await phone.waitForText('Page 1 · Juz 1');
  await waitForMushafPage(phone, 1);
});
