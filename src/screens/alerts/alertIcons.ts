import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { AlertMode, PrayerAlertSetting } from '../../features/alerts/alertSettings';

export const MODE_ICONS: Record<AlertMode, LucideIcon> = {
  adhan: Volume2,
  notification: BellRing,
  alarm: AlarmClock,
};

export function getAlertIcon({ isEnabled, mode }: PrayerAlertSetting): LucideIcon {
  return isEnabled ? MODE_ICONS[mode] : BellOff;
}
