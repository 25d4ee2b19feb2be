import { divideEvenly, splitEvenly } from './pageRanges';
import type { PageRange } from './unitProgress';

export type Share<Reader> = PageRange & { reader: Reader };

/**
 * Returns the shares of each of `ranges`. A reader gets consecutive whole ranges; with more readers
 * than ranges, the ranges are split. Readers beyond the page count get nothing.
 */
export function planShareOut<Reader>(ranges: PageRange[], readers: Reader[]): Share<Reader>[][] {
  const rangeCounts = divideEvenly(Math.max(ranges.length, readers.length), readers.length);
  const readerQueue = readers.flatMap((reader, index) =>
    Array<Reader>(rangeCounts[index] ?? 0).fill(reader),
  );
  return ranges.map((range, index) => {
    const readerCount = Math.ceil(readerQueue.length / (ranges.length - index));
    return splitEvenly(range, readerCount).map(part => ({
      ...part,
      reader: readerQueue.shift() as Reader,
    }));
  });
}
