import createQrCode from 'qrcode-generator';

/** The light margin that the standard requires, in modules. */
const QUIET_ZONE = 4;
const AUTOMATIC_VERSION = 0;

/** Returns the dark modules of the ASCII `text` as an SVG path in a square of side `size`. */
export function buildQrPath(text: string): { path: string; size: number } {
  const code = createQrCode(AUTOMATIC_VERSION, 'M');
  code.addData(text);
  code.make();
  const indexes = Array.from({ length: code.getModuleCount() }, (_, index) => index);
  const squares = indexes.flatMap(row =>
    indexes
      .filter(column => code.isDark(row, column))
      .map(column => `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`),
  );
  return { path: squares.join(''), size: indexes.length + 2 * QUIET_ZONE };
}
