import { Fragment, memo, type ReactElement } from 'react';
import { Text } from 'react-native';
import { formatVerseMarker, type QuranFontId } from '../../../features/quran/quranFonts';
import { isSameVerse } from '../../../features/quran/verses';
import { padPauseMarks, splitVerseWords, type QuranVerse } from '../../../features/quran/verseText';
import { isWordInRange, type Highlight } from '../../../features/reader/highlight';
import { useHighlightStore } from '../../../store/highlightStore';
import { HIGHLIGHT_COLORS } from '../../../theme/readerColors';
import { useTheme } from '../../../theme/useTheme';
import type { VerseSelection } from './VerseSheet';

type Props = {
  verse: QuranVerse;
  fontId: QuranFontId;
  onSelect: (selection: VerseSelection) => void;
};

/** The pressable words and the marker of a verse, as children of a QuranText. */
export function VerseWords(props: Props & { highlight: Highlight | null }): ReactElement {
  const { verse, fontId, highlight, onSelect } = props;
  const { colors, scheme } = useTheme();
  const fills = HIGHLIGHT_COLORS[scheme];
  const selectWord = (wordIndex: number | null): void =>
    onSelect({ surah: verse.surah, verse: verse.verse, wordIndex });
  const isMarked = (wordIndex: number): boolean =>
    !!highlight?.words && isWordInRange(highlight.words, wordIndex);

  return (
    <Text
      testID="verse-words"
      style={highlight?.words === null && { backgroundColor: fills.verse }}
    >
      {splitVerseWords(verse).map(({ text, separator }, wordIndex) => (
        <Fragment key={wordIndex}>
          <Text
            onPress={() => selectWord(wordIndex)}
            style={isMarked(wordIndex) && { backgroundColor: fills.word }}
          >
            {padPauseMarks(text)}
          </Text>
          {separator}
        </Fragment>
      ))}
      {/* A no-break space keeps the marker on the line of the last word. */}
      {'\u00a0'}
      <Text onPress={() => selectWord(null)} style={{ color: colors.accent }}>
        {formatVerseMarker(verse.verse, fontId)}
      </Text>{' '}
    </Text>
  );
}

/** Marks the recited words. A highlight step renders only the verses that it leaves and enters. */
export const RecitedVerseWords = memo(function RecitedVerseWords(props: Props): ReactElement {
  const highlight = useHighlightStore(state =>
    state.highlight && isSameVerse(state.highlight, props.verse) ? state.highlight : null,
  );
  return <VerseWords {...props} highlight={highlight} />;
});
