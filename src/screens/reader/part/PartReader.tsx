import type { ReactElement } from 'react';
import { QueryView } from '../../../components/molecules/QueryView';
import { Screen } from '../../../components/organisms/Screen';
import { AppError } from '../../../features/errors/AppError';
import type { MyPart } from '../../../features/groups/myParts';
import { getPageVerseRange } from '../../../features/quran/verses';
import { getResumePage, isPageInPart, type PartParams } from '../../../features/reader/partReading';
import { useSelectedUnits } from '../../../hooks/useGroups';
import type { LiveQuery } from '../../../hooks/useLiveQuery';
import { useSession } from '../../../hooks/useSession';
import { useReaderSettingsStore } from '../../../store/readerSettingsStore';
import { useTheme } from '../../../theme/useTheme';
import { ReaderLayout } from '../ReaderLayout';
import { useReaderCursor } from '../useReaderCursor';
import { PartBar } from './PartBar';

function usePart({ groupId, unitId }: PartParams): LiveQuery<MyPart> {
  const query = useSelectedUnits(groupId, unit => unit.id === unitId);
  const unit = query.data?.units[0];
  return {
    ...query,
    data: query.data && unit && { group: query.data.group, unit },
    error: query.error ?? (query.data && !unit ? new AppError('unitNotFound') : null),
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
