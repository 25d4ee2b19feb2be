import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseMinutes } from '../../content/diyanet/sourceTables';
import { getUtcOffset, HOUR_MS, MINUTE_MS } from '../../src/features/location/timeZones';
import {
  calculatePrayerDay,
  type PrayerDayRequest,
} from '../../src/features/prayerTimes/calculatePrayerDay';
import { mapDailyTimes, type DailyTimes } from '../../src/features/prayerTimes/prayerDay';
import { calculatePresetTimes, type PresetName } from './presetTimes';
import { addDay, createScore, type Comparison } from './score';

const WITHIN_THREE_MINUTES: Comparison['requirement'] = {
  description: 'all within 3 min',
  isMet: score => score.maxError <= 3,
};
const MOSTLY_WITHIN_A_MINUTE: Comparison['requirement'] = {
  description: '98% within 1 min',
  isMet: score => score.nearCount / score.count >= 0.98,
};

/** Each reference file, with the nearest `adhan` preset. */
const PRESETS: Record<string, PresetName> = {
  germany_diyanet: 'Turkey',
  saudi_arabia_umm_al_qura: 'UmmAlQura',
  singapore_muis: 'Singapore',
  malaysia_jakim: 'Singapore',
  indonesia_kemenag: 'Singapore',
  egypt_survey_authority: 'Egyptian',
  jordan_awqaf: 'MuslimWorldLeague',
};

/** Parses `country,city,latitude,longitude,time_zone,date` and six local times as HH:MM. */
function parseRow(line: string): { request: PrayerDayRequest; published: DailyTimes } {
  const [countryCode = '', , latitude, longitude, timeZone = '', date = '', ...times] =
    line.split(',');
  const midnight = Date.parse(date) - getUtcOffset(Date.parse(date) + 12 * HOUR_MS, timeZone);
  return {
    request: {
      countryCode,
      latitude: Number(latitude),
      longitude: Number(longitude),
      timeZone,
      date,
    },
    published: mapDailyTimes((_, index) => midnight + parseMinutes(times[index] ?? '') * MINUTE_MS),
  };
}

/** Compares each country's default method with its authority's table in `referenceDirectory`. */
export function compareReferences(referenceDirectory: string): Comparison[] {
  return Object.entries(PRESETS).map(([name, presetName]) => {
    const text = readFileSync(path.join(referenceDirectory, `${name}.csv`), 'utf8');
    const [, ...lines] = text.trim().split(/\r?\n/);
    const app = createScore();
    const preset = createScore();
    for (const { request, published } of lines.map(parseRow)) {
      addDay(app, calculatePrayerDay(request), published);
      addDay(preset, calculatePresetTimes(presetName, request, request.date), published);
    }
    const requirement = name === 'germany_diyanet' ? WITHIN_THREE_MINUTES : MOSTLY_WITHIN_A_MINUTE;
    return { name, app, preset, requirement };
  });
}
