import { z } from 'zod';
import { languageSchema, themePreferenceSchema } from '../features/accounts/profile';
import { createPersistedStore } from './createPersistedStore';

/** A field is null until the user chooses it on this phone. */
const schema = z.object({
  language: languageSchema.nullable(),
  theme: themePreferenceSchema.nullable(),
});

export const useSettingsStore = createPersistedStore(
  { key: 'settings', version: 1, schema },
  { language: null, theme: null },
);
