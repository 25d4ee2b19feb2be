import type { Unit } from './group';

/** Unit ids repeat across groups. */
export function getUnitKey(unit: Unit): string {
  return `${unit.groupId}/${unit.id}`;
}

/** Returns the snapshot's units, except where a callable's response already gave a newer revision. */
export function keepNewerUnits(snapshotUnits: Unit[], knownUnits: Unit[] = []): Unit[] {
  const knownByKey = new Map(knownUnits.map(unit => [getUnitKey(unit), unit]));
  return snapshotUnits.map(unit => {
    const known = knownByKey.get(getUnitKey(unit));
    return known && known.revision >= unit.revision ? known : unit;
  });
}

/** Adds or replaces `changedUnits` where they are newer. The result is in page order. */
export function upsertUnits(units: Unit[], changedUnits: Unit[]): Unit[] {
  const allUnits = [...units, ...keepNewerUnits(changedUnits, units)];
  const unitsByKey = new Map(allUnits.map(unit => [getUnitKey(unit), unit]));
  return [...unitsByKey.values()].sort((a, b) => a.startPage - b.startPage);
}
