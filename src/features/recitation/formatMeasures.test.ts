import { formatPlaybackTime, toFileSize } from './formatMeasures';

test.each([
  [0, 0, 'megabytes'],
  [20_000, 0.1, 'megabytes'],
  [4_240_000, 4.2, 'megabytes'],
  [57_600_000, 58, 'megabytes'],
  [999_800_000, 1, 'gigabytes'],
])('%i bytes are %d %s', (bytes, value, unit) => {
  expect(toFileSize(bytes)).toEqual({ value, unit });
});

test.each([
  [5_900, '0:05'],
  [245_000, '4:05'],
  [3_845_000, '1:04:05'],
])('%i ms read %s', (durationMs, expected) => {
  expect(formatPlaybackTime(durationMs)).toBe(expected);
});
