import { firestore } from '../../dev/testing/admin';
import { createTestGroup } from '../../dev/testing/createTestGroup';
import { createTestUser } from '../../dev/testing/createTestUser';
import {
  getSectionPath,
  JAWSHAN_PREVIEWS_PATH,
  JAWSHAN_SECTIONS,
  type JawshanLine,
} from '../../src/features/jawshan/jawshanText';
import { changeMarks, EMPTY_MARK_SET } from '../../src/features/preferences/markSet';
import { openPhone } from '../support/openPhone';
import { damageContent, stallContent } from '../support/readerSteps';
import type { Scene } from '../support/scene';

/** The list and the reader, alone and for a group. */
export const runScene: Scene = async capture => {
  const elif = await createTestUser({ displayName: 'Elif' });
  const setReadSections = (readSections: number[]): Promise<unknown> =>
    firestore.doc(`users/${elif.userId}/preferences/jawshan`).set({
      ...changeMarks(EMPTY_MARK_SET, readSections, true, Date.now()),
      lastSection: readSections.at(-1),
    });
  await createTestGroup({
    title: 'Jawshan for Ramadan',
    type: 'jawshan',
    creator: elif,
    getHolding: ({ index }) => (index === 2 ? { holder: elif } : null),
  });

  const phone = await openPhone({ user: elif });
  await stallContent(phone, JAWSHAN_PREVIEWS_PATH);
  await phone.openLink('halqa://jawshan');
  await capture(phone, 'list-loading');
  await phone.restart();
  await damageContent(phone, JAWSHAN_PREVIEWS_PATH);
  await phone.press(/^Jawshan al-Kabir/);
  await phone.waitForControl('Try again');
  await capture(phone, 'list-error');
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.press('Try again');
  await phone.waitForControl(/^Section 2, Your part/);
  await capture(phone, 'list-new');
  await phone.press('Start reading');
  await phone.waitForText('Yā raḥmān');
  await capture(phone, 'section');
  await phone.press('Text settings');
  await capture(phone, 'text-settings');
  await phone.press('Close');
  await phone.press('Mark as read');
  await phone.getByText(/machine-made/).scrollIntoViewIfNeeded();
  await capture(phone, 'section-read');
  await phone.press('Next section');
  await phone.waitForText('Yā sayyida s-sādāt');
  await capture(phone, 'section-for-group');
  await phone.setOffline(true);
  await phone.press('Mark as read');
  await capture(phone, 'section-offline');
  await phone.press('Undo');
  await phone.setOffline(false);

  await phone.page.route(`**/${getSectionPath(3)}`, async route => {
    const lines: JawshanLine[] = await (await route.fetch()).json();
    await route.fulfill({ json: lines.map(line => ({ ...line, arabic: null })) });
  });
  await damageContent(phone, getSectionPath(4));
  await stallContent(phone, getSectionPath(5));
  await phone.press('Next section');
  await phone.waitForText(/lacks the Arabic text/);
  await capture(phone, 'section-without-arabic');
  await phone.press('Next section');
  await phone.waitForControl('Try again');
  await capture(phone, 'section-error');
  await phone.press('Next section');
  await capture(phone, 'section-loading');
  await phone.press('Back');

  await setReadSections(JAWSHAN_SECTIONS.slice(0, 37));
  await phone.waitForControl('Continue: Section 38');
  await capture(phone, 'list');
  await phone.press('Start again');
  await capture(phone, 'start-again');
  await phone.press('Cancel');
  await setReadSections(JAWSHAN_SECTIONS.slice(0, 100));
  await phone.press('Continue: Final prayer');
  await phone.waitForText(/^Allāhumma rabbanā/);
  await capture(phone, 'final-prayer');
  await phone.press('Mark as read');
  await phone.press('Back');
  await capture(phone, 'list-complete');
};
