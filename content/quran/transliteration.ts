import { removeHtmlTags } from './tanzilTexts';

/** The letters that Tanzil underlines, in the notation of the Jawshan's transliteration. */
const UNDERLINED_LETTERS: Record<string, string> = {
  th: 'dh',
  Th: 'Dh',
  a: 'ā',
  A: 'Ā',
  h: 'ḥ',
  H: 'Ḥ',
  s: 'ṣ',
  S: 'Ṣ',
  d: 'ḍ',
  D: 'Ḍ',
  t: 'ṭ',
  T: 'Ṭ',
};

const ITALIC_UNDERLINED = /<i><u>(.*?)<\/u><\/i>/gi;
const UNDERLINED = /<u>(.*?)<\/u>/gi;
// Bold marks a silent letter. Those at a word's edge stay, because they are silent only in some readings.
const SILENT_VOWEL = /(?<=\p{L})<b>[aio]<\/b>(?=[\p{L}‘])/giu;
const ASSIMILATED_ARTICLE = /(?<=\p{L})<b>a?l<\/b>(?=(\p{L}h?)\1)/giu;

/** Markup that disagrees with the Arabic, with its correction. */
const CORRECTIONS = [
  ['tusalu Aaan', 'tusalu AAan'], // 2:119
  ['wa<b>i</b>ly<u>a</u>sa', 'waily<u>a</u>sa'], // 6:85
  ['way<b>a</b>lbasoona', 'wayalbasoona'], // 18:31
  ['almashhoon', 'almash<u>h</u>oon'], // 26:119
  ['Wa<b>i</b><u>tha</u>', 'Wai<u>tha</u>'], // 30:36
  ['kut<u>hth</u>ibat', 'ku<u>thth</u>ibat'], // 35:4
  ['<u>s</u>ul<u>ta</u>nin', 'sul<u>ta</u>nin'], // 37:30
] as const;

/** Writes the markup of Tanzil's English transliteration as plain letters, and its "AA" as ayn. */
export function convertTransliteration(markup: string): string {
  const text = CORRECTIONS.reduce(
    (result, [typo, correction]) => result.replace(typo, correction),
    markup,
  )
    .replaceAll('AA', '‘')
    .replace(ITALIC_UNDERLINED, (_, letters: string) =>
      letters.replaceAll('th', 'ẓ').replaceAll('Th', 'Ẓ'),
    )
    .replace(UNDERLINED, (_, letters: string) =>
      letters.replace(/[Tt]h|./g, letter => UNDERLINED_LETTERS[letter] ?? letter),
    )
    .replace(SILENT_VOWEL, '')
    .replace(ASSIMILATED_ARTICLE, '');
  return removeHtmlTags(text);
}
