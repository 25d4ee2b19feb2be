import { assertGroupInvariants } from '../../../dev/testing/assertGroupInvariants';
import { createTestGroup, getJuzUnitId } from '../../../dev/testing/createTestGroup';
import { createTestUsers } from '../../../dev/testing/createTestUser';

let creator, holder, other, groupId;

const release = (user, options = {}) =>
  user.call('releaseUnit', { groupId, unitId: getJuzUnitId(5), ...options });

async function holdJuz5(pagesRead) {
  const getHolding = ({ index }) => (index === 5 ? { holder, pagesRead } : null);
  ({ groupId } = await createTestGroup({ creator, members: [other], getHolding }));
}

beforeAll(async () => {
  [creator, holder, other] = await createTestUsers(3);
});

afterEach(() => assertGroupInvariants(groupId));

test.each([0, 12, 20])('a unit with %i pages read becomes free with 0', async pagesRead => {
  await holdJuz5(pagesRead);
  const { units } = await release(holder);
  expect(units).toMatchObject([{ status: 'free', holderId: null, pagesRead: 0, revision: 2 }]);
});

test('keepPagesRead splits the unit into a done part and a free part', async () => {
  await holdJuz5(12);
  const { units } = await release(holder, { keepPagesRead: true });
  expect(units).toMatchObject([
    { id: '82', endPage: 93, status: 'done', pagesRead: 12, holderId: holder.userId, revision: 2 },
    { id: '94', startPage: 94, endPage: 101, status: 'free', index: 5 },
  ]);
});

test('keepPagesRead with no page read frees the whole unit', async () => {
  await holdJuz5(0);
  const { units } = await release(holder, { keepPagesRead: true });
  expect(units).toMatchObject([{ status: 'free', startPage: 82, endPage: 101 }]);
});

test.each([
  [false, 'free'],
  [true, 'done'],
])('a retry with keepPagesRead %s leaves the unit %s', async (keepPagesRead, status) => {
  await holdJuz5(12);
  await release(holder, { keepPagesRead });
  expect((await release(holder, { keepPagesRead })).units).toMatchObject([{ status }]);
});

test('another member cannot release it', async () => {
  await holdJuz5(12);
  await expect(release(other)).rejects.toMatchObject({ reason: 'notHolder' });
});

test('a unit of a completed group cannot be released', async () => {
  ({ groupId } = await createTestGroup({ creator, closingHolder: holder }));
  await expect(release(holder)).rejects.toMatchObject({ reason: 'groupCompleted' });
});
