import { z } from 'zod';
import { calendarDateSchema } from '../dates/calendarDate';
import { GROUP_TYPES } from '../groups/group';
import type { MyPart } from '../groups/myParts';
import { countPages } from '../groups/unitProgress';

const dueGroupSchema = z.object({
  id: z.string(),
  title: z.string(),
  type: z.enum(GROUP_TYPES),
  dueDate: calendarDateSchema,
  /** The user's own unread pages, or Jawshan sections. */
  remainingPageCount: z.int(),
});

/** What the planner needs of the signed-in account, which a background task cannot query. */
export const accountRemindersSchema = z.object({
  lastReadingDate: calendarDateSchema.nullable(),
  dueGroups: z.array(dueGroupSchema),
});

export type DueGroup = z.infer<typeof dueGroupSchema>;
export type AccountReminders = z.infer<typeof accountRemindersSchema>;

/** Returns the groups that have a due date and unread pages in `parts`. */
export function listDueGroups(parts: MyPart[]): DueGroup[] {
  const dueGroups = new Map<string, DueGroup>();
  for (const { group, unit } of parts) {
    const { id, title, type, dueDate } = group;
    const unreadCount = countPages(unit) - unit.pagesRead;
    if (dueDate === null || unreadCount === 0) continue;
    const remainingPageCount = (dueGroups.get(id)?.remainingPageCount ?? 0) + unreadCount;
    dueGroups.set(id, { id, title, type, dueDate, remainingPageCount });
  }
  return [...dueGroups.values()];
}
