import {
  addBlockedUser,
  isFromBlockedUser,
  mergeBlockedUsers,
  NO_BLOCKED_USERS,
  removeBlockedUser,
} from './blockedUsers';

const USER = { userId: 'yusuf', displayName: 'Yusuf' };

test('a user who is blocked twice is listed once', () => {
  expect(addBlockedUser(addBlockedUser(NO_BLOCKED_USERS, USER, 1), USER, 2)).toMatchObject({
    userIds: ['yusuf'],
    displayNames: { yusuf: 'Yusuf' },
    updatedAt: 2,
  });
});

test('unblocking removes the id and the name', () => {
  const blocked = addBlockedUser(NO_BLOCKED_USERS, USER, 1);
  expect(removeBlockedUser(blocked, 'yusuf', 2)).toEqual({
    entries: { yusuf: -2 },
    userIds: [],
    displayNames: {},
    updatedAt: 2,
  });
});

test('a merge keeps an unblock from one phone and a later block from another', () => {
  const shared = addBlockedUser(NO_BLOCKED_USERS, USER, 1);
  const first = removeBlockedUser(shared, 'yusuf', 2);
  const second = addBlockedUser(shared, { userId: 'elif', displayName: 'Elif' }, 3);
  expect(mergeBlockedUsers(first, second).displayNames).toEqual({ elif: 'Elif' });
  expect(mergeBlockedUsers(second, first)).toEqual(mergeBlockedUsers(first, second));
});

test.each([
  [{ type: 'readingReminder', actorId: 'yusuf' }, true],
  [{ type: 'readingReminder', actorId: 'elif' }, false],
  [{ type: 'groupCompleted' }, false],
])('isFromBlockedUser(%j) is %s', (notification, expected) => {
  expect(isFromBlockedUser(notification, ['yusuf'])).toBe(expected);
});
