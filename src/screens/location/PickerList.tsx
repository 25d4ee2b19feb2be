import type { FlashListRef } from '@shopify/flash-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/atoms/Icon';
import { Skeleton } from '../../components/atoms/Skeleton';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ErrorState } from '../../components/molecules/ErrorState';
import { ListRow } from '../../components/molecules/ListRow';
import { SearchField } from '../../components/molecules/SearchField';
import { ItemList } from '../../components/organisms/ItemList';
import { radius } from '../../theme/radius';
import { SCREEN_PADDING, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

export type PickerOption = {
  key: string;
  title: string;
  subtitle?: string;
  /** A town ends the choice; a country or region leads on. */
  isTown: boolean;
  onPress: () => void;
};

type Props = {
  searchLabel: string;
  searchText: string;
  onSearch: (text: string) => void;
  options: PickerOption[];
  /** What `options` come from. An empty list shows their error or a skeleton. */
  queries: { isFetching: boolean; error: unknown; refetch: () => unknown }[];
  header?: ReactElement;
};

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

function NoOptions({ queries }: Pick<Props, 'queries'>): ReactElement {
  const { t } = useTranslation('prayer');
  const failedQuery = queries.find(query => query.error);
  if (failedQuery) return <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />;
  if (queries.some(query => query.isFetching)) return <Skeleton heights={[56, 56, 56, 56]} />;
  return <EmptyState icon={SearchX} message={t('noTowns')} />;
}

/** One step of the location picker: a search field above a list. */
export function PickerList(props: Props): ReactElement {
  const { searchLabel, searchText, onSearch, options, queries, header } = props;
  const { colors, isLargeText } = useTheme();
  const list = useRef<FlashListRef<PickerOption>>(null);

  function search(text: string): void {
    list.current?.scrollToTop();
    onSearch(text);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={searchText} onChange={search} />
      </View>
      <ItemList
        ref={list}
        data={options}
        keyExtractor={option => option.key}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoOptions queries={queries} />}
        renderItem={({ item: { title, subtitle, isTown, onPress } }) => (
          <View style={[styles.row, { backgroundColor: colors.section }]}>
            <ListRow
              title={title}
              subtitle={subtitle}
              // With large text, long names need the icons' width.
              leading={isTown && !isLargeText && <Icon icon={MapPin} size={20} />}
              trailing={isTown || isLargeText ? null : undefined}
              onPress={onPress}
            />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.sm },
  row: { borderRadius: radius.md, paddingHorizontal: spacing.md },
  separator: { height: spacing.xxs },
});
