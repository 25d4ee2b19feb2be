import { existsSync, mkdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { SURAH_COUNT, SURAH_NUMBERS } from '../../src/features/quran/verses';
import {
  getAudioPath,
  getIndexPath,
  getSizesPath,
} from '../../src/features/recitation/recitationPaths';
import { isReciterId, RECITER_IDS } from '../../src/features/recitation/reciters';
import type { SurahSizes } from '../../src/features/recitation/surahIndex';
import { listSourcePaths, packSurah } from './packSurah';

type PackOptions = {
  /** Holds the `SSSVVV.mp3` files, and is named after the reciter id. */
  verseDirectory: string;
  outputDirectory: string;
  surahs?: readonly number[];
  log?: (message: string) => void;
};

/** Writes the files that the host serves for one reciter. Checks all inputs before it encodes any. */
export async function packReciter(options: PackOptions): Promise<void> {
  const { verseDirectory, outputDirectory, surahs = SURAH_NUMBERS, log = console.log } = options;
  const reciterId = path.basename(path.resolve(verseDirectory));
  if (!isReciterId(reciterId)) {
    throw new Error(`The directory name "${reciterId}" must be one of ${RECITER_IDS.join(', ')}.`);
  }
  if (!surahs.every(surah => SURAH_NUMBERS.includes(surah))) {
    throw new Error(`Each surah must be from 1 to ${SURAH_COUNT}, got ${surahs.join(', ')}.`);
  }
  const missingPaths = surahs
    .flatMap(surah => listSourcePaths(verseDirectory, surah))
    .filter(sourcePath => !existsSync(sourcePath));
  if (missingPaths.length > 0) {
    throw new Error(
      `Missing ${new Set(missingPaths).size} verse file(s), first ${missingPaths[0]}.`,
    );
  }

  const toOutputPath = (relativePath: string): string => path.join(outputDirectory, relativePath);
  mkdirSync(toOutputPath(reciterId), { recursive: true });
  for (const surah of surahs) {
    const audioPath = toOutputPath(getAudioPath(reciterId, surah));
    const index = await packSurah(verseDirectory, surah, audioPath);
    writeFileSync(toOutputPath(getIndexPath(reciterId, surah)), JSON.stringify(index));
    log(`Packed ${audioPath}.`);
  }

  // Includes the surahs that earlier runs packed.
  const sizes: SurahSizes = {};
  for (const surah of SURAH_NUMBERS) {
    const stats = statSync(toOutputPath(getAudioPath(reciterId, surah)), { throwIfNoEntry: false });
    if (stats) sizes[surah] = stats.size;
  }
  writeFileSync(toOutputPath(getSizesPath(reciterId)), JSON.stringify(sizes));
}
