/**
 * The letters that both scripts always write. Alif, waw, ya and hamza also spell vowels, lam is
 * assimilated, and nun, ta and ha vary with the case ending and the pause.
 */
const LATIN_BY_LETTER: Record<string, string> = {
  ب: 'b',
  ث: 'th',
  ج: 'j',
  ح: 'ḥ',
  خ: 'kh',
  د: 'd',
  ذ: 'dh',
  ر: 'r',
  ز: 'z',
  س: 's',
  ش: 'sh',
  ص: 'ṣ',
  ض: 'ḍ',
  ط: 'ṭ',
  ظ: 'ẓ',
  ع: '‘',
  غ: 'gh',
  ف: 'f',
  ق: 'q',
  ك: 'k',
  م: 'm',
};

const LATIN_CONSONANT = new RegExp(
  Object.values(LATIN_BY_LETTER)
    .sort((a, b) => b.length - a.length)
    .join('|'),
  'g',
);

/** Arabic writes a doubled consonant once, so runs are collapsed on both sides. */
function joinConsonants(consonants: string[]): string {
  return consonants.filter((consonant, index) => consonant !== consonants[index - 1]).join(' ');
}

export function getArabicConsonants(arabic: string): string {
  return joinConsonants([...arabic].flatMap(letter => LATIN_BY_LETTER[letter] ?? []));
}

export function getLatinConsonants(transliteration: string): string {
  return joinConsonants(transliteration.toLowerCase().match(LATIN_CONSONANT) ?? []);
}
