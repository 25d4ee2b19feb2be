import type { Unit } from './group';

/** Map.groupBy, which Hermes lacks. */
export function groupUnitsBy<T extends Unit, Key>(
  units: T[],
  getKey: (unit: T) => Key,
): Map<Key, T[]> {
  const unitsByKey = new Map<Key, T[]>();
  for (const unit of units) {
    const key = getKey(unit);
    const siblings = unitsByKey.get(key);
    if (siblings) siblings.push(unit);
    else unitsByKey.set(key, [unit]);
  }
  return unitsByKey;
}
