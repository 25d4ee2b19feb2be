import { z } from 'zod';
import { getNumberedEntry, getVerseCount } from '../quran/verses';
import { RecitationError } from './RecitationError';

/** Silence between verses, in which a repeat or a stop takes effect before the next verse sounds. */
export const VERSE_GAP_MS = 150;

/** Silence after the last verse. It keeps the audio session alive while the next surah loads. */
export const TRAILING_SILENCE_MS = 3_000;

const surahIndexSchema = z.object({
  version: z.literal(1),
  /** The start of each verse in the file. The audio before the first is the basmala. */
  verseOffsetsMs: z.array(z.int().nonnegative()),
  /** The end of the last verse, without the trailing silence. */
  durationMs: z.int().positive(),
  bytes: z.int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

/** Describes one reciter's audio file of one surah. */
export type SurahIndex = z.infer<typeof surahIndexSchema>;

const surahSizesSchema = z.record(z.string(), z.int().positive());

/** The bytes of each of a reciter's audio files, by surah number. */
export type SurahSizes = z.infer<typeof surahSizesSchema>;

function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    throw new RecitationError('damaged', { cause: error });
  }
}

/** Throws 'damaged' unless `text` has one ascending offset for each verse of `surah`. */
export function parseSurahIndex(text: string, surah: number): SurahIndex {
  const index = parseJson(text, surahIndexSchema);
  const offsets = index.verseOffsetsMs;
  const isAscending = offsets.every(
    (offset, verseIndex) => offset < (offsets[verseIndex + 1] ?? index.durationMs),
  );
  if (offsets.length !== getVerseCount(surah) || !isAscending) {
    throw new RecitationError('damaged');
  }
  return index;
}

export function parseSurahSizes(text: string): SurahSizes {
  return parseJson(text, surahSizesSchema);
}

export function getVerseStartMs(index: SurahIndex, verse: number): number {
  return getNumberedEntry(index.verseOffsetsMs, verse, 'verse');
}

export function getVerseEndMs(index: SurahIndex, verse: number): number {
  const nextStartMs = index.verseOffsetsMs[verse];
  return nextStartMs === undefined ? index.durationMs : nextStartMs - VERSE_GAP_MS;
}

/** Returns the number of the verse at `positionMs`, by binary search. The basmala counts as 1. */
export function findVerseAtPosition(index: SurahIndex, positionMs: number): number {
  let low = 1;
  let high = index.verseOffsetsMs.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getVerseStartMs(index, middle) <= positionMs) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}
