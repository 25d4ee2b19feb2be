import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import type { GroupWithUnits } from '../../hooks/useGroups';
import { useGroupText } from '../../hooks/useGroupText';
import { useSession } from '../../hooks/useSession';

/** The user's next step in the group. */
export function GroupFooter({ group, units }: GroupWithUnits): ReactElement | null {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { userId } = useSession();
  const { getIndexName } = useGroupText();
  const groupId = group.id;
  const myUnit = units.find(unit => unit.holderId === userId && unit.status === 'taken');

  if (group.status === 'completed') {
    return (
      <Button
        icon={HandHeart}
        label={t('closingPrayer')}
        onPress={() => navigation.navigate('Completion', { groupId })}
      />
    );
  }
  if (myUnit) {
    return (
      <Button
        icon={BookOpen}
        label={t('continuePart', { part: getIndexName(group.type, myUnit.index) })}
        onPress={() => navigation.navigate('Juz', { groupId, index: myUnit.index })}
      />
    );
  }
  if (group.freeUnitCount === 0) return null;
  return (
    <AppText variant="caption" color="textMuted" isCentered>
      {t('choosePart')}
    </AppText>
  );
}
