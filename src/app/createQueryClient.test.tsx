import { useQuery } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createQueryClient } from './createQueryClient';

test('a failure reaches a caller that has read only the data so far', async () => {
  jest.useFakeTimers();
  const queryClient = createQueryClient();
  const error = new Error('Unreadable file.');
  const { result } = renderHook(() => {
    const query = useQuery(
      { queryKey: ['file'], queryFn: () => Promise.reject(error) },
      queryClient,
    );
    return { query, data: query.data };
  });

  await act(() => jest.runAllTimersAsync());

  expect(result.current.query.error).toBe(error);
});
