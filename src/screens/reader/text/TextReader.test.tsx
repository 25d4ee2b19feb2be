import '../../../../dev/testing/mockNativeLibraries';
import { NavigationContext } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createPlaybackHarness } from '../../../../dev/fakes/playback';
import { RecitationContext } from '../../../hooks/useRecitation';
import { ServicesContext } from '../../../hooks/useServices';
import { SessionContext } from '../../../hooks/useSession';
import { createI18n } from '../../../i18n/createI18n';
import { content } from '../../../services/native/content';
import { useReaderCursor } from '../useReaderCursor';
import { TextReader } from './TextReader';

const services = { clock: { now: () => Date.now() }, content };
const navigation = { isFocused: () => true, addListener: () => () => undefined };
const queryClient = new QueryClient();
const i18n = createI18n('en');
const enqueue = jest.fn();

function wrapper({ children }) {
  return (
    <ServicesContext value={services}>
      <SessionContext value={{ pageLogQueue: { enqueue } }}>
        <QueryClientProvider client={queryClient}>
          <RecitationContext value={{ playback: createPlaybackHarness().playback }}>
            <I18nextProvider i18n={i18n}>
              <NavigationContext value={navigation}>{children}</NavigationContext>
            </I18nextProvider>
          </RecitationContext>
        </QueryClientProvider>
      </SessionContext>
    </ServicesContext>
  );
}

function Reader({ surah }) {
  const cursor = useReaderCursor({ surah: 112, verse: 1 });
  return <TextReader cursor={{ ...cursor, verse: { surah, verse: 1 } }} isDwellCounted />;
}

test('the time on a page adds up across its surahs', async () => {
  jest.useFakeTimers();
  render(<Reader surah={112} />, { wrapper });

  for (const surah of [112, 113]) {
    screen.rerender(<Reader surah={surah} />);
    await screen.findByTestId(`verse-row-${surah}:1`);
    act(() => jest.advanceTimersByTime(15_000));
  }

  expect(enqueue).toHaveBeenCalledTimes(1);
});
