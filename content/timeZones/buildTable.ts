import moment from 'moment-timezone';
import type { TimeZoneTable, ZoneRules } from '../../src/features/location/timeZoneTable';
import { readPackageJson } from '../packageFiles';

const MINUTE_MS = 60_000;
const START_TIME = Date.UTC(2020, 0, 1);
const END_TIME = Date.UTC(2050, 0, 1);

/** Each entry is `name|…`; a link is `zone|alias`. */
type PackedDatabase = { version: string; zones: string[]; links: string[] };

function buildRules(zoneName: string): ZoneRules {
  const zone = moment.tz.zone(zoneName);
  if (!zone) throw new Error(`moment-timezone has no zone "${zoneName}".`);
  const transitionTimes = zone.untils.filter(time => time > START_TIME && time < END_TIME);
  return {
    transitions: transitionTimes.map(time => time / MINUTE_MS),
    // moment-timezone counts minutes west of UTC. Negating 0 would give -0.
    offsets: [START_TIME, ...transitionTimes].map(time => 0 - zone.utcOffset(time)),
  };
}

/** Extracts 2020–2049 from the IANA database in moment-timezone. Zones with equal rules share them. */
export function buildTimeZoneTable(verifiedDate: string): TimeZoneTable {
  const { version, zones, links } = readPackageJson<PackedDatabase>(
    'moment-timezone/data/packed/latest.json',
  );
  const table: TimeZoneTable = { version, verifiedDate, rules: [], ruleIndexes: {}, aliases: {} };
  const indexesByJson = new Map<string, number>();
  for (const [zoneName = ''] of zones.map(zone => zone.split('|'))) {
    const rules = buildRules(zoneName);
    const json = JSON.stringify(rules);
    const ruleIndex = indexesByJson.get(json) ?? table.rules.push(rules) - 1;
    indexesByJson.set(json, ruleIndex);
    table.ruleIndexes[zoneName] = ruleIndex;
  }
  for (const [zoneName = '', alias = ''] of links.map(link => link.split('|'))) {
    table.aliases[alias] = zoneName;
  }
  return table;
}
