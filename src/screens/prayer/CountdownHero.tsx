import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { HeroCard } from '../../components/molecules/HeroCard';
import type { PrayerEvent } from '../../features/prayerTimes/currentPrayer';
import { Countdown } from './Countdown';
import { usePrayerText } from './usePrayerText';

type Props = {
  next: PrayerEvent;
  /** The clock time of `next`, if today's list does not show it. */
  caption?: string;
};

export function CountdownHero({ next, caption }: Props): ReactElement {
  const { t } = useTranslation('prayer');
  const { getTimeName } = usePrayerText();
  return (
    <HeroCard>
      <Column>
        <AppText variant="label" color="heroAccent">
          {next.name === 'sunrise'
            ? t('sunriseIn')
            : t('beginsIn', { name: getTimeName(next.name) })}
        </AppText>
        <Countdown targetTime={next.time} variant="figure" maxScale={1} color="onHero" />
        {caption && (
          <AppText variant="bodyStrong" color="onHeroMuted" maxScale={1.4}>
            {caption}
          </AppText>
        )}
      </Column>
    </HeroCard>
  );
}
