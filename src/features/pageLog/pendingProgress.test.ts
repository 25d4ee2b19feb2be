import fc from 'fast-check';
import { applyPageChange } from '../groups/unitProgress';
import { keepNewerUnits, upsertUnits } from '../groups/unitRevisions';
import { appendEntry, toLogPagesInput } from './pageLogEntries';
import { applyPendingLogs, createUnitLog, isLastOpenUnit } from './pendingProgress';

const UNIT = {
  id: '82',
  groupId: 'g',
  startPage: 82,
  endPage: 101,
  holderId: 'me',
  pagesRead: 5,
  status: 'taken',
  revision: 1,
  recentOperationIds: [],
};
const ENTRY = {
  operationId: 'op',
  localDate: '2027-01-10',
  ...createUnitLog(UNIT, { pageDelta: 1 }),
};
const LOGGED_UNIT = { ...UNIT, pagesRead: 6, revision: 2, recentOperationIds: ['op'] };

test('a queued page shows at once, with the confirmed count beside it', () => {
  expect(applyPendingLogs(UNIT, [ENTRY], 'me')).toMatchObject({
    pagesRead: 6,
    confirmed: { pagesRead: 5 },
  });
});

test('a page is not shown twice when its snapshot arrives before the response', () => {
  expect(applyPendingLogs(LOGGED_UNIT, [ENTRY], 'me').pagesRead).toBe(6);
});

test('the count does not fall back when an older snapshot arrives after the response', () => {
  const afterResponse = upsertUnits([UNIT], [LOGGED_UNIT]);
  expect(keepNewerUnits([UNIT], afterResponse)).toEqual([LOGGED_UNIT]);
});

test('queued pages are not shown on a unit that another member holds now', () => {
  expect(applyPendingLogs({ ...UNIT, holderId: 'other' }, [ENTRY], 'me').pagesRead).toBe(5);
});

test('a tap past the last page logs nothing', () => {
  expect(createUnitLog({ ...UNIT, pagesRead: 20 }, { pageDelta: 1 })).toBeNull();
});

test('merged entries give the same count as their changes one by one', () => {
  const change = fc.oneof(
    fc.record({ pageDelta: fc.constantFrom(-1, 1) }),
    fc.record({ pagesRead: fc.integer({ min: 0, max: 25 }) }),
  );
  const property = fc.property(fc.array(change, { maxLength: 40 }), changes => {
    let entries = [];
    changes.forEach((pageChange, index) => {
      const log = createUnitLog(applyPendingLogs(UNIT, entries, 'me'), pageChange);
      if (log)
        entries = appendEntry(entries, { ...ENTRY, ...log, operationId: `op${index}` }, new Set());
    });
    expect(applyPendingLogs(UNIT, entries, 'me').pagesRead).toBe(
      changes.reduce(applyPageChange, UNIT).pagesRead,
    );
  });
  fc.assert(property, { seed: 604 });
});

test('taps on different dates stay separate entries', () => {
  const nextDay = { ...ENTRY, operationId: 'next', localDate: '2027-01-11' };
  expect(appendEntry([ENTRY], nextDay, new Set())).toHaveLength(2);
});

describe('isLastOpenUnit', () => {
  test('is false while another unit is open', () => {
    expect(isLastOpenUnit({ unitCount: 30, doneUnitCount: 28 }, UNIT, [UNIT])).toBe(false);
  });

  test('counts a unit that the queue finishes as done', () => {
    const finishedOffline = { ...UNIT, id: '102', status: 'done', confirmed: UNIT };
    expect(
      isLastOpenUnit({ unitCount: 30, doneUnitCount: 28 }, UNIT, [UNIT, finishedOffline]),
    ).toBe(true);
  });
});

test('a request has the endPage that the reader saw', () => {
  const entry = createUnitLog(UNIT, { pageDelta: 1 });
  expect(toLogPagesInput(entry).endPage).toBe(101);
});
