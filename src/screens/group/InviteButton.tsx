import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/atoms/IconButton';
import type { Group } from '../../features/groups/group';

/** Renders nothing for a completed group, which nobody can join. */
export function InviteButton({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  if (group.status !== 'active') return null;
  return (
    <IconButton
      icon={Share}
      label={t('invite')}
      onPress={() => navigation.navigate('Invite', { groupId: group.id })}
    />
  );
}
