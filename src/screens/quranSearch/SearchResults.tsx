import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { Skeleton } from '../../components/atoms/Skeleton';
import { Banner } from '../../components/molecules/Banner';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ErrorState } from '../../components/molecules/ErrorState';
import { ItemList } from '../../components/organisms/ItemList';
import { getSurahName } from '../../features/quran/surahs';
import type { QuranReference, RangeProblem } from '../../features/quranSearch/parseQuranReference';
import type { NameIndex } from '../../features/quranSearch/surahNameIndex';
import { useTheme } from '../../theme/useTheme';
import { ReferenceRow } from '../quran/ReferenceRow';
import { SearchExamples } from './SearchExamples';
import { useQuranSearch, type QuranSearch } from './useQuranSearch';
import { WordMatchRow, type WordMatch } from './WordMatchRow';

type ResultRow = QuranReference | { type: 'count'; count: number } | ({ type: 'word' } & WordMatch);

function listRows({ references, words }: QuranSearch): ResultRow[] {
  if (!words.data?.verseIndexes.length) return references.matches;
  const { verseIndexes, sourceId, query } = words.data;
  return [
    ...references.matches,
    { type: 'count', count: verseIndexes.length },
    ...verseIndexes.map(verseIndex => ({ type: 'word' as const, verseIndex, sourceId, query })),
  ];
}

function ResultRowView({ row }: { row: ResultRow }): ReactElement {
  const { t } = useTranslation('quranSearch');
  if (row.type === 'word') return <WordMatchRow {...row} />;
  if (row.type !== 'count') return <ReferenceRow reference={row} />;
  return (
    <AppText role="heading" aria-live="polite" variant="label" color="accent">
      {t('resultCount', { count: row.count })}
    </AppText>
  );
}

function RangeBanner({ problem }: { problem: RangeProblem }): ReactElement {
  const { t } = useTranslation('quranSearch');
  const { language } = useTheme();
  const name = problem.type === 'verse' ? getSurahName(problem.surah, language) : '';
  return <Banner tone="warning" message={t(`${problem.type}Range`, { name, max: problem.max })} />;
}

type NoResultsProps = { search: QuranSearch; onSearch: (query: string) => void };

function NoResults({ search, onSearch }: NoResultsProps): ReactElement {
  const { t } = useTranslation(['quranSearch', 'common']);
  const { query, references, words } = search;
  if (query === '') return <SearchExamples onSearch={onSearch} />;
  if (references.problems.length > 0) {
    return (
      <Column gap="sm">
        {references.problems.map((problem, index) => (
          <RangeBanner key={index} problem={problem} />
        ))}
      </Column>
    );
  }
  if (words.error) return <ErrorState error={words.error} onRetry={words.refetch} />;
  if (words.isFetching) return <Skeleton heights={[112, 112, 112]} />;
  return (
    <EmptyState
      icon={SearchX}
      title={t('noResultsTitle')}
      message={t('noResults')}
      action={{ label: t('common:clear'), variant: 'tonal', onPress: () => onSearch('') }}
    />
  );
}

type Props = { typedText: string; nameIndex: NameIndex; onSearch: (query: string) => void };

export function SearchResults({ typedText, nameIndex, onSearch }: Props): ReactElement {
  const search = useQuranSearch(typedText, nameIndex);
  // The key returns the list to its top for each new result.
  return (
    <ItemList
      key={search.words.data?.query}
      data={listRows(search)}
      getItemType={row => row.type}
      renderItem={({ item }) => <ResultRowView row={item} />}
      ListEmptyComponent={<NoResults search={search} onSearch={onSearch} />}
    />
  );
}
