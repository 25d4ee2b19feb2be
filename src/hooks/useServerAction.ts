import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { AppError } from '../features/errors/AppError';
import { useServices } from './useServices';

/** A mutation that needs a connection, and fails at once with the reason 'offline' without one. */
export function useServerAction<Result, Input = void>(
  action: (input: Input) => Promise<Result>,
  options?: Pick<UseMutationOptions<Result, unknown, Input>, 'onSuccess' | 'onError'>,
): UseMutationResult<Result, unknown, Input> {
  const { network } = useServices();
  return useMutation({
    ...options,
    mutationFn: async input => {
      if (!network.isOnline()) throw new AppError('offline');
      return action(input);
    },
  });
}
