import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Column } from '../../components/atoms/Column';
import { Icon } from '../../components/atoms/Icon';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { Row } from '../../components/atoms/Row';
import { Tappable } from '../../components/atoms/Tappable';
import { ButtonRow } from '../../components/molecules/ButtonRow';
import { countPagesFrom, getPlanStatus, type ReadingPlan } from '../../features/habits/readingPlan';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useGroupText } from '../../hooks/useGroupText';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatDate';
import { useTheme } from '../../theme/useTheme';
import { LogPagesSheet } from './LogPagesSheet';

/** Today's pages of the personal plan, or what to do with a finished or overdue one. */
export function PlanCard({ plan }: { plan: ReadingPlan }): ReactElement {
  const { t } = useTranslation(['habits', 'groupTools']);
  const navigation = useNavigation();
  const { language } = useTheme();
  const { getPagesName } = useGroupText();
  const today = useToday();
  const logSheet = useDisclosure();
  const status = getPlanStatus(plan, today);
  const target = status.type === 'active' ? status.target : null;
  const unreadPageCount = target ? Math.max(target.pageCount - target.pagesRead, 0) : 0;
  const dateStyle = plan.endDate.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'full';
  const openPlan = (): void => navigation.navigate('Plan');

  function describeStatus(): [title: string, detail: string] {
    if (status.type === 'finished') return [t('planFinished'), t('celebration')];
    const pages = t('groupTools:pageCount', { count: countPagesFrom(plan.nextPage) });
    if (!target) return [t('planOverdue'), t('planRemaining', { pages })];
    if (unreadPageCount === 0) return [t('planTodayDone'), t('planRemaining', { pages })];
    return [getPagesName(target), t('planToday', target)];
  }
  const [title, detail] = describeStatus();

  return (
    <Card>
      <Tappable onPress={openPlan}>
        <Row>
          <Column isFlexible gap="xxs">
            <AppText variant="label" color="accent">
              {t('planUntil', { date: formatDate(plan.endDate, dateStyle, language) })}
            </AppText>
            <AppText variant="title">{title}</AppText>
            <AppText variant="caption" color="textMuted">
              {detail}
            </AppText>
          </Column>
          <Icon icon={ChevronRight} color="textMuted" size={20} isDirectional />
        </Row>
      </Tappable>
      {target && <ProgressBar fraction={1 - unreadPageCount / target.pageCount} />}
      {target ? (
        <ButtonRow
          buttons={[
            {
              icon: BookOpen,
              label: t('readPage', { page: plan.nextPage }),
              onPress: () => navigation.navigate('Reader', { page: plan.nextPage }),
            },
            { variant: 'plain', label: t('logPlanPages'), onPress: logSheet.open },
          ]}
        />
      ) : (
        <Button
          variant="tonal"
          size="small"
          label={t(status.type === 'finished' ? 'makePlan' : 'chooseNewDate')}
          onPress={openPlan}
        />
      )}
      <LogPagesSheet sheet={logSheet} suggestedPageCount={Math.max(unreadPageCount, 1)} />
    </Card>
  );
}
