/** Defined in viteConfig.ts. */
declare const PREVIEW_FONT_FAMILIES: string[];

/** Registers the fonts that the native projects bundle, under the same family names. */
export async function loadFonts(): Promise<void> {
  const fonts = PREVIEW_FONT_FAMILIES.map(
    family => new FontFace(family, `url(/assets/fonts/${family}.ttf)`),
  );
  fonts.forEach(font => document.fonts.add(font));
  await Promise.all(fonts.map(font => font.load()));
}
