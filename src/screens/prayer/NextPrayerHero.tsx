import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { Icon } from '../../components/atoms/Icon';
import { Row } from '../../components/atoms/Row';
import { Skeleton } from '../../components/atoms/Skeleton';
import { Tappable } from '../../components/atoms/Tappable';
import { HeroCard } from '../../components/molecules/HeroCard';
import { matchesPhoneClock } from '../../features/location/timeZones';
import type { Timetable } from '../../features/prayerTimes/timetable';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { formatZonedTime } from '../../i18n/formatZonedTime';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { Countdown } from './Countdown';
import { usePrayerText } from './usePrayerText';
import { useSurroundingEvents } from './useSurroundingEvents';

export const HERO_SKELETON_HEIGHTS = [181];

/** A longer name does not fit a narrow phone in the largest type. */
const MAX_FIGURE_NAME_LENGTH = 7;
const MAX_JAPANESE_FIGURE_NAME_LENGTH = 4;

export function NextPrayerHero({ timetable }: { timetable: Timetable }): ReactElement {
  const { t } = useTranslation('prayer');
  const navigation = useNavigation();
  const { colors, language } = useTheme();
  const { getTimeName } = usePrayerText();
  const { name: town, timeZone } = timetable.location;
  const timeFormat = useTimeFormat(timeZone);
  const { next } = useSurroundingEvents(timetable.days);
  if (!next) return <Skeleton heights={HERO_SKELETON_HEIGHTS} />;

  const name = getTimeName(next.name);
  const maxLength = language === 'ja' ? MAX_JAPANESE_FIGURE_NAME_LENGTH : MAX_FIGURE_NAME_LENGTH;
  return (
    <Tappable onPress={() => navigation.navigate('Tabs', { screen: 'PrayerTab' })}>
      <HeroCard>
        <Column>
          <AppText variant="label" color="heroAccent">
            {t(next.name === 'sunrise' ? 'fajrEnds' : 'nextPrayer')}
          </AppText>
          <Row isWrapping style={styles.summary}>
            <AppText
              variant={name.length > maxLength ? 'headline' : 'figure'}
              color="onHero"
              style={styles.shrinking}
            >
              {name}
            </AppText>
            <Column style={styles.details}>
              <AppText variant="title" color="onHero" isTabular>
                {formatZonedTime(next.time, timeFormat)}
              </AppText>
              <Row gap="xxs">
                <Icon icon={MapPin} color="onHeroMuted" size={14} />
                <AppText variant="caption" color="onHeroMuted" style={styles.shrinking}>
                  {matchesPhoneClock(next.time, timeFormat.timeZone)
                    ? town
                    : t('localTime', { name: town })}
                </AppText>
              </Row>
            </Column>
          </Row>
        </Column>
        <Row gap="xs" style={[styles.pill, { backgroundColor: colors.accentFill }]}>
          <Icon icon={Clock} color="onAccentFill" size={20} />
          <Countdown
            targetTime={next.time}
            getText={countdown => t('inTime', { countdown })}
            variant="subtitle"
            color="onAccentFill"
            style={styles.shrinking}
          />
        </Row>
      </HeroCard>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // As tall with a long name as with a short one, so that a new prayer moves nothing below it.
  summary: { minHeight: 64, justifyContent: 'space-between', alignContent: 'center', rowGap: 0 },
  details: { flexGrow: 1, alignItems: 'flex-end', maxWidth: '100%' },
  shrinking: { flexShrink: 1 },
  pill: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.hero,
  },
});
