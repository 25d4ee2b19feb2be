import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { ServicesContext } from '../../hooks/useServices';
import { SessionContext } from '../../hooks/useSession';
import { markAlarmScreenOpen } from '../../store/alarmScreenStore';
import { useCountedPagesStore } from '../../store/countedPagesStore';
import { setHighlight } from '../../store/highlightStore';
import { usePageDwell } from './usePageDwell';
import { useReaderCursor } from './useReaderCursor';
import { useRecitationFollower } from './useRecitationFollower';

const DAY_MS = 86_400_000;
const services = { clock: { now: () => Date.now() } };
const navigation = { isFocused: () => true, addListener: () => () => undefined };
const enqueue = jest.fn();

function wrapper({ children }) {
  return (
    <ServicesContext value={services}>
      <SessionContext value={{ pageLogQueue: { enqueue } }}>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </SessionContext>
    </ServicesContext>
  );
}

const advanceTime = milliseconds => act(() => jest.advanceTimersByTime(milliseconds));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 12) });
  jest.clearAllMocks();
  jest.spyOn(navigation, 'isFocused').mockReturnValue(true);
  AppState.currentState = 'active';
  useCountedPagesStore.setState({ date: null, pages: [] });
});

describe('a page outside a group', () => {
  const showPage = page => renderHook(usePageDwell, { wrapper, initialProps: page });

  test('counts after 20 seconds in view, and not before', () => {
    showPage(42);
    advanceTime(19_999);
    expect(enqueue).not.toHaveBeenCalled();
    advanceTime(1);
    expect(enqueue.mock.calls).toEqual([[{ unit: null, pageCount: 1, pagesRead: null }]]);
  });

  test('does not count if the user turns it sooner', () => {
    const { rerender } = showPage(42);
    advanceTime(15_000);
    rerender(43);
    advanceTime(15_000);
    expect(enqueue).not.toHaveBeenCalled();
  });

  test('does not count while the app is in the background', () => {
    showPage(42);
    const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
    AppState.currentState = 'background';
    act(() => onAppStateChange('background'));
    advanceTime(60_000);
    expect(enqueue).not.toHaveBeenCalled();
  });

  test('does not count behind the alarm screen, which makes the app state active', () => {
    showPage(42);
    renderHook(() => useEffect(markAlarmScreenOpen, []));
    advanceTime(60_000);
    expect(enqueue).not.toHaveBeenCalled();
  });

  test.each([
    ['once on one day', 0, 1],
    ['again on the next day', DAY_MS, 2],
  ])('counts %s', (_, delayMs, expectedCount) => {
    const { unmount } = showPage(42);
    advanceTime(20_000);
    unmount();
    advanceTime(delayMs);
    showPage(42);
    advanceTime(20_000);
    expect(enqueue).toHaveBeenCalledTimes(expectedCount);
  });
});

test('the recitation is not followed during a drag, and is again 5 seconds after it', () => {
  const onFollow = jest.fn();
  const { result } = renderHook(
    () => {
      const cursor = useReaderCursor({ surah: 1, verse: 1 });
      useRecitationFollower(cursor, onFollow);
      return cursor.controls.dragHandlers;
    },
    { wrapper },
  );

  result.current.onScrollBeginDrag();
  setHighlight({ surah: 1, verse: 2, words: null });
  result.current.onScrollEndDrag();
  setHighlight({ surah: 1, verse: 3, words: null });
  advanceTime(5_000);
  setHighlight({ surah: 1, verse: 4, words: null });

  expect(onFollow.mock.calls).toEqual([[{ surah: 1, verse: 4, words: null }]]);
});

test('a late scroll event does not return the cursor to the surah that the recitation has left', () => {
  const { result } = renderHook(() => useReaderCursor({ surah: 2, verse: 286 }), { wrapper });

  act(() => {
    result.current.controls.trackVerse({ surah: 3, verse: 1 });
    result.current.controls.trackVerseInSurah({ surah: 2, verse: 286 });
  });

  expect(result.current.verse).toEqual({ surah: 3, verse: 1 });
});

test('a reader that another screen covers does not follow the recitation', () => {
  const onFollow = jest.fn();
  jest.spyOn(navigation, 'isFocused').mockReturnValue(false);
  setHighlight(null);
  renderHook(() => useRecitationFollower(useReaderCursor({ surah: 1, verse: 1 }), onFollow), {
    wrapper,
  });

  setHighlight({ surah: 36, verse: 1, words: null });

  expect(onFollow).not.toHaveBeenCalled();
});
