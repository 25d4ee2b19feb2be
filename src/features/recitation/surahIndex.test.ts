import { findVerseAtPosition, parseSurahIndex } from './surahIndex';

const INDEX = {
  version: 1,
  verseOffsetsMs: [2_000, 5_000, 9_000],
  durationMs: 12_000,
  bytes: 96_000,
  sha256: 'a'.repeat(64),
};

test.each([
  [0, 1],
  [4_999, 1],
  [5_000, 2],
  [20_000, 3],
])('position %i ms is in verse %i', (positionMs, expectedVerse) => {
  expect(findVerseAtPosition(INDEX, positionMs)).toBe(expectedVerse);
});

test('parses a valid index', () => {
  expect(parseSurahIndex(JSON.stringify(INDEX), 108)).toEqual(INDEX);
});

test.each([
  ['another verse count', { verseOffsetsMs: [0, 5_000] }],
  ['descending offsets', { verseOffsetsMs: [0, 9_000, 5_000] }],
  ['a verse past the end', { durationMs: 8_000 }],
  ['another version', { version: 2 }],
])('rejects an index with %s', (_, changes) => {
  expect(() => parseSurahIndex(JSON.stringify({ ...INDEX, ...changes }), 108)).toThrow('damaged');
});
