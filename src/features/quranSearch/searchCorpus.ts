/**
 * A searchable text. `words` holds each distinct folded word between two spaces. `verses` holds one
 * code unit a word: its index in `words`, offset by `FIRST_CODE_UNIT`. This halves the size on disk,
 * and a search runs on it without decoding.
 */
export type SearchCorpus = { words: string[]; verses: string[] };

/** Above the control characters and the quotation mark, which JSON escapes. */
const FIRST_CODE_UNIT = 0x23;
const FIRST_SURROGATE = 0xd800;

/** `keys` are the results of `createSearchKey`, one a verse. */
export function encodeCorpus(keys: readonly string[]): SearchCorpus {
  const keyWords = keys.map(key => key.trim().split(' '));
  const counts = new Map<string, number>();
  for (const word of keyWords.flat()) {
    counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  if (FIRST_CODE_UNIT + counts.size > FIRST_SURROGATE) {
    throw new RangeError(`The corpus has too many distinct words: ${counts.size}.`);
  }
  // Frequent words get the low code units, which are shortest in UTF-8.
  const words = [...counts].sort((left, right) => right[1] - left[1]).map(([word]) => word);
  const codes = new Map(
    words.map((word, index) => [word, String.fromCharCode(FIRST_CODE_UNIT + index)]),
  );
  return {
    words: words.map(word => ` ${word} `),
    verses: keyWords.map(key => key.map(word => codes.get(word)).join('')),
  };
}

/** Returns a regular expression class of the code units of the words that contain `pattern`. */
export function createWordClass({ words }: SearchCorpus, pattern: string): string {
  let members = '';
  words.forEach((word, index) => {
    if (word.includes(pattern)) {
      members += String.fromCharCode(FIRST_CODE_UNIT + index);
    }
  });
  return `[${members.replace(/[\\\]^-]/g, '\\$&')}]`;
}

/** Returns `phraseWords` as they appear in `verses`, or null if the corpus lacks one of them. */
export function encodePhrase({ words }: SearchCorpus, phraseWords: string[]): string | null {
  const indexes = phraseWords.map(word => words.indexOf(` ${word} `));
  return indexes.includes(-1)
    ? null
    : String.fromCharCode(...indexes.map(index => FIRST_CODE_UNIT + index));
}
