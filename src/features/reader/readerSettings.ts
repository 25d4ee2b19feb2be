import { z } from 'zod';
import type { Language } from '../accounts/profile';
import { getDefaultTranslationId, TRANSLATION_IDS, type TranslationId } from '../quran/editions';
import { DEFAULT_QURAN_FONT_ID, QURAN_FONT_IDS } from '../quran/quranFonts';
import { readerModeSchema } from './position';

export const FONT_SIZE = { min: 14, max: 40, step: 2, initial: 28 } as const;
export const ZOOM = { min: 1, max: 3, step: 0.25 } as const;

/** `auto` follows the app's theme. */
export const READER_THEMES = ['auto', 'light', 'sepia', 'dark'] as const;

export const readerSettingsSchema = z.object({
  fontId: z.enum(QURAN_FONT_IDS),
  /** Null follows the system text size. */
  fontSize: z.int().min(FONT_SIZE.min).max(FONT_SIZE.max).nullable(),
  layout: z.enum(['cards', 'flowing']),
  /** Null until the user chooses; `selectTranslation` then decides by language. */
  translationId: z.enum(TRANSLATION_IDS).nullable(),
  showTranslation: z.boolean().nullable(),
  showTransliteration: z.boolean(),
  showCommentary: z.boolean(),
  theme: z.enum(READER_THEMES),
  zoom: z.number().min(ZOOM.min).max(ZOOM.max),
  /** The chosen mode for a group's part. That of the user's own reading is in the position. */
  partMode: readerModeSchema.nullable(),
});

export type ReaderSettings = z.infer<typeof readerSettingsSchema>;

export const DEFAULT_READER_SETTINGS: ReaderSettings = {
  fontId: DEFAULT_QURAN_FONT_ID,
  fontSize: null,
  layout: 'cards',
  translationId: null,
  showTranslation: null,
  showTransliteration: false,
  showCommentary: false,
  theme: 'auto',
  zoom: ZOOM.min,
  partMode: null,
};

/** `id` is set even while the translation is hidden, because word search needs one. */
export type TranslationChoice = { id: TranslationId; isShown: boolean };

export function selectTranslation(
  settings: Pick<ReaderSettings, 'translationId' | 'showTranslation'>,
  language: Language,
): TranslationChoice {
  const defaultId = getDefaultTranslationId(language);
  return {
    id: settings.translationId ?? defaultId ?? 'sahih',
    isShown: settings.showTranslation ?? defaultId !== null,
  };
}

/** Returns the allowed zoom that is nearest to `zoom`. */
export function snapZoom(zoom: number): number {
  return Math.min(Math.max(Math.round(zoom / ZOOM.step) * ZOOM.step, ZOOM.min), ZOOM.max);
}
