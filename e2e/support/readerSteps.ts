import type { Locator } from 'playwright-core';
import { createTestUser } from '../../dev/testing/createTestUser';
import type { Highlight } from '../../src/features/reader/highlight';
import { openPhone } from './openPhone';
import type { Phone } from './Phone';

export const SEARCH_FIELD = 'Surah, verse, page or word';

export async function openSearch(phone: Phone): Promise<void> {
  await phone.press('Quran', 'tab');
  await phone.press('Search the Quran');
}

/** From a tab, searches for `query` and opens the result named `resultName`. */
export async function openSearchResult(
  phone: Phone,
  query: string,
  resultName: RegExp,
): Promise<void> {
  await openSearch(phone);
  await phone.fill(SEARCH_FIELD, query);
  await phone.press(resultName);
  await phone.waitForControl('Reading settings');
}

/** Signs a new user in and opens the reader, in text mode, at a search result. */
export async function openReaderAt(query: string, resultName: RegExp): Promise<Phone> {
  const phone = await openPhone({ user: await createTestUser() });
  await openSearchResult(phone, query, resultName);
  return phone;
}

/** Chooses the named options in the reader's settings sheet. */
export async function chooseSettings(phone: Phone, ...optionNames: string[]): Promise<void> {
  await phone.press('Reading settings');
  for (const name of optionNames) await phone.press(name, 'radio');
  await phone.press('Close');
}

export async function setHighlight(phone: Phone, highlight: Highlight | null): Promise<void> {
  await phone.page.evaluate(state => window.halqa.highlight.setState(state), { highlight });
}

export function getVerseRow(phone: Phone, verseKey: string): Locator {
  return phone.page.getByTestId(`verse-row-${verseKey}`);
}

/** Waits until the row that starts with `verseKey` is at the top of the list. */
export async function waitForTopVerse(phone: Phone, verseKey: string): Promise<void> {
  await phone.page.waitForFunction(key => {
    const list = document.querySelector('[data-testid="verse-list"]');
    const row = document.querySelector(`[data-testid="verse-row-${key}"]`);
    if (!list || !row || list.ariaBusy === 'true') return false;
    return Math.abs(row.getBoundingClientRect().top - list.getBoundingClientRect().top) < 2;
  }, verseKey);
}

/** Waits until mushaf page `page` is wholly on the screen. */
export async function waitForMushafPage(phone: Phone, page: number): Promise<void> {
  await phone.page.waitForFunction(number => {
    const box = document
      .querySelector(`[data-testid="mushaf-page-${number}"]`)
      ?.getBoundingClientRect();
    return box && box.width > 0 && box.left >= 0 && box.right <= innerWidth;
  }, page);
}

/** Leaves each read of the content files that match `glob` unanswered. */
export async function stallContent(phone: Phone, glob: string): Promise<void> {
  await phone.page.route(`**/content/${glob}`, () => undefined);
}

/** Answers each read of the content files that match `glob` with truncated JSON. */
export async function damageContent(phone: Phone, glob: string): Promise<void> {
  await phone.page.route(`**/content/${glob}`, route => route.fulfill({ body: '["' }));
}
