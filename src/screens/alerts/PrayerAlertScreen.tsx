import type { StaticScreenProps } from '@react-navigation/native';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/molecules/Banner';
import { ListSection } from '../../components/molecules/ListSection';
import { Stepper } from '../../components/molecules/Stepper';
import { SwitchRow } from '../../components/molecules/SwitchRow';
import { Screen } from '../../components/organisms/Screen';
import { PRAYER_OFFSET_MINUTES, type AlertName } from '../../features/alerts/alertSettings';
import { isVoluntaryPrayer } from '../../features/prayerTimes/prayerDay';
import { useServices } from '../../hooks/useServices';
import { updatePrayerAlert, useAlertSettingsStore } from '../../store/alertStore';
import { getAlertIcon } from './alertIcons';
import { AlertPermissionBanner } from './AlertPermissionBanner';
import { LocationBanner } from './LocationBanner';
import { PrayerTimeHero } from './PrayerTimeHero';
import { SoundChoice } from './SoundChoice';
import { useAlertSummary } from './useAlertSummary';
import { usePermittedAction } from './usePermittedAction';

export function PrayerAlertScreen({
  route,
}: StaticScreenProps<{ prayer: AlertName }>): ReactElement {
  const { prayer } = route.params;
  const { t } = useTranslation(['alerts', 'prayer']);
  const { platform } = useServices().alerts;
  const setting = useAlertSettingsStore(state => state.prayers[prayer]);
  const summary = useAlertSummary(setting);
  const requestPermission = usePermittedAction();
  const isEarly = setting.minutesBefore > 0;

  return (
    <Screen header={{ title: t('prayerAlert', { prayer: t(`prayer:${prayer}`) }) }}>
      <LocationBanner />
      <PrayerTimeHero prayer={prayer} />
      {isVoluntaryPrayer(prayer) && <Banner message={t(`prayer:${prayer}Hint`)} />}
      <ListSection>
        <SwitchRow
          icon={getAlertIcon(setting)}
          title={t('enabled')}
          subtitle={summary}
          isOn={setting.isEnabled}
          onChange={isEnabled => {
            updatePrayerAlert(prayer, { isEnabled });
            if (isEnabled) requestPermission();
          }}
        />
      </ListSection>
      {setting.isEnabled && (
        <>
          <AlertPermissionBanner />
          <SoundChoice
            prayer={prayer}
            value={setting.mode}
            onChange={mode => updatePrayerAlert(prayer, { mode })}
          />
          <ListSection title={t('timing')}>
            <Stepper
              {...PRAYER_OFFSET_MINUTES}
              label={t('prayerOffset')}
              value={setting.minutesBefore}
              onChange={minutesBefore => updatePrayerAlert(prayer, { minutesBefore })}
            />
            {isEarly && (
              <SwitchRow
                title={t('repeatOnTime')}
                subtitle={setting.mode === 'adhan' ? t('repeatAdhanHint') : undefined}
                isOn={setting.isRepeatedOnTime}
                onChange={isRepeatedOnTime => updatePrayerAlert(prayer, { isRepeatedOnTime })}
              />
            )}
          </ListSection>
          {prayer === 'maghrib' && isEarly && setting.mode !== 'notification' && (
            <Banner icon={MoonStar} message={t('earlyMaghribNote')} />
          )}
          <Banner message={t(`${platform}SoundNote`)} />
        </>
      )}
    </Screen>
  );
}
