import { useShallow } from 'zustand/react/shallow';
import { selectTranslation, type TranslationChoice } from '../features/reader/readerSettings';
import { useReaderSettingsStore } from '../store/readerSettingsStore';
import { useTheme } from '../theme/useTheme';

/** The Quran translation that the user chose, or the default of the interface language. */
export function useTranslationChoice(): TranslationChoice {
  const { language } = useTheme();
  return useReaderSettingsStore(useShallow(settings => selectTranslation(settings, language)));
}
