/**
 * Whether at most `maxEditCount` insertions, deletions, substitutions or swaps of adjacent
 * characters turn `first` into `second`. Meant for a `maxEditCount` of 1 or 2.
 */
export function isWithinEditDistance(first: string, second: string, maxEditCount: number): boolean {
  if (Math.abs(first.length - second.length) > maxEditCount) return false;
  if (first === second) return true;
  if (maxEditCount === 0) return false;

  let index = 0;
  while (first[index] === second[index]) index++;
  const matchesAfter = (firstSkip: number, secondSkip: number): boolean =>
    isWithinEditDistance(
      first.slice(index + firstSkip),
      second.slice(index + secondSkip),
      maxEditCount - 1,
    );
  const isSwap = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    matchesAfter(1, 1) || matchesAfter(1, 0) || matchesAfter(0, 1) || (isSwap && matchesAfter(2, 2))
  );
}
