import type { Locator, Route } from 'playwright-core';
import { ports } from '../../dev/testing/admin';
import { createTestGroup, type TestGroupOptions } from '../../dev/testing/createTestGroup';
import { createTestUser } from '../../dev/testing/createTestUser';
import { DISCOVER_PAGE_SIZE } from '../../src/services/discover';
import { openPhone } from '../support/openPhone';
import type { Phone } from '../support/Phone';
import type { Capture, Scene } from '../support/scene';

async function scrollUntilVisible(phone: Phone, target: Locator): Promise<void> {
  await phone.page.mouse.move(195, 500);
  while (!(await target.isVisible())) await phone.page.mouse.wheel(0, 600);
  await target.scrollIntoViewIfNeeded();
}

async function captureNextPage(phone: Phone, capture: Capture): Promise<void> {
  const heldRoutes: Route[] = [];
  await phone.page.route(`**:${ports.firestore}/**`, route => heldRoutes.push(route));
  await scrollUntilVisible(phone, phone.getByRole('progressbar'));
  await capture(phone, 'next-page-loading');
  await Promise.all(heldRoutes.map(route => route.continue()));
  await phone.page.unrouteAll();
  await scrollUntilVisible(phone, phone.getByText('Neighbourhood circle 1'));
  await capture(phone, 'next-page');
  await phone.getByRole('textbox').scrollIntoViewIfNeeded();
}

/** Needs a database without public groups at its start. */
export const runScene: Scene = async capture => {
  const user = await createTestUser({ displayName: 'Elif' });
  const creator = await createTestUser({ displayName: 'Yusuf Demir' });
  const createPublicGroup = (
    takenCount: number,
    options: Partial<TestGroupOptions>,
  ): Promise<unknown> =>
    createTestGroup({
      creator,
      visibility: 'public',
      getHolding: ({ index }) =>
        index > takenCount
          ? null
          : { holder: { userId: `reader${index}`, displayName: 'Reader' }, pagesRead: 26 - index },
      ...options,
    });
  const phone = await openPhone({ user });
  await phone.press('Groups', 'tab');
  await phone.press('Discover');
  await phone.waitForText('No public groups yet');
  await capture(phone, 'empty');
  await phone.press('Back');

  for (let number = 1; number <= DISCOVER_PAGE_SIZE; number++) {
    await createPublicGroup(number, { title: `Neighbourhood circle ${number}` });
  }
  await createPublicGroup(6, { title: '東京の家族でクルアーン' });
  await createPublicGroup(30, { title: 'ختمة مسجد النور', members: [user] });
  await createPublicGroup(40, { title: 'Cuma akşamı Cevşen halkası', type: 'jawshan' });
  await createPublicGroup(22, {
    title: 'Ramadan hatim of the Central Mosque',
    description: 'For everyone who has passed away this year. All are welcome.',
  });

  await phone.press('Discover');
  await phone.waitForControl(/^Details: Ramadan hatim/);
  await capture(phone, 'list');
  await captureNextPage(phone, capture);
  await phone.fill('Search public groups', 'no such title');
  await phone.waitForText('No group found');
  await capture(phone, 'no-match');
  await phone.setOffline(true);
  await phone.waitForText(/needs an internet connection/);
  await capture(phone, 'offline');
  await phone.setOffline(false);

  await phone.fill('Search public groups', 'central mosque');
  await phone.press(/^Details: Ramadan hatim/);
  await capture(phone, 'details');
  await phone.press('Report or block');
  await phone.press('Spam or a scam', 'radio');
  await capture(phone, 'report');
  await phone.press('Send the report');
  await phone.waitForText('Thank you');
  await phone.press(/^Block Yusuf/, 'switch');
  await capture(phone, 'report-sent');

  await phone.press('Done');
  await phone.press('Back');
  await phone.press('Back');
  await phone.press('More', 'tab');
  await phone.press('Blocked people');
  await capture(phone, 'blocked');
};
