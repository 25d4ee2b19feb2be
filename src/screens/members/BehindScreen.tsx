import type { StaticScreenProps } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/molecules/EmptyState';
import { PageTitle } from '../../components/molecules/PageTitle';
import { QueryView } from '../../components/molecules/QueryView';
import { ItemList } from '../../components/organisms/ItemList';
import { Screen } from '../../components/organisms/Screen';
import type { Unit } from '../../features/groups/group';
import { listBehindReaders } from '../../features/groups/pace';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useGroupWithUnits } from '../../hooks/useGroups';
import { useGroupText } from '../../hooks/useGroupText';
import { useToday } from '../../hooks/useToday';
import { ReleaseSheet } from '../juz/ReleaseSheet';
import { BehindReaderCard } from './BehindReaderCard';

export function BehindScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation('groupTools');
  const { getDueText } = useGroupText();
  const today = useToday();
  const query = useGroupWithUnits(route.params.groupId);
  const group = query.data?.group;
  const subtitle = group?.dueDate ? getDueText(group.dueDate, today) : undefined;
  // The sheet is outside the list, whose rows are recycled.
  const releaseSheet = useDisclosure();
  const [selectedUnitId, setSelectedUnitId] = useState<string | null>(null);
  const selectedUnit = query.data?.units.find(unit => unit.id === selectedUnitId);

  function openReleaseSheet(unit: Unit): void {
    setSelectedUnitId(unit.id);
    releaseSheet.open();
  }

  return (
    <Screen header={{ title: group?.title, subtitle }} hasOwnScroll>
      <ItemList
        data={query.data && listBehindReaders(query.data.group, query.data.units, today)}
        keyExtractor={reader => reader.key}
        // The key keeps a recycled row from showing the state of another reader's reminder.
        renderItem={({ item }) =>
          group ? (
            <BehindReaderCard
              key={item.key}
              type={group.type}
              reader={item}
              onRelease={openReleaseSheet}
            />
          ) : null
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
      {selectedUnit && <ReleaseSheet unit={selectedUnit} sheet={releaseSheet} />}
    </Screen>
  );
}
