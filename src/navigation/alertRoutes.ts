import { AlertSettingsScreen } from '../screens/alerts/AlertSettingsScreen';
import { AlertStatusScreen } from '../screens/alerts/AlertStatusScreen';
import { PrayerAlertScreen } from '../screens/alerts/PrayerAlertScreen';

export const ALERT_SCREENS = {
  AlertSettings: { screen: AlertSettingsScreen, linking: 'alerts' },
  PrayerAlert: PrayerAlertScreen,
  AlertStatus: AlertStatusScreen,
};
