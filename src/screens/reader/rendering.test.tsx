import { act, render, renderHook, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';
import { readSourceText } from '../../../content/quran/arabicText';
import { createFileContentService } from '../../../dev/fakes/content';
import { getMushafMetrics, layOutMushafPage } from '../../features/quran/mushafLayout';
import { SURAH_NUMBERS } from '../../features/quran/verses';
import { createTextRows } from '../../features/reader/verseBlocks';
import { loadMushafPage, loadSurahText } from '../../services/quranContent';
import { setHighlight } from '../../store/highlightStore';
import { MushafTextBlock } from './mushaf/MushafTextBlock';
import { RecitedVerseWords, VerseWords } from './verse/VerseWords';

const content = createFileContentService();
const onSelect = () => undefined;
const createHighlight = (verse, first) => ({
  surah: 1,
  verse,
  words: { first, endExclusive: first + 1 },
});
const getText = node =>
  typeof node === 'string' ? node : [node.props.children].flat(2).map(getText).join('');

beforeEach(() => setHighlight(null));

test('a highlight step renders only the verse that it leaves and the one that it enters', async () => {
  const { verses } = await loadSurahText(content, 1, 'hafs');
  const onRender = jest.fn();
  setHighlight(createHighlight(2, 3));
  render(
    <Text>
      {verses.map(verse => (
        <Profiler key={verse.verse} id={String(verse.verse)} onRender={onRender}>
          <RecitedVerseWords verse={verse} fontId="hafs" onSelect={onSelect} />
        </Profiler>
      ))}
    </Text>,
  );
  onRender.mockClear();

  act(() => setHighlight(createHighlight(3, 0)));

  expect(onRender.mock.calls.map(([id]) => id)).toEqual(['2', '3']);
});

test('a highlight step renders no mushaf line, even for a verse of three lines', async () => {
  const layout = layOutMushafPage(await loadMushafPage(content, 1), getMushafMetrics(360, 640));
  render(<MushafTextBlock layout={layout} selectedVerse={null} onSelect={onSelect} />);
  // A rendered element gets a new style array.
  const listStyles = () =>
    screen
      .getAllByTestId('mushaf-word', { includeHiddenElements: true })
      .map(word => word.props.style);
  const stylesBefore = listStyles();

  act(() => setHighlight({ surah: 1, verse: 7, words: null }));

  expect(screen.getAllByTestId('mushaf-highlight')).toHaveLength(3);
  expect(listStyles().filter((style, index) => style !== stylesBefore[index])).toEqual([]);
});

test('the rows of text mode show the source text of all 6,236 verses, in order', async () => {
  const shownTexts = [];
  for (const surah of SURAH_NUMBERS) {
    const { verses } = await loadSurahText(content, surah, 'hafs');
    const rowVerses = createTextRows(verses, 'flowing', 2).slice(1).flat();
    // Mounting 77,429 words takes minutes, so this reads the elements that the component returns.
    const { result } = renderHook(() =>
      rowVerses.map(verse => VerseWords({ verse, fontId: 'hafs', highlight: null, onSelect })),
    );
    shownTexts.push(...result.current.map(getText));
  }

  const normalizeSpaces = text => text.replace(/\s+/g, ' ');
  const removeMarker = text => text.replace(/\s+[٠-٩]+ $/, '');
  expect(shownTexts.map(removeMarker).map(normalizeSpaces)).toEqual(
    readSourceText('hafs').map(normalizeSpaces),
  );
});
