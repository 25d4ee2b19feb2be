import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/molecules/Banner';
import { usePrayerStore } from '../../store/prayerStore';

/** Says that prayer alerts need a location, while there is none. */
export function LocationBanner(): ReactElement | null {
  const { t } = useTranslation(['alerts', 'prayer']);
  const navigation = useNavigation();
  if (usePrayerStore(state => state.location)) return null;
  return (
    <Banner
      icon={MapPin}
      message={t('locationNeeded')}
      action={{
        label: t('prayer:chooseLocation'),
        onPress: () => navigation.navigate('LocationPicker'),
      }}
    />
  );
}
