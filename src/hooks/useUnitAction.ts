import type { UseMutationOptions, UseMutationResult } from '@tanstack/react-query';
import { AppError } from '../features/errors/AppError';
import type { ChangedUnits } from '../features/groups/groupRequests';
import { cacheChangedUnits } from '../services/unitCache';
import { useServerAction } from './useServerAction';
import { useSession } from './useSession';

/** A server action that changes units. It sends the group's queued pages first, so none is lost. */
export function useUnitAction<Input extends { groupId: string }, Result extends ChangedUnits>(
  action: (input: Input) => Promise<Result>,
  options?: Pick<UseMutationOptions<Result, unknown, Input>, 'onSuccess' | 'onError'>,
): UseMutationResult<Result, unknown, Input> {
  const { liveCache, pageLogQueue } = useSession();
  const hasQueuedPages = (groupId: string): boolean =>
    pageLogQueue.getEntries().some(entry => entry.unit?.groupId === groupId);

  return useServerAction(async (input: Input) => {
    if (hasQueuedPages(input.groupId)) await pageLogQueue.flush();
    if (hasQueuedPages(input.groupId)) throw new AppError('unavailable');
    const result = await action(input);
    await cacheChangedUnits(liveCache, result.units);
    return result;
  }, options);
}
