import { copyFileSync } from 'node:fs';
import type { Font } from 'fontkit';
import {
  formatVerseMarker,
  QURAN_FONT_FAMILIES,
  QURAN_FONT_IDS,
  type QuranFontId,
} from '../../src/features/quran/quranFonts';
import { decodeVerseText } from '../../src/features/quran/verseText';
import type { ContentStep } from '../contentStep';
import { FONT_FILES, openFont } from '../fontFiles';
import { getPackageFilePath } from '../packageFiles';
import { readEncodedVerses } from '../quran/arabicText';

/** A character with no glyph would be drawn by a system font, which draws Quranic marks wrongly. */
function assertGlyphCoverage(fonts: Font[], fontId: QuranFontId): void {
  const name = QURAN_FONT_FAMILIES[fontId];
  const [font, duplicate] = fonts.filter(({ postscriptName }) => postscriptName === name);
  if (!font || duplicate) {
    throw new Error(`Expected exactly one font with the PostScript name ${name}.`);
  }
  const text = decodeVerseText(readEncodedVerses(fontId).join('')) + formatVerseMarker(1, fontId);
  for (const character of new Set(text)) {
    const codePoint = character.charCodeAt(0);
    if (!font.hasGlyphForCodePoint(codePoint)) {
      throw new Error(`Font ${name} has no glyph for code point 0x${codePoint.toString(16)}.`);
    }
  }
}

/** Android finds a font by file name and iOS by PostScript name, so the two are made equal. */
export const step: ContentStep = {
  run({ createOutputPath }) {
    const fonts = FONT_FILES.map(file => {
      const font = openFont(file);
      copyFileSync(
        getPackageFilePath(file),
        createOutputPath(`assets/fonts/${font.postscriptName}.ttf`),
      );
      return font;
    });
    for (const fontId of QURAN_FONT_IDS) {
      assertGlyphCoverage(fonts, fontId);
    }
  },
};
