import { PAGE_COUNT } from '../quran/juzPages';

// The pager runs from page 604 at offset 0 to page 1, so the next page is always on the left.

export function getPageOffset(page: number, pageWidth: number): number {
  return (PAGE_COUNT - page) * pageWidth;
}

/** Returns the page that fills most of the viewport. `offset` may lie past either end. */
export function getPageAtOffset(offset: number, pageWidth: number): number {
  return Math.min(Math.max(PAGE_COUNT - Math.round(offset / pageWidth), 1), PAGE_COUNT);
}

/** Returns `page` and its neighbours, from left to right. */
export function listMountedPages(page: number): number[] {
  return [page + 1, page, page - 1].filter(neighbour => neighbour >= 1 && neighbour <= PAGE_COUNT);
}
