import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { FinishGroupSheet } from '../../components/organisms/FinishGroupSheet';
import { OfflineBanner } from '../../components/organisms/OfflineBanner';
import type { Unit } from '../../features/groups/group';
import type { GroupWithUnits } from '../../hooks/useGroups';
import { usePageLogger } from '../../hooks/usePageLogger';
import { useSession } from '../../hooks/useSession';
import { FreeJuz } from './FreeJuz';
import { FreePartCard } from './FreePartCard';
import { HeldPartCard } from './HeldPartCard';
import { MyPartCard } from './MyPartCard';

/** `units` are the parts of the juz or section `index`. The user's own come first. */
export function JuzParts({
  group,
  units,
  index,
}: GroupWithUnits & { index: number }): ReactElement {
  const { t } = useTranslation('groupTools');
  const navigation = useNavigation();
  const { userId } = useSession();
  const { logChange, confirmation } = usePageLogger();
  const myUnits = units.filter(unit => unit.holderId === userId && group.status === 'active');
  const otherUnits = units.filter(unit => !myUnits.includes(unit));

  function renderOtherUnit(unit: Unit): ReactElement {
    if (unit.status !== 'free') return <HeldPartCard key={unit.id} group={group} unit={unit} />;
    const FreePart = units.length === 1 ? FreeJuz : FreePartCard;
    return <FreePart key={unit.id} group={group} unit={unit} />;
  }

  return (
    <>
      {myUnits.map(unit => (
        <MyPartCard
          key={unit.id}
          group={group}
          unit={unit}
          onChange={change => logChange(group, unit, change)}
        />
      ))}
      {otherUnits.map(renderOtherUnit)}
      {group.type === 'jawshan' && (
        <Button
          variant="tonal"
          icon={BookOpen}
          label={t('readSection')}
          onPress={() =>
            navigation.navigate('JawshanSection', { section: index, groupId: group.id })
          }
        />
      )}
      <OfflineBanner />
      <FinishGroupSheet {...confirmation} />
    </>
  );
}
