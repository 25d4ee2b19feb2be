import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Column } from '../../components/atoms/Column';
import { HeroBackground } from '../../components/atoms/HeroBackground';
import { IconBadge } from '../../components/atoms/IconBadge';
import { SegmentRing } from '../../components/atoms/SegmentRing';
import { Banner } from '../../components/molecules/Banner';
import { SNOOZE_MINUTES } from '../../features/alerts/scheduledAlert';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { useRingingAlarm } from './useRingingAlarm';

const STAR_SIZE = 560;

export function AlarmScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const { alerts } = useServices();
  const { isLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const alarm = useRingingAlarm();
  const [hasFailed, setHasFailed] = useState(false);
  const hasRoomForRing = !(isLargeText && hasFailed);

  function showFailure(error: unknown): void {
    console.warn('Ending the alarm failed.', error);
    setHasFailed(true);
  }

  return (
    <View style={styles.fill}>
      <StatusBar barStyle="light-content" />
      <HeroBackground starSize={STAR_SIZE} starPosition={styles.star} />
      {alarm && (
        <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <ScrollView contentContainerStyle={styles.message}>
            {hasRoomForRing && (
              <SegmentRing size={isLargeText ? 120 : 184} isOnHero>
                <IconBadge
                  icon={AlarmClock}
                  size={isLargeText ? 72 : 112}
                  fill="heroOverlay"
                  color="heroAccent"
                />
              </SegmentRing>
            )}
            <Column gap="xs">
              <AppText role="heading" variant="headline" color="onHero" isCentered>
                {alarm.title}
              </AppText>
              <AppText variant="subtitle" color="onHeroMuted" isCentered>
                {alarm.body}
              </AppText>
            </Column>
          </ScrollView>
          <Column gap="md" style={styles.actions}>
            {hasFailed && <Banner tone="error" message={t('alarmActionFailed')} />}
            <Button
              variant="onHero"
              size="large"
              label={t('snooze', { count: SNOOZE_MINUTES })}
              onPress={() => alerts.snoozeAlarm(alarm).catch(showFailure)}
            />
            <Button
              variant="accent"
              size="large"
              label={t('stop')}
              onPress={() => alerts.stopAlarm(alarm).catch(showFailure)}
            />
          </Column>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  star: { top: -STAR_SIZE / 2.4, end: -STAR_SIZE / 2.4 },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.xl,
  },
  actions: { padding: spacing.xl },
});
