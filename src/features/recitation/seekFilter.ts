/** How far past its target the first report of a seek may be. */
const ARRIVAL_WINDOW_MS = 1_000;

/** After this many reports elsewhere, the player's position is accepted as the truth. */
const MAX_IGNORED_REPORT_COUNT = 20;

export type SeekFilter = {
  begin: (targetMs: number) => void;
  isSeeking: () => boolean;
  acceptPosition: (positionMs: number) => boolean;
};

/**
 * After a seek or a change of source, a player still reports earlier positions for a moment, and may
 * land just before the target. Accepting those would repeat a jump or highlight the wrong verse.
 */
export function createSeekFilter(): SeekFilter {
  let seek: { targetMs: number; ignoredCount: number } | null = null;
  return {
    begin: targetMs => {
      seek = { targetMs, ignoredCount: 0 };
    },
    isSeeking: () => seek !== null,
    acceptPosition: positionMs => {
      if (!seek) return true;
      const distanceMs = positionMs - seek.targetMs;
      const hasArrived = distanceMs >= 0 && distanceMs <= ARRIVAL_WINDOW_MS;
      if (!hasArrived && seek.ignoredCount++ < MAX_IGNORED_REPORT_COUNT) return false;
      seek = null;
      return true;
    },
  };
}
