import { parseArgs } from 'node:util';
import { packReciter } from './recitation/packReciter';

const USAGE = 'Usage: npm run pack-recitation -- <verse directory> <output directory> [surah …]';

async function runPackCommand(): Promise<void> {
  const [verseDirectory, outputDirectory, ...surahs] = parseArgs({
    allowPositionals: true,
  }).positionals;
  if (!verseDirectory || !outputDirectory) throw new Error(USAGE);
  await packReciter({
    verseDirectory,
    outputDirectory,
    surahs: surahs.length > 0 ? surahs.map(Number) : undefined,
  });
}

runPackCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
