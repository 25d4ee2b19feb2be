import type { StaticScreenProps } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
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
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { ReleaseSheet } from '../juz/ReleaseSheet';
import { BehindReaderCard } from './BehindReaderCard';
import { useReminders } from './useReminders';

export function BehindScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation('groupTools');
  const { getDueText } = useGroupText();
  const { userId } = useSession();
  const today = useToday();
  const reminders = useReminders(route.params.groupId);
  const query = useGroupWithUnits(route.params.groupId);
  const group = query.data?.group;
  const subtitle = group?.dueDate ? getDueText(group.dueDate, today) : undefined;
  const readers = query.data && listBehindReaders(query.data.group, query.data.units, today);
  const unremindedIds = (readers ?? [])
    .flatMap(({ units }) => units[0].holderId ?? [])
    .filter(holderId => holderId !== userId && !reminders.remindedUserIds.includes(holderId));
  // The sheet is outside the list, whose rows are recycled.
  const releaseSheet = useDisclosure();
  const [selectedUnitId, setSelectedUnitId] = useState<string | null>(null);
  const selectedUnit = query.data?.units.find(unit => unit.id === selectedUnitId);

  function openReleaseSheet(unit: Unit): void {
    setSelectedUnitId(unit.id);
    releaseSheet.open();
  }

  const footer = unremindedIds.length > 1 && (
    <Button
      icon={BellRing}
      label={t('remindAll')}
      isBusy={reminders.pendingUserIds.length > 0}
      onPress={() => reminders.send(unremindedIds)}
    />
  );

  return (
    <Screen header={{ title: group?.title, subtitle }} footer={footer} hasOwnScroll>
      <ItemList
        data={readers}
        keyExtractor={reader => reader.key}
        renderItem={({ item }) =>
          group ? (
            <BehindReaderCard
              type={group.type}
              reader={item}
              reminders={reminders}
              onRelease={openReleaseSheet}
            />
          ) : null
        }
        ListHeaderComponent={
          <PageTitle title={t('behind')} subtitle={query.error ? undefined : t('behindHint')} />
        }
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
