import type { UseMutationOptions, UseMutationResult } from '@tanstack/react-query';
import { AppError } from '../features/errors/AppError';
import type { ChangedUnits, GroupReference } from '../features/groups/groupRequests';
import { cacheChangedUnits } from '../services/unitCache';
import { useServerAction } from './useServerAction';
import { useSession } from './useSession';

type Options<Result, Input> = Pick<
  UseMutationOptions<Result, unknown, Input>,
  'onSuccess' | 'onError'
>;

/** A server action on a group. It sends the group's queued pages first, so none is lost. */
export function useGroupAction<Input extends GroupReference, Result>(
  action: (input: Input) => Promise<Result>,
  options?: Options<Result, Input>,
): UseMutationResult<Result, unknown, Input> {
  const { pageLogQueue } = useSession();
  const hasQueuedPages = (groupId: string): boolean =>
    pageLogQueue.getEntries().some(entry => entry.unit?.groupId === groupId);

  return useServerAction(async (input: Input) => {
    if (hasQueuedPages(input.groupId)) await pageLogQueue.flush();
    if (hasQueuedPages(input.groupId)) throw new AppError('unavailable');
    return action(input);
  }, options);
}

/** A group action that changes units, which show before their snapshot arrives. */
export function useUnitAction<Input extends GroupReference, Result extends ChangedUnits>(
  action: (input: Input) => Promise<Result>,
  options?: Options<Result, Input>,
): UseMutationResult<Result, unknown, Input> {
  const { liveCache } = useSession();
  return useGroupAction(async (input: Input) => {
    const result = await action(input);
    await cacheChangedUnits(liveCache, result.units);
    return result;
  }, options);
}
