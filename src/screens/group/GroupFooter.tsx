import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { isOwnOpenUnit } from '../../features/groups/indexProgress';
import { getResumePage } from '../../features/reader/partReading';
import type { GroupWithUnits } from '../../hooks/useGroups';
import { useGroupText } from '../../hooks/useGroupText';
import { useSession } from '../../hooks/useSession';
import { useTheme } from '../../theme/useTheme';
import { useTakeNext } from './useTakeNext';

/** The user's next step in the group. */
export function GroupFooter({ group, units }: GroupWithUnits): ReactElement | null {
  const { t } = useTranslation(['groups', 'groupTools', 'quran']);
  const navigation = useNavigation();
  const { userId } = useSession();
  const { isLargeText } = useTheme();
  const { getIndexName } = useGroupText();
  const takeNext = useTakeNext(group);
  const groupId = group.id;
  const unit = units.find(candidate => isOwnOpenUnit(candidate, userId));

  if (group.status === 'completed') {
    return (
      <Button
        icon={HandHeart}
        label={t('closingPrayer')}
        onPress={() => navigation.navigate('Completion', { groupId })}
      />
    );
  }
  if (!unit) return takeNext && <Button {...takeNext} />;
  const page = getResumePage(unit);
  return group.type === 'quran' ? (
    <Button
      icon={BookOpen}
      label={
        isLargeText
          ? t('quran:readPage', { page })
          : t('groupTools:continueAtPage', { index: unit.index, page })
      }
      onPress={() => navigation.navigate('Reader', { groupId, unitId: unit.id })}
    />
  ) : (
    <Button
      icon={BookOpen}
      label={t('continuePart', { part: getIndexName(group.type, unit.index) })}
      onPress={() => navigation.navigate('JawshanSection', { section: unit.index, groupId })}
    />
  );
}
