import type { Group, Unit } from '../../../src/features/groups/group';

export type UnitCounters = Pick<
  Group,
  'pagesRead' | 'pagesReadByIndex' | 'unitCount' | 'freeUnitCount' | 'doneUnitCount'
>;

type CountedUnit = Pick<Unit, 'index' | 'pagesRead' | 'status'>;

/** Returns the group's counters as sums over `units`. */
export function sumUnitCounters(units: CountedUnit[]): UnitCounters {
  const pagesReadByIndex: Record<string, number> = {};
  for (const { index, pagesRead } of units) {
    if (pagesRead > 0) pagesReadByIndex[index] = (pagesReadByIndex[index] ?? 0) + pagesRead;
  }
  return {
    pagesRead: units.reduce((sum, unit) => sum + unit.pagesRead, 0),
    pagesReadByIndex,
    unitCount: units.length,
    freeUnitCount: units.filter(unit => unit.status === 'free').length,
    doneUnitCount: units.filter(unit => unit.status === 'done').length,
  };
}

function flattenCounters({ pagesReadByIndex, ...totals }: UnitCounters): Record<string, number> {
  const indexEntries = Object.entries(pagesReadByIndex).map(([index, pagesRead]) => [
    `pagesReadByIndex.${index}`,
    pagesRead,
  ]);
  return { ...totals, ...Object.fromEntries(indexEntries) };
}

/** Returns the non-zero changes of the group's counters, keyed by field path. */
export function diffUnitCounters(
  previousUnits: CountedUnit[],
  nextUnits: CountedUnit[],
): Record<string, number> {
  const previous = flattenCounters(sumUnitCounters(previousUnits));
  const next = flattenCounters(sumUnitCounters(nextUnits));
  const deltas = Object.keys({ ...previous, ...next }).map(
    field => [field, (next[field] ?? 0) - (previous[field] ?? 0)] as const,
  );
  return Object.fromEntries(deltas.filter(([, delta]) => delta !== 0));
}
