import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { IconBadge } from '../../components/atoms/IconBadge';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { Row } from '../../components/atoms/Row';
import { HeroCard } from '../../components/molecules/HeroCard';
import { getNextBadgeProgress } from '../../features/habits/badges';
import type { Habits } from '../../hooks/useHabits';
import { useTheme } from '../../theme/useTheme';

export function StreakCard({ habits }: { habits: Habits }): ReactElement {
  const { t } = useTranslation('habits');
  const { isLargeText } = useTheme();
  const { streak, hasReadToday } = habits;
  const nextBadge = getNextBadgeProgress(streak);
  const encouragement = t(streak.current > 0 ? 'keepStreak' : 'startStreak');

  return (
    <HeroCard>
      <Row gap="md">
        {!isLargeText && (
          <IconBadge
            icon={Flame}
            size={72}
            fill={hasReadToday ? 'heroAccent' : 'heroOverlay'}
            color={hasReadToday ? 'onAccentFill' : 'heroAccent'}
          />
        )}
        <Column isFlexible>
          <AppText variant="label" color="heroAccent">
            {t('streak')}
          </AppText>
          <AppText variant="headline" color="onHero">
            {t('dayCount', { count: streak.current })}
          </AppText>
          {streak.best > 0 && (
            <AppText variant="caption" color="onHeroMuted" maxScale={1.6}>
              {t('best', { days: t('dayCount', { count: streak.best }) })}
            </AppText>
          )}
        </Column>
      </Row>
      <AppText variant="bodyStrong" color="onHero" maxScale={1.6}>
        {hasReadToday ? t('readToday') : encouragement}
      </AppText>
      {nextBadge && (
        <Column gap="xs">
          <ProgressBar
            fraction={streak.current / nextBadge.dayCount}
            color="heroAccent"
            trackColor="heroOverlay"
          />
          <AppText variant="caption" color="onHeroMuted" maxScale={1.6}>
            {t('nextBadge', { count: nextBadge.remainingDayCount })}
          </AppText>
        </Column>
      )}
    </HeroCard>
  );
}
