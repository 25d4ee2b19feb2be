import { LocationPickerScreen } from '../screens/location/LocationPickerScreen';
import { RegionPickerScreen } from '../screens/location/RegionPickerScreen';
import { TownPickerScreen } from '../screens/location/TownPickerScreen';
import { PrayerMonthScreen } from '../screens/prayer/PrayerMonthScreen';
import { PrayerSettingsScreen } from '../screens/prayer/PrayerSettingsScreen';
import { RamadanScreen } from '../screens/ramadan/RamadanScreen';

export const PRAYER_SCREENS = {
  LocationPicker: LocationPickerScreen,
  RegionPicker: RegionPickerScreen,
  TownPicker: TownPickerScreen,
  PrayerMonth: PrayerMonthScreen,
  PrayerSettings: PrayerSettingsScreen,
  Ramadan: { screen: RamadanScreen, linking: 'ramadan' },
};
