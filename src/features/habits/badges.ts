import type { Streak } from './calculateStreak';

const STREAK_BADGES = [
  { code: 'streak7', dayCount: 7 },
  { code: 'streak30', dayCount: 30 },
  { code: 'streak100', dayCount: 100 },
] as const;

export type BadgeCode = (typeof STREAK_BADGES)[number]['code'] | 'firstGroup';

/** The document `users/{uid}/habits/badges`: when the server awarded each badge. */
export type BadgeAwards<Time = number> = Partial<Record<BadgeCode, Time>>;

export type Badge = {
  code: BadgeCode;
  /** The streak that earns the badge; null for the first completed group. */
  dayCount: number | null;
  /** Also true while the server has yet to award a badge that the streak has reached. */
  isEarned: boolean;
  earnedAt: number | null;
};

export type BadgeProgress = { dayCount: number; remainingDayCount: number };

const NEW_BADGE_MAX_AGE_MS = 7 * 86_400_000;

export function listReachedStreakBadges(bestStreak: number): BadgeCode[] {
  return STREAK_BADGES.filter(badge => bestStreak >= badge.dayCount).map(badge => badge.code);
}

export function listBadges(awards: BadgeAwards, bestStreak: number): Badge[] {
  const reachedCodes = listReachedStreakBadges(bestStreak);
  return [...STREAK_BADGES, { code: 'firstGroup' as const, dayCount: null }].map(badge => ({
    ...badge,
    isEarned: badge.code in awards || reachedCodes.includes(badge.code),
    earnedAt: awards[badge.code] ?? null,
  }));
}

/** Returns null once every streak badge is earned. */
export function getNextBadgeProgress({ current, best }: Streak): BadgeProgress | null {
  const next = STREAK_BADGES.find(badge => badge.dayCount > best);
  return next ? { dayCount: next.dayCount, remainingDayCount: next.dayCount - current } : null;
}

/** Excludes awards older than a week, so that a sign-in on a new phone celebrates none again. */
export function findNewBadge(
  badges: Badge[],
  celebratedCodes: readonly string[],
  now: number,
): Badge | undefined {
  return badges.find(
    ({ code, isEarned, earnedAt }) =>
      isEarned && !celebratedCodes.includes(code) && now - (earnedAt ?? now) < NEW_BADGE_MAX_AGE_MS,
  );
}
