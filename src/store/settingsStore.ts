import { z } from 'zod';
import { languageSchema, themePreferenceSchema } from '../features/accounts/profile';
import { createPersistedStore } from './createPersistedStore';

/** `language` and `theme` are null until the user chooses them on this phone. */
const schema = z.object({
  language: languageSchema.nullable(),
  theme: themePreferenceSchema.nullable(),
  /** The system's text size applies where it is larger. */
  minFontScale: z.number().min(0).max(2).default(0),
});

export const useSettingsStore = createPersistedStore(
  { key: 'settings', version: 1, schema },
  { language: null, theme: null, minFontScale: 0 },
);
