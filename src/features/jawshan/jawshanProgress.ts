import { z } from 'zod';
import type { Group } from '../groups/group';
import { listMyParts, type MyPart } from '../groups/myParts';
import type { DisplayedUnit } from '../pageLog/pendingProgress';
import { FINAL_PRAYER_SECTION, JAWSHAN_SECTIONS } from './jawshanText';

const sectionSchema = z.int().min(1).max(FINAL_PRAYER_SECTION);

/** The document `users/{uid}/preferences/jawshan`. */
export const jawshanProgressSchema = z.object({
  readSections: z.array(sectionSchema),
  lastSection: sectionSchema.nullable(),
  updatedAt: z.number(),
});

export type JawshanProgress = z.infer<typeof jawshanProgressSchema>;

export const EMPTY_PROGRESS: JawshanProgress = {
  readSections: [],
  lastSection: null,
  updatedAt: 0,
};

/** Exceeds the previous value even if the phone's clock is behind that of another phone. */
function getUpdateTime(progress: JawshanProgress, now: number): number {
  return Math.max(now, progress.updatedAt + 1);
}

export function setSectionRead(
  progress: JawshanProgress,
  section: number,
  isRead: boolean,
  now: number,
): JawshanProgress {
  const readSections = JAWSHAN_SECTIONS.filter(other =>
    other === section ? isRead : progress.readSections.includes(other),
  );
  return { ...progress, readSections, updatedAt: getUpdateTime(progress, now) };
}

/**
 * The newer copy wins a sync. `updatedAt` advances by only 1 ms here, so that opening a section on
 * an offline phone does not overwrite the sections marked since on another phone.
 */
export function setLastSection(progress: JawshanProgress, section: number): JawshanProgress {
  if (progress.lastSection === section) return progress;
  return { ...progress, lastSection: section, updatedAt: progress.updatedAt + 1 };
}

export function resetProgress(progress: JawshanProgress, now: number): JawshanProgress {
  return { ...EMPTY_PROGRESS, updatedAt: getUpdateTime(progress, now) };
}

/** Returns the first unread section from `lastSection` on, wrapping around; null if all are read. */
export function findNextSection({ readSections, lastSection }: JawshanProgress): number | null {
  const unreadSections = JAWSHAN_SECTIONS.filter(section => !readSections.includes(section));
  return unreadSections.find(section => section >= (lastSection ?? 1)) ?? unreadSections[0] ?? null;
}

/** Returns the unread sections that the user holds in active Jawshan groups. */
export function listHeldSections(groups: Group[], myUnits: DisplayedUnit[]): MyPart[] {
  return listMyParts(groups, myUnits).filter(({ group }) => group.type === 'jawshan');
}

/** Returns the one part that a reading of `section` counts for, preferring that of `groupId`. */
export function findHeldSection(
  heldSections: MyPart[],
  section: number,
  groupId?: string,
): MyPart | undefined {
  const parts = heldSections.filter(({ unit }) => unit.index === section);
  return parts.find(({ group }) => group.id === groupId) ?? parts[0];
}
