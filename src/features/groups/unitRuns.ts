import type { GroupType, Unit } from './group';
import type { PageRange } from './unitProgress';

function continuesRun(previous: Unit, unit: Unit): boolean {
  return (['index', 'status', 'holderId', 'guestName'] as const).every(
    field => previous[field] === unit[field],
  );
}

/** Joins the neighbouring units of a juz that have the same reader and status. */
export function mergeAdjacentUnits(units: Unit[]): Unit[] {
  const merged: Unit[] = [];
  for (const unit of units) {
    const previous = merged.at(-1);
    if (previous && continuesRun(previous, unit)) {
      const pagesRead = previous.pagesRead + unit.pagesRead;
      merged[merged.length - 1] = { ...previous, endPage: unit.endPage, pagesRead };
    } else {
      merged.push(unit);
    }
  }
  return merged;
}

/** The pages that a take from the free `unit` may cover: its own, or the run of free sections. */
export function getFreeRange(type: GroupType, units: Unit[], unit: Unit): PageRange {
  const { startPage, endPage } = unit;
  if (type === 'quran') return { startPage, endPage };
  const nextHeldUnit = units.find(other => other.startPage > startPage && other.status !== 'free');
  return { startPage, endPage: nextHeldUnit ? nextHeldUnit.startPage - 1 : units.length };
}

/** Returns the free `unit` with the free units that adjoin it in its juz. `units` are in page order. */
export function listFreeRun<T extends Pick<Unit, 'index' | 'startPage' | 'status'>>(
  units: T[],
  unit: T,
): T[] {
  const juzUnits = units.filter(other => other.index === unit.index);
  const heldPages = juzUnits.filter(other => other.status !== 'free').map(held => held.startPage);
  const lowerBound = Math.max(...heldPages.filter(page => page < unit.startPage));
  const upperBound = Math.min(...heldPages.filter(page => page > unit.startPage));
  return juzUnits.filter(other => other.startPage > lowerBound && other.startPage < upperBound);
}
