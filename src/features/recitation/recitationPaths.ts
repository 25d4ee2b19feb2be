import type { ReciterId } from './reciters';

/** Relative to the content root. */
export function getTimingsPath(reciterId: ReciterId, surah: number): string {
  return `timings/${reciterId}/${surah}.json`;
}

// The paths below are relative to the recitation base URL and to the download directory.

export function getAudioPath(reciterId: ReciterId, surah: number): string {
  return `${reciterId}/${surah}.mp3`;
}

export function getIndexPath(reciterId: ReciterId, surah: number): string {
  return `${reciterId}/${surah}.json`;
}

export function getSizesPath(reciterId: ReciterId): string {
  return `${reciterId}/sizes.json`;
}
