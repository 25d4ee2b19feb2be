import BookOpen from 'lucide-react-native/icons/book-open';
import List from 'lucide-react-native/icons/list';
import Quote from 'lucide-react-native/icons/quote';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/molecules/ListRow';
import { ListSection } from '../../components/molecules/ListSection';
import { getSurahName } from '../../features/quran/surahs';
import { useQuranNames } from '../../hooks/useQuranNames';
import { useTheme } from '../../theme/useTheme';

/** Shows what can be searched; pressing an example searches for it. */
export function SearchExamples({ onSearch }: { onSearch: (query: string) => void }): ReactElement {
  const { t } = useTranslation('quranSearch');
  const { language } = useTheme();
  const { getPageName } = useQuranNames();
  const examples = [
    { icon: List, title: getSurahName(36, language), subtitle: t('bySurah') },
    { icon: Quote, title: '2:255', subtitle: t('byVerse') },
    { icon: BookOpen, title: getPageName(582), subtitle: t('byPage') },
    { icon: Search, title: t('exampleWord'), subtitle: t('byWord') },
  ];
  return (
    <ListSection title={t('examples')}>
      {examples.map(example => (
        <ListRow key={example.title} {...example} onPress={() => onSearch(example.title)} />
      ))}
    </ListSection>
  );
}
