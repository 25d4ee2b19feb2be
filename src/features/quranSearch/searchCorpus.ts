import { packIntegers, type PackedIntegers } from '../content/packedIntegers';

/**
 * A searchable text. `words` holds each distinct folded word, and each of `verses` the indexes of
 * its words. A search runs on the packed indexes without decoding them.
 */
export type SearchCorpus = { words: string[]; verses: PackedIntegers[] };

/** The file of a corpus. `words` are separated by spaces. */
export type EncodedCorpus = { words: string; verses: PackedIntegers[] };

/** `keys` are the results of `createSearchKey`, one a verse. */
export function encodeCorpus(keys: readonly string[]): EncodedCorpus {
  const keyWords = keys.map(key => key.trim().split(' '));
  const counts = new Map<string, number>();
  for (const word of keyWords.flat()) {
    counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  // Frequent words get the low indexes, which are shortest in UTF-8.
  const words = [...counts].sort((left, right) => right[1] - left[1]).map(([word]) => word);
  const codeUnits = new Map(words.map((word, index) => [word, packIntegers([index])]));
  return {
    words: words.join(' '),
    verses: keyWords.map(key => key.map(word => codeUnits.get(word)).join('')),
  };
}

export function decodeCorpus({ words, verses }: EncodedCorpus): SearchCorpus {
  return { words: words.split(' '), verses };
}

/** Returns a regular expression class of the packed indexes of the words that contain `text`. */
export function createWordClass({ words }: SearchCorpus, text: string, isPrefix: boolean): string {
  const indexes: number[] = [];
  words.forEach((word, index) => {
    if (isPrefix ? word.startsWith(text) : word.includes(text)) indexes.push(index);
  });
  return `[${packIntegers(indexes).replace(/[\\\]^-]/g, '\\$&')}]`;
}

/** Returns `phraseWords` as they appear in `verses`, or null if the corpus lacks one of them. */
export function encodePhrase(
  { words }: SearchCorpus,
  phraseWords: string[],
): PackedIntegers | null {
  const indexes = phraseWords.map(word => words.indexOf(word));
  return indexes.includes(-1) ? null : packIntegers(indexes);
}
