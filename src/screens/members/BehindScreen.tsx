import type { StaticScreenProps } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/molecules/EmptyState';
import { PageTitle } from '../../components/molecules/PageTitle';
import { QueryView } from '../../components/molecules/QueryView';
import { ItemList } from '../../components/organisms/ItemList';
import { Screen } from '../../components/organisms/Screen';
import { listBehindReaders } from '../../features/groups/pace';
import { useGroupWithUnits } from '../../hooks/useGroups';
import { useGroupText } from '../../hooks/useGroupText';
import { useToday } from '../../hooks/useToday';
import { BehindReaderCard } from './BehindReaderCard';

export function BehindScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation('groupTools');
  const { getDueText } = useGroupText();
  const today = useToday();
  const query = useGroupWithUnits(route.params.groupId);
  const group = query.data?.group;
  const subtitle = group?.dueDate ? getDueText(group.dueDate, today) : undefined;

  return (
    <Screen header={{ title: group?.title, subtitle }} hasOwnScroll>
      <ItemList
        data={query.data && listBehindReaders(query.data.group, query.data.units, today)}
        keyExtractor={reader => reader.key}
        // The key keeps a recycled row from showing another reader's open sheet or request.
        renderItem={({ item }) =>
          group ? <BehindReaderCard key={item.key} type={group.type} reader={item} /> : null
        }
        ListHeaderComponent={<PageTitle title={t('behind')} subtitle={t('behindHint')} />}
        ListEmptyComponent={
          <QueryView query={query} skeletonHeights={[180, 180]}>
            {() => (
              <EmptyState
                icon={CalendarCheck}
                title={t('nobodyBehindTitle')}
                message={t('nobodyBehind')}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
