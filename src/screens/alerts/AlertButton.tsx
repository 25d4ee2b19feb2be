import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/atoms/IconButton';
import type { AlertName } from '../../features/alerts/alertSettings';
import { useAlertSettingsStore } from '../../store/alertStore';
import type { ColorName } from '../../theme/colors';
import { getAlertIcon } from './alertIcons';
import { useAlertSummary } from './useAlertSummary';

type Props = {
  prayer: AlertName;
  /** For a row with a dark fill. */
  color?: ColorName;
};

/** The bell of a prayer row: shows that prayer's alert and opens its settings. */
export function AlertButton({ prayer, color }: Props): ReactElement {
  const { t } = useTranslation(['alerts', 'prayer']);
  const navigation = useNavigation();
  const setting = useAlertSettingsStore(state => state.prayers[prayer]);
  const summary = useAlertSummary(setting);
  return (
    <IconButton
      icon={getAlertIcon(setting)}
      fill="transparent"
      color={color ?? (setting.isEnabled ? 'brand' : 'outline')}
      label={`${t('prayerAlert', { prayer: t(`prayer:${prayer}`) })}: ${summary}`}
      onPress={() => navigation.navigate('PrayerAlert', { prayer })}
    />
  );
}
