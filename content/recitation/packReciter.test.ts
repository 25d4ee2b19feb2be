import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SAMPLE_RECITER_ID, SAMPLE_VERSE_DIRECTORY } from '../../dev/recitation/samples';
import { parseSurahIndex } from '../../src/features/recitation/surahIndex';
import { describeWithSources } from '../describeWithSources';
import { packReciter } from './packReciter';
import { decodeAudioFiles, getVerseFileName, listSourcePaths, SAMPLE_RATE } from './packSurah';

const SHORT_SAMPLES = ['112001.mp3', '112002.mp3', '114002.mp3'];
const MATCHED_SAMPLE_COUNT = SAMPLE_RATE;
const SAMPLES_PER_MS = SAMPLE_RATE / 1000;

let directory, verseDirectory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'halqa-pack-'));
  verseDirectory = path.join(directory, SAMPLE_RECITER_ID);
  mkdirSync(verseDirectory);
});

afterEach(() => rmSync(directory, { recursive: true }));

const pack = (surahs, options = {}) =>
  packReciter({
    verseDirectory,
    outputDirectory: path.join(directory, 'output'),
    surahs,
    log: () => undefined,
    ...options,
  });
const getOutputPath = fileName => path.join(directory, 'output', SAMPLE_RECITER_ID, fileName);
const readIndex = surah =>
  parseSurahIndex(readFileSync(getOutputPath(`${surah}.json`), 'utf8'), surah);

async function decodeSamples(audioPaths) {
  const recordings = [];
  for await (const bytes of decodeAudioFiles(audioPaths)) {
    recordings.push(new Int16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2));
  }
  return recordings;
}

/** Returns the shift within ±100 ms at which the verse's first second best matches the packed audio. */
function measureOffsetErrorMs(packed, verse, offsetMs) {
  const maxShift = 100 * SAMPLES_PER_MS;
  const start = Math.round(offsetMs * SAMPLES_PER_MS);
  let best = { shift: 0, distance: Infinity };
  for (let shift = -maxShift; shift <= maxShift; shift++) {
    let distance = 0;
    for (let index = maxShift; index < MATCHED_SAMPLE_COUNT; index += 97) {
      distance += (packed[start + shift + index] - verse[index]) ** 2;
    }
    if (distance < best.distance) best = { shift, distance };
  }
  return Math.abs(best.shift) / SAMPLES_PER_MS;
}

async function measureLargestErrorMs(surah, verses) {
  const [packed, ...sources] = await decodeSamples([
    getOutputPath(`${surah}.mp3`),
    ...verses.map(verse => path.join(verseDirectory, getVerseFileName(surah, verse))),
  ]);
  const { verseOffsetsMs } = readIndex(surah);
  const errors = verses.map((verse, index) =>
    measureOffsetErrorMs(packed, sources[index], verseOffsetsMs[verse - 1]),
  );
  const errorMs = Math.max(...errors);
  process.stdout.write(`Surah ${surah}: largest offset error ${errorMs.toFixed(1)} ms\n`);
  return errorMs;
}

describeWithSources(['sampleRecitation'], 'with the samples', () => {
  function linkSamples(surah, getSampleName = fileName => fileName) {
    listSourcePaths(verseDirectory, surah).forEach((sourcePath, index) =>
      symlinkSync(
        path.join(SAMPLE_VERSE_DIRECTORY, getSampleName(path.basename(sourcePath), index)),
        sourcePath,
      ),
    );
  }

  test('the offsets of al-Fatiha agree with the decoded audio within 30 ms', async () => {
    linkSamples(1);
    await pack([1]);
    expect(await measureLargestErrorMs(1, [1, 2, 3, 4, 5, 6, 7])).toBeLessThanOrEqual(30);
  });

  test('the offsets of 286 verses agree within 30 ms, up to the last', async () => {
    linkSamples(2, (_, index) => SHORT_SAMPLES[index % SHORT_SAMPLES.length]);
    await pack([2]);
    expect(await measureLargestErrorMs(2, [1, 143, 285, 286])).toBeLessThanOrEqual(30);
  });

  test('the index and the size list describe the written file', async () => {
    linkSamples(112);
    await pack([112]);
    const audio = readFileSync(getOutputPath('112.mp3'));
    const sha256 = createHash('sha256').update(audio).digest('hex');
    expect(readIndex(112)).toMatchObject({ bytes: audio.length, sha256 });
    expect(JSON.parse(readFileSync(getOutputPath('sizes.json'), 'utf8'))).toEqual({
      112: audio.length,
    });
  });
});

test.each([
  [1, ['001001.mp3', '001002.mp3']],
  [2, ['001001.mp3', '002001.mp3']],
  [9, ['009001.mp3', '009002.mp3']],
  [95, ['001001.mp3', '095001.mp3']],
])('surah %i opens with %j', (surah, expectedFiles) => {
  expect(listSourcePaths('.', surah).slice(0, 2)).toEqual(expectedFiles);
});

test('names a missing verse file', async () => {
  await expect(pack([9])).rejects.toThrow(/Missing 129 .*009001\.mp3/);
});

test('names a verse file that is not audio', async () => {
  listSourcePaths(verseDirectory, 108).forEach(sourcePath => writeFileSync(sourcePath, '<html>'));
  await expect(pack([108])).rejects.toThrow('001001.mp3');
});

test('refuses a directory that is not named after a reciter', async () => {
  await expect(pack([1], { verseDirectory: directory })).rejects.toThrow(SAMPLE_RECITER_ID);
});

test('refuses a surah that does not exist', async () => {
  await expect(pack([115])).rejects.toThrow('from 1 to 114');
});
