import { addBlockedUser, isFromBlockedUser, removeBlockedUser } from './blockedUsers';

const EMPTY_LIST = { userIds: [], displayNames: {}, updatedAt: 0 };
const USER = { userId: 'yusuf', displayName: 'Yusuf' };

test('a user who is blocked twice is listed once', () => {
  expect(addBlockedUser(addBlockedUser(EMPTY_LIST, USER, 1), USER, 2)).toEqual({
    userIds: ['yusuf'],
    displayNames: { yusuf: 'Yusuf' },
    updatedAt: 2,
  });
});

test('unblocking removes the id and the name', () => {
  const blocked = addBlockedUser(EMPTY_LIST, USER, 1);
  expect(removeBlockedUser(blocked, 'yusuf', 2)).toEqual({ ...EMPTY_LIST, updatedAt: 2 });
});

test.each([
  [{ type: 'readingReminder', actorId: 'yusuf' }, true],
  [{ type: 'readingReminder', actorId: 'elif' }, false],
  [{ type: 'groupCompleted' }, false],
])('isFromBlockedUser(%j) is %s', (notification, expected) => {
  expect(isFromBlockedUser(notification, ['yusuf'])).toBe(expected);
});
