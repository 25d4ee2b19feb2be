import { useNavigation } from '@react-navigation/native';
import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import type { Group, Unit } from '../../features/groups/group';
import { getListeningRange } from '../../features/recitation/playbackPlan';
import { useStartPlayback } from '../../hooks/useStartPlayback';

type Props = { group: Pick<Group, 'type'>; unit: Unit };

/** Plays the pages of `unit` and shows them in the reader. Renders nothing for the Jawshan. */
export function ListenToPartButton({ group, unit }: Props): ReactElement | null {
  const { t } = useTranslation('recitation');
  const navigation = useNavigation();
  const startPlayback = useStartPlayback();
  if (group.type !== 'quran') return null;

  function listenToPart(): void {
    const range = getListeningRange(unit);
    startPlayback(range);
    navigation.navigate('Reader', {
      groupId: unit.groupId,
      unitId: unit.id,
      openingVerse: range.first,
    });
  }

  return (
    <Button variant="tonal" icon={Headphones} label={t('listenToPart')} onPress={listenToPart} />
  );
}
