import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/atoms/Avatar';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ListRow, type ListRowProps } from '../../components/molecules/ListRow';
import { QueryView } from '../../components/molecules/QueryView';
import { SearchField } from '../../components/molecules/SearchField';
import { ItemList } from '../../components/organisms/ItemList';
import { MAX_MEMBER_COUNT, type Member } from '../../features/groups/group';
import { foldForSearch } from '../../features/text/foldForSearch';
import { useMembers } from '../../hooks/useGroups';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { useMemberPartsText } from './useMemberPartsText';

type Props = {
  groupId: string;
  header?: ReactNode;
  /** Makes a member's row a control. */
  getRowProps?: (member: Member) => Partial<ListRowProps> | undefined;
};

/** Most groups fit the first page; a search or "See all" loads the rest. */
const FIRST_PAGE_SIZE = 50;

export function MemberList({ groupId, header, getRowProps }: Props): ReactElement {
  const { t } = useTranslation(['groups', 'common']);
  const { userId } = useSession();
  const { isLargeText } = useTheme();
  const [searchText, setSearchText] = useState('');
  const [memberLimit, setMemberLimit] = useState(FIRST_PAGE_SIZE);
  const query = useMembers(groupId, memberLimit);
  const hasMore = memberLimit === FIRST_PAGE_SIZE && query.data?.length === FIRST_PAGE_SIZE;
  const getPartsText = useMemberPartsText(groupId);
  const foldedText = foldForSearch(searchText);

  function search(text: string): void {
    setSearchText(text);
    if (hasMore) setMemberLimit(MAX_MEMBER_COUNT);
  }

  function renderMember(member: Member): ReactElement {
    const roles = [member.userId === userId && t('you'), member.role === 'creator' && t('creator')];
    const lines = [roles.filter(Boolean).join(' · '), getPartsText(member.userId)];
    return (
      <Card fill="section" style={styles.card}>
        <ListRow
          leading={!isLargeText && <Avatar name={member.displayName} />}
          title={member.displayName}
          subtitle={lines.filter(Boolean).join('\n')}
          {...getRowProps?.(member)}
        />
      </Card>
    );
  }

  return (
    <ItemList
      data={
        foldedText
          ? query.data?.filter(member => foldForSearch(member.displayName).includes(foldedText))
          : query.data
      }
      keyExtractor={member => member.userId}
      renderItem={({ item }) => renderMember(item)}
      ListHeaderComponent={
        <Column gap="md">
          {header}
          <SearchField label={t('searchMembers')} value={searchText} onChange={search} />
        </Column>
      }
      ListEmptyComponent={
        <QueryView query={query} skeletonHeights={[68, 68, 68, 68]}>
          {() => (
            <EmptyState
              icon={Search}
              message={t('noMemberFound')}
              action={{ label: t('common:seeAll'), onPress: () => setSearchText('') }}
            />
          )}
        </QueryView>
      }
      ListFooterComponent={
        hasMore ? (
          <Button
            variant="plain"
            label={t('common:seeAll')}
            onPress={() => setMemberLimit(MAX_MEMBER_COUNT)}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
});
