export const PAGE_COUNT = 604;
export const JUZ_COUNT = 30;

/** Returns the pages of `juz` (1–30) in the Madinah mushaf. */
export function getJuzPages(juz: number): { startPage: number; endPage: number } {
  return {
    startPage: juz === 1 ? 1 : 20 * (juz - 1) + 2,
    endPage: juz === JUZ_COUNT ? PAGE_COUNT : 20 * juz + 1,
  };
}

export function getJuzOfPage(page: number): number {
  return Math.min(Math.max(Math.ceil((page - 1) / 20), 1), JUZ_COUNT);
}
