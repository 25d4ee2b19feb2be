import sharp from 'sharp';

const COLUMN_COUNT = 6;
const IMAGES_PER_SHEET = 12;
const GAP = 12;

/** Tiles `images`, which have one size, into `<pathPrefix>.1.png`, `<pathPrefix>.2.png` and so on. */
export async function writeContactSheets(images: Buffer[], pathPrefix: string): Promise<void> {
  for (let start = 0; start < images.length; start += IMAGES_PER_SHEET) {
    const sheetImages = images.slice(start, start + IMAGES_PER_SHEET);
    // sharp needs at least two images to join.
    const sheet =
      sheetImages.length === 1
        ? sharp(sheetImages[0])
        : sharp(sheetImages, {
            join: {
              across: Math.min(COLUMN_COUNT, sheetImages.length),
              shim: GAP,
              background: '#8a8f80',
            },
          });
    await sheet.toFile(`${pathPrefix}.${start / IMAGES_PER_SHEET + 1}.png`);
  }
}
