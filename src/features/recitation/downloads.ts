import { z } from 'zod';
import { RECITATION_FAILURES } from './RecitationError';
import { RECITER_IDS, type ReciterId } from './reciters';

export const downloadSchema = z.object({
  reciterId: z.enum(RECITER_IDS),
  surah: z.int(),
  /** The size of the stored file; 0 until the status is 'done'. */
  bytes: z.int(),
  status: z.enum(['queued', 'downloading', 'done', 'failed']),
  failure: z.enum(RECITATION_FAILURES).nullable(),
});

export type Download = z.infer<typeof downloadSchema>;
export type DownloadKey = Pick<Download, 'reciterId' | 'surah'>;

export type DownloadSummary = {
  doneSurahs: number[];
  pendingSurahs: number[];
  failedSurahs: number[];
  storedBytes: number;
};

export function isSameDownload(first: DownloadKey, second: DownloadKey): boolean {
  return first.reciterId === second.reciterId && first.surah === second.surah;
}

export function findDownload(downloads: Download[], key: DownloadKey): Download | undefined {
  return downloads.find(entry => isSameDownload(entry, key));
}

export function removeDownloads(
  downloads: Download[],
  reciterId: ReciterId,
  surahs: readonly number[],
): Download[] {
  return downloads.filter(entry => entry.reciterId !== reciterId || !surahs.includes(entry.surah));
}

/** Appends the `surahs` that are absent or have failed. The order of the list is that of the queue. */
export function enqueueDownloads(
  downloads: Download[],
  reciterId: ReciterId,
  surahs: readonly number[],
): Download[] {
  const { doneSurahs, pendingSurahs } = summarizeDownloads(downloads, reciterId);
  const newSurahs = surahs.filter(
    surah => !doneSurahs.includes(surah) && !pendingSurahs.includes(surah),
  );
  return [
    ...removeDownloads(downloads, reciterId, newSurahs),
    ...newSurahs.map((surah): Download => ({
      reciterId,
      surah,
      bytes: 0,
      status: 'queued',
      failure: null,
    })),
  ];
}

export function sumBytes(downloads: Download[]): number {
  return downloads.reduce((total, { bytes }) => total + bytes, 0);
}

export function summarizeDownloads(downloads: Download[], reciterId: ReciterId): DownloadSummary {
  const entries = downloads.filter(entry => entry.reciterId === reciterId);
  const listSurahs = (...statuses: Download['status'][]): number[] =>
    entries.filter(entry => statuses.includes(entry.status)).map(entry => entry.surah);
  return {
    doneSurahs: listSurahs('done'),
    pendingSurahs: listSurahs('queued', 'downloading'),
    failedSurahs: listSurahs('failed'),
    storedBytes: sumBytes(entries),
  };
}
