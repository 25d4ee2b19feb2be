import '../../../../dev/testing/mockNativeLibraries';
import { NavigationContext } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createFileContentService } from '../../../../dev/fakes/content';
import { ServicesContext } from '../../../hooks/useServices';
import { SessionContext } from '../../../hooks/useSession';
import { TextReader } from './TextReader';

const services = { clock: { now: () => Date.now() }, content: createFileContentService() };
const navigation = { isFocused: () => true, addListener: () => () => undefined };
const queryClient = new QueryClient();
const enqueue = jest.fn();

function wrapper({ children }) {
  return (
    <ServicesContext value={services}>
      <SessionContext value={{ pageLogQueue: { enqueue } }}>
        <QueryClientProvider client={queryClient}>
          <NavigationContext value={navigation}>{children}</NavigationContext>
        </QueryClientProvider>
      </SessionContext>
    </ServicesContext>
  );
}

test('the time on a page adds up across its surahs', async () => {
  jest.useFakeTimers();
  const { result, rerender } = renderHook(
    surah =>
      TextReader({ cursor: { verse: { surah, verse: 1 }, page: 604 }, isDwellCounted: true }),
    { wrapper, initialProps: 112 },
  );

  for (const surah of [112, 113]) {
    rerender(surah);
    await waitFor(() => expect(result.current.props.content?.surah).toBe(surah), { interval: 1 });
    act(() => jest.advanceTimersByTime(15_000));
  }

  expect(enqueue).toHaveBeenCalledTimes(1);
});
