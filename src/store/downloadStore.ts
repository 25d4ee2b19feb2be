import { z } from 'zod';
import { downloadSchema } from '../features/recitation/downloads';
import { createPersistedStore } from './createPersistedStore';

/** The recitation downloads, in the order of the queue. Change them through `DownloadQueue`. */
export const useDownloadStore = createPersistedStore(
  { key: 'downloads', version: 1, schema: z.object({ downloads: z.array(downloadSchema) }) },
  { downloads: [] },
);
