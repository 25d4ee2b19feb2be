import { z } from 'zod';
import { getPageOfVerse, isValidVerse, type VerseKey } from '../quran/verses';

export const readerModeSchema = z.enum(['text', 'mushaf']);
export type ReaderMode = z.infer<typeof readerModeSchema>;

/** The document `preferences/position`. `updatedAt` is 0 until the user has read something. */
export const positionSchema = z
  .object({
    mode: readerModeSchema,
    surah: z.int(),
    verse: z.int(),
    page: z.int(),
    updatedAt: z.int(),
  })
  .refine(isValidVerse);

export type Position = z.infer<typeof positionSchema>;

export const INITIAL_POSITION: Position = {
  mode: 'text',
  surah: 1,
  verse: 1,
  page: 1,
  updatedAt: 0,
};

/** `updatedAt` always increases, so a phone with a slow clock still replaces the synced position. */
export function movePosition(
  previous: Position,
  { surah, verse }: VerseKey,
  mode: ReaderMode,
  now: number,
): Position {
  const page = getPageOfVerse({ surah, verse });
  return { mode, surah, verse, page, updatedAt: Math.max(now, previous.updatedAt + 1) };
}
