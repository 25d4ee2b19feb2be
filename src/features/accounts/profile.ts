import { z } from 'zod';
import { createSingleLineSchema } from '../text/singleLineSchema';

export const LANGUAGES = ['en', 'tr', 'ar', 'de', 'es', 'ja'] as const;
const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
const MAX_DISPLAY_NAME_LENGTH = 40;

export const languageSchema = z.enum(LANGUAGES);
export const themePreferenceSchema = z.enum(THEME_PREFERENCES);
export const displayNameSchema = createSingleLineSchema(MAX_DISPLAY_NAME_LENGTH, {
  required: 'nameRequired',
  tooLong: 'nameTooLong',
});

export type Language = z.infer<typeof languageSchema>;
export type ThemePreference = z.infer<typeof themePreferenceSchema>;

/** The document `users/{uid}`. */
export type Profile = {
  id: string;
  email: string;
  displayName: string;
  language: Language;
  theme: ThemePreference;
  pushToken: string | null;
  createdAt: number;
  /** Set by the server when account deletion starts. */
  isDeleting: boolean;
};

export const createProfileSchema = z.object({
  displayName: displayNameSchema,
  language: languageSchema,
  theme: themePreferenceSchema,
});

export type CreateProfileInput = z.input<typeof createProfileSchema>;
