import { divideEvenly, splitEvenly } from './pageRanges';
import { countPages, type PageRange } from './unitProgress';

export type Share<Reader> = PageRange & { reader: Reader };

/** Splits `ranges` into `partCount` parts in all; each further part comes from the range with the longest. */
function splitLongestRanges(ranges: PageRange[], partCount: number): PageRange[][] {
  const splits = ranges.map(range => ({ range, partCount: 1 }));
  const getPartLength = (split: (typeof splits)[number]): number =>
    countPages(split.range) / split.partCount;
  for (let totalCount = ranges.length; totalCount < partCount; totalCount++) {
    const longest = splits.reduce((a, b) => (getPartLength(b) > getPartLength(a) ? b : a));
    longest.partCount++;
  }
  return splits.map(split => splitEvenly(split.range, split.partCount));
}

/**
 * Returns the shares of each of `ranges`, which must not be empty. A reader gets consecutive whole
 * ranges; with more readers than ranges, the longest are split. Readers beyond the page count get nothing.
 */
export function planShareOut<Reader>(ranges: PageRange[], readers: Reader[]): Share<Reader>[][] {
  const shareCount = Math.max(ranges.length, readers.length);
  const shareCounts = divideEvenly(shareCount, readers.length);
  const readerQueue = readers.flatMap((reader, index) =>
    Array<Reader>(shareCounts[index] ?? 0).fill(reader),
  );
  return splitLongestRanges(ranges, shareCount).map(parts =>
    parts.map(part => ({ ...part, reader: readerQueue.shift() as Reader })),
  );
}
