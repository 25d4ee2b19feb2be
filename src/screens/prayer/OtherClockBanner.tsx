import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/molecules/Banner';
import type { PrayerLocation } from '../../features/location/location';
import { matchesPhoneClock } from '../../features/location/timeZones';
import { useDisplayZone } from '../../hooks/useDisplayZone';

type Props = { location: PrayerLocation; timestamp: number };

/** Appears if the location's clock differs from the phone's at `timestamp`. */
export function OtherClockBanner({ location, timestamp }: Props): ReactElement | null {
  const { t } = useTranslation('prayer');
  const timeZone = useDisplayZone(location.timeZone);
  if (matchesPhoneClock(timestamp, timeZone)) return null;
  return <Banner icon={Clock} message={t('otherClockNotice', { name: location.name })} />;
}
