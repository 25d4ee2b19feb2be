import { z } from 'zod';

/**
 * A set of marked keys that two phones can change while offline and merge without loss. `entries`
 * maps a key to the time of its last change, negated for a removal, so that a merge does not
 * restore a removed mark.
 */
export const markSetSchema = z.object({
  entries: z.record(z.string(), z.int()),
  updatedAt: z.int(),
});

export type MarkSet = z.infer<typeof markSetSchema>;

export const EMPTY_MARK_SET: MarkSet = { entries: {}, updatedAt: 0 };

export function hasMark({ entries }: MarkSet, key: string | number): boolean {
  return (entries[key] ?? 0) > 0;
}

/** The change is later than every earlier one, even if this phone's clock is behind another's. */
export function changeMarks(
  marks: MarkSet,
  keys: readonly (string | number)[],
  isMarked: boolean,
  now: number,
): MarkSet {
  const updatedAt = Math.max(now, marks.updatedAt + 1);
  const entries = { ...marks.entries };
  for (const key of keys) entries[key] = isMarked ? updatedAt : -updatedAt;
  return { entries, updatedAt };
}

/** Keeps the later change of each key; at equal times, the mark. */
export function mergeMarkSets(left: MarkSet, right: MarkSet): MarkSet {
  const entries = { ...left.entries };
  for (const [key, time] of Object.entries(right.entries)) {
    const leftTime = entries[key] ?? 0;
    if (Math.abs(time) > Math.abs(leftTime) || time === Math.abs(leftTime)) entries[key] = time;
  }
  return { entries, updatedAt: Math.max(left.updatedAt, right.updatedAt) };
}

/** Returns the marked keys, newest first. */
export function listMarks({ entries }: MarkSet): string[] {
  return Object.entries(entries)
    .filter(([, time]) => time > 0)
    .sort((left, right) => right[1] - left[1])
    .map(([key]) => key);
}
