import { copyFileSync } from 'node:fs';
import type { ContentStep } from '../contentStep';
import { FONT_FILES, openFont } from '../fontFiles';
import { getPackageFilePath } from '../packageFiles';

/** Android finds a font by file name and iOS by PostScript name, so the two are made equal. */
export const step: ContentStep = {
  run({ createOutputPath }) {
    for (const file of FONT_FILES) {
      const outputPath = createOutputPath(`assets/fonts/${openFont(file).postscriptName}.ttf`);
      copyFileSync(getPackageFilePath(file), outputPath);
    }
  },
};
