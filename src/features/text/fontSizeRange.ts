/** In points. `initial` applies at the normal system text size, until the user chooses a size. */
export type FontSizeRange = { min: number; max: number; step: number; initial: number };

/** Returns `chosenSize`, or else the initial size enlarged by the system's `fontScale`. */
export function selectFontSize(
  chosenSize: number | null,
  { max, step, initial }: FontSizeRange,
  fontScale: number,
): number {
  const scaledSize = Math.round((initial * Math.max(fontScale, 1)) / step) * step;
  return chosenSize ?? Math.min(scaledSize, max);
}

/** Returns the size factor of translations, which grow with an enlarged Arabic text. */
export function getTranslationScale(fontSize: number, { initial }: FontSizeRange): number {
  return Math.max(fontSize / initial, 1);
}

/** The window width, in points, that each unit of text scale needs for long words to fit a line. */
const WIDTH_PER_SCALE = 200;
const MAX_SCALE = 2;

export function limitTranslationScale(scale: number, windowWidth: number): number {
  return Math.min(scale, MAX_SCALE, windowWidth / WIDTH_PER_SCALE);
}
