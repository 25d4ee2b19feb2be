import { createTestUser } from '../dev/testing/createTestUser';
import { readUnits } from '../dev/testing/readState';
import { waitUntil } from '../dev/testing/waitUntil';
import { firestore } from '../dev/testing/admin';
import { createFamilyWithJuz5, openGroupAs } from './support/groupSteps';
import { openPhone } from './support/openPhone';
import {
  chooseSettings,
  damageContent,
  getVerseRow,
  openReaderAt,
  openSearch,
  openSearchResult,
  SEARCH_FIELD,
  setHighlight,
  waitForMushafPage,
  waitForTopVerse,
} from './support/readerSteps';

const openThroneVerse = () => openReaderAt('2:255', /^Al-Baqarah 2:255/);

/** A negative `pageCount` moves the pager toward its left end, as a swipe to the right does. */
async function scrollPager(phone, pageCount) {
  await phone.page.mouse.move(195, 400);
  await phone.page.mouse.wheel(pageCount * 390, 0);
}

test('acceptance check 11: after a relaunch, the reader opens at 2:255', async () => {
  const phone = await openThroneVerse();
  await waitForTopVerse(phone, '2:255');

  await phone.restart();
  await phone.press('Quran', 'tab');
  await phone.press('Continue reading');

  await waitForTopVerse(phone, '2:255');
  await phone.waitForText('Verse 255 · Page 42');
  expect(await phone.page.getByTestId('verse-words').count()).toBeLessThan(15);
});

test('the scrolled position and the bookmarks follow the account to a new phone', async () => {
  const user = await createTestUser();
  const phone = await openPhone({ user });
  await openSearchResult(phone, '18:10', /^Al-Kahf 18:10/);
  await waitForTopVerse(phone, '18:10');
  await phone.press('Bookmark: 18:10');
  await getVerseRow(phone, '18:11').evaluate(row => row.scrollIntoView());
  await phone.waitForText('Verse 11 · Page 294');

  const newPhone = await openPhone({ user });
  await newPhone.press('Quran', 'tab');
  await newPhone.press('Bookmarks', 'radio');

  await newPhone.waitForControl(/^Al-Kahf 18:10/);
  await newPhone.waitForText('VERSE 11');
});

test('the same verse stays in view when the font, size, layout or mode changes', async () => {
  const phone = await openThroneVerse();

  await chooseSettings(phone, 'Bold');
  await waitForTopVerse(phone, '2:255');
  await phone.press('Reading settings');
  await phone.press('Increase: Text size');
  await phone.press('Close');
  await waitForTopVerse(phone, '2:255');
  await chooseSettings(phone, 'Flowing text');
  await waitForTopVerse(phone, '2:255');
  await chooseSettings(phone, 'Mushaf pages');
  await waitForMushafPage(phone, 42);
  await chooseSettings(phone, 'Text');
  await waitForTopVerse(phone, '2:255');
});

test('with large text, choosing a list scrolls its first row into view', async () => {
  const phone = await openPhone({ user: await createTestUser() });
  await phone.page.setViewportSize({ width: 320, height: 694 });
  await phone.setState({ fontScale: 2 });
  await phone.press('Quran', 'tab');

  await phone.press('Juz', 'radio');

  const row = phone.getByRole('button', /Al-Fatihah 1:1/);
  const dock = await phone.getByRole('tablist').boundingBox();
  await waitUntil(async () => {
    const { y, height } = await row.boundingBox();
    return y + height < dock.y;
  });
});

test('the mushaf opens at page 1 and turns right to left in English and in Arabic', async () => {
  const phone = await openReaderAt('page 1', /^Page 1/);
  await chooseSettings(phone, 'Mushaf pages');

  for (const language of ['en', 'ar']) {
    await phone.page.evaluate(code => window.halqa.settings.setState({ language: code }), language);
    await phone.restart();
    await phone.getByRole('tablist').waitFor();
    await phone.openLink('halqa://quran');
    await waitForMushafPage(phone, 1);
    await scrollPager(phone, -1);
    await waitForMushafPage(phone, 2);
    await phone.page.getByTestId('mushaf-page-3').waitFor();
    expect(await phone.page.getByTestId(/^mushaf-page-/).count()).toBe(3);
    await scrollPager(phone, 1);
    await phone.page.getByTestId('mushaf-page-3').waitFor({ state: 'detached' });
  }
});

test('"Page read" logs and turns the page, and the part resumes there after a search', async () => {
  const { member, groupId } = await createFamilyWithJuz5(12);
  const phone = await openGroupAs(member);
  await phone.press(/page 94$/);
  await waitForMushafPage(phone, 94);

  await phone.press('Page read');
  await waitForMushafPage(phone, 95);
  await waitUntil(async () => (await readUnits(groupId)).some(unit => unit.pagesRead === 13));
  await phone.press('Back');
  await phone.press('Back');
  await openSearchResult(phone, '2:255', /^Al-Baqarah 2:255/);
  await phone.openLink(`halqa://groups/${groupId}`);
  await phone.press(/page 95$/);

  await waitForMushafPage(phone, 95);
  await phone.waitForText('13 of 20');
});

test('a page read outside a group counts for the day after 20 seconds', async () => {
  const user = await createTestUser();
  const phone = await openPhone({ user });
  await phone.page.clock.install();
  await openSearchResult(phone, '2:255', /^Al-Baqarah 2:255/);
  await waitForTopVerse(phone, '2:255');

  await phone.page.clock.fastForward(20_000);

  const logs = firestore.collection('readingLogs').where('userId', '==', user.userId);
  await waitUntil(async () => (await logs.get()).size === 1);
});

test('both modes follow the recitation into the next surah and page', async () => {
  const phone = await openReaderAt('2:286', /^Al-Baqarah 2:286/);
  await waitForTopVerse(phone, '2:286');
  const words = { first: 0, endExclusive: 1 };

  await setHighlight(phone, { surah: 3, verse: 5, words });
  await waitForTopVerse(phone, '3:5');
  await setHighlight(phone, { surah: 3, verse: 8, words });
  await waitForTopVerse(phone, '3:8');
  await chooseSettings(phone, 'Mushaf pages');
  await setHighlight(phone, { surah: 3, verse: 10, words });

  await waitForMushafPage(phone, 51);
  expect(await phone.page.getByTestId('mushaf-highlight').count()).toBe(1);
});

test('a verse of the mushaf opens its translation and commentary, and can be copied', async () => {
  const phone = await openReaderAt('112:1', / 112:1/);
  await chooseSettings(phone, 'Mushaf pages');

  await phone.page.getByTestId('mushaf-verse-112:2').click();
  await phone.waitForText('Allah, the Eternal Refuge.');
  await phone.waitForText(/^Commentary/);
  await phone.press('Copy: 112:2');
  await phone.waitForText('Copied');

  const { clipboardText, isKeptAwake } = await phone.getState();
  expect(clipboardText).toMatch(
    /^\p{Script=Arabic}.*\n\nAllah, the Eternal Refuge\.\n\nAl-Ikhlas .112:2/u,
  );
  expect(isKeptAwake).toBe(true);
});

test('search offers each reading of a number, names a valid range and marks words', async () => {
  const phone = await openPhone({ user: await createTestUser() });
  await openSearch(phone);

  await phone.fill(SEARCH_FIELD, '36');
  await phone.waitForControl(/^36 Ya-Sin/);
  await phone.waitForControl(/^Page 36/);
  await phone.fill(SEARCH_FIELD, '2:287');
  await phone.waitForText('Al-Baqarah has verses 1 to 286.');
  await phone.fill(SEARCH_FIELD, 'page 605');
  await phone.waitForText('Pages run from 1 to 604.');
  await phone.fill(SEARCH_FIELD, 'PATIENCE');

  expect(await phone.page.getByTestId('search-match').first().textContent()).toBe('patience');
});

test('the search key of the keyboard opens a verse', async () => {
  const phone = await openPhone({ user: await createTestUser() });
  await openSearch(phone);

  await phone.fill(SEARCH_FIELD, 'kahf 10');
  await phone.waitForControl(/^Al-Kahf 18:10/);
  await phone.page.keyboard.press('Enter');

  await waitForTopVerse(phone, '18:10');
});

test('a damaged file gives an error state whose retry recovers', async () => {
  const phone = await openThroneVerse();
  await damageContent(phone, 'quran/mushaf/42.json');

  await chooseSettings(phone, 'Mushaf pages');
  await phone.waitForText(/^This content couldn’t be opened/);
  await phone.page.unrouteAll();
  await phone.press('Try again');

  await waitForMushafPage(phone, 42);
});
