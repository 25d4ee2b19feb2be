import type { Unit } from '../groups/group';
import {
  getPageVerseRange,
  getVerseAtIndex,
  getVerseCount,
  getVerseIndex,
  VERSE_COUNT,
  type VerseKey,
  type VerseRange,
} from '../quran/verses';

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2] as const;
export const SLEEP_TIMER_MINUTES = [10, 20, 30, 45, 60] as const;
export const REPEAT_MODES = ['off', 'verse', 'range'] as const;

export type RepeatMode = (typeof REPEAT_MODES)[number];
export type Repeat = { mode: 'off' | 'verse' } | { mode: 'range'; range: VerseRange };

/** `deadline` is in epoch milliseconds. */
export type SleepTimer = { minutes: number; deadline: number } | 'endOfSurah' | null;

export type PlaybackPlan = {
  /** The verses that were requested. Null plays on to the end of the Quran. */
  selection: VerseRange | null;
  repeat: Repeat;
};

const DEFAULT_REPEAT_VERSE_COUNT = 5;

/** Returns the verse `step` verses away, across surahs; null outside the Quran. */
export function getAdjacentVerse(verse: VerseKey, step: 1 | -1): VerseKey | null {
  const verseIndex = getVerseIndex(verse) + step;
  return verseIndex >= 0 && verseIndex < VERSE_COUNT ? getVerseAtIndex(verseIndex) : null;
}

export function isVerseInRange(verse: VerseKey, { first, last }: VerseRange): boolean {
  const verseIndex = getVerseIndex(verse);
  return verseIndex >= getVerseIndex(first) && verseIndex <= getVerseIndex(last);
}

/** Returns the verse that plays when `verse` ends, or null if playback finishes with it. */
export function getFollowingVerse(verse: VerseKey, plan: PlaybackPlan): VerseKey | null {
  const { repeat, selection } = plan;
  if (repeat.mode === 'verse') return verse;
  const next = getAdjacentVerse(verse, 1);
  if (repeat.mode === 'range') {
    return next && isVerseInRange(next, repeat.range) ? next : repeat.range.first;
  }
  return selection && getVerseIndex(verse) >= getVerseIndex(selection.last) ? null : next;
}

/** Drops the ranges that the user leaves by moving to `verse`. */
export function adjustPlanToVerse(plan: PlaybackPlan, verse: VerseKey): PlaybackPlan {
  const { repeat, selection } = plan;
  const isPastSelection = selection && getVerseIndex(verse) > getVerseIndex(selection.last);
  const isOutsideRepeat = repeat.mode === 'range' && !isVerseInRange(verse, repeat.range);
  return {
    selection: isPastSelection ? null : selection,
    repeat: isOutsideRepeat ? { mode: 'off' } : repeat,
  };
}

/** A range starts as the selection, or else as a few verses from `verse` on. */
export function createRepeat(
  mode: RepeatMode,
  verse: VerseKey,
  selection: VerseRange | null,
): Repeat {
  if (mode !== 'range') return { mode };
  const lastVerse = Math.min(
    verse.verse + DEFAULT_REPEAT_VERSE_COUNT - 1,
    getVerseCount(verse.surah),
  );
  return { mode, range: selection ?? { first: verse, last: { ...verse, verse: lastVerse } } };
}

export function hasSleepTimerExpired(timer: SleepTimer, now: number): boolean {
  return timer !== null && timer !== 'endOfSurah' && now >= timer.deadline;
}

/** Asked at the end of each verse, so that the timer never cuts one short. */
export function isSleepTimerDue(
  timer: SleepTimer,
  ended: VerseKey,
  next: VerseKey,
  now: number,
): boolean {
  if (timer !== 'endOfSurah') return hasSleepTimerExpired(timer, now);
  // A repeat may never reach the surah's end, so its own end counts.
  return next.surah !== ended.surah || next.verse <= ended.verse;
}

/** Returns the verses of the unread pages of `unit`, or of all its pages once it is finished. */
export function getListeningRange(
  unit: Pick<Unit, 'startPage' | 'endPage' | 'pagesRead'>,
): VerseRange {
  const unreadPage = unit.startPage + unit.pagesRead;
  return getPageVerseRange(unreadPage > unit.endPage ? unit.startPage : unreadPage, unit.endPage);
}
