import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase/app';
import { collections } from '../../../dev/testing/admin';
import { createTestGroup } from '../../../dev/testing/createTestGroup';
import { createTestUser } from '../../../dev/testing/createTestUser';
import { signInClient } from '../../../dev/testing/signInClient';
import { DISCOVER_PAGE_SIZE } from '../discover';

let creator, discover, tag;

beforeAll(async () => {
  creator = await createTestUser();
  ({ discover } = await signInClient(await createTestUser()));
});

afterAll(() => Promise.all(getApps().map(deleteApp)));

// Other tests create public groups too, so each title and search has a unique word.
beforeEach(() => {
  tag = randomUUID().slice(-12);
});

function createPublicGroup(title, options = {}) {
  return createTestGroup({ creator, title: `${title} ${tag}`, visibility: 'public', ...options });
}

const listIds = page => page.groups.map(group => group.id);
const searchIds = async (text = '') => listIds(await discover.searchGroups(`${text} ${tag}`));

test.each([
  ['RAMAZAN HATMİ', 'ramazan'],
  ['RAMAZAN HATMİ', 'hatmi'],
  ['خَتْمَة', 'ختمه'],
  ['東京の家族', '家族'],
])('"%s" is the only result for "%s"', async (title, text) => {
  const [{ groupId }] = await Promise.all([createPublicGroup(title), createPublicGroup('Other')]);
  expect(await searchIds(text)).toEqual([groupId]);
});

test.each([
  ['private', { visibility: 'private' }],
  ['completed', { status: 'completed' }],
  ['reported', { isUnderReview: true }],
])('a %s group is not listed, even with search terms', async (_, changes) => {
  const { groupId } = await createPublicGroup('Hatim');
  await collections.groups().doc(groupId).update(changes);
  expect(await searchIds()).toEqual([]);
});

test('a series is listed once, by its latest round', async () => {
  const { groupId, seriesId } = await createPublicGroup('Hatim', { closingHolder: creator });
  await creator.call('startNextRound', { groupId });
  expect(await searchIds()).toEqual([`${seriesId}_2`]);
});

test('without search text, the newer group comes first', async () => {
  const older = await createPublicGroup('Older', { createdAt: Date.now() + 60_000 });
  const newer = await createPublicGroup('Newer', { createdAt: Date.now() + 120_000 });
  const ids = listIds(await discover.searchGroups(''));
  const expectedIds = [newer.groupId, older.groupId];
  expect(ids.filter(id => expectedIds.includes(id))).toEqual(expectedIds);
});

test('pages hold each match once', async () => {
  const groups = await Promise.all(
    Array.from({ length: DISCOVER_PAGE_SIZE + 2 }, () => createPublicGroup('Hatim')),
  );
  const firstPage = await discover.searchGroups(tag);
  const lastPage = await firstPage.loadNextPage();
  expect([...listIds(firstPage), ...listIds(lastPage)].sort()).toEqual(
    groups.map(group => group.groupId).sort(),
  );
  expect(lastPage.loadNextPage).toBeNull();
});

test('the longest search text stays within the limits of a query', async () => {
  const text = Array.from(
    { length: 50 },
    (_, index) => `${String.fromCharCode(0x4e00 + index)}${String.fromCharCode(0x3041 + index)}`,
  ).join('');
  expect(listIds(await discover.searchGroups(text))).toEqual([]);
});
