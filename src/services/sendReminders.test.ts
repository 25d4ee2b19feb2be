import { AppError } from '../features/errors/AppError';
import { sendReminders } from './sendReminders';

const createRemind = reasonsByUserId => async userId => {
  if (reasonsByUserId[userId]) throw new AppError(reasonsByUserId[userId]);
};

test('a member who had a reminder today does not stop the others', async () => {
  const onReminded = jest.fn();
  await sendReminders(['a', 'b'], createRemind({ a: 'reminderLimit' }), onReminded);
  expect(onReminded).toHaveBeenLastCalledWith('b');
});

test('the limit is reported when no reminder was sent', async () => {
  const sending = sendReminders(['a'], createRemind({ a: 'reminderLimit' }), jest.fn());
  await expect(sending).rejects.toMatchObject({ reason: 'reminderLimit' });
});

test('after a lost connection only the earlier members count as reminded', async () => {
  const onReminded = jest.fn();
  const sending = sendReminders(['a', 'b', 'c'], createRemind({ b: 'offline' }), onReminded);
  await expect(sending).rejects.toMatchObject({ reason: 'offline' });
  expect(onReminded.mock.calls).toEqual([['a']]);
});
