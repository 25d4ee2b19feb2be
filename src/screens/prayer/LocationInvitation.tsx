import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/molecules/EmptyState';

export function LocationInvitation(): ReactElement {
  const { t } = useTranslation('prayer');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={MapPin}
      title={t('invitationTitle')}
      message={t('invitationMessage')}
      action={{ label: t('chooseLocation'), onPress: () => navigation.navigate('LocationPicker') }}
    />
  );
}
