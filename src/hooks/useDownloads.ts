import { useMemo } from 'react';
import {
  findDownload,
  summarizeDownloads,
  type Download,
  type DownloadKey,
  type DownloadSummary,
} from '../features/recitation/downloads';
import type { ReciterId } from '../features/recitation/reciters';
import { useDownloadStore } from '../store/downloadStore';

export function useDownload(key: DownloadKey): Download | undefined {
  return useDownloadStore(({ downloads }) => findDownload(downloads, key));
}

export function useDownloadSummary(reciterId: ReciterId): DownloadSummary {
  const downloads = useDownloadStore(state => state.downloads);
  return useMemo(() => summarizeDownloads(downloads, reciterId), [downloads, reciterId]);
}
