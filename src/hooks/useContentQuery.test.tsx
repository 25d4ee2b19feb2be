import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createQueryClient } from '../app/createQueryClient';
import { useContentQuery } from './useContentQuery';
import { ServicesContext } from './useServices';

const queryClient = createQueryClient();
const wrapper = ({ children }) => (
  <ServicesContext value={{}}>
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  </ServicesContext>
);

test('a failure reaches a caller that has read only the data so far', async () => {
  jest.useFakeTimers();
  const error = new Error('Unreadable file.');
  const { result } = renderHook(
    () => {
      const query = useContentQuery(['file'], () => Promise.reject(error));
      return { query, data: query.data };
    },
    { wrapper },
  );

  await act(() => jest.runAllTimersAsync());

  expect(result.current.query.error).toBe(error);
});
