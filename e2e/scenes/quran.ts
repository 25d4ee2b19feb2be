import { createTestUser } from '../../dev/testing/createTestUser';
import { openPhone } from '../support/openPhone';
import {
  chooseSettings,
  damageContent,
  getVerseRow,
  SEARCH_FIELD,
  setHighlight,
  stallContent,
  waitForTopVerse,
} from '../support/readerSteps';
import type { Scene } from '../support/scene';

/** The Quran tab, search and text mode. */
export const runScene: Scene = async capture => {
  const phone = await openPhone({ user: await createTestUser({ displayName: 'Elif' }) });
  await phone.press('Quran', 'tab');
  await capture(phone, 'surahs');
  await phone.press('Juz', 'radio');
  await capture(phone, 'juz');
  await phone.press('Bookmarks', 'radio');
  await capture(phone, 'bookmarks-empty');

  await phone.press('Search the Quran');
  await capture(phone, 'search');
  for (const [query, stateName, expectedText] of [
    ['36', 'search-number', 'Page 36'],
    ['2:287', 'search-out-of-range', /has verses 1 to 286/],
    ['patience', 'search-translation', /Seek help through|seek help through/],
    ['الصابرين', 'search-arabic', 'Al-Baqarah 2:249'],
    ['bicycle', 'search-empty', 'Nothing found'],
  ] as const) {
    await phone.fill(SEARCH_FIELD, query);
    await phone.waitForText(expectedText);
    await capture(phone, stateName);
  }

  await phone.fill(SEARCH_FIELD, '2:255');
  await phone.press(/^Al-Baqarah 2:255/);
  await waitForTopVerse(phone, '2:255');
  await phone.press('Bookmark: 2:255');
  await setHighlight(phone, { surah: 2, verse: 255, words: { first: 5, endExclusive: 6 } });
  await capture(phone, 'cards');
  await setHighlight(phone, null);
  await getVerseRow(phone, '2:255').getByTestId('verse-words').locator('span').nth(6).click();
  await phone.waitForText('WORD MEANING');
  await capture(phone, 'word-gloss');
  await phone.press('Close');
  await chooseSettings(phone, 'Flowing text', 'Bold', 'Sepia');
  await capture(phone, 'flowing');

  await phone.press('Reading settings');
  for (const name of ['Verse by verse', 'Simple', 'Auto']) await phone.press(name, 'radio');
  await capture(phone, 'settings');
  await phone.press('Show transliteration', 'switch');
  await phone.press('Show commentary', 'switch');
  await phone.press(/^Translation/);
  await capture(phone, 'translations');
  await phone.press(/^Marmaduke Pickthall/, 'radio');
  await phone.press('Close');
  await phone.press('Back');
  await phone.fill(SEARCH_FIELD, '96:19');
  await phone.press(/ 96:19/);
  await waitForTopVerse(phone, '96:19');
  await phone.press('Bookmark: 96:19');
  await capture(phone, 'sajda-and-end');
  await chooseSettings(phone, 'Madinah');
  await phone.press(/^Next: /);
  await phone.page.getByTestId('basmala').waitFor();
  await capture(phone, 'surah-opening');

  await damageContent(phone, 'quran/text/hafs/98.json');
  await phone.press(/^Next: /);
  await phone.waitForControl('Try again');
  await capture(phone, 'damaged-asset');
  await phone.press('Back');
  await stallContent(phone, 'quran/text/hafs/99.json');
  await phone.fill(SEARCH_FIELD, '99:1');
  await phone.press(/ 99:1/);
  await capture(phone, 'text-loading');
  await phone.press('Back');
  await phone.press('Back');
  await capture(phone, 'bookmarks');

  await phone.press('Search the Quran');
  await phone.waitForText('2:255');
  await damageContent(phone, 'quran/search/*.json');
  await phone.fill(SEARCH_FIELD, 'patience');
  await phone.waitForControl('Try again');
  await capture(phone, 'search-error');
  await stallContent(phone, 'quran/search/*.json');
  await phone.fill(SEARCH_FIELD, 'prayer');
  await capture(phone, 'search-loading');
};
