import type { MatchRange } from './matchRanges';

export type ExcerptPart = { text: string; isMatch: boolean };

/** In UTF-16 code units, before the first match and after the last. */
const CONTEXT_LENGTH = 90;
const ELLIPSIS = '…';

/** Splits `text` at the sorted, disjoint `ranges`, and shortens the two ends at a space. */
export function createExcerpt(text: string, ranges: readonly MatchRange[]): ExcerptPart[] {
  const firstStart = ranges[0]?.start ?? 0;
  const lastEnd = ranges.at(-1)?.end ?? 0;
  const start =
    firstStart > CONTEXT_LENGTH ? text.lastIndexOf(' ', firstStart - CONTEXT_LENGTH) + 1 : 0;
  const spaceAfter = text.indexOf(' ', lastEnd + CONTEXT_LENGTH);
  const end = spaceAfter < 0 ? text.length : spaceAfter;

  const parts: ExcerptPart[] = start > 0 ? [{ text: `${ELLIPSIS} `, isMatch: false }] : [];
  let offset = start;
  for (const range of ranges) {
    parts.push({ text: text.slice(offset, range.start), isMatch: false });
    parts.push({ text: text.slice(range.start, range.end), isMatch: true });
    offset = range.end;
  }
  parts.push({ text: text.slice(offset, end), isMatch: false });
  if (end < text.length) parts.push({ text: ` ${ELLIPSIS}`, isMatch: false });
  return parts.filter(part => part.text !== '');
}
