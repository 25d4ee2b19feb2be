import { useNavigation } from '@react-navigation/native';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRamadanStatus } from '../../hooks/useRamadanStatus';
import { HomeTile } from './HomeTile';

export function RamadanTile(): ReactElement {
  const { t } = useTranslation(['home', 'habits']);
  const navigation = useNavigation();
  const status = useRamadanStatus();

  function describeStatus(): { title: string; caption: string } {
    switch (status.phase) {
      case 'upcoming':
        return { title: t('habits:dayCount', { count: status.daysToGo }), caption: t('toRamadan') };
      case 'fasting':
        return { title: t('ramadanDay', { day: status.dayNumber }), caption: t('ramadan') };
      case 'eid':
        return { title: t('eidGreeting'), caption: t('eid') };
    }
  }

  return (
    <HomeTile
      icon={MoonStar}
      {...describeStatus()}
      onPress={() => navigation.navigate('Ramadan')}
    />
  );
}
