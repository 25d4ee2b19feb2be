import type { StaticScreenProps } from '@react-navigation/native';
import Grid from 'lucide-react-native/icons/layout-grid';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { ErrorBanner } from '../../components/molecules/ErrorBanner';
import { OptionList } from '../../components/molecules/OptionList';
import { PageTitle } from '../../components/molecules/PageTitle';
import { QueryView } from '../../components/molecules/QueryView';
import { Screen } from '../../components/organisms/Screen';
import type { CalendarDate } from '../../features/dates/calendarDate';
import { suggestNextDueDate } from '../../features/groups/rounds';
import { useGroup, useMyGroups } from '../../hooks/useGroups';
import { useGroupText } from '../../hooks/useGroupText';
import { useOpenGroup } from '../../hooks/useOpenGroup';
import { useServerAction } from '../../hooks/useServerAction';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { DueDateField } from './DueDateField';

export function NextRoundScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation('groupTools');
  const { groups } = useServices();
  const { getIndexName } = useGroupText();
  const openGroup = useOpenGroup();
  const today = useToday();
  const query = useGroup(groupId);
  const myGroups = useMyGroups().data ?? [];
  const [assignment, setAssignment] = useState<'free' | 'rotated'>('free');
  // Undefined until the user changes the suggestion; null for no due date.
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>();
  const start = useServerAction(groups.startNextRound);
  const suggestedDate = query.data ? suggestNextDueDate(query.data, myGroups, today) : null;
  const dueDate = chosenDate === undefined ? suggestedDate : chosenDate;

  const footer = query.data && (
    <>
      <ErrorBanner error={start.error} />
      <Button
        label={t('nextRound')}
        isBusy={start.isPending}
        onPress={() =>
          start.mutate(
            { groupId, dueDate, rotatesUnits: assignment === 'rotated' },
            { onSuccess: round => openGroup(round.groupId) },
          )
        }
      />
    </>
  );

  return (
    <Screen header={{ title: query.data?.title }} footer={footer}>
      <PageTitle
        title={t('nextRoundTitle')}
        subtitle={query.error ? undefined : t('nextRoundHint')}
      />
      <QueryView query={query} skeletonHeights={[160, 72]}>
        {({ type }) => (
          <>
            <OptionList
              label={t('nextRoundTitle')}
              value={assignment}
              onChange={setAssignment}
              options={[
                { value: 'free', icon: Grid, title: t('startFree'), subtitle: t('startFreeHint') },
                {
                  value: 'rotated',
                  icon: RotateCw,
                  title: t('rotate'),
                  subtitle: t('rotateHint', {
                    previous: getIndexName(type, 5),
                    next: getIndexName(type, 6),
                  }),
                },
              ]}
            />
            <DueDateField value={dueDate} onChange={setChosenDate} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
