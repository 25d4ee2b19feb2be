import { collections } from '../../dev/testing/admin';
import { createFamily, createFamilyWithJuz5, openGroupAs } from '../support/groupSteps';
import {
  chooseSettings,
  damageContent,
  openReaderAt,
  SEARCH_FIELD,
  setHighlight,
  stallContent,
  waitForMushafPage,
} from '../support/readerSteps';
import type { Capture, Scene } from '../support/scene';

async function capturePages(capture: Capture): Promise<void> {
  const phone = await openReaderAt('page 1', /^Page 1/);
  await chooseSettings(phone, 'Mushaf pages');
  for (const page of [1, 2, 187, 582, 604, 42]) {
    await phone.press('Back');
    await phone.fill(SEARCH_FIELD, `page ${page}`);
    await phone.press(new RegExp(`^Page ${page}`));
    await waitForMushafPage(phone, page);
    await capture(phone, `page-${page}`);
  }
  await phone.page.getByTestId('mushaf-verse-2:254').nth(1).click();
  await phone.waitForText(/^Commentary/);
  await capture(phone, 'verse-sheet');
  await phone.press('Close');
  await phone.press('Reading settings');
  await phone.press('Sepia', 'radio');
  await capture(phone, 'settings');
  await phone.press('Close');
  await setHighlight(phone, { surah: 2, verse: 255, words: null });
  await capture(phone, 'sepia-verse-highlight');
  await setHighlight(phone, null);
  for (let count = 0; count < 3; count++) await phone.press('Zoom in');
  await capture(phone, 'zoomed');

  await phone.press('Back');
  await phone.fill(SEARCH_FIELD, '2:256');
  await phone.press(/^Al-Baqarah 2:256/);
  await phone.page.getByTestId('mushaf-highlight').first().waitFor();
  await capture(phone, 'zoomed-at-verse');

  await damageContent(phone, 'quran/mushaf/43.json');
  await phone.press('Next page');
  await phone.waitForControl('Try again');
  await capture(phone, 'page-error');
  await stallContent(phone, 'quran/mushaf/44.json');
  await phone.press('Next page');
  await capture(phone, 'page-loading');
}

async function capturePart(capture: Capture): Promise<void> {
  const phone = await openGroupAs((await createFamilyWithJuz5(12)).member);
  await phone.press(/page 94$/);
  await chooseSettings(phone, 'Mushaf pages');
  await waitForMushafPage(phone, 94);
  await setHighlight(phone, { surah: 4, verse: 96, words: { first: 6, endExclusive: 7 } });
  await capture(phone, 'part');
  await setHighlight(phone, null);
  await phone.setOffline(true);
  await phone.press('Page read');
  await waitForMushafPage(phone, 95);
  await phone.page.mouse.move(195, 400);
  await phone.page.mouse.wheel(390, 0);
  await phone.waitForControl('Undo one page');
  await capture(phone, 'part-offline-turned-back');
  await phone.press('To page 95');
  await chooseSettings(phone, 'Text');
  await capture(phone, 'part-text');
}

async function capturePartEnd(capture: Capture): Promise<void> {
  const { member, groupId } = await createFamily(({ member: holder }) => ({
    getHolding: ({ index }) => (index === 30 ? { holder, pagesRead: 22 } : null),
  }));
  const phone = await openGroupAs(member);
  await phone.press(/page 604$/);
  await chooseSettings(phone, 'Text');
  await phone.waitForControl('Next surah');
  await capture(phone, 'part-next-surah');
  await chooseSettings(phone, 'Mushaf pages');
  await phone.press('Page read');
  await phone.waitForText('23 of 23');
  await capture(phone, 'part-finished');

  const [unit] = (await collections.units(groupId).where('index', '==', 30).get()).docs;
  await unit?.ref.update({ holderId: null, status: 'free', pagesRead: 0, revision: 1000 });
  await phone.waitForText(/no longer yours/);
  await capture(phone, 'part-lost');
}

/** Mushaf pages, and reading a group's part. */
export const runScene: Scene = async capture => {
  await capturePages(capture);
  await capturePart(capture);
  await capturePartEnd(capture);
};
