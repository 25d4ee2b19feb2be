import { z } from 'zod';
import { calendarDateSchema, countDaysBetween, type CalendarDate } from '../dates/calendarDate';
import { PAGE_COUNT } from '../quran/juzPages';

/**
 * The pages from `startPage` are spread over the days from `startDate` to `endDate`. The first
 * page of each day moves both start fields, so missed pages are spread over the remaining days
 * while the day's own target stays fixed. `nextPage` is 605 once the plan is finished.
 */
export const readingPlanSchema = z.object({
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  startPage: z.int().min(1).max(PAGE_COUNT),
  nextPage: z
    .int()
    .min(1)
    .max(PAGE_COUNT + 1),
});

export type ReadingPlan = z.infer<typeof readingPlanSchema>;

/** `pagesRead` exceeds `pageCount` when the user reads ahead. */
export type DailyTarget = {
  startPage: number;
  endPage: number;
  pageCount: number;
  pagesRead: number;
};

export type PlanStatus =
  { type: 'finished' } | { type: 'overdue' } | { type: 'active'; target: DailyTarget };

export function createPlan(
  startPage: number,
  today: CalendarDate,
  endDate: CalendarDate,
): ReadingPlan {
  return { startDate: today, endDate, startPage, nextPage: startPage };
}

export function countPagesFrom(page: number): number {
  return PAGE_COUNT - page + 1;
}

/** Returns the target of `startDate`, rounded up. `startDate` and `endDate` are both reading days. */
export function countDailyPages({ startPage, startDate, endDate }: ReadingPlan): number {
  const dayCount = Math.max(countDaysBetween(startDate, endDate) + 1, 1);
  return Math.ceil(countPagesFrom(startPage) / dayCount);
}

/** A `today` before `plan.startDate`, as after travel to the west, continues that date. */
function startDay(plan: ReadingPlan, today: CalendarDate): ReadingPlan {
  return today > plan.startDate ? createPlan(plan.nextPage, today, plan.endDate) : plan;
}

export function isPlanFinished(plan: ReadingPlan): boolean {
  return plan.nextPage > PAGE_COUNT;
}

export function wasPlanFinishedBefore(plan: ReadingPlan, today: CalendarDate): boolean {
  return isPlanFinished(plan) && plan.startDate < today;
}

export function getPlanStatus(plan: ReadingPlan, today: CalendarDate): PlanStatus {
  if (isPlanFinished(plan)) return { type: 'finished' };
  if (today > plan.endDate) return { type: 'overdue' };
  const todaysPlan = startDay(plan, today);
  const { startPage, nextPage } = todaysPlan;
  const pageCount = countDailyPages(todaysPlan);
  const endPage = startPage + pageCount - 1;
  return {
    type: 'active',
    target: { startPage, endPage, pageCount, pagesRead: nextPage - startPage },
  };
}

/** Marks the next `pageCount` pages as read, up to the last page. */
export function advancePlan(
  plan: ReadingPlan,
  pageCount: number,
  today: CalendarDate,
): ReadingPlan {
  if (isPlanFinished(plan)) return plan;
  return {
    ...startDay(plan, today),
    nextPage: Math.min(plan.nextPage + pageCount, PAGE_COUNT + 1),
  };
}

/** Marks `page` as unread if it is the last page that advanced `plan`; otherwise returns `plan`. */
export function undoPlanPage(plan: ReadingPlan, page: number): ReadingPlan {
  const isLastReadPage = page === plan.nextPage - 1 && page >= plan.startPage;
  return isLastReadPage ? { ...plan, nextPage: page } : plan;
}

/** Applies the plan form. Today's progress is kept unless `changes.nextPage` differs. */
export function revisePlan(
  plan: ReadingPlan | null,
  changes: Pick<ReadingPlan, 'nextPage' | 'endDate'>,
  today: CalendarDate,
): ReadingPlan {
  return plan?.nextPage === changes.nextPage
    ? { ...startDay(plan, today), endDate: changes.endDate }
    : createPlan(changes.nextPage, today, changes.endDate);
}
