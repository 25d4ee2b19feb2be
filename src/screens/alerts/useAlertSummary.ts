import { useTranslation } from 'react-i18next';
import type { PrayerAlertSetting } from '../../features/alerts/alertSettings';

/** Returns "Off", or the sound and timing: "Adhan · 15 minutes before". */
export function useAlertSummary(setting: PrayerAlertSetting): string {
  const { t } = useTranslation('alerts');
  const { isEnabled, mode, minutesBefore: count, isRepeatedOnTime } = setting;
  if (!isEnabled) return t('off');
  if (count === 0) return `${t(mode)} · ${t('onTime')}`;
  const early = t('minutesBefore', { count });
  return `${t(mode)} · ${isRepeatedOnTime ? t('earlyAndOnTime', { early }) : early}`;
}
