import { readNotifications, readUnits } from '../../../dev/testing/readState';
import { setUpGroupFixture } from '../../../dev/testing/setUpGroupFixture';

const group = setUpGroupFixture();

const toRanges = pairs => pairs.map(([startPage, endPage]) => ({ startPage, endPage }));
const takeRange = (user, startPage, endPage) =>
  group.call(user, 'takeRange', { startPage, endPage });
const splitJuz5 = (...pairs) =>
  group.call(group.creator, 'splitUnit', { unitId: '82', ranges: toRanges(pairs) });

describe('splitUnit', () => {
  test('replaces a juz with free ranges', async () => {
    expect((await splitJuz5([82, 84], [85, 101])).units).toMatchObject([
      { id: '82', endPage: 84, status: 'free' },
      { id: '85', endPage: 101, status: 'free', index: 5 },
    ]);
  });

  // prettier-ignore
  test.each([
    ['a gap', [82, 84], [86, 101]],
    ['an overlap', [82, 85], [85, 101]],
    ['a missing end', [82, 84], [85, 100]],
    ['pages of the next juz', [82, 84], [85, 102]],
  ])('refuses ranges with %s', async (_, first, second) => {
    await expect(splitJuz5(first, second)).rejects.toMatchObject({ reason: 'invalidRange' });
  });

  test('refuses a taken juz', async () => {
    await takeRange(group.member, 82, 101);
    await expect(splitJuz5([82, 84], [85, 101])).rejects.toMatchObject({ reason: 'alreadyTaken' });
  });
});

describe('mergeUnits', () => {
  const merge = unitId => group.call(group.creator, 'mergeUnits', { unitId });
  const readJuz5 = async () => (await readUnits(group.groupId)).filter(unit => unit.index === 5);

  test('undoes a split, and leaves the adjoining juz alone', async () => {
    await splitJuz5([82, 84], [85, 90], [91, 101]);
    await merge('85');
    expect(await readJuz5()).toMatchObject([{ startPage: 82, endPage: 101, status: 'free' }]);
  });

  test('stops at a taken range', async () => {
    await splitJuz5([82, 84], [85, 90], [91, 95], [96, 101]);
    await takeRange(group.member, 91, 95);
    await merge('82');
    expect((await readJuz5()).map(unit => unit.endPage)).toEqual([90, 95, 101]);
  });

  test('refuses a taken unit', async () => {
    await takeRange(group.member, 82, 84);
    await expect(merge('82')).rejects.toMatchObject({ reason: 'alreadyTaken' });
  });

  test('a later split gives a deleted id a higher revision', async () => {
    await splitJuz5([82, 84], [85, 101]);
    await takeRange(group.member, 85, 101);
    const [released] = (await group.call(group.member, 'releaseUnit', { unitId: '85' })).units;
    await merge('82');
    const { units } = await splitJuz5([82, 84], [85, 101]);
    expect(units[1].revision).toBeGreaterThan(released.revision);
  });
});

describe('takeRange', () => {
  test('takes pages from the middle of a juz and leaves the rest free', async () => {
    expect((await takeRange(group.member, 600, 602)).units).toMatchObject([
      { startPage: 582, endPage: 599, status: 'free' },
      { startPage: 600, endPage: 602, holderId: group.member.userId },
      { startPage: 603, endPage: 604, status: 'free' },
    ]);
  });

  test('takes a run of sections with one notification, also after a retry', async () => {
    await group.replace({ type: 'jawshan' });
    await takeRange(group.member, 11, 20);
    expect((await takeRange(group.member, 11, 20)).units).toHaveLength(10);
    expect(await readNotifications(group.creator.userId)).toMatchObject([
      { index: 11, unitCount: 10 },
    ]);
  });

  test('takes nothing if one section of the run is held', async () => {
    await group.replace({ type: 'jawshan' });
    await takeRange(group.creator, 15, 15);
    await expect(takeRange(group.member, 11, 20)).rejects.toMatchObject({ reason: 'alreadyTaken' });
    expect((await readUnits(group.groupId)).filter(unit => unit.holderId)).toHaveLength(1);
  });

  test('refuses a section past 100', async () => {
    await group.replace({ type: 'jawshan' });
    await expect(takeRange(group.member, 99, 101)).rejects.toMatchObject({
      reason: 'invalidRange',
    });
  });

  test('gives overlapping ranges to one of two simultaneous callers', async () => {
    const results = await Promise.allSettled([
      takeRange(group.member, 82, 90),
      takeRange(group.creator, 90, 95),
    ]);
    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('maxOpenUnitCount', () => {
  beforeEach(() => group.replace({ maxOpenUnitCount: 1 }));

  test.each([
    ['takeUnit', { unitId: '82' }],
    ['takeRange', { startPage: 82, endPage: 83 }],
    ['takeNextFreeUnit', { operationId: 'next' }],
  ])('stops %s of a member at the limit', async (name, input) => {
    await takeRange(group.member, 1, 21);
    await expect(group.call(group.member, name, { ...input })).rejects.toMatchObject({
      reason: 'openUnitLimit',
    });
  });

  test('holds for simultaneous takes', async () => {
    await Promise.allSettled([takeRange(group.member, 1, 21), takeRange(group.member, 82, 101)]);
    expect((await readUnits(group.groupId)).filter(unit => unit.holderId)).toHaveLength(1);
  });

  test('does not apply to the creator', async () => {
    expect((await takeRange(group.creator, 1, 41)).units).toHaveLength(2);
  });
});
