/** A translation or commentary of one verse, or of consecutive verses of a surah that share it. */
export type Passage = { firstVerse: number; lastVerse: number; text: string };

/** Decodes one text a verse, where an empty text continues the previous verse's passage. */
export function decodePassages(texts: readonly string[]): Passage[] {
  const passages: Passage[] = [];
  texts.forEach((text, index) => {
    const previous = passages[passages.length - 1];
    if (text === '' && previous) {
      previous.lastVerse = index + 1;
    } else {
      passages.push({ firstVerse: index + 1, lastVerse: index + 1, text });
    }
  });
  return passages;
}

export function findPassage(passages: readonly Passage[], verse: number): Passage | undefined {
  return passages.find(passage => passage.firstVerse <= verse && verse <= passage.lastVerse);
}
