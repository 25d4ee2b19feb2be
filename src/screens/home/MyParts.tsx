import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { FinishGroupSheet } from '../../components/organisms/FinishGroupSheet';
import type { Group, Unit } from '../../features/groups/group';
import { listMyParts } from '../../features/groups/myParts';
import { getUnitKey } from '../../features/groups/unitRevisions';
import { useMyUnits } from '../../hooks/useGroups';
import { usePageLogger } from '../../hooks/usePageLogger';
import { PartCard } from './PartCard';

export function MyParts({ groups }: { groups: Group[] }): ReactElement {
  const myUnits = useMyUnits().data ?? [];
  // A part finished here stays until the user leaves, or a repeated tap would hit the next part.
  const [finishedUnits, setFinishedUnits] = useState<Unit[]>([]);
  useFocusEffect(useCallback(() => () => setFinishedUnits([]), []));
  const { logChange, confirmation } = usePageLogger(unit => {
    if (unit.status === 'done') setFinishedUnits([...finishedUnits, unit]);
  });

  return (
    <>
      {listMyParts(groups, myUnits, finishedUnits).map(({ group, unit }) => (
        <PartCard
          key={getUnitKey(unit)}
          group={group}
          unit={unit}
          onAddPage={() => logChange(group, unit, { pageDelta: 1 })}
        />
      ))}
      <FinishGroupSheet {...confirmation} />
    </>
  );
}
