/**
 * The app's own copy of the IANA time zone database. A phone's copy is as old as its last system
 * update: `Intl` throws for a newer zone name and applies superseded rules without any error.
 */
import type { CalendarDate } from '../dates/calendarDate';
import tableData from './timeZoneTable.data.json';

/** In minutes: `offsets[i]` east of UTC applies until the epoch minute `transitions[i]`. */
export type ZoneRules = { transitions: number[]; offsets: number[] };

export type TimeZoneTable = {
  version: string;
  /** The date on which `version` was the latest. Later rules may have changed since. */
  verifiedDate: CalendarDate;
  rules: ZoneRules[];
  /** By zone name. */
  ruleIndexes: Record<string, number>;
  /** The zone name for each of its other names, such as Europe/Kyiv and Europe/Kiev. */
  aliases: Record<string, string>;
};

const table: TimeZoneTable = tableData;

export const TABLE_VERIFIED_TIME = Date.parse(table.verifiedDate);

function resolveAlias(timeZone: string): string {
  return table.aliases[timeZone] ?? timeZone;
}

export function isSameTimeZone(first: string, second: string): boolean {
  return resolveAlias(first) === resolveAlias(second);
}

/** Returns minutes east of UTC. Beyond the table's years, its first or last offset applies. */
export function getTableOffset(epochMinute: number, timeZone: string): number {
  const rules = table.rules[table.ruleIndexes[resolveAlias(timeZone)] ?? -1];
  if (!rules) throw new RangeError(`timeZone must be an IANA time zone; received "${timeZone}".`);
  let index = 0;
  while (epochMinute >= (rules.transitions[index] ?? Infinity)) index++;
  return rules.offsets[index] ?? NaN;
}
