import { DEFAULT_READER_SETTINGS, readerSettingsSchema } from '../features/reader/readerSettings';
import { createPersistedStore } from './createPersistedStore';

export const useReaderSettingsStore = createPersistedStore(
  { key: 'readerSettings', version: 1, schema: readerSettingsSchema },
  DEFAULT_READER_SETTINGS,
);
