import type { ReactElement } from 'react';
import { QueryView } from '../../../components/molecules/QueryView';
import { Screen } from '../../../components/organisms/Screen';
import { AppError } from '../../../features/errors/AppError';
import type { MyPart } from '../../../features/groups/myParts';
import { getPageVerseRange } from '../../../features/quran/verses';
import { getResumePage, isPageInPart, type PartParams } from '../../../features/reader/partReading';
import { useGroup, useMyGroups, useMyUnits, useUnits } from '../../../hooks/useGroups';
import type { LiveQuery } from '../../../hooks/useLiveQuery';
import { useSession } from '../../../hooks/useSession';
import { useReaderSettingsStore } from '../../../store/readerSettingsStore';
import { useTheme } from '../../../theme/useTheme';
import { ReaderLayout } from '../ReaderLayout';
import { useReaderCursor } from '../useReaderCursor';
import { PartBar } from './PartBar';

/** Offline, the phone may hold only Home's copy of the part or only the group's, so either serves. */
function usePart({ groupId, unitId }: PartParams): LiveQuery<MyPart> {
  const groupQuery = useGroup(groupId);
  const unitsQuery = useUnits(groupId);
  const myGroups = useMyGroups().data;
  const myUnits = useMyUnits().data;
  const group = groupQuery.data ?? myGroups?.find(({ id }) => id === groupId);
  const [unit] = [...(unitsQuery.data ?? []), ...(myUnits ?? [])]
    .filter(candidate => candidate.groupId === groupId && candidate.id === unitId)
    .sort((left, right) => right.revision - left.revision);
  const missingError = unitsQuery.data && !unit ? new AppError('unitNotFound') : null;
  return {
    data: group && unit && { group, unit },
    error: groupQuery.error ?? unitsQuery.error ?? missingError,
    refetch: () => {
      groupQuery.refetch();
      unitsQuery.refetch();
    },
  };
}

function LoadedPartReader(props: MyPart & Pick<PartParams, 'openingVerse'>): ReactElement {
  const { group, unit, openingVerse } = props;
  const { userId } = useSession();
  // A mushaf page cannot grow with the system text size.
  const defaultMode = useTheme().isLargeText ? 'text' : 'mushaf';
  const mode = useReaderSettingsStore(settings => settings.partMode) ?? defaultMode;
  const cursor = useReaderCursor(openingVerse ?? getPageVerseRange(getResumePage(unit)).first);
  const isHolder = unit.holderId === userId;
  return (
    <ReaderLayout
      cursor={cursor}
      mode={mode}
      onModeChange={partMode => useReaderSettingsStore.setState({ partMode })}
      isDwellCounted={!isHolder || !isPageInPart(unit, cursor.page)}
      partBar={
        <PartBar group={group} unit={unit} isHolder={isHolder} cursor={cursor} mode={mode} />
      }
    />
  );
}

/** Reading a group's part. It leaves the position of the user's own reading where it is. */
export function PartReader(params: PartParams): ReactElement {
  const query = usePart(params);
  if (query.data) return <LoadedPartReader {...query.data} openingVerse={params.openingVerse} />;
  return (
    <Screen header={{}}>
      <QueryView query={query} skeletonHeights={[520, 56]}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
