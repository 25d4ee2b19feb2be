import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { Deferred } from '../../components/atoms/Deferred';
import { Icon } from '../../components/atoms/Icon';
import { Tappable } from '../../components/atoms/Tappable';
import { EmptyState } from '../../components/molecules/EmptyState';
import { PageTitle } from '../../components/molecules/PageTitle';
import { SegmentedControl } from '../../components/molecules/SegmentedControl';
import { ItemList } from '../../components/organisms/ItemList';
import { Screen } from '../../components/organisms/Screen';
import { JUZ_COUNT } from '../../features/quran/juzPages';
import { SURAH_NUMBERS } from '../../features/quran/verses';
import type { QuranReference } from '../../features/quranSearch/parseQuranReference';
import { listBookmarks } from '../../features/reader/bookmarks';
import { useBookmarkStore } from '../../store/bookmarkStore';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { BookmarkRow } from './BookmarkRow';
import { PositionHero } from './PositionHero';
import { ReferenceRow } from './ReferenceRow';

const LIST_NAMES = ['surahs', 'juzList', 'bookmarks'] as const;
type ListName = (typeof LIST_NAMES)[number];

const SURAHS = SURAH_NUMBERS.map((surah): QuranReference => ({ type: 'surah', surah }));
const JUZ_LIST = Array.from({ length: JUZ_COUNT }, (_, index): QuranReference => ({
  type: 'juz',
  juz: index + 1,
}));

function renderRow({ item }: { item: QuranReference }): ReactElement {
  return item.type === 'verse' ? <BookmarkRow verse={item} /> : <ReferenceRow reference={item} />;
}

function SearchButton(): ReactElement {
  const { t } = useTranslation('quranSearch');
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Tappable
      onPress={() => navigation.navigate('QuranSearch')}
      style={[styles.search, { backgroundColor: colors.section }]}
    >
      <Icon icon={Search} color="textMuted" size={20} />
      <AppText color="textMuted" numberOfLines={1} maxScale={1.4} style={styles.searchLabel}>
        {t('title')}
      </AppText>
    </Tappable>
  );
}

export function QuranScreen(): ReactElement {
  const { t } = useTranslation(['quran', 'common']);
  const [listName, setListName] = useState<ListName>('surahs');
  const { isLargeText } = useTheme();
  const listRef = useRef<FlashListRef<QuranReference>>(null);
  const selectorOffset = useRef(0);
  const bookmarks = useBookmarkStore();
  const lists = useMemo(
    (): Record<ListName, QuranReference[]> => ({
      surahs: SURAHS,
      juzList: JUZ_LIST,
      bookmarks: listBookmarks(bookmarks).map(verse => ({ type: 'verse', ...verse })),
    }),
    [bookmarks],
  );

  function showList(name: ListName): void {
    setListName(name);
    // With large text the header fills the screen, and the change would happen out of view.
    if (isLargeText)
      listRef.current?.scrollToOffset({ offset: selectorOffset.current, animated: false });
  }

  const header = (
    <Column gap="md" style={styles.header}>
      <PageTitle title={t('common:tabQuran')} />
      <SearchButton />
      <PositionHero />
      <View onLayout={({ nativeEvent }) => (selectorOffset.current = nativeEvent.layout.y)}>
        <SegmentedControl
          label={t('common:tabQuran')}
          options={LIST_NAMES.map(name => ({ value: name, label: t(name) }))}
          value={listName}
          onChange={showList}
        />
      </View>
    </Column>
  );

  return (
    <Screen hasOwnScroll>
      <Deferred>
        <ItemList
          ref={listRef}
          data={lists[listName]}
          keyExtractor={reference => JSON.stringify(reference)}
          getItemType={reference => reference.type}
          renderItem={renderRow}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <EmptyState icon={Bookmark} title={t('noBookmarksTitle')} message={t('noBookmarks')} />
          }
        />
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  searchLabel: { flex: 1 },
});
