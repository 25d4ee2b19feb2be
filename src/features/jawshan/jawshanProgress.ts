import { z } from 'zod';
import {
  changeMarks,
  EMPTY_MARK_SET,
  hasMark,
  markSetSchema,
  mergeMarkSets,
} from '../preferences/markSet';
import { FINAL_PRAYER_SECTION, JAWSHAN_SECTIONS } from './jawshanText';

/** The document `users/{uid}/preferences/jawshan`. The marked keys are the sections read. */
export const jawshanProgressSchema = markSetSchema.extend({
  lastSection: z.int().min(1).max(FINAL_PRAYER_SECTION).nullable(),
});

export type JawshanProgress = z.infer<typeof jawshanProgressSchema>;

export const EMPTY_PROGRESS: JawshanProgress = { ...EMPTY_MARK_SET, lastSection: null };

export function setSectionRead(
  progress: JawshanProgress,
  section: number,
  isRead: boolean,
  now: number,
): JawshanProgress {
  return { ...progress, ...changeMarks(progress, [section], isRead, now) };
}

export function setLastSection(
  progress: JawshanProgress,
  section: number,
  now: number,
): JawshanProgress {
  if (progress.lastSection === section) return progress;
  return { ...progress, lastSection: section, updatedAt: Math.max(now, progress.updatedAt + 1) };
}

/** Also clears the earlier marks that another phone has yet to sync. */
export function resetProgress(progress: JawshanProgress, now: number): JawshanProgress {
  return { ...changeMarks(progress, JAWSHAN_SECTIONS, false, now), lastSection: null };
}

/** Merges the marks section by section, and takes the position from the newer copy. */
export function mergeProgress(left: JawshanProgress, right: JawshanProgress): JawshanProgress {
  const order =
    left.updatedAt - right.updatedAt || (left.lastSection ?? 0) - (right.lastSection ?? 0);
  return { ...mergeMarkSets(left, right), lastSection: (order > 0 ? left : right).lastSection };
}

/** Returns the first unread section from `lastSection` on, wrapping around; null if all are read. */
export function findNextSection(progress: JawshanProgress): number | null {
  const unreadSections = JAWSHAN_SECTIONS.filter(section => !hasMark(progress, section));
  const firstSection = progress.lastSection ?? 1;
  return unreadSections.find(section => section >= firstSection) ?? unreadSections[0] ?? null;
}
