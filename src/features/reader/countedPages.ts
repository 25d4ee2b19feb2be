import { z } from 'zod';
import type { CalendarDate } from '../dates/calendarDate';

/** The time for which a page must be in view to count outside a group. */
export const PAGE_DWELL_MS = 20_000;

/** The pages that have counted on `date`. A page that is read again on a later day counts again. */
export const countedPagesSchema = z.object({
  date: z.string().nullable(),
  pages: z.array(z.int()),
});

export type CountedPages = z.infer<typeof countedPagesSchema>;

/** Returns null if `page` has already counted on `date`. */
export function addCountedPage(
  counted: CountedPages,
  page: number,
  date: CalendarDate,
): CountedPages | null {
  const pages = counted.date === date ? counted.pages : [];
  return pages.includes(page) ? null : { date, pages: [...pages, page] };
}
