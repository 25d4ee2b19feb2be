const LEFT_TO_RIGHT_MARK = '\u200e';

/** "+2", "−1" or "0". The mark keeps the sign before the digits in Arabic. */
export function formatSignedNumber(value: number): string {
  if (value === 0) return '0';
  return `${LEFT_TO_RIGHT_MARK}${value > 0 ? '+' : '−'}${Math.abs(value)}`;
}
