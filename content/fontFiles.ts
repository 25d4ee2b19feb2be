import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { getPackageFilePath } from './packageFiles';

export const HAFS_FONT_FILE = '@ghoran/text/dist/fonts/uthmanic-hafs/uthmanic-hafs-v22.ttf';

/**
 * The fonts that ship. uthmanic-hafs-v13.ttf is not among them: it has the same PostScript name as
 * `HAFS_FONT_FILE`, iOS registers one font per name, and the licence forbids renaming it.
 */
export const FONT_FILES = [
  '@expo-google-fonts/manrope/600SemiBold/Manrope_600SemiBold.ttf',
  '@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf',
  '@expo-google-fonts/manrope/800ExtraBold/Manrope_800ExtraBold.ttf',
  '@expo-google-fonts/plus-jakarta-sans/400Regular/PlusJakartaSans_400Regular.ttf',
  '@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf',
  '@expo-google-fonts/plus-jakarta-sans/600SemiBold/PlusJakartaSans_600SemiBold.ttf',
  '@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf',
  '@expo-google-fonts/amiri/700Bold/Amiri_700Bold.ttf',
  HAFS_FONT_FILE,
  '@ghoran/text/dist/fonts/uthmanic-hafs-v13/uthmanic-hafs-v13-bold.ttf',
];

export function openFont(packageFile: string): Font {
  const font = create(readFileSync(getPackageFilePath(packageFile)));
  if ('fonts' in font) {
    throw new Error(`Expected a single font in ${packageFile}, found a collection.`);
  }
  return font;
}
