import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../components/atoms/IconBadge';
import { ListRow } from '../../components/molecules/ListRow';
import type { AlertName } from '../../features/alerts/alertSettings';
import { useAlertSettingsStore } from '../../store/alertStore';
import { getAlertIcon } from './alertIcons';
import { useAlertSummary } from './useAlertSummary';

export function PrayerAlertRow({ prayer }: { prayer: AlertName }): ReactElement {
  const { t } = useTranslation('prayer');
  const navigation = useNavigation();
  const setting = useAlertSettingsStore(state => state.prayers[prayer]);
  return (
    <ListRow
      leading={
        <IconBadge
          icon={getAlertIcon(setting)}
          fill={setting.isEnabled ? 'brandFill' : 'background'}
          color={setting.isEnabled ? 'onBrandFill' : 'outline'}
        />
      }
      title={t(prayer)}
      subtitle={useAlertSummary(setting)}
      onPress={() => navigation.navigate('PrayerAlert', { prayer })}
    />
  );
}
