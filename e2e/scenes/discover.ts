import type { Locator } from 'playwright-core';
import { createTestGroup, type TestGroupOptions } from '../../dev/testing/createTestGroup';
import { createTestUser } from '../../dev/testing/createTestUser';
import { DISCOVER_PAGE_SIZE, type DiscoverPage } from '../../src/services/discover';
import { openPhone } from '../support/openPhone';
import type { Phone } from '../support/Phone';
import type { Capture, Scene } from '../support/scene';

async function scrollUntilVisible(phone: Phone, target: Locator): Promise<void> {
  await phone.page.mouse.move(195, 500);
  while (!(await target.isVisible())) await phone.page.mouse.wheel(0, 600);
  await target.scrollIntoViewIfNeeded();
}

async function openDiscover(phone: Phone): Promise<void> {
  await phone.press('Groups', 'tab');
  await phone.press('Discover');
}

/** Restarts with a Discover that lists `groupCount` groups, and whose next page ends in `outcome`. */
async function replaceFirstPage(
  phone: Phone,
  groupCount: number,
  outcome?: 'pending' | 'failed',
): Promise<void> {
  await phone.restart();
  await phone.waitForControl('Groups', 'tab');
  await phone.page.evaluate(
    async options => {
      const { discover } = window.halqa.services;
      const groups = (await discover.searchGroups('')).groups.slice(0, options.groupCount);
      const page: DiscoverPage = { groups, loadNextPage: null };
      if (options.outcome === 'pending') page.loadNextPage = () => new Promise(() => {});
      if (options.outcome === 'failed')
        page.loadNextPage = () =>
          Promise.reject(new Error('replaceFirstPage fails the next page.'));
      discover.searchGroups = async () => page;
    },
    { groupCount, outcome },
  );
}

/** A short first page keeps the list's footer in view in each variant. */
async function capturePageStates(phone: Phone, capture: Capture): Promise<void> {
  await replaceFirstPage(phone, 0);
  await openDiscover(phone);
  await phone.waitForText('No public groups yet');
  await capture(phone, 'empty');

  await replaceFirstPage(phone, 1, 'pending');
  await openDiscover(phone);
  await phone.waitForControl(/^Details/);
  await capture(phone, 'next-page-loading');

  await replaceFirstPage(phone, 1, 'failed');
  await openDiscover(phone);
  await phone.waitForControl('Try again');
  await capture(phone, 'next-page-error');
  await phone.restart();
}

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

  const phone = await openPhone({ user });
  await capturePageStates(phone, capture);
  await openDiscover(phone);
  await phone.waitForControl(/^Details: Ramadan hatim/);
  await capture(phone, 'list');
  await scrollUntilVisible(phone, phone.getByText('Neighbourhood circle 1'));
  await capture(phone, 'next-page');
  await phone.getByRole('textbox').scrollIntoViewIfNeeded();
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
