import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { assertGroupInvariants } from '../../dev/testing/assertGroupInvariants';
import { createTestGroup } from '../../dev/testing/createTestGroup';
import { createTestUsers } from '../../dev/testing/createTestUser';
import { runCallable } from '../../dev/testing/runCallable';
import { logPages, releaseUnit, takeUnit } from '../src/index';

const EXPECTED_REASONS = ['alreadyTaken', 'notHolder', 'unitNotFound', 'groupCompleted'];

// Few pages and users make operations collide, and splits reach every unit id.
const ranges = [
  { index: 1, startPage: 1, endPage: 3 },
  { index: 2, startPage: 4, endPage: 5 },
];

const operationArbitrary = fc.record({
  kind: fc.constantFrom('take', 'log', 'log', 'release', 'releaseUnread'),
  userIndex: fc.nat(1),
  unitId: fc.constantFrom('1', '1', '2', '3', '4', '4', '5'),
  pageDelta: fc.constantFrom(-1, 1, 2, 3),
});

function runOperation(groupId, userId, { kind, unitId, pageDelta }) {
  const unit = { groupId, unitId };
  if (kind === 'take') return runCallable(takeUnit, userId, unit);
  if (kind === 'log') {
    const log = { ...unit, operationId: randomUUID(), localDate: '2027-01-10', pageDelta };
    return runCallable(logPages, userId, log);
  }
  return runCallable(releaseUnit, userId, { ...unit, keepPagesRead: kind === 'releaseUnread' });
}

test('bursts of random takes, logs and releases keep the group invariants', async () => {
  const users = await createTestUsers(2);
  const burstArbitrary = fc.array(operationArbitrary, { minLength: 6, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(fc.array(burstArbitrary, { minLength: 5, maxLength: 5 }), async bursts => {
      const { groupId } = await createTestGroup({
        creator: users[0],
        ranges,
        getHolding: ({ index }) => ({ holder: users[index - 1], pagesRead: 1 }),
      });
      for (const burst of bursts) {
        const results = await Promise.allSettled(
          burst.map(operation =>
            runOperation(groupId, users[operation.userIndex].userId, operation),
          ),
        );
        for (const result of results.filter(result => result.status === 'rejected')) {
          expect(EXPECTED_REASONS).toContain(result.reason.details?.reason);
        }
        await assertGroupInvariants(groupId);
      }
    }),
    { seed: 604, numRuns: 8, endOnFailure: true },
  );
});
