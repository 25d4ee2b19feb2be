import { createHash } from 'node:crypto';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { hasOpeningBasmala } from '../../src/features/quran/surahs';
import { getVerseCount } from '../../src/features/quran/verses';
import {
  TRAILING_SILENCE_MS,
  VERSE_GAP_MS,
  type SurahIndex,
} from '../../src/features/recitation/surahIndex';
import { runFfmpeg } from './ffmpeg';

export const SAMPLE_RATE = 44_100;
const BYTES_PER_SAMPLE = 2;
/** Starting ffmpeg takes longer than decoding a verse. */
const DECODE_BATCH_SIZE = 32;
const PCM_FORMAT = ['-f', 's16le', '-ac', '1', '-ar', String(SAMPLE_RATE)];

/** A constant bitrate lets players compute the byte of a position, so that a seek is exact. */
const MP3_FORMAT = ['-f', 'mp3', '-c:a', 'libmp3lame', '-b:a', '64k'];

export function getVerseFileName(surah: number, verse: number): string {
  return `${String(surah).padStart(3, '0')}${String(verse).padStart(3, '0')}.mp3`;
}

/** Returns the files that make up `surah`, in order. The opening basmala is verse 1:1. */
export function listSourcePaths(verseDirectory: string, surah: number): string[] {
  const fileNames = Array.from({ length: getVerseCount(surah) }, (_, index) =>
    getVerseFileName(surah, index + 1),
  );
  if (hasOpeningBasmala(surah)) fileNames.unshift(getVerseFileName(1, 1));
  return fileNames.map(fileName => path.join(verseDirectory, fileName));
}

export function hasAllVerseFiles(verseDirectory: string, surah: number): boolean {
  return listSourcePaths(verseDirectory, surah).every(existsSync);
}

/** Yields the mono 16-bit samples of each file, at `SAMPLE_RATE`. */
export async function* decodeAudioFiles(audioPaths: string[]): AsyncGenerator<Buffer> {
  const directory = mkdtempSync(path.join(tmpdir(), 'halqa-decode-'));
  const getSamplesPath = (index: number): string => path.join(directory, `${index}.pcm`);
  try {
    for (let start = 0; start < audioPaths.length; start += DECODE_BATCH_SIZE) {
      const batch = audioPaths.slice(start, start + DECODE_BATCH_SIZE);
      await runFfmpeg([
        ...batch.flatMap(audioPath => ['-i', audioPath]),
        ...batch.flatMap((_, index) => [
          '-map',
          `${index}:a`,
          ...PCM_FORMAT,
          getSamplesPath(index),
        ]),
      ]);
      for (const index of batch.keys()) yield readFileSync(getSamplesPath(index));
    }
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function createSilence(durationMs: number): Buffer {
  return Buffer.alloc(Math.round((durationMs * SAMPLE_RATE) / 1000) * BYTES_PER_SAMPLE);
}

export function createSurahIndex(
  audio: Buffer,
  layout: Pick<SurahIndex, 'verseOffsetsMs' | 'durationMs'>,
): SurahIndex {
  const sha256 = createHash('sha256').update(audio).digest('hex');
  return { version: 1, ...layout, bytes: audio.length, sha256 };
}

/** Encodes the verse files as one MP3. The offsets come from sample counts, so they cannot drift. */
export async function packSurah(
  verseDirectory: string,
  surah: number,
  outputPath: string,
): Promise<SurahIndex> {
  const offsetsMs: number[] = [];
  let byteCount = 0;
  const getPositionMs = (): number =>
    Math.round((byteCount / BYTES_PER_SAMPLE / SAMPLE_RATE) * 1000);

  async function* readSamples(): AsyncGenerator<Buffer> {
    for await (const samples of decodeAudioFiles(listSourcePaths(verseDirectory, surah))) {
      const gap = createSilence(offsetsMs.length === 0 ? 0 : VERSE_GAP_MS);
      byteCount += gap.length;
      offsetsMs.push(getPositionMs());
      byteCount += samples.length;
      yield Buffer.concat([gap, samples]);
    }
    yield createSilence(TRAILING_SILENCE_MS);
  }

  await runFfmpeg([...PCM_FORMAT, '-i', '-', ...MP3_FORMAT, outputPath], readSamples());
  return createSurahIndex(readFileSync(outputPath), {
    verseOffsetsMs: offsetsMs.slice(-getVerseCount(surah)),
    durationMs: getPositionMs(),
  });
}
