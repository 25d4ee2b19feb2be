/** The letters of the transliteration that Turkish reads differently or lacks. */
const TURKISH_LETTERS: Record<string, string> = {
  sh: 'ş',
  th: 's',
  dh: 'z',
  kh: 'ḫ',
  gh: 'ğ',
  j: 'c',
  q: 'k',
  w: 'v',
  ā: 'â',
  ī: 'î',
  ū: 'û',
};

const FOREIGN_LETTER = new RegExp(Object.keys(TURKISH_LETTERS).join('|'), 'gi');

export function convertToTurkishSpelling(transliteration: string): string {
  return transliteration.replace(FOREIGN_LETTER, letter => {
    const lowerCaseLetter = letter.toLowerCase();
    const turkishLetter = TURKISH_LETTERS[lowerCaseLetter] ?? letter;
    return letter === lowerCaseLetter ? turkishLetter : turkishLetter.toUpperCase();
  });
}
