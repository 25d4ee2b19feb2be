import { useRef, useState } from 'react';
import type { MyPart } from '../../features/groups/myParts';
import { findHeldSection, listHeldSections } from '../../features/jawshan/heldSections';
import { setSectionRead } from '../../features/jawshan/jawshanProgress';
import { createSoloLog } from '../../features/pageLog/pageLogEntries';
import type { DisplayedUnit } from '../../features/pageLog/pendingProgress';
import { hasMark } from '../../features/preferences/markSet';
import { useMyGroups, useMyUnits } from '../../hooks/useGroups';
import { usePageLogger, type FinishConfirmation } from '../../hooks/usePageLogger';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useJawshanProgressStore } from '../../store/jawshanStore';

export type SectionMark = {
  isRead: boolean;
  /** The group's section that this reading counts for, if the user holds one. */
  part: MyPart | undefined;
  /** True until it is known whether the user holds the section. */
  isLoading: boolean;
  setRead: (isRead: boolean) => void;
  confirmation: FinishConfirmation;
};

/** The read state of one visit to `section`. Key the calling component by `section`. */
export function useSectionMark(section: number, groupId: string | undefined): SectionMark {
  const { clock, haptics } = useServices();
  const { pageLogQueue } = useSession();
  const groups = useMyGroups();
  const myUnits = useMyUnits();
  const isStoredAsRead = useJawshanProgressStore(state => hasMark(state, section));
  const hasSoloLog = useRef(false);
  // The visit stays on the unit that it logged, or a repeated tap would log another group's.
  const [loggedUnit, setLoggedUnit] = useState<DisplayedUnit | null>(null);

  function storeRead(isRead: boolean): void {
    useJawshanProgressStore.setState(state => setSectionRead(state, section, isRead, clock.now()));
  }

  const { logChange, confirmation } = usePageLogger(unit => {
    setLoggedUnit(unit);
    storeRead(unit.status === 'done');
  });

  function findPart(): MyPart | undefined {
    const myGroups = groups.data ?? [];
    if (!loggedUnit) {
      return findHeldSection(listHeldSections(myGroups, myUnits.data ?? []), section, groupId);
    }
    const group = myGroups.find(({ id }) => id === loggedUnit.groupId);
    return group?.status === 'active' ? { group, unit: loggedUnit } : undefined;
  }

  function setReadAlone(isRead: boolean): void {
    storeRead(isRead);
    if (!isRead) return;
    haptics.trigger('success');
    if (!hasSoloLog.current) pageLogQueue.enqueue(createSoloLog(1));
    hasSoloLog.current = true;
  }

  const part = findPart();
  return {
    part,
    confirmation,
    isRead: part ? part.unit.status === 'done' : isStoredAsRead,
    isLoading: [groups, myUnits].some(query => !query.data && !query.error),
    setRead: isRead => {
      if (part) logChange(part.group, part.unit, { pagesRead: isRead ? 1 : 0 });
      else setReadAlone(isRead);
    },
  };
}
