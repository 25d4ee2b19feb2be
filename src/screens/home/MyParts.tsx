import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/atoms/Button';
import { FinishGroupSheet } from '../../components/organisms/FinishGroupSheet';
import { listMyParts, type MyPart } from '../../features/groups/myParts';
import { getUnitKey } from '../../features/groups/unitRevisions';
import { arrangeHomeParts } from '../../features/home/homeParts';
import { useMyGroups, useMyUnits } from '../../hooks/useGroups';
import { useOnForeground } from '../../hooks/useOnForeground';
import { usePageLogger } from '../../hooks/usePageLogger';
import { PartCard } from './PartCard';

/** The limit also bounds the rendering that one tap causes. */
const MAX_PART_COUNTS = { collapsed: 3, expanded: 12 };

/** One identity, so that leaving Home without a tap renders nothing. */
const NO_PARTS: MyPart[] = [];

export function MyParts(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const groups = useMyGroups().data ?? [];
  const myUnits = useMyUnits().data ?? [];
  const [isExpanded, setIsExpanded] = useState(false);
  // A tap pins the cards until the user leaves, or a repeated tap could hit another part.
  const [pinnedParts, setPinnedParts] = useState(NO_PARTS);
  useFocusEffect(useCallback(() => () => setPinnedParts(NO_PARTS), []));
  useOnForeground(() => setPinnedParts(NO_PARTS));

  const finishedUnits = pinnedParts.map(part => part.unit).filter(unit => unit.status === 'done');
  const { visibleParts, hiddenCount } = arrangeHomeParts(
    listMyParts(groups, myUnits, finishedUnits),
    pinnedParts,
    MAX_PART_COUNTS[isExpanded ? 'expanded' : 'collapsed'],
  );
  const { logChange, confirmation } = usePageLogger(loggedUnit =>
    setPinnedParts(
      visibleParts.map(({ group, unit }) => ({
        group,
        unit: {
          ...(getUnitKey(unit) === getUnitKey(loggedUnit) ? loggedUnit : unit),
          confirmed: undefined,
        },
      })),
    ),
  );

  return (
    <>
      {visibleParts.map(part => (
        <PartCard
          key={getUnitKey(part.unit)}
          {...part}
          onAddPage={() => logChange(part.group, part.unit, { pageDelta: 1 })}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="tonal"
          size="small"
          label={t('moreParts', { count: hiddenCount })}
          onPress={() =>
            isExpanded ? navigation.navigate('Tabs', { screen: 'GroupsTab' }) : setIsExpanded(true)
          }
        />
      )}
      <FinishGroupSheet {...confirmation} />
    </>
  );
}
