import { countPages, type PageRange } from './unitProgress';

/** Returns `partCount` sizes that add up to `total` and differ by at most 1, larger ones first. */
export function divideEvenly(total: number, partCount: number): number[] {
  return Array.from(
    { length: partCount },
    (_, index) => Math.floor(total / partCount) + (index < total % partCount ? 1 : 0),
  );
}

/** Splits `range` into `partCount` ranges, or into single pages if it has fewer pages than that. */
export function splitEvenly(range: PageRange, partCount: number): PageRange[] {
  const ranges: PageRange[] = [];
  for (const pageCount of divideEvenly(countPages(range), Math.min(partCount, countPages(range)))) {
    const startPage = (ranges.at(-1)?.endPage ?? range.startPage - 1) + 1;
    ranges.push({ startPage, endPage: startPage + pageCount - 1 });
  }
  return ranges;
}

/** Ends the range at `rangeIndex` on `endPage`, and starts the following range after it. */
export function moveBoundary(
  ranges: PageRange[],
  rangeIndex: number,
  endPage: number,
): PageRange[] {
  return ranges.map((range, index) => {
    if (index === rangeIndex) return { ...range, endPage };
    return index === rangeIndex + 1 ? { ...range, startPage: endPage + 1 } : range;
  });
}

/** Whether `ranges`, in their order, cover each page of `whole` exactly once. */
export function coversExactly(ranges: PageRange[], whole: PageRange): boolean {
  let nextPage = whole.startPage;
  for (const { startPage, endPage } of ranges) {
    if (startPage !== nextPage || endPage < startPage) return false;
    nextPage = endPage + 1;
  }
  return nextPage === whole.endPage + 1;
}

export function overlaps(first: PageRange, second: PageRange): boolean {
  return first.startPage <= second.endPage && second.startPage <= first.endPage;
}

/** Splits `whole` into its pages before, inside and after `selection`. Omits empty ranges. */
export function splitAround(whole: PageRange, selection: PageRange): PageRange[] {
  const startPage = Math.max(whole.startPage, selection.startPage);
  const endPage = Math.min(whole.endPage, selection.endPage);
  return [
    { startPage: whole.startPage, endPage: startPage - 1 },
    { startPage, endPage },
    { startPage: endPage + 1, endPage: whole.endPage },
  ].filter(range => countPages(range) > 0);
}
