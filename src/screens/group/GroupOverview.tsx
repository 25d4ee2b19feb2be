import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/atoms/AppText';
import { Column } from '../../components/atoms/Column';
import { summarizeIndexes, sumPagesRead } from '../../features/groups/indexProgress';
import type { GroupWithUnits } from '../../hooks/useGroups';
import { useSession } from '../../hooks/useSession';
import { GridLegend } from './GridLegend';
import { GroupHero } from './GroupHero';
import { IndexGrid } from './IndexGrid';
import { RoundChip } from './RoundChip';

/** Isolates text, so that it keeps its own direction inside an interface of the other direction. */
function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}

export function GroupOverview({ group, units }: GroupWithUnits): ReactElement {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { userId } = useSession();
  const indexes = useMemo(() => summarizeIndexes(units, userId), [units, userId]);
  const openIndex = useCallback(
    (index: number) => navigation.navigate('Juz', { groupId: group.id, index }),
    [navigation, group.id],
  );
  const isChoosing = group.freeUnitCount > 0 && !indexes.some(index => index.isMine);

  return (
    <>
      <GroupHero group={group} indexes={indexes} pagesRead={sumPagesRead(units)} />
      {(group.roundNumber > 1 || group.autoStartNextRound) && <RoundChip group={group} />}
      {!!group.description && (
        <AppText color="textMuted">{isolateDirection(group.description)}</AppText>
      )}
      <Column gap="sm">
        <GridLegend indexes={indexes} />
        <IndexGrid type={group.type} indexes={indexes} onOpen={openIndex} />
        {isChoosing && (
          <AppText variant="caption" color="textMuted" isCentered>
            {t('choosePart')}
          </AppText>
        )}
      </Column>
    </>
  );
}
