import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { summarizeIndexes, sumPagesRead } from '../../features/groups/indexProgress';
import type { GroupWithUnits } from '../../hooks/useGroups';
import { useSession } from '../../hooks/useSession';
import { GridLegend } from './GridLegend';
import { GroupHero } from './GroupHero';
import { IndexGrid } from './IndexGrid';

export function GroupOverview({ group, units }: GroupWithUnits): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();
  const indexes = useMemo(() => summarizeIndexes(units, userId), [units, userId]);
  const openIndex = useCallback(
    (index: number) => navigation.navigate('Juz', { groupId: group.id, index }),
    [navigation, group.id],
  );

  return (
    <>
      <GroupHero group={group} indexes={indexes} pagesRead={sumPagesRead(units)} />
      {!!group.description && <AppText color="textMuted">{group.description}</AppText>}
      <Column gap="sm">
        <GridLegend indexes={indexes} />
        <IndexGrid type={group.type} indexes={indexes} onOpen={openIndex} />
      </Column>
    </>
  );
}
