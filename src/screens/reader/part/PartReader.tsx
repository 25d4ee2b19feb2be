import type { ReactElement } from 'react';
import { QueryView } from '../../../components/molecules/QueryView';
import { Screen } from '../../../components/organisms/Screen';
import { AppError } from '../../../features/errors/AppError';
import type { MyPart } from '../../../features/groups/myParts';
import { getPageVerseRange } from '../../../features/quran/verses';
import { getResumePage, isPageInPart } from '../../../features/reader/partReading';
import { useGroup, useMyGroups, useMyUnits, useUnits } from '../../../hooks/useGroups';
import type { LiveQuery } from '../../../hooks/useLiveQuery';
import { useSession } from '../../../hooks/useSession';
import { useReaderSettingsStore } from '../../../store/readerSettingsStore';
import { useTheme } from '../../../theme/useTheme';
import { ReaderLayout } from '../ReaderLayout';
import { useReaderCursor } from '../useReaderCursor';
import { PartBar } from './PartBar';

/** `page` defaults to the part's next unread page. */
export type PartParams = { groupId: string; unitId: string; page?: number };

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

function LoadedPartReader({ group, unit, page }: MyPart & Pick<PartParams, 'page'>): ReactElement {
  const { userId } = useSession();
  // A mushaf page cannot grow with the system text size.
  const defaultMode = useTheme().isLargeText ? 'text' : 'mushaf';
  const mode = useReaderSettingsStore(settings => settings.partMode) ?? defaultMode;
  const cursor = useReaderCursor(getPageVerseRange(page ?? getResumePage(unit)).first);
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
  if (query.data) return <LoadedPartReader {...query.data} page={params.page} />;
  return (
    <Screen header={{}}>
      <QueryView query={query} skeletonHeights={[520, 56]}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
