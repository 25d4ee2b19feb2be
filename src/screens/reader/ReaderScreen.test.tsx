import '../../../dev/testing/mockNativeLibraries';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressInOrder, renderSignedInApp } from '../../../dev/testing/renderSignedInApp';
import { INITIAL_POSITION, movePosition } from '../../features/reader/position';
import { setHighlight } from '../../store/highlightStore';
import { usePositionStore } from '../../store/positionStore';
import { PinchToZoom } from './mushaf/PinchToZoom';

async function openReaderAt(verse, mode) {
  const { openPath } = await renderSignedInApp();
  act(() => usePositionStore.setState(movePosition(INITIAL_POSITION, verse, mode, 1)));
  openPath('quran');
}

async function openMushafAt(verse) {
  await openReaderAt(verse, 'mushaf');
  const layout = { width: 390, height: 640 };
  fireEvent(screen.UNSAFE_getByType(PinchToZoom), 'layout', { nativeEvent: { layout } });
  await screen.findByTestId('mushaf-page-42');
}

const countMarkedLines = () => screen.queryAllByTestId('mushaf-highlight').length;

beforeEach(() => jest.useFakeTimers());

test('a return to the mode that the reader opened in is saved', async () => {
  await openReaderAt({ surah: 1, verse: 1 }, 'text');

  await pressInOrder('Reading settings', 'Mushaf pages', 'Text');

  expect(usePositionStore.getState().mode).toBe('text');
});

describe('"Show verse"', () => {
  test('returns to the verse when the route already has it as its parameters', async () => {
    await openReaderAt({ surah: 2, verse: 253 }, 'mushaf');
    await pressInOrder('Listen', 'Pause', /^Open the player/, 'Show verse', 'Next page');

    await pressInOrder(/^Open the player/, 'Show verse');

    expect(screen.getByText('Page 42 · Juz 3')).toBeTruthy();
  });

  test('opens a part at the verse, not at the start of its page', async () => {
    const { openPath } = await renderSignedInApp();
    openPath('groups/family');
    await pressInOrder(/^Juz 1,/, 'Listen to my part', 'Reading settings', 'Text', 'Close');

    await pressInOrder('Next verse', 'Pause', /^Open the player/, 'Show verse');

    expect(screen.getByText('Verse 2 · Page 1')).toBeTruthy();
  });
});

describe('the mushaf', () => {
  test('marks the six lines of 2:255 when it opens there', async () => {
    await openMushafAt({ surah: 2, verse: 255 });
    expect(countMarkedLines()).toBe(6);
  });

  test('marks nothing when it opens at the first verse of a page', async () => {
    await openMushafAt({ surah: 2, verse: 253 });
    expect(countMarkedLines()).toBe(0);
  });

  test('removes the mark when that verse is recited', async () => {
    await openMushafAt({ surah: 2, verse: 255 });
    act(() => setHighlight({ surah: 2, verse: 255, words: { first: 0, endExclusive: 1 } }));
    expect(countMarkedLines()).toBe(1);
  });
});
