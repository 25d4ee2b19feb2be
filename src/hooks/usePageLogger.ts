import { useState } from 'react';
import type { Group } from '../features/groups/group';
import { applyPageChange, type PageChange } from '../features/groups/unitProgress';
import {
  createUnitLog,
  isLastOpenUnit,
  type DisplayedUnit,
} from '../features/pageLog/pendingProgress';
import { useMyUnits } from './useGroups';
import { useServices } from './useServices';
import { useSession } from './useSession';

export type FinishConfirmation = { isOpen: boolean; onConfirm: () => void; onClose: () => void };

export type PageLogger = {
  logChange: (group: Group, unit: DisplayedUnit, change: PageChange) => void;
  /** Render it with FinishGroupSheet: completion is final, so the group's last page asks first. */
  confirmation: FinishConfirmation;
};

/** Logs pages of the user's units through the offline queue. `onLogged` gets the changed unit. */
export function usePageLogger(onLogged?: (unit: DisplayedUnit) => void): PageLogger {
  const { haptics } = useServices();
  const { pageLogQueue } = useSession();
  const myUnits = useMyUnits().data ?? [];
  const [unconfirmed, setUnconfirmed] = useState<{
    unit: DisplayedUnit;
    change: PageChange;
  } | null>(null);

  function enqueueChange(unit: DisplayedUnit, change: PageChange): void {
    const log = createUnitLog(unit, change);
    if (!log) return;
    pageLogQueue.enqueue(log);
    const changedUnit = applyPageChange(unit, change);
    if (changedUnit.status === 'done') haptics.trigger('success');
    onLogged?.(changedUnit);
  }

  return {
    logChange: (group, unit, change) => {
      const isFinishing = unit.status !== 'done' && applyPageChange(unit, change).status === 'done';
      if (isFinishing && isLastOpenUnit(group, unit, myUnits)) setUnconfirmed({ unit, change });
      else enqueueChange(unit, change);
    },
    confirmation: {
      isOpen: unconfirmed !== null,
      onClose: () => setUnconfirmed(null),
      onConfirm: () => {
        if (unconfirmed) enqueueChange(unconfirmed.unit, unconfirmed.change);
        setUnconfirmed(null);
      },
    },
  };
}
