import { ALL_PAGES } from '../../dev/testing/createTestGroup';
import { createFamily, createFamilyWithJuz5, openGroupAs } from '../support/groupSteps';
import { openPhone } from '../support/openPhone';
import {
  chooseSettings,
  openReaderAt,
  SEARCH_FIELD,
  setHighlight,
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
}

async function capturePart(capture: Capture): Promise<void> {
  const phone = await openGroupAs((await createFamilyWithJuz5(12)).member);
  await phone.press(/page 94$/);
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

async function captureClosingPrayer(capture: Capture): Promise<void> {
  const { member, groupId } = await createFamily(({ member: holder }) => ({
    getHolding: ({ index }) => ({ holder, pagesRead: index === 30 ? 22 : ALL_PAGES }),
  }));
  const phone = await openPhone({ user: member });
  await phone.openLink(`halqa://groups/${groupId}`);
  await phone.press(/page 604$/);
  await phone.press('Page read');
  await phone.press('Yes, I have read it');
  await phone.press('Read the verses of supplication');
  await phone.waitForText(/^Al-Fatiha/);
  await capture(phone, 'closing-prayer');
}

/** Mushaf pages, reading a group's part, and the closing prayer. */
export const runScene: Scene = async capture => {
  await capturePages(capture);
  await capturePart(capture);
  await captureClosingPrayer(capture);
};
