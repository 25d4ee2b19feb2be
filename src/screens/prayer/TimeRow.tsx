import type { LucideIcon } from 'lucide-react-native';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import SunDim from 'lucide-react-native/icons/sun-dim';
import SunMedium from 'lucide-react-native/icons/sun-medium';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Icon } from '../../components/atoms/Icon';
import { Row } from '../../components/atoms/Row';
import type { DailyTime, VoluntaryPrayer } from '../../features/prayerTimes/prayerDay';
import { radius } from '../../theme/radius';
import { MIN_TARGET_SIZE, spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { AlertButton } from '../alerts/AlertButton';
import { usePrayerText } from './usePrayerText';

const ICONS: Record<DailyTime | VoluntaryPrayer, LucideIcon> = {
  fajr: MoonStar,
  sunrise: Sunrise,
  dhuhr: Sun,
  asr: CloudSun,
  maghrib: Sunset,
  isha: Moon,
  tahajjud: Sparkles,
  ishraq: SunDim,
  duha: SunMedium,
  awwabin: CloudMoon,
};

type Props = {
  name: DailyTime | VoluntaryPrayer;
  timeText: string;
  note?: string;
  isCurrent?: boolean;
};

export function TimeRow({ name, timeText, note, isCurrent }: Props): ReactElement {
  const { t } = useTranslation('prayer');
  const { colors, isLargeText } = useTheme();
  const { getTimeName } = usePrayerText();
  const color = isCurrent ? 'onBrandFill' : 'text';
  const noteText = isCurrent ? t('now') : note;
  return (
    <Row style={[styles.row, { backgroundColor: colors[isCurrent ? 'brandFill' : 'section'] }]}>
      {!isLargeText && <Icon icon={ICONS[name]} color={isCurrent ? 'onBrandFill' : 'brand'} />}
      <View accessible style={isLargeText ? styles.stackedText : styles.text}>
        <Row gap="xs" isWrapping style={[styles.name, !isCurrent && styles.stackedName]}>
          <AppText variant="bodyStrong" color={color} maxScale={1.6}>
            {getTimeName(name)}
          </AppText>
          {!!noteText && (
            <AppText variant="tiny" color={isCurrent ? 'heroAccent' : 'textMuted'}>
              {noteText}
            </AppText>
          )}
        </Row>
        <AppText variant="title" color={color} isTabular>
          {timeText}
        </AppText>
      </View>
      <View style={styles.alert}>
        {name !== 'sunrise' && (
          <AlertButton prayer={name} color={isCurrent ? 'onBrandFill' : undefined} />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radius.card,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  stackedText: { flex: 1, paddingVertical: spacing.xxs },
  name: { flexShrink: 1, rowGap: 0 },
  // Beside a long name, the note would push the time out of its column.
  stackedName: { flexDirection: 'column', alignItems: 'flex-start' },
  alert: { width: MIN_TARGET_SIZE, marginStart: -spacing.xs },
});
