import { getPackedInteger, packIntegers, type PackedIntegers } from '../content/packedIntegers';
import type { WordRange } from '../reader/highlight';
import { findVerseAtPosition, getVerseStartMs, type SurahIndex } from './surahIndex';

/** The resolution of the source timings. */
export const TICK_MS = 10;

/** A segment of the source: 0-based word indexes, and times within the verse's own audio file. */
export type TimingSegment = [firstWord: number, endWord: number, startMs: number, endMs: number];

/**
 * For each word, the ticks from the previous word's start (or the verse's start) to its own. A word
 * with 0 is highlighted together with the previous one. Empty for a verse without usable timings.
 */
export type VerseTimings = PackedIntegers;

/** `words` is null where the whole verse is highlighted, and empty during the opening basmala. */
export type RecitedWords = { verse: number; words: WordRange | null };

const NO_WORDS: WordRange = { first: 0, endExclusive: 0 };

/** A zero-length segment joins the next one. A word without a segment lies in the previous one. */
export function encodeVerseTimings(segments: TimingSegment[], wordCount: number): VerseTimings {
  const orderedSegments = [...segments].sort(([left], [right]) => left - right);
  if (orderedSegments.at(-1)?.[1] !== wordCount) return '';

  const timings: number[] = [];
  let previousTick = 0;
  let hasPendingWords = true;
  for (const [firstWord, endWord, startMs, endMs] of orderedSegments) {
    while (!hasPendingWords && timings.length < firstWord) timings.push(0);
    hasPendingWords = endMs <= startMs && endWord < wordCount;
    if (hasPendingWords) continue;
    const tick = Math.max(Math.round(startMs / TICK_MS), previousTick);
    while (timings.length < endWord) {
      timings.push(tick - previousTick);
      previousTick = tick;
    }
  }
  return packIntegers(timings);
}

/** The first word counts from the verse's start, and each word lasts until the next one starts. */
export function findWordsAtOffset(timings: VerseTimings, offsetMs: number): WordRange | null {
  if (timings.length === 0) return null;
  let first = 0;
  let startMs = 0;
  for (let wordIndex = 0; wordIndex < timings.length; wordIndex++) {
    const tickCount = getPackedInteger(timings, wordIndex);
    startMs += tickCount * TICK_MS;
    if (wordIndex === 0 || tickCount === 0) continue;
    if (startMs > offsetMs) return { first, endExclusive: wordIndex };
    first = wordIndex;
  }
  return { first, endExclusive: timings.length };
}

/** `surahTimings` has one entry a verse, or none in a build without timings. */
export function findRecitedWords(
  index: SurahIndex,
  surahTimings: VerseTimings[],
  positionMs: number,
): RecitedWords {
  const verse = findVerseAtPosition(index, positionMs);
  const offsetMs = positionMs - getVerseStartMs(index, verse);
  const words =
    offsetMs < 0 ? NO_WORDS : findWordsAtOffset(surahTimings[verse - 1] ?? '', offsetMs);
  return { verse, words };
}
