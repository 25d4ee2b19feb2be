import { encodeVerseTimings, findRecitedWords, findWordsAtOffset } from './wordTimings';

const findWords = (segments, wordCount, offsetMs) =>
  findWordsAtOffset(encodeVerseTimings(segments, wordCount), offsetMs);

const TWO_WORDS = [
  [0, 1, 60, 600],
  [1, 2, 900, 1500],
];

test.each([
  [0, 0],
  [700, 0],
  [899, 0],
  [900, 1],
  [9_000, 1],
])('at %i ms, word %i is highlighted', (offsetMs, first) => {
  expect(findWords(TWO_WORDS, 2, offsetMs)).toEqual({ first, endExclusive: first + 1 });
});

test('a segment of several words highlights them all', () => {
  expect(
    findWords(
      [
        [0, 2, 50, 900],
        [2, 3, 910, 1500],
      ],
      3,
      500,
    ),
  ).toEqual({ first: 0, endExclusive: 2 });
});

test('a zero-length segment merges into the next', () => {
  const segments = [
    [0, 1, 0, 500],
    [1, 2, 510, 510],
    [2, 3, 520, 900],
  ];
  expect(findWords(segments, 3, 600)).toEqual({ first: 1, endExclusive: 3 });
});

test('a zero-length segment that is listed after the next one merges into it', () => {
  const segments = [
    [0, 1, 0, 500],
    [2, 3, 520, 900],
    [1, 2, 530, 530],
  ];
  expect(findWords(segments, 3, 600)).toEqual({ first: 1, endExclusive: 3 });
});

test('a word without a segment joins the previous one', () => {
  expect(
    findWords(
      [
        [0, 1, 0, 500],
        [2, 3, 520, 900],
      ],
      3,
      400,
    ),
  ).toEqual({ first: 0, endExclusive: 2 });
});

test.each([1, 3])('timings of two words for a verse of %i highlight the verse', wordCount => {
  expect(findWords(TWO_WORDS, wordCount, 0)).toBeNull();
});

test('a build without timings highlights the verse', () => {
  const index = { verseOffsetsMs: [0, 5_000, 9_000] };
  expect(findRecitedWords(index, [], 5_000)).toEqual({ verse: 2, words: null });
});
