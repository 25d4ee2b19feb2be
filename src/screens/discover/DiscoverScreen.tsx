import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/atoms/Column';
import { Skeleton } from '../../components/atoms/Skeleton';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { QueryView } from '../../components/molecules/QueryView';
import { SearchField } from '../../components/molecules/SearchField';
import { ItemList } from '../../components/organisms/ItemList';
import { Screen } from '../../components/organisms/Screen';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useMyGroups } from '../../hooks/useGroups';
import { useJoinGroup } from '../../hooks/useJoinGroup';
import { spacing } from '../../theme/spacing';
import { DiscoverCard } from './DiscoverCard';
import { useDiscoverGroups } from './useDiscoverGroups';

const CARD_HEIGHT = 160;

export function DiscoverScreen(): ReactElement {
  const { t } = useTranslation(['discover', 'groups']);
  const navigation = useNavigation();
  const [typedText, setTypedText] = useState('');
  const { query, searchText } = useDiscoverGroups(typedText);
  const myGroupIds = new Set(useMyGroups().data?.map(group => group.id));
  const join = useJoinGroup(groupId => navigation.navigate('Group', { groupId }), useErrorToast());
  const joiningInput = join.isPending && 'groupId' in join.variables ? join.variables : null;

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const emptyState =
    searchText === '' ? (
      <EmptyState
        icon={Compass}
        title={t('emptyTitle')}
        message={t('empty')}
        action={{
          label: t('groups:create'),
          onPress: () => navigation.navigate('CreateGroup', { visibility: 'public' }),
        }}
      />
    ) : (
      <EmptyState
        icon={Search}
        title={t('noMatchTitle')}
        message={t('noMatch')}
        action={{ label: t('groups:enterCode'), onPress: () => navigation.navigate('EnterCode') }}
      />
    );

  const footer = (
    <Column style={styles.footer}>
      {query.isFetchingNextPage && <Skeleton heights={[CARD_HEIGHT]} />}
      {query.isFetchNextPageError && <ErrorBanner error={query.error} onRetry={loadNextPage} />}
    </Column>
  );

  return (
    <Screen header={{ title: t('title') }} hasOwnScroll>
      <ItemList
        data={query.data}
        keyExtractor={group => group.id}
        renderItem={({ item }) => (
          <DiscoverCard
            group={item}
            isMember={myGroupIds.has(item.id)}
            isJoining={joiningInput?.groupId === item.id}
            onJoin={join.mutate}
          />
        )}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <SearchField label={t('search')} value={typedText} onChange={setTypedText} />
        }
        ListEmptyComponent={
          <QueryView query={query} skeletonHeights={[CARD_HEIGHT, CARD_HEIGHT, CARD_HEIGHT]}>
            {() => emptyState}
          </QueryView>
        }
        ListFooterComponent={footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.sm },
});
