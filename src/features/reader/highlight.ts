import { getWordsBox, type Box, type MushafLayout } from '../quran/mushafLayout';
import { getPageOfVerse, getPageVerseRange, isSameVerse, type VerseKey } from '../quran/verses';

/** 0-based word indexes. */
export type WordRange = { first: number; endExclusive: number };

/** The recited position. `words` is null to mark the whole verse. */
export type Highlight = VerseKey & { words: WordRange | null };

const MAX_FOLLOWED_PAGE_DISTANCE = 2;

/** `wordIndex` is null for the end-of-verse marker, which only a whole-verse highlight covers. */
export function isWordInRange(words: WordRange | null, wordIndex: number | null): boolean {
  if (words === null) return true;
  return wordIndex !== null && words.first <= wordIndex && wordIndex < words.endExclusive;
}

/** Returns one box for each line of `layout` that holds highlighted words. */
export function findHighlightBoxes(layout: MushafLayout, highlight: Highlight): Box[] {
  return layout.lines
    .flatMap(line => (line.type === 'words' ? line.segments : []))
    .filter(segment => isSameVerse(segment, highlight))
    .flatMap(
      ({ words }) =>
        getWordsBox(words.filter(word => isWordInRange(highlight.words, word.wordIndex))) ?? [],
    );
}

/** False for the first verse of a page or a surah, which the page's layout already shows. */
export function needsOpeningMark(verse: VerseKey): boolean {
  return verse.verse !== 1 && !isSameVerse(verse, getPageVerseRange(getPageOfVerse(verse)).first);
}

/** The reader follows a recitation that starts or is nearby, but not one that the user has left. */
export function shouldFollow(
  verseInView: VerseKey,
  previous: Highlight | null,
  next: Highlight,
): boolean {
  const isNearby = (key: VerseKey): boolean =>
    Math.abs(getPageOfVerse(key) - getPageOfVerse(verseInView)) <= MAX_FOLLOWED_PAGE_DISTANCE;
  return previous === null || isNearby(previous) || isNearby(next);
}
