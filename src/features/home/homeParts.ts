import type { MyPart } from '../groups/myParts';
import { getUnitKey } from '../groups/unitRevisions';

/** `isOpen` is false once the part is finished or is no longer the user's. */
export type HomePart = MyPart & { isOpen: boolean };

/** Lists each group's first part before any second one, so that one group cannot fill Home. */
function interleaveByGroup(parts: MyPart[]): MyPart[] {
  const rounds: MyPart[][] = [];
  const partCounts = new Map<string, number>();
  for (const part of parts) {
    const roundIndex = partCounts.get(part.group.id) ?? 0;
    partCounts.set(part.group.id, roundIndex + 1);
    (rounds[roundIndex] ??= []).push(part);
  }
  return rounds.flat();
}

/**
 * Chooses the parts that Home shows. Each of `pinnedParts` keeps its index, even if `parts` no
 * longer has it, so that no button moves between two taps. Others follow, up to `maxOpenCount`.
 */
export function arrangeHomeParts(
  parts: MyPart[],
  pinnedParts: MyPart[],
  maxOpenCount: number,
): { visibleParts: HomePart[]; hiddenCount: number } {
  const unpinnedParts = new Map(
    interleaveByGroup(parts).map(part => [getUnitKey(part.unit), part]),
  );
  const keptParts = pinnedParts.map(pinned => {
    const key = getUnitKey(pinned.unit);
    const part = unpinnedParts.get(key);
    unpinnedParts.delete(key);
    return { ...(part ?? pinned), isOpen: part?.unit.status === 'taken' };
  });
  const freeSlotCount = Math.max(maxOpenCount - keptParts.filter(part => part.isOpen).length, 0);
  const addedParts = [...unpinnedParts.values()]
    .slice(0, freeSlotCount)
    .map(part => ({ ...part, isOpen: true }));
  return {
    visibleParts: [...keptParts, ...addedParts],
    hiddenCount: unpinnedParts.size - addedParts.length,
  };
}
