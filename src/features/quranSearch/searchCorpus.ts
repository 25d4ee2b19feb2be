/**
 * Search keys with each word replaced by one code unit, which halves their size on disk. The code
 * unit is the word's index in `words`, offset by `FIRST_CODE_UNIT`.
 */
export type EncodedCorpus = { words: string[]; keys: string[] };

/** Above the control characters and the quotation mark, which JSON escapes. */
const FIRST_CODE_UNIT = 0x23;
const FIRST_SURROGATE = 0xd800;

export function encodeCorpus(keys: readonly string[]): EncodedCorpus {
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
  return { words, keys: keyWords.map(key => key.map(word => codes.get(word)).join('')) };
}

export function decodeCorpus({ words, keys }: EncodedCorpus): string[] {
  return keys.map(key => {
    const keyWords = [''];
    for (let index = 0; index < key.length; index++) {
      keyWords.push(words[key.charCodeAt(index) - FIRST_CODE_UNIT] ?? '');
    }
    keyWords.push('');
    return keyWords.join(' ');
  });
}
