import { useNavigation } from '@react-navigation/native';
import BookCheck from 'lucide-react-native/icons/book-check';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { Deferred } from '../../components/atoms/Deferred';
import { ListRow } from '../../components/molecules/ListRow';
import { ListSection } from '../../components/molecules/ListSection';
import { QueryView } from '../../components/molecules/QueryView';
import { OfflineBanner } from '../../components/organisms/OfflineBanner';
import { Screen } from '../../components/organisms/Screen';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useHabits } from '../../hooks/useHabits';
import { useAlertSettingsStore } from '../../store/alertStore';
import { selectPlan, usePlanStore } from '../../store/planStore';
import { AlertPermissionBanner } from '../alerts/AlertPermissionBanner';
import { ReadingReminderRow } from '../alerts/ReadingReminderRow';
import { BadgeCelebration } from './BadgeCelebration';
import { BadgeGrid } from './BadgeGrid';
import { LogPagesSheet } from './LogPagesSheet';
import { PlanCard } from './PlanCard';
import { ReadingCalendar } from './ReadingCalendar';
import { StreakCard } from './StreakCard';

export function HabitsScreen(): ReactElement {
  const { t } = useTranslation('habits');
  const navigation = useNavigation();
  const query = useHabits();
  const plan = usePlanStore(selectPlan);
  const isReminderEnabled = useAlertSettingsStore(state => state.reading.isEnabled);
  const logSheet = useDisclosure();

  return (
    <Screen header={{ title: t('title') }}>
      <QueryView query={query} skeletonHeights={[200]}>
        {habits =>
          habits.newBadge ? (
            <BadgeCelebration key={habits.newBadge.code} badge={habits.newBadge} />
          ) : (
            <StreakCard habits={habits} />
          )
        }
      </QueryView>
      <Button icon={BookCheck} label={t('logPrinted')} onPress={logSheet.open} />
      <OfflineBanner />
      <Deferred>
        {plan && <PlanCard plan={plan} />}
        <ListSection>
          {!plan && (
            <ListRow
              icon={CalendarCheck}
              title={t('makePlan')}
              subtitle={t('planInvitation')}
              onPress={() => navigation.navigate('Plan')}
            />
          )}
          <ReadingReminderRow />
        </ListSection>
        {isReminderEnabled && <AlertPermissionBanner />}
        {query.data && (
          <>
            <ReadingCalendar readingDates={query.data.readingDates} />
            <BadgeGrid habits={query.data} />
          </>
        )}
        <LogPagesSheet sheet={logSheet} />
      </Deferred>
    </Screen>
  );
}
