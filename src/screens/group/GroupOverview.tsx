import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { Deferred } from '../../components/atoms/Deferred';
import { isOwnOpenUnit, summarizeIndexes, sumPagesRead } from '../../features/groups/indexProgress';
import type { GroupWithUnits } from '../../hooks/useGroups';
import { useSession } from '../../hooks/useSession';
import { GridLegend } from './GridLegend';
import { GroupHero } from './GroupHero';
import { GroupNotes } from './GroupNotes';
import { IndexGrid } from './IndexGrid';
import { PaceText } from './PaceText';

/** All 30 juz fit between the hero and the footer, so a Quran group's notes follow its grid. */
export function GroupOverview({ group, units }: GroupWithUnits): ReactElement {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { userId } = useSession();
  const indexes = useMemo(() => summarizeIndexes(units, userId), [units, userId]);
  const openIndex = useCallback(
    (index: number) => navigation.navigate('Juz', { groupId: group.id, index }),
    [navigation, group.id],
  );
  const myUnits = units.filter(unit => isOwnOpenUnit(unit, userId));

  return (
    <>
      <GroupHero group={group} indexes={indexes} pagesRead={sumPagesRead(units)} />
      <Deferred>
        {group.type === 'jawshan' && <GroupNotes group={group} />}
        <Column gap="sm">
          <GridLegend indexes={indexes} />
          <IndexGrid type={group.type} indexes={indexes} onOpen={openIndex} />
        </Column>
        {group.type === 'quran' && <GroupNotes group={group} />}
        <PaceText group={group} units={myUnits} />
        {group.freeUnitCount > 0 && myUnits.length === 0 && (
          <AppText variant="caption" color="textMuted" isCentered>
            {t('choosePart')}
          </AppText>
        )}
      </Deferred>
    </>
  );
}
