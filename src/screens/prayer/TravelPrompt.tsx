import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { ButtonRow } from '../../components/molecules/ButtonRow';
import type { PrayerLocation } from '../../features/location/location';
import { isSameTimeZone } from '../../features/location/timeZoneTable';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useServices } from '../../hooks/useServices';
import { setPrayerLocation, usePrayerStore } from '../../store/prayerStore';

/** Offers to update the location after the phone's time zone has changed. */
export function TravelPrompt({ location }: { location: PrayerLocation }): ReactElement | null {
  const { t } = useTranslation('prayer');
  const navigation = useNavigation();
  const confirmedTimeZone = usePrayerStore(state => state.confirmedTimeZone);
  const { clock } = useServices();
  const [phoneTimeZone, setPhoneTimeZone] = useState(() => clock.getTimeZone());
  useOnForeground(() => setPhoneTimeZone(clock.getTimeZone()));

  const expectedZones = [location.timeZone, confirmedTimeZone ?? location.timeZone];
  if (expectedZones.some(timeZone => isSameTimeZone(timeZone, phoneTimeZone))) return null;
  return (
    <Card fill="accentFill">
      <AppText aria-live="polite" variant="captionStrong" maxScale={1.5} color="onAccentFill">
        {t('travelNotice', { name: location.name })}
      </AppText>
      <ButtonRow
        buttons={[
          {
            variant: 'primary',
            label: t('updateLocation'),
            onPress: () => navigation.navigate('LocationPicker'),
          },
          {
            variant: 'accent',
            label: t('keepLocation'),
            onPress: () => setPrayerLocation(location, phoneTimeZone),
          },
        ]}
      />
    </Card>
  );
}
