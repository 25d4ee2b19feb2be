import type { UseQueryResult } from '@tanstack/react-query';
import {
  getDefaultTranslationId,
  TRANSLATIONS,
  type TranslationId,
} from '../features/quran/editions';
import {
  formatPassageReference,
  joinPassageTexts,
  type PassageReference,
  type Quotation,
} from '../features/quran/quotation';
import { getSurahName } from '../features/quran/surahs';
import { loadQuotation } from '../services/quranQuotation';
import { useReaderSettingsStore } from '../store/readerSettingsStore';
import { useTheme } from '../theme/useTheme';
import { useContentQuery } from './useContentQuery';
import { useIsAfterFirstFrame } from './useIsAfterFirstFrame';
import { useServices } from './useServices';
import { useTranslationChoice } from './useTranslationChoice';

/** A quotation omits its translation only for readers of Arabic who have not turned it on. */
export function useQuotedTranslationId(): TranslationId | null {
  const { language } = useTheme();
  const { id, isShown } = useTranslationChoice();
  return isShown || getDefaultTranslationId(language) !== null ? id : null;
}

/** The Arabic and the translation of a passage, in the user's font. Draw it with QuotationText. */
export function useQuotation(reference: PassageReference): UseQueryResult<Quotation> {
  const fontId = useReaderSettingsStore(settings => settings.fontId);
  const translationId = useQuotedTranslationId();
  // Home quotes a verse on Fridays, and no Quran file may be read before the first screen.
  const isEnabled = useIsAfterFirstFrame();
  return useContentQuery(
    ['quotation', reference, fontId, translationId],
    content => loadQuotation(content, reference, fontId, translationId),
    { isEnabled },
  );
}

/**
 * Returns a function that loads a passage as plain text to copy or share. The Arabic is the simple
 * text, because the Uthmani encoding is drawn wrongly by the fonts of other apps.
 */
export function useLoadShareText(): (reference: PassageReference) => Promise<string> {
  const { content } = useServices();
  const { language } = useTheme();
  const translationId = useQuotedTranslationId();
  return async reference => {
    const { verses, translation } = await loadQuotation(
      content,
      reference,
      'simple',
      translationId,
    );
    const source = `${getSurahName(reference.surah, language)} ${formatPassageReference(reference)}`;
    const paragraphs = translation
      ? [joinPassageTexts(translation.passages), `${source} (${TRANSLATIONS[translation.id].name})`]
      : [source];
    return [joinPassageTexts(verses), ...paragraphs].join('\n\n');
  };
}
