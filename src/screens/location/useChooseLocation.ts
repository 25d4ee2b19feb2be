import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { PrayerLocation } from '../../features/location/location';
import { useServices } from '../../hooks/useServices';
import { setPrayerLocation, usePrayerStore } from '../../store/prayerStore';
import { showToast } from '../../store/toastStore';

/** The picker's screens, in the order in which each opens the next. */
const PICKER_STEPS = ['country', 'region', 'town'] as const;

export type PickerStep = (typeof PICKER_STEPS)[number];

/** Returns a function that stores a location and closes the picker from `step`. */
export function useChooseLocation(step: PickerStep): (location: PrayerLocation) => void {
  const { t } = useTranslation('prayer');
  const navigation = useNavigation();
  const { clock, notifications } = useServices();
  return location => {
    // A position can arrive after the user has left the screen or chosen a town.
    if (!navigation.isFocused()) return;
    // Prayer alerts are on by default and begin with the first location.
    if (!usePrayerStore.getState().location) void notifications.requestPermission();
    setPrayerLocation(location, clock.getTimeZone());
    showToast(t('locationSaved', { name: location.name }));
    navigation.dispatch(StackActions.pop(PICKER_STEPS.indexOf(step) + 1));
  };
}
