import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SOURCE_CACHE_DIRECTORY } from '../../content/directories';
import { PINNED_SOURCES } from '../../content/manifest';
import { createSurahIndex, hasAllVerseFiles, packSurah } from '../../content/recitation/packSurah';
import { SURAH_NUMBERS } from '../../src/features/quran/verses';
import type { ReciterId } from '../../src/features/recitation/reciters';
import type { SurahIndex, SurahSizes } from '../../src/features/recitation/surahIndex';
import { loadSurahTimings } from '../../src/services/recitationTrack';
import { createFileContentService } from '../fakes/content';
import {
  encodeToneFrames,
  layOutTones,
  renderTones,
  type ToneFrames,
  type ToneLayout,
} from './tones';

export type Sample = { audio: Buffer; index: SurahIndex };

const { repository, commit, directory } = PINNED_SOURCES.sampleRecitation;

/** The real verse files, which `npm run content` verifies and caches. */
export const SAMPLE_VERSE_DIRECTORY = path.join(
  SOURCE_CACHE_DIRECTORY,
  repository,
  commit,
  directory,
);
export const SAMPLE_RECITER_ID: ReciterId = 'Alafasy_128kbps';

const content = createFileContentService();
const recordingsBySurah = new Map<number, Promise<Sample>>();
let toneFrames: Promise<ToneFrames> | undefined;

function hasRecording(reciterId: ReciterId, surah: number): boolean {
  return reciterId === SAMPLE_RECITER_ID && hasAllVerseFiles(SAMPLE_VERSE_DIRECTORY, surah);
}

async function packRecording(surah: number): Promise<Sample> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'halqa-sample-'));
  try {
    const audioPath = path.join(outputDirectory, 'surah.mp3');
    const index = await packSurah(SAMPLE_VERSE_DIRECTORY, surah, audioPath);
    return { audio: await readFile(audioPath), index };
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

function loadRecording(surah: number): Promise<Sample> {
  const recording = recordingsBySurah.get(surah) ?? packRecording(surah);
  recordingsBySurah.set(surah, recording);
  return recording;
}

async function loadToneLayout(reciterId: ReciterId, surah: number): Promise<ToneLayout> {
  return layOutTones(surah, await loadSurahTimings(content, reciterId, surah));
}

/** Resolves to the real recitation where its verse files exist, and to tones otherwise. */
export async function loadSample(reciterId: ReciterId, surah: number): Promise<Sample> {
  if (hasRecording(reciterId, surah)) return loadRecording(surah);
  toneFrames ??= encodeToneFrames();
  const frames = await toneFrames;
  const layout = await loadToneLayout(reciterId, surah);
  const { verseOffsetsMs, durationMs } = layout;
  const audio = renderTones(layout, frames);
  return { audio, index: createSurahIndex(audio, { verseOffsetsMs, durationMs }) };
}

export async function loadSampleSizes(reciterId: ReciterId): Promise<SurahSizes> {
  const entries = SURAH_NUMBERS.map(async surah => {
    const { bytes } = hasRecording(reciterId, surah)
      ? (await loadRecording(surah)).index
      : await loadToneLayout(reciterId, surah);
    return [surah, bytes];
  });
  return Object.fromEntries(await Promise.all(entries));
}
