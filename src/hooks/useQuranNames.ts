import { useTranslation } from 'react-i18next';
import { getJuzOfPage } from '../features/quran/juzPages';
import { getSurahName } from '../features/quran/surahs';
import { formatVerseKey, type VerseKey } from '../features/quran/verses';
import { useTheme } from '../theme/useTheme';

export type QuranNames = {
  /** "Al-Baqarah 2:255". */
  getVerseName: (key: VerseKey) => string;
  getPageName: (page: number) => string;
  getJuzName: (juz: number) => string;
  /** "Juz 3 · Page 42". */
  getPageLocation: (page: number) => string;
};

export function useQuranNames(): QuranNames {
  const { t } = useTranslation('groups');
  const { language } = useTheme();
  const getPageName = (page: number): string => t('singlePage', { page });
  const getJuzName = (juz: number): string => t('quranName', { index: juz });
  return {
    getVerseName: key => `${getSurahName(key.surah, language)} ${formatVerseKey(key)}`,
    getPageName,
    getJuzName,
    getPageLocation: page =>
      [getJuzName(getJuzOfPage(page)), getPageName(page)]
        .map(name => name.replace(' ', '\u00a0'))
        .join(' · '),
  };
}
