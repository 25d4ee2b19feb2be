import { useTranslation } from 'react-i18next';
import { getRevelationPlace, getSurahMeaning } from '../features/quran/surahs';
import { getVerseCount } from '../features/quran/verses';
import { useTheme } from '../theme/useTheme';

/** Returns "The Cow · 286 verses"; where the name has no translation, "Medinan · 286 verses". */
export function useSurahSummary(surah: number): string {
  const { t } = useTranslation('quran');
  const { language } = useTheme();
  const description = getSurahMeaning(surah, language) ?? t(getRevelationPlace(surah));
  const verseCount = t('verseCount', { count: getVerseCount(surah) });
  return `${description}\u00a0· ${verseCount.replace(' ', '\u00a0')}`;
}
