import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { HeroCard } from '../../components/molecules/HeroCard';
import { ListRow } from '../../components/molecules/ListRow';
import { ListSection } from '../../components/molecules/ListSection';
import { OptionList } from '../../components/molecules/OptionList';
import { TextField } from '../../components/molecules/TextField';
import { DateTimePicker } from '../../components/organisms/DateTimePicker';
import { DiscardGuard } from '../../components/organisms/DiscardGuard';
import { Screen } from '../../components/organisms/Screen';
import { addDays, toLocalDate, toLocalNoon } from '../../features/dates/calendarDate';
import { parsePageNumber } from '../../features/habits/parsePageNumber';
import {
  countDailyPages,
  isPlanFinished,
  revisePlan,
  type ReadingPlan,
} from '../../features/habits/readingPlan';
import { PAGE_COUNT } from '../../features/quran/juzPages';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatDate';
import { savePlan, selectPlan, usePlanStore } from '../../store/planStore';
import { useTheme } from '../../theme/useTheme';
import { StopPlanButton } from './StopPlanButton';

const SUGGESTED_DAY_COUNTS = [30, 90, 365];
const DEFAULT_DAY_COUNT = 90;

/** Starts, changes or ends the personal plan. */
export function PlanScreen(): ReactElement {
  const { t } = useTranslation(['habits', 'common', 'groupTools']);
  const navigation = useNavigation();
  const { clock } = useServices();
  const { language } = useTheme();
  const today = useToday();
  const picker = useDisclosure();
  const [savedPlan] = useState(() => selectPlan(usePlanStore.getState()));
  const openPlan = savedPlan && !isPlanFinished(savedPlan) ? savedPlan : null;
  const [initialValues] = useState(() => ({
    nextPage: openPlan?.nextPage ?? 1,
    endDate:
      openPlan && openPlan.endDate >= today
        ? openPlan.endDate
        : addDays(today, DEFAULT_DAY_COUNT - 1),
  }));
  const [pageText, setPageText] = useState(String(initialValues.nextPage));
  const [endDate, setEndDate] = useState(initialValues.endDate);
  const [isSaved, setIsSaved] = useState(false);
  const nextPage = parsePageNumber(pageText);
  const revisedPlan = revisePlan(openPlan, { nextPage: nextPage ?? 1, endDate }, today);
  const hasChanges = nextPage !== initialValues.nextPage || endDate !== initialValues.endDate;

  function save(plan: ReadingPlan | null): void {
    savePlan(plan, clock.now());
    setIsSaved(true);
  }

  // An effect, so that the discard guard is off before the screen closes.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen
      header={{ title: t('plan') }}
      footer={
        <Button
          label={t(openPlan ? 'common:save' : 'startPlan')}
          isDisabled={nextPage === null}
          onPress={() => save(revisedPlan)}
        />
      }
    >
      <HeroCard>
        <AppText aria-live="polite" variant="headline" color="onHero">
          {t('dailyPages', {
            pages: t('groupTools:pageCount', { count: countDailyPages(revisedPlan) }),
          })}
        </AppText>
        <AppText variant="caption" color="onHeroMuted" maxScale={1.5}>
          {t('planHint')}
        </AppText>
      </HeroCard>
      <AppText role="heading" variant="label" color="accent">
        {t('finishIn')}
      </AppText>
      <OptionList
        label={t('finishIn')}
        options={SUGGESTED_DAY_COUNTS.map(count => ({
          title: t('dayCount', { count }),
          value: addDays(today, count - 1),
        }))}
        value={endDate}
        onChange={setEndDate}
      />
      <ListSection>
        <ListRow
          icon={CalendarDays}
          title={t('endDate')}
          subtitle={formatDate(endDate, 'full', language)}
          onPress={picker.open}
        />
      </ListSection>
      <TextField
        label={t('startPage')}
        error={nextPage === null ? t('pageRangeError', { max: PAGE_COUNT }) : undefined}
        value={pageText}
        onChangeText={setPageText}
        inputMode="numeric"
        selectTextOnFocus
      />
      {savedPlan && <StopPlanButton onStop={() => save(null)} />}
      <DateTimePicker
        isOpen={picker.isOpen}
        mode="date"
        title={t('endDate')}
        value={toLocalNoon(endDate)}
        minimumDate={dayjs(today).toDate()}
        onCancel={picker.close}
        onConfirm={date => {
          picker.close();
          setEndDate(toLocalDate(date));
        }}
      />
      <DiscardGuard hasChanges={hasChanges && !isSaved} />
    </Screen>
  );
}
