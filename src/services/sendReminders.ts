import { AppError, getErrorReason } from '../features/errors/AppError';

/**
 * Calls `remind` for one user after another, and `onReminded` for each who now has a reminder.
 * Skips users who had one today, and rejects with 'reminderLimit' only if that was all of them.
 */
export async function sendReminders(
  userIds: string[],
  remind: (userId: string) => Promise<void>,
  onReminded: (userId: string) => void,
): Promise<void> {
  let sentCount = 0;
  for (const userId of userIds) {
    try {
      await remind(userId);
      sentCount++;
    } catch (error) {
      if (getErrorReason(error) !== 'reminderLimit') throw error;
    }
    onReminded(userId);
  }
  if (sentCount === 0) throw new AppError('reminderLimit');
}
