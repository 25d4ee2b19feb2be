import { getPageOfVerse, getPageVerseRange, isSameVerse, type VerseKey } from '../quran/verses';
import { splitVerseWords, type QuranVerse } from '../quran/verseText';
import type { ReaderSettings } from './readerSettings';

/** A row of text mode: one verse as a card, or a paragraph of flowing text. */
export type VerseBlock = [QuranVerse, ...QuranVerse[]];

/** `'opening'` is the surah's title and basmala. */
export type TextRow = VerseBlock | 'opening';

export function isFirstOnPage(verse: QuranVerse): boolean {
  return isSameVerse(verse, getPageVerseRange(getPageOfVerse(verse)).first);
}

/** A paragraph starts with each mushaf page, and at `openingVerse` so that the list can open there. */
export function createTextRows(
  verses: readonly QuranVerse[],
  layout: ReaderSettings['layout'],
  openingVerse: number,
): TextRow[] {
  if (layout === 'cards') return ['opening', ...verses.map((verse): VerseBlock => [verse])];
  const blocks: VerseBlock[] = [];
  let pageEnd: VerseKey | undefined;
  for (const verse of verses) {
    const block = blocks.at(-1);
    const isPastPageEnd = pageEnd?.surah === verse.surah && verse.verse > pageEnd.verse;
    if (!block || isPastPageEnd || verse.verse === openingVerse) {
      blocks.push([verse]);
      pageEnd = getPageVerseRange(getPageOfVerse(verse)).last;
    } else {
      block.push(verse);
    }
  }
  return ['opening', ...blocks];
}

export function findRowIndex(rows: readonly TextRow[], verse: number): number {
  return rows.findIndex(row => row !== 'opening' && row.some(entry => entry.verse === verse));
}

function countCharacters(parts: readonly { text: string }[]): number {
  return parts.reduce((count, { text }) => count + text.length, 0);
}

// Nested text cannot be measured on a phone, so these two estimate heights from character counts.

/** Returns how far through the block's text a word starts, from 0 to 1. */
export function getWordFraction(block: VerseBlock, verse: number, wordIndex: number): number {
  const earlierVerses = block.filter(entry => entry.verse < verse);
  const earlierWords = splitVerseWords(block[earlierVerses.length] ?? block[0]).slice(0, wordIndex);
  const offset = countCharacters(earlierVerses) + countCharacters(earlierWords) + wordIndex;
  return offset / countCharacters(block);
}

export function getVerseAtFraction(block: VerseBlock, fraction: number): QuranVerse {
  let remainingCount = fraction * countCharacters(block);
  for (const verse of block) {
    remainingCount -= verse.text.length;
    if (remainingCount < 0) return verse;
  }
  return block.at(-1) ?? block[0];
}
