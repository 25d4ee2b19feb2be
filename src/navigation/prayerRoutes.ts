import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { LocationPickerScreen } from '../screens/location/LocationPickerScreen';
import { RegionPickerScreen } from '../screens/location/RegionPickerScreen';
import { TownPickerScreen } from '../screens/location/TownPickerScreen';
import { PrayerMonthScreen } from '../screens/prayer/PrayerMonthScreen';
import { PrayerScreen } from '../screens/prayer/PrayerScreen';
import { PrayerSettingsScreen } from '../screens/prayer/PrayerSettingsScreen';
import { RamadanScreen } from '../screens/ramadan/RamadanScreen';
import { STACK_OPTIONS } from './navigationOptions';

export const PrayerStack = createNativeStackNavigator({
  screenOptions: STACK_OPTIONS,
  screens: { Prayer: { screen: PrayerScreen, linking: 'prayer' } },
});

export const PRAYER_SCREENS = {
  LocationPicker: LocationPickerScreen,
  RegionPicker: RegionPickerScreen,
  TownPicker: TownPickerScreen,
  PrayerMonth: PrayerMonthScreen,
  PrayerSettings: PrayerSettingsScreen,
  Ramadan: { screen: RamadanScreen, linking: 'ramadan' },
};
